import assert from 'node:assert/strict';

import { holdsNights } from '../../src/domain/reservations.js';
import { buildUnit } from '../builders.js';
import { OWNER_CREDENTIALS } from '../createSignedInServices.js';
import { createEditLedger } from './editLedger.js';
import { EDITS, pickItem } from './edits.js';
import { createSimulatedDevice } from './simulatedDevice.js';
import { createInMemoryServer } from '../server/createInMemoryServer.js';

const START_TIME = Date.parse('2031-05-01T00:00:00Z');
const STEP_DURATION_MS = 100;

function listShownRecords(device) {
  return Object.values(device.getRecords().recordsById)
    .flatMap((records) => [...records.values()])
    .concat(device.listRejections().map(({ record }) => record));
}

const STEP_RUNNERS = {
  async editRecord({ device, ledger, editName, choices, stepIndex }) {
    const seenRecords = listShownRecords(device);
    let outcome = null;
    // Not awaited, because a save during which the device crashes never settles.
    Promise.allSettled([EDITS[editName](device, choices, `Edit ${stepIndex}`)]).then(
      ([result]) => (outcome = result),
    );
    await device.runUntilIdle();
    assert.ifError(outcome?.reason);
    if (outcome?.value) {
      ledger.recordEdit(outcome.value, seenRecords);
    }
  },
  async deliverMessages({ device, faults }) {
    for (const fault of faults) {
      await device.deliverMessage(fault);
    }
  },
  async discardRejection({ device, ledger, choice }) {
    const rejection = pickItem(device.listRejections(), choice);
    if (rejection) {
      ledger.recordDiscard(rejection);
      device.engine.recordActions.discardRejection(rejection.id);
      await device.runUntilIdle();
    }
  },
  completeSync: ({ device }) => device.completeSync(),
  scheduleCrash: ({ device, writeCount }) => device.scheduleCrash(writeCount),
  deliverDuplicate: ({ duplicates, choice }) => pickItem(duplicates, choice)?.(),
  expireAccessTokens: ({ server }) => server.expireAccessTokens(),
};

function assertNoOverlap(server) {
  const lastCheckOuts = new Map();
  const reservations = sortRecords(server.listRecords('reservation'), 'checkIn');
  for (const { id, unitId, checkIn, checkOut } of reservations.filter(holdsNights)) {
    assert.ok(checkIn >= (lastCheckOuts.get(unitId) ?? ''), `Double booking: id=${id}`);
    lastCheckOuts.set(unitId, checkOut);
  }
}

function sortRecords(records, fieldName) {
  const getSortKey = (record) => `${String(record[fieldName]).padStart(10)} ${record.id}`;
  return [...records].sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

function assertConvergence(server, device) {
  const listActive = (entity) => server.listRecords(entity).filter(({ deletedAt }) => !deletedAt);
  const listGrouped = (groups) => sortRecords([...groups.values()].flat(), 'id');
  const records = device.getRecords();
  const actual = {
    propertyName: records.settings.propertyName,
    units: records.units,
    reservations: records.reservations,
    unitReservations: listGrouped(records.reservationsByUnitId),
    payments: listGrouped(records.paymentsByReservationId),
  };
  expect(actual).toEqual({
    propertyName: server.listRecords('settings')[0].propertyName,
    units: sortRecords(listActive('unit'), 'sortOrder'),
    reservations: sortRecords(listActive('reservation'), 'checkIn'),
    unitReservations: sortRecords(listActive('reservation').filter(holdsNights), 'id'),
    payments: sortRecords(listActive('payment'), 'id'),
  });
}

/** The first round ends the syncs in progress, the second pushes, and the third pulls. */
async function syncAllDevices(participants) {
  for (let roundIndex = 0; roundIndex < 3; roundIndex += 1) {
    for (const { device } of participants) {
      await device.completeSync();
    }
  }
}

/** Runs one value of `scenarioArbitrary`, and throws if it breaks a guarantee of `docs/sync.md`. */
export async function runScenario({ clockErrorsMs, pageSize, steps }) {
  let time = START_TIME;
  let idCount = 0;
  // Reproducible, and spread over a few storage buckets.
  const createId = () => `0${(idCount += 1) % 4}-${idCount}`;

  const server = createInMemoryServer({ getTime: () => time });
  server.pageSize = pageSize;
  server.createAccount(OWNER_CREDENTIALS);
  const units = ['Room 0', 'Room 1'].map((name) => buildUnit({ id: createId(), name }));
  server.writeRecords('unit', units);

  const participants = clockErrorsMs.map((clockErrorMs) => {
    const ledger = createEditLedger();
    const duplicates = [];
    async function sendRequest(config, { isDuplicated }) {
      if (isDuplicated) {
        duplicates.push(() => sendRequest(config, { isDuplicated: false }));
      }
      const response = await server.httpAdapter(config);
      ledger.recordResponse(config, response);
      return response;
    }
    // The error grows, so that the stored clock offset is never exact.
    const getDeviceTime = () =>
      time + Math.round(clockErrorMs * (1 + (time - START_TIME) / 10_000));
    const device = createSimulatedDevice({ sendRequest, getDeviceTime, createId });
    return { device, ledger, duplicates };
  });
  for (const { device } of participants) {
    await device.signIn(OWNER_CREDENTIALS);
    await device.completeSync();
  }

  for (const [stepIndex, step] of steps.entries()) {
    time += STEP_DURATION_MS;
    await STEP_RUNNERS[step.type]({
      ...step,
      ...participants[step.deviceIndex],
      server,
      stepIndex,
    });
    assertNoOverlap(server);
  }

  participants.forEach(({ device }) => device.scheduleCrash(Infinity));
  await syncAllDevices(participants);
  const serverReservationIds = new Set(server.listRecords('reservation').map(({ id }) => id));
  for (const { device, ledger } of participants) {
    ledger.assertNoLostEdit(device, serverReservationIds);
    // Empties the outbox, in which payments can be waiting for a rejected reservation.
    for (const { id } of device.listRejections()) {
      await device.engine.recordActions.discardRejection(id);
    }
  }

  await syncAllDevices(participants);
  assertNoOverlap(server);
  for (const { device } of participants) {
    assertConvergence(server, device);
    await device.launchEngine();
    assertConvergence(server, device);
  }
}

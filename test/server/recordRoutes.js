import {
  assertNoOverlap,
  assertReservationExists,
  assertUnitExists,
  assertUnitIsEmpty,
  findOverlap,
  RECORD_PREPARERS,
} from './recordRules.js';
import { assertValidFields } from './responses.js';
import { SETTINGS_ID } from '../../src/domain/entities.js';
import { holdsNights } from '../../src/domain/reservations.js';

function isStale(updatedAt, storedRecord) {
  return Date.parse(updatedAt) <= Date.parse(storedRecord.updatedAt);
}

function clearEndedConflicts(database) {
  for (const record of database.listRecords('reservation').filter((entry) => entry.hasConflict)) {
    if (!holdsNights(record) || !findOverlap(database.listRecords('reservation'), record)) {
      database.writeRecord('reservation', { ...record, hasConflict: false });
    }
  }
}

function putRecord(entity, { account, id, body, serverTime }) {
  const { database } = account;
  const storedRecord = database.getRecord(entity, id);
  if (storedRecord && isStale(body.updatedAt, storedRecord)) {
    return { status: 200, body: storedRecord };
  }
  const record = RECORD_PREPARERS[entity](database, {
    createdAt: serverTime,
    ...storedRecord,
    ...body,
    id,
    ownerId: account.id,
    deletedAt: null,
  });
  database.writeRecord(entity, record);
  clearEndedConflicts(database);
  return { status: storedRecord ? 200 : 201, body: database.getRecord(entity, id) };
}

function deleteRecord(entity, { account: { database }, id, params, serverTime }) {
  const storedRecord = database.getRecord(entity, id);
  const { updatedAt = serverTime } = params;
  if (!storedRecord) {
    return { status: 204 };
  }
  if (!isStale(updatedAt, storedRecord)) {
    if (entity === 'unit') {
      assertUnitIsEmpty(database, id);
    }
    database.writeRecord(entity, { ...storedRecord, updatedAt, deletedAt: updatedAt });
    clearEndedConflicts(database);
  }
  return { status: 200, body: database.getRecord(entity, id) };
}

function swapReservations({ account: { database }, body: { reservations, updatedAt } }) {
  const listStoredRecords = () =>
    reservations.map(({ id }) => database.getRecord('reservation', id));
  const storedRecords = listStoredRecords();
  storedRecords.forEach((record) => assertReservationExists(record?.deletedAt ? null : record));
  if (!storedRecords.some((record) => isStale(updatedAt, record))) {
    const swappedRecords = storedRecords.map((record, index) => ({
      ...record,
      unitId: reservations[index].unitId,
      hasConflict: false,
      updatedAt,
    }));
    const recordsAfterSwap = database
      .listRecords('reservation')
      .filter((record) => !storedRecords.includes(record))
      .concat(swappedRecords);
    for (const record of swappedRecords) {
      assertUnitExists(database, record.unitId);
      assertNoOverlap(recordsAfterSwap, record);
    }
    swappedRecords.forEach((record) => database.writeRecord('reservation', record));
    clearEndedConflicts(database);
  }
  return { status: 200, body: { reservations: listStoredRecords() } };
}

function listChanges({ server, account: { database }, params, serverTime }) {
  const changeNumber = Number(params.since ?? 0);
  assertValidFields({ since: Number.isNaN(changeNumber) && 'This cursor is not valid.' });
  const allChanges = database.listChangesSince(changeNumber);
  const changes = allChanges.slice(0, server.pageSize);
  const hasMore = allChanges.length > changes.length;
  const listRecords = (entity) =>
    changes.filter((change) => change.entity === entity).map(({ record }) => record);
  const body = {
    units: listRecords('unit'),
    reservations: listRecords('reservation'),
    payments: listRecords('payment'),
    calendarFeeds: listRecords('calendarFeed'),
    settings: listRecords('settings')[0] ?? null,
    cursor: hasMore ? String(changes.at(-1).changeNumber) : database.getCursor(),
    hasMore,
    serverTime,
    syncEpoch: server.syncEpoch,
  };
  return { status: 200, body };
}

export const RECORD_ROUTES = {
  'GET /sync': listChanges,
  'PUT /settings': (request) => putRecord('settings', { ...request, id: SETTINGS_ID }),
  'PUT /units/:id': (request) => putRecord('unit', request),
  'DELETE /units/:id': (request) => deleteRecord('unit', request),
  'PUT /reservations/:id': (request) => putRecord('reservation', request),
  'DELETE /reservations/:id': (request) => deleteRecord('reservation', request),
  'PUT /payments/:id': (request) => putRecord('payment', request),
  'DELETE /payments/:id': (request) => deleteRecord('payment', request),
  'POST /reservation-swaps': swapReservations,
};

import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { buildUnitRecord } from '../../dev/sample/generateRecords.js';
import { runPython } from '../../dev/server/python.js';
import { requestApi } from '../../dev/server/requestApi.js';

const INSERT_SCRIPT_PATH = path.resolve('e2e/support/insert_records.py');
const PASSWORD = 'correct-horse-battery';
const RESERVATION_FIELDS = {
  guestName: 'Marta Silva',
  description: '',
  adults: 2,
  children: 0,
  nightlyFee: '80.00',
  notifyCheckIn: false,
  notifyCheckOut: false,
};

/** Registers an account and returns its login with API helpers. Records are in wire format. */
export async function registerOwner(server, fields) {
  const email = `owner-${randomUUID().slice(0, 8)}@example.com`;
  const registration = { email, password: PASSWORD, currency: 'EUR', ...fields };
  const session = await requestApi(server, 'POST', '/auth/register', registration);
  return createOwnerClient(server, session, registration.password);
}

export async function signInOwner(server, login) {
  const session = await requestApi(server, 'POST', '/auth/login', login);
  return createOwnerClient(server, session, login.password);
}

function createOwnerClient({ apiUrl, environment }, { owner, accessToken }, password) {
  let unitCount = 0;
  let lastWriteTime = 0;

  const request = (method, url, data) => requestApi({ apiUrl, accessToken }, method, url, data);

  function putRecord(url, record) {
    lastWriteTime = Math.max(Date.now(), lastWriteTime + 1);
    return request('PUT', url, { ...record, updatedAt: new Date(lastWriteTime).toISOString() });
  }

  function saveRecord(listName, { id = randomUUID(), ...fields }) {
    return putRecord(`/${listName}/${id}`, fields);
  }

  return {
    ...owner,
    password,
    accessToken,
    request,
    saveUnit: (fields) =>
      saveRecord('units', buildUnitRecord({ name: 'Garden Villa', ...fields }, unitCount++)),
    saveReservation: (fields) => saveRecord('reservations', { ...RESERVATION_FIELDS, ...fields }),
    savePayment: (fields) => saveRecord('payments', fields),
    updateSettings: (fields) => putRecord('/settings', fields),

    /** Returns the records of one list of the pull, such as `reservations`, without tombstones. */
    async listRecords(listName) {
      let page = await request('GET', '/sync');
      let records = page[listName];
      while (page.hasMore) {
        page = await request('GET', `/sync?since=${encodeURIComponent(page.cursor)}`);
        records = records.concat(page[listName]);
      }
      return records.filter((record) => !record.deletedAt);
    },

    /** Bulk-inserts `{units, reservations, payments}` through the ORM. */
    async insertRecords(dataSet) {
      await runPython([INSERT_SCRIPT_PATH, owner.id], {
        environment: { ...environment, PYTHONPATH: '.' },
        input: JSON.stringify(dataSet),
      });
      return dataSet;
    },
  };
}

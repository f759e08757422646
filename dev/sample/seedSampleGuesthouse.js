import { randomUUID } from 'node:crypto';

import { buildSampleGuesthouse, SAMPLE_LOGIN, SAMPLE_SETTINGS } from './buildSampleGuesthouse.js';
import { calculateWireTotalCents } from './generateRecords.js';
import { addDays, fromLocalInstant } from '../../src/domain/dates.js';
import { parseAmount, toDecimalString } from '../../src/domain/money.js';
import { requestApi } from '../server/requestApi.js';

/** Older reservations are sent as one import, which is much faster than a request for each. */
const RECENT_DAY_COUNT = 14;

/** Resolves with null when a fully seeded account exists. An interrupted seed starts again. */
async function registerSampleAccount(apiUrl) {
  const registerAccount = () => requestApi({ apiUrl }, 'POST', '/auth/register', SAMPLE_LOGIN);
  try {
    return await registerAccount();
  } catch (error) {
    if (error.status !== 409) throw error;
  }

  const client = { apiUrl, ...(await requestApi({ apiUrl }, 'POST', '/auth/login', SAMPLE_LOGIN)) };
  // The seed writes the settings last. A write older than any other returns the stored record.
  const settings = await requestApi(client, 'PUT', '/settings', { updatedAt: new Date(0) });
  if (Date.parse(settings.updatedAt) > 0) return null;
  await requestApi(client, 'POST', '/auth/account-deletion', SAMPLE_LOGIN);
  return registerAccount();
}

function toImportRow({ reservation, payments }, index) {
  const paidCents = payments.reduce((sum, { amount }) => sum + parseAmount(amount), 0);
  return {
    ...reservation,
    rowNumber: index + 1,
    total: toDecimalString(calculateWireTotalCents(reservation)),
    paid: toDecimalString(paidCents),
  };
}

/** Creates the sample account and its records through the API, unless the account exists. */
export async function seedSampleGuesthouse(apiUrl) {
  const session = await registerSampleAccount(apiUrl);
  if (!session) return;

  const now = new Date();
  const today = fromLocalInstant(now);
  const { units, reservations, payments } = buildSampleGuesthouse(today);
  const entries = reservations.map((reservation) => ({
    reservation,
    payments: payments.filter(({ reservationId }) => reservationId === reservation.id),
    isRecent: reservation.checkOut >= addDays(today, -RECENT_DAY_COUNT),
  }));
  const request = (...args) => requestApi({ apiUrl, ...session }, ...args);
  const putRecord = (path, record) => request('PUT', path, { ...record, updatedAt: now });

  for (const unit of units) await putRecord(`/units/${unit.id}`, unit);
  await request('POST', '/imports', {
    id: randomUUID(),
    fileName: 'Past bookings.xlsx',
    units: [],
    rows: entries.filter((entry) => !entry.isRecent).map(toImportRow),
  });
  for (const entry of entries.filter(({ isRecent }) => isRecent)) {
    await putRecord(`/reservations/${entry.reservation.id}`, entry.reservation);
    for (const payment of entry.payments) await putRecord(`/payments/${payment.id}`, payment);
  }
  await putRecord('/settings', SAMPLE_SETTINGS);
}

import { buildSampleGuesthouse, SAMPLE_LOGIN, SAMPLE_SETTINGS } from './buildSampleGuesthouse.js';
import { countNights, fromLocalInstant } from '../../src/domain/dates.js';
import { requestApi } from '../server/requestApi.js';

const CONCURRENT_REQUEST_COUNT = 4;

/** Resolves with null when the account already exists. */
async function registerSampleAccount(apiUrl) {
  try {
    return await requestApi({ apiUrl }, 'POST', '/auth/register', SAMPLE_LOGIN);
  } catch (error) {
    if (error.status === 409) return null;
    throw error;
  }
}

/** Creates the sample account and its records through the API, unless the account exists. */
export async function seedSampleGuesthouse(apiUrl) {
  const session = await registerSampleAccount(apiUrl);
  if (!session) return;

  const now = new Date();
  const today = fromLocalInstant(now);
  const { units, reservations, payments } = buildSampleGuesthouse(today);
  const putRecord = (path, record) =>
    requestApi({ apiUrl, ...session }, 'PUT', path, { ...record, updatedAt: now.toISOString() });

  await putRecord('/settings', SAMPLE_SETTINGS);
  for (const unit of units) await putRecord(`/units/${unit.id}`, unit);

  // Nearest to today first, so the timeline is complete while the history is still loading.
  const countDaysFromToday = ({ checkIn }) => Math.abs(countNights(today, checkIn));
  reservations.sort((first, second) => countDaysFromToday(first) - countDaysFromToday(second));
  const reservationQueue = reservations.values();

  async function consumeQueue() {
    for (const reservation of reservationQueue) {
      await putRecord(`/reservations/${reservation.id}`, reservation);
      for (const payment of payments.filter(
        ({ reservationId }) => reservationId === reservation.id,
      )) {
        await putRecord(`/payments/${payment.id}`, payment);
      }
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_REQUEST_COUNT }, consumeQueue));
}

import { screen, waitFor } from '@testing-library/react-native';

import { buildReservation, buildUnit } from './builders.js';
import { pressControl, renderApp } from './renderApp.jsx';
import { getReservationTitle } from '../src/domain/reservations.js';

export const GARDEN_VILLA = buildUnit({ name: 'Garden Villa', sortOrder: 0 });
export const LOFT = buildUnit({ name: 'Loft', sortOrder: 1 });

/** Renders the app and opens the empty form. `options` are those of `renderApp`. */
export async function renderNewForm(options) {
  const app = await renderApp({ units: [GARDEN_VILLA], ...options });
  await pressControl('New reservation');
  return app;
}

/**
 * Renders the app and opens the form of a reservation in `GARDEN_VILLA` with the given `fields`.
 * `payments` belong to that reservation; the other `options` are those of `renderApp`.
 */
export async function renderEditForm(
  fields,
  { reservations = [], payments = [], ...options } = {},
) {
  const reservation = buildReservation({ unitId: GARDEN_VILLA.id, ...fields });
  const app = await renderApp({
    units: [GARDEN_VILLA],
    reservations: [reservation, ...reservations],
    payments: payments.map((payment) => ({ ...payment, reservationId: reservation.id })),
    ...options,
  });
  await pressControl('Reservations', 'tab');
  await pressControl(new RegExp(`^${getReservationTitle(reservation)}, `));
  await screen.findByRole('button', { name: 'Save' });
  return { ...app, reservation };
}

/** Presses a day such as `10 June` in the open calendar. */
export function pressCalendarDay(dayText) {
  return pressControl(new RegExp(`day, ${dayText}`));
}

export async function pickDates(checkInText, checkOutText) {
  await pressControl(/^Check-in, /);
  await pressCalendarDay(checkInText);
  await pressCalendarDay(checkOutText);
}

export async function pickUnit(unitName) {
  await pressControl(/^Unit, /);
  await pressControl(new RegExp(`^${unitName}`), 'radio');
}

export function waitForFormToClose() {
  return waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).toBeNull());
}

/** Waits until the server's records of `entity`, tombstones included, match `expectedRecords`. */
export function expectServerRecords(server, entity, expectedRecords) {
  return waitFor(() => {
    const records = server.listRecords(entity);
    expect(records).toEqual(expect.arrayContaining(expectedRecords.map(expect.objectContaining)));
    expect(records).toHaveLength(expectedRecords.length);
  });
}

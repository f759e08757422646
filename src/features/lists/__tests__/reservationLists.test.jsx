import { act, screen, waitFor } from '@testing-library/react-native';

import { buildReservation } from '../../../../test/builders.js';
import { fillField, pressControl, renderApp } from '../../../../test/renderApp.jsx';
import { GARDEN_VILLA, LOFT, pressCalendarDay } from '../../../../test/reservationForm.js';

const MARTA = buildReservation({ unitId: GARDEN_VILLA.id });
const KEN = buildReservation({
  unitId: LOFT.id,
  guestName: 'Ken Ito',
  checkIn: '2031-05-30',
  checkOut: '2031-06-04',
});

function listGuestNames() {
  return screen
    .queryAllByRole('button', { name: /, \d+ nights?, €/ })
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

describe('All reservations', () => {
  async function openList(options) {
    const app = await renderApp({
      units: [GARDEN_VILLA, LOFT],
      reservations: [MARTA, KEN],
      ...options,
    });
    await pressControl('Reservations', 'tab');
    return app;
  }

  test('has an empty state', async () => {
    await openList({ reservations: [] });

    expect(screen.getByText('No reservations in this range.')).toBeOnTheScreen();
  });

  test('a search narrows the rows and the totals alike', async () => {
    await openList();

    await fillField('Search guest or unit', 'mar');

    expect(listGuestNames()).toEqual(['Marta Silva']);
    expect(screen.getByLabelText('Total revenue: €240.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reservations: 1')).toBeOnTheScreen();
  });

  test('a reservation that began before the range is listed outside the totals', async () => {
    await openList();

    await pressControl('This month', 'radio');

    expect(screen.getByText('Arrived earlier · not in totals')).toBeOnTheScreen();
    expect(listGuestNames()).toEqual(['Ken Ito', 'Marta Silva']);
    expect(screen.getByLabelText('Total revenue: €240.00')).toBeOnTheScreen();
  });

  test('custom dates omit a reservation that checks out on their first day', async () => {
    await openList();

    await pressControl('More dates', 'radio');
    await pressCalendarDay('4 June');
    await pressCalendarDay('10 June');

    expect(listGuestNames()).toEqual(['Marta Silva']);
  });

  test('offers all dates when the matches lie outside the range', async () => {
    await openList();
    await pressControl('Last month', 'radio');
    await fillField('Search guest or unit', 'marta');

    await pressControl('Show all dates');

    expect(listGuestNames()).toEqual(['Marta Silva']);
  });

  test('shows a tentative amount beside the revenue', async () => {
    await openList({ reservations: [MARTA, { ...KEN, status: 'tentative' }] });

    expect(screen.getByLabelText('Total revenue: €240.00')).toBeOnTheScreen();
    expect(screen.getByText('+ 1 tentative · €400.00')).toBeOnTheScreen();
  });

  test('shows an edit made from one of its rows', async () => {
    await openList();

    await pressControl(/^Marta Silva/);
    await fillField('Nightly fee', '100');
    await pressControl('Save');

    expect(await screen.findByLabelText('Total revenue: €700.00')).toBeOnTheScreen();
  });

  test('stores the hidden filter without changing that of another screen', async () => {
    const { server } = await openList({ settings: { filtersVisible: { revenue: true } } });

    await pressControl('Hide date filter');

    await waitFor(() =>
      expect(server.listRecords('settings')[0].filtersVisible).toEqual({
        revenue: true,
        allReservations: false,
      }),
    );
    expect(screen.queryByRole('radio', { name: 'This month' })).toBeNull();
  });
});

describe('the list of one unit', () => {
  async function openLoftList(reservations) {
    const app = await renderApp({ units: [GARDEN_VILLA, LOFT], reservations });
    await pressControl('Occupancy', 'tab');
    await pressControl(/^Loft, /);
    return app;
  }

  test('holds its reservations only, cancelled ones included', async () => {
    await openLoftList([MARTA, { ...KEN, status: 'cancelled' }]);

    expect(listGuestNames()).toEqual(['Ken Ito']);
  });

  test('starts a reservation in that unit', async () => {
    await openLoftList([]);

    await pressControl('Add reservation');

    expect(await screen.findByRole('button', { name: 'Unit, Loft' })).toBeOnTheScreen();
  });

  test('closes when another device deletes the unit', async () => {
    const { server } = await openLoftList([]);

    await act(async () =>
      server.writeRecords('unit', [{ ...LOFT, deletedAt: new Date().toISOString() }]),
    );

    expect(await screen.findByRole('heading', { name: 'Occupancy' })).toBeOnTheScreen();
  });
});

import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildPayment, buildReservation } from '../../../../test/builders.js';
import { fillField, pressControl, renderApp } from '../../../../test/renderApp.jsx';
import { GARDEN_VILLA, LOFT, renderNewForm } from '../../../../test/reservationForm.js';

const IN_VILLA = buildReservation({ unitId: GARDEN_VILLA.id });
const IN_LOFT = buildReservation({
  unitId: LOFT.id,
  nightlyFeeCents: 24000,
  bookingSource: 'airbnb',
});
const YEAR_BEFORE = buildReservation({
  unitId: LOFT.id,
  checkIn: '2030-06-01',
  checkOut: '2030-06-11',
});

async function openRevenue(options) {
  const app = await renderApp({
    units: [GARDEN_VILLA, LOFT],
    reservations: [IN_VILLA, IN_LOFT, YEAR_BEFORE],
    ...options,
  });
  await pressControl('Revenue', 'tab');
  return app;
}

describe('Revenue', () => {
  test('opens on the current month, with a total that is the sum of the units', async () => {
    await openRevenue();

    expect(screen.getByLabelText('Total revenue, June 2031: €960.00')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Loft, €720.00, 75.0%, 1 reservation, 3 nights'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Garden Villa, €240.00, 25.0%/)).toBeOnTheScreen();
  });

  test('sums every year for all dates', async () => {
    await openRevenue();

    await pressControl('More dates', 'radio');
    await pressControl('All dates', 'radio');

    expect(screen.getByLabelText('Total revenue, All dates: €1,760.00')).toBeOnTheScreen();
  });

  test('has an empty state for a month without revenue', async () => {
    await openRevenue();

    await pressControl('Next month');

    expect(screen.getByLabelText('Total revenue, July 2031: €0.00')).toBeOnTheScreen();
    expect(screen.getByText('No revenue in this range')).toBeOnTheScreen();
  });

  test('shows the month of the timeline when opened from its summary', async () => {
    await openRevenue();
    await pressControl('This year', 'radio');
    await pressControl('Timeline', 'tab');

    await pressControl('€960 in June');

    expect(screen.getByLabelText('Total revenue, June 2031: €960.00')).toBeOnTheScreen();
  });

  test('selecting a row deselects the previous one', async () => {
    await openRevenue();

    await pressControl(/^Loft/, 'radio');
    await pressControl(/^Garden Villa/, 'radio');

    expect(screen.getByRole('radio', { name: /€/, checked: true })).toHaveAccessibleName(
      /^Garden Villa/,
    );
  });

  test('shows a tentative amount outside the total', async () => {
    await openRevenue({ reservations: [IN_VILLA, { ...IN_LOFT, status: 'tentative' }] });

    expect(screen.getByLabelText('Total revenue, June 2031: €240.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tentative: €720.00, not in the total')).toBeOnTheScreen();
  });

  test('shows the deposit of a cancelled reservation outside the total', async () => {
    await openRevenue({
      reservations: [{ ...IN_LOFT, status: 'cancelled' }],
      payments: [buildPayment({ reservationId: IN_LOFT.id, amountCents: 5000 })],
    });

    expect(screen.getByLabelText('Total revenue, June 2031: €0.00')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Kept from cancellations: €50.00/)).toBeOnTheScreen();
  });
});

describe('Trends', () => {
  async function openTrends(options) {
    await openRevenue(options);
    await pressControl('Trends');
  }

  test('compares the last twelve months with the year before', async () => {
    await openTrends();

    expect(
      screen.getByLabelText('Revenue: €960.00, €800.00 the year before, +20.0%'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('June 2031: €960.00, €800.00 the year before')).toBeOnTheScreen();
  });

  test('shows no percentage for a year that has months to come', async () => {
    await openTrends();

    await pressControl('Calendar year', 'radio');

    expect(screen.getByLabelText('Revenue: €960.00, €800.00 the year before')).toBeOnTheScreen();
  });

  test('divides the revenue by source', async () => {
    await openTrends();

    expect(screen.getByLabelText('Airbnb: €720.00, 75.0%, 1 reservation')).toBeOnTheScreen();
  });

  test('says how many reservations the averages omit', async () => {
    const unpriced = buildReservation({ ...IN_LOFT, nightlyFeeCents: 0 });
    await openTrends({ reservations: [IN_VILLA, unpriced] });

    expect(screen.getByLabelText('Average nightly rate: €80.00')).toBeOnTheScreen();
    expect(
      screen.getByText('The averages leave out 1 reservation with no price.'),
    ).toBeOnTheScreen();
  });

  test('has an empty state', async () => {
    await openTrends({ reservations: [] });

    expect(screen.getByText('Nothing to compare yet')).toBeOnTheScreen();
  });
});

describe('a shake', () => {
  const shakeDevice = ({ shakeDetector }) => act(async () => shakeDetector.emitShake());

  test('opens Revenue above a form, which is intact after going back', async () => {
    const { services } = await renderNewForm();
    await fillField('Guest name', 'Marta');

    await shakeDevice(services);
    await screen.findByRole('heading', { name: 'Revenue' });
    await pressControl('Back');

    expect(screen.getByLabelText('Guest name')).toHaveDisplayValue('Marta');
  });

  test('opens Revenue once when it is repeated', async () => {
    const { services } = await renderApp();

    await shakeDevice(services);
    await shakeDevice(services);
    await pressControl('Back');

    expect(screen.getByRole('tab', { name: 'Timeline' })).toBeSelected();
  });

  test('does nothing on the Revenue tab', async () => {
    const { services } = await openRevenue();

    await shakeDevice(services);

    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });

  describe('in the background', () => {
    const initialAppState = AppState.currentState;
    afterEach(() => {
      AppState.currentState = initialAppState;
    });

    test('does nothing', async () => {
      AppState.currentState = 'background';
      const { services } = await renderApp();

      await shakeDevice(services);

      expect(screen.queryByRole('heading', { name: 'Revenue' })).toBeNull();
    });
  });
});

import { screen } from '@testing-library/react-native';

import { buildPayment, buildReservation } from '../../../../test/builders.js';
import { fillField, pressControl } from '../../../../test/renderApp.jsx';
import {
  expectServerRecords,
  GARDEN_VILLA,
  LOFT,
  pickDates,
  pickUnit,
  renderEditForm,
  renderNewForm,
} from '../../../../test/reservationForm.js';

const KEN = buildReservation({ unitId: GARDEN_VILLA.id, guestName: 'Ken Ito' });
const FEED_FIELDS = {
  calendarFeedId: '7b0c5f0e-8f0a-4a53-9d55-3f5d1f1f7a10',
  bookingSource: 'bookingCom',
  guestName: '',
  nightlyFeeCents: 0,
};

describe('a block', () => {
  test('needs no guest, and ignores the hidden fields', async () => {
    const { server } = await renderNewForm();
    await fillField('Nightly fee', 'eighty');
    await pickDates('10 June', '13 June');

    await pressControl('More details');
    await pressControl('Blocked', 'radio');
    await fillField('Reason', 'Roof repair');
    await pressControl('Save');

    await expectServerRecords(server, 'reservation', [
      { status: 'blocked', description: 'Roof repair', totalCents: 0 },
    ]);
  });

  test('warns before it replaces a guest', async () => {
    await renderEditForm();

    await pressControl('More details');
    await pressControl('Blocked', 'radio');

    expect(screen.getByText(/removes Marta Silva’s details/)).toBeVisible();
  });

  test('is not offered for a reservation with payments', async () => {
    await renderEditForm({}, { payments: [buildPayment()] });

    await pressControl('More details');

    expect(screen.getByRole('radio', { name: 'Tentative' })).toBeVisible();
    expect(screen.queryByRole('radio', { name: 'Blocked' })).toBeNull();
  });
});

describe('a cancellation', () => {
  test('is saved after a confirmation', async () => {
    const { server } = await renderEditForm();

    await pressControl('Cancel reservation');
    await pressControl('Yes, cancel');

    await expectServerRecords(server, 'reservation', [{ status: 'cancelled' }]);
  });

  test('can be reinstated', async () => {
    const { server } = await renderEditForm({ status: 'cancelled' });

    await pressControl('Reinstate');

    await expectServerRecords(server, 'reservation', [{ status: 'confirmed' }]);
  });

  test('is not reinstated onto taken nights, and names the guest', async () => {
    const { server } = await renderEditForm({ status: 'cancelled' }, { reservations: [KEN] });

    await pressControl('Reinstate');

    expect(screen.getByRole('alert')).toHaveTextContent('Overlaps with Ken Ito (10 – 13 Jun).');
    expect(server.requests.filter(({ method }) => method === 'PUT')).toEqual([]);
  });
});

describe('a feed reservation', () => {
  test('shows that its price is missing', async () => {
    await renderEditForm(FEED_FIELDS);

    expect(screen.getByText('Price missing')).toBeVisible();
  });

  test('locks the dates and the cancellation, and says why', async () => {
    await renderEditForm(FEED_FIELDS);

    expect(screen.getByText(/^Dates and cancellation come from Booking.com/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Check-(in|out), / })).toBeNull();
    expect(screen.queryByRole('button', { name: 'Cancel reservation' })).toBeNull();
  });

  test('cannot be reinstated', async () => {
    await renderEditForm({ ...FEED_FIELDS, status: 'cancelled' });

    expect(screen.getByText('Cancelled on Booking.com. Its nights are free.')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Reinstate' })).toBeNull();
  });

  test('becomes a block with "Not a guest"', async () => {
    const { server } = await renderEditForm(FEED_FIELDS);

    await pressControl('Not a guest');
    await pressControl('Make it a block');

    await expectServerRecords(server, 'reservation', [{ status: 'blocked' }]);
  });

  test('cannot become a block once it has a payment', async () => {
    await renderEditForm(FEED_FIELDS, { payments: [buildPayment()] });

    expect(screen.queryByRole('button', { name: 'Not a guest' })).toBeNull();
  });
});

describe('a conflicting reservation', () => {
  const conflictFields = { ...FEED_FIELDS, hasConflict: true };

  test('can be priced while its unit and nights are unchanged', async () => {
    const { server } = await renderEditForm(conflictFields, { reservations: [KEN] });

    await fillField('Nightly fee', '90');
    await pressControl('Save');

    await expectServerRecords(server, 'reservation', [{ id: KEN.id }, { totalCents: 27000 }]);
  });

  test('cannot move onto other taken nights', async () => {
    const amara = buildReservation({ unitId: LOFT.id, guestName: 'Amara Obi' });
    const { server } = await renderEditForm(conflictFields, {
      units: [GARDEN_VILLA, LOFT],
      reservations: [KEN, amara],
    });

    await pickUnit('Loft');
    await pressControl('Save');

    expect(screen.getByText('Overlaps with Amara Obi (10 – 13 Jun).')).toBeVisible();
    expect(server.requests.filter(({ method }) => method === 'PUT')).toEqual([]);
  });

  test('links to its resolution from the owner’s own reservation too', async () => {
    const feedReservation = buildReservation({ unitId: GARDEN_VILLA.id, ...conflictFields });
    await renderEditForm({}, { reservations: [feedReservation] });

    await pressControl('Resolve double booking');

    expect(await screen.findByText('Same booking')).toBeVisible();
  });
});

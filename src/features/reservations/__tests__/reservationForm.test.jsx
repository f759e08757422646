import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildReservation } from '../../../../test/builders.js';
import { fillField, pressControl } from '../../../../test/renderApp.jsx';
import {
  expectServerRecords,
  GARDEN_VILLA,
  LOFT,
  pickDates,
  pickUnit,
  renderEditForm,
  renderNewForm,
  waitForFormToClose,
} from '../../../../test/reservationForm.js';

const KEN = buildReservation({
  unitId: GARDEN_VILLA.id,
  guestName: 'Ken Ito',
  checkIn: '2031-06-13',
  checkOut: '2031-06-20',
});
const PRICED_UNITS = [
  { ...GARDEN_VILLA, defaultNightlyFeeCents: 18000 },
  { ...LOFT, defaultNightlyFeeCents: 11000 },
];

describe('a new reservation', () => {
  test('shows the nights and the total before it is saved', async () => {
    await renderNewForm();

    await pickDates('10 June', '13 June');
    await fillField('Nightly fee', '80,50');

    expect(screen.getByText('3 nights × €80.50')).toBeVisible();
    expect(screen.getByText('€241.50')).toBeVisible();
  });

  test('is saved with the entered values', async () => {
    const { server } = await renderNewForm();

    await fillField('Guest name', ' Marta Silva ');
    await pickDates('10 June', '13 June');
    await pressControl('Increase children');
    await fillField('Nightly fee', '80');
    await fillField('Description', 'Needs a cot');
    await pressControl('Save');

    await waitForFormToClose();
    await expectServerRecords(server, 'reservation', [
      {
        unitId: GARDEN_VILLA.id,
        guestName: 'Marta Silva',
        checkIn: '2031-06-10',
        checkOut: '2031-06-13',
        adults: 2,
        children: 1,
        description: 'Needs a cot',
        totalCents: 24000,
      },
    ]);
  });

  test('shows every missing value at once', async () => {
    await renderNewForm({ units: [GARDEN_VILLA, LOFT] });

    await pressControl('Save');

    expect(await screen.findByText('Enter the guest’s name.')).toBeVisible();
    expect(screen.getByText('Choose a unit.')).toBeVisible();
    expect(screen.getByText('Choose the check-in and check-out dates.')).toBeVisible();
  });

  test('takes the default fee of each selected unit', async () => {
    await renderNewForm({ units: PRICED_UNITS });

    await pickUnit('Garden Villa');
    await pickUnit('Loft');

    expect(screen.getByLabelText('Nightly fee')).toHaveDisplayValue('110.00');
  });

  test('keeps a typed fee when the unit changes', async () => {
    await renderNewForm({ units: PRICED_UNITS });

    await fillField('Nightly fee', '95');
    await pickUnit('Loft');

    expect(screen.getByLabelText('Nightly fee')).toHaveDisplayValue('95');
  });

  test('warns when the party is larger than the unit', async () => {
    await renderNewForm({ units: [{ ...GARDEN_VILLA, maxGuestCount: 2 }] });

    await pressControl('Increase adults');

    expect(screen.getByText('Garden Villa usually sleeps 2.')).toBeVisible();
  });

  test('is written once after a double tap on Save', async () => {
    const { server } = await renderNewForm();
    await fillField('Guest name', 'Marta Silva');
    await pickDates('10 June', '13 June');

    const saveButton = screen.getByRole('button', { name: 'Save' });
    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await expectServerRecords(server, 'reservation', [{ guestName: 'Marta Silva' }]);
    expect(server.requests.filter(({ method }) => method === 'PUT')).toHaveLength(1);
  });
});

describe('overlapping nights', () => {
  test('are marked in the calendar, except the reservation’s own', async () => {
    await renderEditForm({}, { reservations: [KEN] });

    await pressControl(/^Check-in, /);

    expect(screen.getByRole('button', { name: 'Saturday, 14 June, booked' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Wednesday, 11 June' })).toBeOnTheScreen();
  });

  test('name the other guest as soon as the dates clash', async () => {
    await renderNewForm({ reservations: [KEN] });

    await pickDates('12 June', '14 June');

    expect(screen.getByText('Overlaps with Ken Ito (13 – 20 Jun).')).toBeVisible();
  });

  test('prevent saving a reservation moved wholly inside a longer one', async () => {
    const { server } = await renderEditForm({}, { reservations: [KEN] });

    await pickDates('15 June', '17 June');
    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'Edit reservation' })).toBeVisible();
    expect(server.requests.filter(({ method }) => method === 'PUT')).toEqual([]);
  });

  test('do not include a check-out on another guest’s check-in day', async () => {
    const { server } = await renderEditForm({}, { reservations: [KEN] });

    await pickDates('11 June', '13 June');
    await pressControl('Save');

    await expectServerRecords(server, 'reservation', [{ id: KEN.id }, { checkIn: '2031-06-11' }]);
  });

  test('offer a free unit, which keeps the price of an existing reservation', async () => {
    const { server } = await renderEditForm({}, { units: PRICED_UNITS, reservations: [KEN] });

    await pickDates('12 June', '14 June');
    await pressControl('Move to Loft');
    await pressControl('Save');

    await expectServerRecords(server, 'reservation', [
      { id: KEN.id },
      { unitId: LOFT.id, nightlyFeeCents: 8000 },
    ]);
  });
});

describe('leaving the form', () => {
  test('asks first when there are unsaved changes', async () => {
    await renderEditForm();
    await fillField('Guest name', 'Marta Costa');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Guest name')).toHaveDisplayValue('Marta Costa');
  });

  test('does not ask when nothing changed', async () => {
    await renderEditForm();
    await pressControl('More details');

    await pressControl('Close');

    await waitForFormToClose();
  });

  test('does not happen when the storage write fails', async () => {
    const { services } = await renderEditForm();
    await fillField('Guest name', 'Marta Costa');
    services.storage.writeError = new Error('The disk is full.');

    await pressControl('Save');

    expect(await screen.findByText(/couldn’t be saved on your phone/)).toBeVisible();
    expect(screen.getByLabelText('Guest name')).toHaveDisplayValue('Marta Costa');
  });
});

describe('deleting', () => {
  test('removes the reservation after a confirmation', async () => {
    const { server } = await renderEditForm();

    await pressControl('Delete reservation');
    await pressControl('Delete');

    await expectServerRecords(server, 'reservation', [{ deletedAt: expect.any(String) }]);
  });

  test('is reversed by Undo', async () => {
    const { server } = await renderEditForm();
    await pressControl('Delete reservation');
    await pressControl('Delete');
    await expectServerRecords(server, 'reservation', [{ deletedAt: expect.any(String) }]);

    await pressControl('Undo');

    await expectServerRecords(server, 'reservation', [{ deletedAt: null }]);
  });
});

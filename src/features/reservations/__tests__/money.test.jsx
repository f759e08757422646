import { screen, userEvent } from '@testing-library/react-native';

import { buildPayment } from '../../../../test/builders.js';
import { fillField, pressControl } from '../../../../test/renderApp.jsx';
import {
  expectServerRecords,
  pickDates,
  pressCalendarDay,
  renderEditForm,
  renderNewForm,
} from '../../../../test/reservationForm.js';

describe('an agreed price', () => {
  test('shows its difference as a line beside the total', async () => {
    await renderEditForm();

    await pressControl('More details');
    await fillField('Agreed price', '265');

    expect(screen.getByText('Extras €25.00')).toBeVisible();
  });

  test('that is stored follows an extension', async () => {
    await renderEditForm({ priceAdjustmentCents: -4000 });
    await pressControl('More details');

    await pickDates('10 June', '14 June');

    expect(screen.getByLabelText('Agreed price')).toHaveDisplayValue('280.00');
  });

  test('opens "More details" when the total falls below zero', async () => {
    await renderEditForm({ priceAdjustmentCents: -10000 });

    await pickDates('10 June', '11 June');
    await pressControl('Save');

    expect(await screen.findByText('The total can’t be below zero.')).toBeVisible();
  });
});

describe('the balance', () => {
  test('is hidden until the owner records a payment', async () => {
    await renderEditForm();

    expect(screen.queryByText(/Balance due/)).toBeNull();
  });

  test.each([
    [10000, 'Balance due €140.00'],
    [24000, 'Paid in full'],
    [25000, 'Overpaid €10.00'],
  ])('after %i cents reads "%s"', async (amountCents, expectedText) => {
    await renderEditForm({}, { payments: [buildPayment({ amountCents })] });

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe('a payment', () => {
  test('is stored at once with its date and method', async () => {
    const { server, reservation } = await renderEditForm();

    await pressControl('Add payment');
    await fillField('Amount', '100');
    await pressControl('Date, 1 Jun');
    await pressCalendarDay('3 June');
    await pressControl('Cash', 'radio');
    await pressControl('Save payment');

    await expectServerRecords(server, 'payment', [
      {
        reservationId: reservation.id,
        amountCents: 10000,
        paymentDate: '2031-06-03',
        paymentMethod: 'cash',
      },
    ]);
  });

  test('of zero gets a field message', async () => {
    await renderEditForm();

    await pressControl('Add payment');
    await fillField('Amount', '0');
    await pressControl('Save payment');

    expect(await screen.findByText('Enter an amount above zero.')).toBeOnTheScreen();
  });

  test('on a new reservation is saved with it', async () => {
    const { server } = await renderNewForm();
    await fillField('Guest name', 'Marta Silva');
    await pickDates('10 June', '13 June');
    await pressControl('More details');
    await pressControl('Add payment or refund');
    await fillField('Amount', '50');
    await pressControl('Save payment');

    await pressControl('Save');

    await expectServerRecords(server, 'payment', [{ amountCents: 5000 }]);
  });

  test('after a cancellation starts as a refund of what was paid', async () => {
    const { server } = await renderEditForm(
      { status: 'cancelled' },
      { payments: [buildPayment()] },
    );

    await pressControl('Add payment');
    await pressControl('Save refund');

    await expectServerRecords(server, 'payment', [{ amountCents: 5000 }, { amountCents: -5000 }]);
  });

  test('can be corrected', async () => {
    const { server } = await renderEditForm({}, { payments: [buildPayment()] });
    await pressControl('More details');

    await pressControl('Payment, €50.00, 1 Jun');
    await fillField('Amount', '60');
    await pressControl('Save payment');

    await expectServerRecords(server, 'payment', [{ amountCents: 6000 }]);
  });

  test('that was deleted comes back with Undo', async () => {
    const { server } = await renderEditForm({}, { payments: [buildPayment()] });
    await pressControl('More details');
    await pressControl('Payment, €50.00, 1 Jun');
    await pressControl('Delete payment');
    await expectServerRecords(server, 'payment', [{ deletedAt: expect.any(String) }]);

    await pressControl('Undo');

    await expectServerRecords(server, 'payment', [{ deletedAt: null }]);
  });

  test('that was typed is not dismissed without a question', async () => {
    await renderEditForm();
    await pressControl('Add payment');
    await fillField('Amount', '100');

    await userEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('100');
  });

  test('stays in its sheet when the storage write fails', async () => {
    const { services } = await renderEditForm();
    await pressControl('Add payment');
    services.storage.writeError = new Error('The disk is full.');

    await pressControl('Save payment');

    expect(await screen.findByText(/couldn’t be saved on your phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('240.00');
  });
});

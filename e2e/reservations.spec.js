import { createReservationFormPage } from './pages/reservationFormPage.js';
import { expect, getDateFromToday, test } from './support/fixtures.js';
import { SEEDED_DATES, seedReservation } from './support/seedReservation.js';

async function openDeviceWithForm(openApp, options) {
  const device = await openApp(options);
  return { ...device, form: createReservationFormPage(device.page) };
}

test('a repair closes its nights without a guest or a fee', async ({ openApp, owner }) => {
  await owner.saveUnit({ defaultNightlyFee: '80.00' });
  const { page, form } = await openDeviceWithForm(openApp);

  await form.openNew();
  await form.fillFields({ status: 'Blocked', reason: 'Roof repair', ...SEEDED_DATES });
  await form.saveReservation();

  await expect
    .poll(() => owner.listRecords('reservations'))
    .toMatchObject([{ status: 'blocked', guestName: '', total: '0.00' }]);
  await form.openNew();
  await form.fillFields(SEEDED_DATES);
  await expect(page.getByRole('alert')).toContainText('Overlaps with Roof repair');
});

test('a cancellation frees its nights for another guest', async ({ openApp, owner }) => {
  const { id } = await seedReservation(owner);
  const { form } = await openDeviceWithForm(openApp);

  await form.openById(id);
  await form.cancelReservation();
  await form.openNew();
  await form.fillFields({ guestName: 'Ken Ito', ...SEEDED_DATES });
  await form.saveReservation();

  await expect
    .poll(() => owner.listRecords('reservations'))
    .toMatchObject([
      { guestName: 'Marta Silva', status: 'cancelled' },
      { guestName: 'Ken Ito', status: 'confirmed' },
    ]);
});

test('a deletion is undone from its toast', async ({ openApp, owner }) => {
  const { id } = await seedReservation(owner);
  const { page, form } = await openDeviceWithForm(openApp);
  await form.openById(id);
  await form.deleteReservation();

  const restoreResponse = page.waitForResponse((response) => response.request().method() === 'PUT');
  await page.getByRole('button', { name: 'Undo' }).click();
  await restoreResponse;

  expect(await owner.listRecords('reservations')).toMatchObject([{ id, guestName: 'Marta Silva' }]);
});

test('an agreed price of 500.00 for 7 nights is kept to the cent', async ({ openApp, owner }) => {
  await owner.saveUnit({ defaultNightlyFee: '80.00' });
  const { form } = await openDeviceWithForm(openApp);

  await form.openNew();
  await form.fillFields({
    guestName: 'Marta Silva',
    checkIn: getDateFromToday(400),
    checkOut: getDateFromToday(407),
    agreedPrice: '500',
  });
  await expect(form.statement).toContainText('Discount-€60.00');
  await form.saveReservation();

  await expect
    .poll(() => owner.listRecords('reservations'))
    .toMatchObject([{ nightlyFee: '80.00', priceAdjustment: '-60.00', total: '500.00' }]);
});

test('a deposit leaves a balance, which the next payment settles', async ({ openApp, owner }) => {
  const { id } = await seedReservation(owner);
  const { form } = await openDeviceWithForm(openApp);
  await form.openById(id);

  await form.addPayment({ amount: '100', method: 'Bank transfer' });
  await expect(form.summary).toContainText('Balance due €140.00');
  await form.addPayment({ method: 'Cash' });

  await expect(form.summary).toContainText('Paid in full');
  await expect
    .poll(() => owner.listRecords('payments'))
    .toMatchObject([
      { amount: '100.00', paymentMethod: 'transfer' },
      { amount: '140.00', paymentMethod: 'cash' },
    ]);
});

test('two offline phones each record a payment, and both count', async ({ openApp, owner }) => {
  const { id } = await seedReservation(owner);
  const devices = [];
  for (const amount of ['50', '70']) {
    const device = await openDeviceWithForm(openApp);
    await device.form.openById(id);
    await device.setOffline(true);
    await device.form.addPayment({ amount });
    devices.push(device);
  }

  await Promise.all(devices.map((device) => device.setOffline(false)));

  for (const { form } of devices) {
    await expect(form.summary).toContainText('Balance due €120.00');
  }
});

test('a deposit kept after a cancellation has its own line in Revenue', async ({
  openApp,
  owner,
}) => {
  const { id } = await seedReservation(owner, { checkIn: '2031-06-10', checkOut: '2031-06-13' });
  const now = new Date('2031-06-09T12:00:00Z');
  const { page, form, openMenuEntry } = await openDeviceWithForm(openApp, { now });
  await form.openById(id);
  await form.addPayment({ amount: '100' });
  await form.cancelReservation();

  await form.openById(id);
  await form.addPayment({ kind: 'Refund', amount: '40' });
  await form.closeForm();
  await openMenuEntry('Revenue chart');

  await expect(page.getByRole('group', { name: 'Kept from cancellations: €60.00' })).toBeVisible();
});

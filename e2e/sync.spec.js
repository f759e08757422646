import { createReservationFormPage } from './pages/reservationFormPage.js';
import { createTimelinePage } from './pages/timelinePage.js';
import { expect, getDateFromToday, test } from './support/fixtures.js';
import { signInOwner } from './support/registerOwner.js';

const DATES = { checkIn: getDateFromToday(1), checkOut: getDateFromToday(3) };
const MARTA = { ...DATES, guestName: 'Marta Silva', nightlyFee: '80' };
const KEN = {
  ...DATES,
  guestName: 'Ken Ito',
  nightlyFee: '95.50',
  description: 'Arrives after midnight',
  guestPhone: '+81 90 1234 5678',
};

async function saveReservationOffline(device, fields) {
  const form = createReservationFormPage(device.page);
  await device.setOffline(true);
  await form.openNew();
  await form.fillFields({ unitName: 'Garden Villa', ...fields });
  await form.saveReservation();
}

test('of two offline bookings of one night, the second waits with all its fields', async ({
  openApp,
  owner,
}) => {
  await owner.saveUnit();
  const loft = await owner.saveUnit({ name: 'Loft' });
  const [firstDevice, secondDevice] = [await openApp(), await openApp()];
  const { page } = secondDevice;
  const banner = page.getByRole('button', { name: 'Needs attention: 1 change not saved' });
  await saveReservationOffline(firstDevice, MARTA);
  await saveReservationOffline(secondDevice, KEN);

  await firstDevice.setOffline(false);
  await expect.poll(() => owner.listRecords('reservations')).toHaveLength(1);
  await secondDevice.setOffline(false);
  await expect(banner).toBeVisible();
  await secondDevice.restart();

  await banner.click();
  await expect(page.getByText(/^Overlaps with Marta Silva/)).toBeVisible();
  expect(await owner.listRecords('reservations')).toMatchObject([{ guestName: 'Marta Silva' }]);

  const form = createReservationFormPage(page);
  await page.getByRole('button', { name: 'Review Ken Ito' }).click();
  await form.pickUnit('Loft');
  await form.saveReservation();

  await expect(page.getByText('All clear')).toBeVisible();
  await expect
    .poll(() => owner.listRecords('reservations'))
    .toMatchObject([{ guestName: 'Marta Silva' }, { ...KEN, unitId: loft.id }]);
});

test('a reservation survives an offline launch and is sent on reconnect', async ({
  openApp,
  owner,
}) => {
  await owner.saveUnit();
  const device = await openApp();
  await saveReservationOffline(device, KEN);

  await device.restart();
  await expect(createTimelinePage(device).getBar('Ken Ito')).toBeVisible();
  await device.setOffline(false);

  await expect.poll(() => owner.listRecords('reservations')).toMatchObject([KEN]);
});

test('an expired session keeps the outbox for the next sign-in', async ({
  openApp,
  owner,
  server,
}) => {
  const newLogin = { email: owner.email, password: 'another-long-password' };
  await owner.saveUnit();
  const device = await openApp();
  await saveReservationOffline(device, KEN);
  const passwords = { password: owner.password, newPassword: newLogin.password };
  await owner.request('POST', '/auth/password-change', passwords);

  await device.setOffline(false);
  await device.signIn(newLogin);

  const { listRecords } = await signInOwner(server, newLogin);
  await expect.poll(() => listRecords('reservations')).toMatchObject([KEN]);
});

import { createReservationFormPage, pressCalendarDate } from '../pages/reservationFormPage.js';
import { createTimelinePage } from '../pages/timelinePage.js';
import { registerOwner } from '../support/registerOwner.js';
import { captureScreen, getDateFromToday, test } from '../support/screenshots.js';

test('find a free unit', async ({ openApp }) => {
  const { page } = await openApp();
  const sheet = page.getByRole('dialog');
  await page.getByRole('button', { name: 'Find a free unit' }).click();
  await pressCalendarDate(sheet, getDateFromToday(4));
  await captureScreen(page, 'availability-dates');

  await pressCalendarDate(sheet, getDateFromToday(6));
  await captureScreen(page, 'availability');

  await page.getByRole('button', { name: 'Increase guests' }).click({ clickCount: 7 });
  await captureScreen(page, 'availability-none');
});

test('arrivals and departures', async ({ openApp }) => {
  const { page, openMenuEntry } = await openApp();
  await openMenuEntry('Arrivals and departures');
  await captureScreen(page, 'arrivals');

  await page.getByRole('button', { name: /^Today, / }).click();
  await pressCalendarDate(page.getByRole('dialog'), getDateFromToday(700));
  await captureScreen(page, 'arrivals-empty');
});

test('recently deleted', async ({ openApp, server }) => {
  const owner = await registerOwner(server);
  const unit = await owner.saveUnit();
  const { page, openMenuEntry } = await openApp({ owner });
  await openMenuEntry('Recently deleted');
  await captureScreen(page, 'recently-deleted-empty');

  const fields = { unitId: unit.id, checkIn: getDateFromToday(1), checkOut: getDateFromToday(4) };
  for (const guestName of ['Maria de los Ángeles Fernández-Castellanos', 'Ken Ito']) {
    const { id } = await owner.saveReservation({ ...fields, guestName });
    await owner.request('DELETE', `/reservations/${id}`);
  }
  await owner.saveReservation(fields);
  await page.getByRole('button', { name: 'Restore Ken Ito' }).waitFor();
  await captureScreen(page, 'recently-deleted');

  await page.getByRole('button', { name: 'Restore Ken Ito' }).click();
  await captureScreen(page, 'recently-deleted-overlap');
});

test('needs attention', async ({ openApp, server }) => {
  const owner = await registerOwner(server);
  const unit = await owner.saveUnit();
  const device = await openApp({ owner });
  const { page, setOffline } = device;
  const form = createReservationFormPage(page);
  await setOffline(true);
  await createTimelinePage(device).tapCell(unit.name, getDateFromToday(1));
  await form.fillFields({ guestName: 'Ken Ito', nightlyFee: '90' });
  await form.saveReservation();
  await owner.saveReservation({
    unitId: unit.id,
    checkIn: getDateFromToday(0),
    checkOut: getDateFromToday(3),
  });
  await setOffline(false);

  await page.getByRole('button', { name: 'Needs attention' }).click();
  await captureScreen(page, 'needs-attention');

  await page.getByRole('button', { name: 'Discard Ken Ito' }).click();
  await page.getByRole('button', { name: 'Discard change' }).click();
  await captureScreen(page, 'needs-attention-empty');
});

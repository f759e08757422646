import { randomUUID } from 'node:crypto';

import { createReservationFormPage } from '../pages/reservationFormPage.js';
import { findSampleReservation } from '../support/findSampleReservation.js';
import {
  captureScreen,
  expect,
  getDateFromToday,
  registerSampleOwner,
  test,
} from '../support/screenshots.js';

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function scrollToTop(locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

test('new reservation', async ({ openApp }) => {
  const { page } = await openApp({
    scheduler: { permissionResponse: 'denied', permission: 'undetermined' },
  });
  const form = createReservationFormPage(page);
  await form.openNew();
  await captureScreen(page, 'reservation-new');

  await form.saveButton.click();
  await captureScreen(page, 'reservation-errors');

  await form.fillFields({ guestName: 'mar' });
  await captureScreen(page, 'reservation-suggestions');

  await page.getByRole('group', { name: 'Earlier guests' }).getByRole('button').first().click();
  await form.fillFields({
    unitName: 'Sea View',
    checkIn: getDateFromToday(-1),
    checkOut: getDateFromToday(2),
  });
  await form.saveButton.click();
  await captureScreen(page, 'reservation-overlap');

  await clickButton(page, /^Check-out, /);
  await captureScreen(page, 'reservation-calendar');
  await clickButton(page, 'Close');

  await clickButton(page, /^Unit, /);
  await captureScreen(page, 'reservation-units');
  await clickButton(page, 'Close');

  await clickButton(page, 'Move to Cabin');
  await form.fillFields({ hasReminders: true });
  await scrollToTop(page.getByText('Notifications are off in system settings'));
  await captureScreen(page, 'reservation-notifications-off');

  await form.fillFields({ status: 'Blocked', reason: 'New boiler' });
  await captureScreen(page, 'reservation-block');

  await clickButton(page, 'Close');
  await captureScreen(page, 'reservation-discard');
});

test('existing reservation', async ({ openApp, owner }) => {
  const { page } = await openApp();
  const form = createReservationFormPage(page);
  await form.openById((await findSampleReservation(owner, 'Henri Blanc', 3)).id);
  await captureScreen(page, 'reservation-cancelled');
  await form.closeForm();

  await form.openById((await findSampleReservation(owner, 'Marta Silva', -3)).id);
  await captureScreen(page, 'reservation-edit');

  await clickButton(page, 'Add payment');
  await captureScreen(page, 'reservation-payment');
  await clickButton(page, 'Close');

  await form.fillFields({ agreedPrice: '680' });
  await scrollToTop(page.getByRole('button', { name: 'More details' }));
  await captureScreen(page, 'reservation-details');

  await scrollToTop(form.statement);
  await captureScreen(page, 'reservation-statement');

  await clickButton(page, 'Cancel reservation');
  await captureScreen(page, 'reservation-cancel');
  await clickButton(page, 'Keep it');

  await clickButton(page, 'Delete reservation');
  await captureScreen(page, 'reservation-delete');
});

test('feed reservation and rejected edit', async ({ openApp, server }) => {
  const owner = await registerSampleOwner(server);
  const marta = await findSampleReservation(owner, 'Marta Silva', -3);
  const feedReservation = {
    id: randomUUID(),
    updatedAt: marta.updatedAt,
    unitId: marta.unitId,
    checkIn: getDateFromToday(-1),
    checkOut: getDateFromToday(1),
    adults: 2,
    nightlyFee: '0.00',
    bookingSource: 'bookingCom',
    calendarFeedId: randomUUID(),
    hasConflict: true,
  };
  await owner.insertRecords({ units: [], reservations: [feedReservation], payments: [] });
  const { page, setOffline } = await openApp({ owner });
  const form = createReservationFormPage(page);

  await form.openById(feedReservation.id);
  await captureScreen(page, 'reservation-feed-conflict');
  await clickButton(page, 'Not a guest');
  await captureScreen(page, 'reservation-not-a-guest');
  await clickButton(page, 'Cancel');
  await form.closeForm();

  const dates = { checkIn: getDateFromToday(400), checkOut: getDateFromToday(414) };
  await setOffline(true);
  await form.openNew();
  await form.fillFields({
    unitName: 'Garden Villa',
    nightlyFee: '99999999.99',
    guestName: 'Maria Fernanda de Albuquerque e Vasconcelos',
    ...dates,
  });
  await captureScreen(page, 'reservation-offline');
  await form.saveReservation();
  await owner.saveReservation({ unitId: marta.unitId, guestName: 'Ken Ito', ...dates });
  await setOffline(false);
  await clickButton(page, /^Needs attention/);
  await clickButton(page, /^Review/);
  await expect(page.getByText(/^This change wasn’t saved/)).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'reservation-rejected');
});

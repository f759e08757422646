import ICAL from 'ical.js';

import { createReservationFormPage } from './pages/reservationFormPage.js';
import {
  buildCalendar,
  connectFeed,
  PRODUCT_IDS,
  provideFeedServer,
  refreshFeed,
} from './support/feedServer.js';
import { test as baseTest, expect, getDateFromToday } from './support/fixtures.js';
import { holdRequest } from './support/holdRequest.js';
import { listMail, waitForMail } from './support/mail.js';
import { startBeat } from './support/processes.js';
import { runPython } from '../dev/server/python.js';

const test = baseTest.extend({
  feedServer: provideFeedServer,
  unit: async ({ owner }, provide) => provide(await owner.saveUnit({ name: 'Loft' })),
});

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

function saveDirectReservation(owner, unit, [checkInDay, checkOutDay], fields) {
  const dates = { checkIn: getDateFromToday(checkInDay), checkOut: getDateFromToday(checkOutDay) };
  return owner.saveReservation({ unitId: unit.id, ...dates, ...fields });
}

test('a pasted address brings its bookings in', async ({ openApp, unit, feedServer }) => {
  const feed = feedServer.addFeed({ body: buildCalendar([{ days: [1, 3] }, { days: [5, 9] }]) });
  const { page, openMenuEntry } = await openApp();

  await openMenuEntry('Calendar sync');
  await getButton(page, `${unit.name} Not connected`).click();
  await getButton(page, 'Connect a calendar').click();
  await page.getByLabel('Calendar address').fill(feed.url);
  await getButton(page, 'Connect').click();

  await expect(page.getByText('Checked just now · 2 upcoming')).toBeVisible({ timeout: 60_000 });
});

test('a calendar that connects after its form was closed closes no other screen', async ({
  openApp,
  unit,
  feedServer,
}) => {
  const feed = feedServer.addFeed({ body: buildCalendar([]) });
  const { page, openMenuEntry } = await openApp();
  await openMenuEntry('Calendar sync');
  await getButton(page, `${unit.name} Not connected`).click();
  await getButton(page, 'Connect a calendar').click();
  await page.getByLabel('Calendar address').fill(feed.url);
  const releaseRequest = await holdRequest(page, '**/calendar-feeds/*');
  await getButton(page, 'Connect').click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();

  await releaseRequest('continue');

  await getButton(page, /^Disconnect /).click();
  await expect(getButton(page, 'Disconnect calendar')).toBeVisible();
});

test('changes on the feed server reach an open timeline', async ({
  openApp,
  owner,
  unit,
  feedServer,
}) => {
  const feed = feedServer.addFeed({ body: buildCalendar([]) });
  const storedFeed = await connectFeed(owner, unit, feed);
  const { page } = await openApp();
  const bar = getButton(page, /^Airbnb guest, Loft/);

  feed.body = buildCalendar([{ days: [2, 4] }]);
  await refreshFeed(owner, storedFeed);
  await expect(bar).toHaveAccessibleName(/2 nights/);

  feed.body = buildCalendar([{ days: [2, 5] }]);
  await refreshFeed(owner, storedFeed);
  await expect(bar).toHaveAccessibleName(/3 nights/);

  feed.body = buildCalendar([]);
  await refreshFeed(owner, storedFeed);
  await refreshFeed(owner, storedFeed);
  await expect(bar).toBeHidden();
});

test('the periodic task polls a feed that is due', async ({ server, owner, unit, feedServer }) => {
  const { environment } = server;
  const feed = feedServer.addFeed({ body: buildCalendar([]) });
  await connectFeed(owner, unit, feed);
  feed.body = buildCalendar([{ days: [2, 4] }]);
  const command = 'CalendarFeed.objects.update(next_poll_at="2000-01-01T00:00Z")';
  await runPython(['manage.py', 'shell', '--command', command], { environment });

  const beat = await startBeat(environment, test.info().outputPath('schedule'));

  await expect
    .poll(() => owner.listRecords('reservations'), { timeout: 60_000 })
    .toMatchObject([{ nights: 2 }])
    .finally(() => beat.stop());
});

test('a name and price entered offline survive a change of dates', async ({
  openApp,
  owner,
  unit,
  feedServer,
}) => {
  const feed = feedServer.addFeed({ body: buildCalendar([{ days: [1, 3] }]) });
  const storedFeed = await connectFeed(owner, unit, feed);
  const { page, setOffline } = await openApp();
  await expect(getButton(page, /^Airbnb guest, Loft/)).toBeVisible();
  await setOffline(true);

  await getButton(page, /^Airbnb guest, Loft/).tap();
  const form = createReservationFormPage(page);
  await form.fillFields({ guestName: 'Ken Ito', nightlyFee: '90' });
  await form.saveReservation();
  feed.body = buildCalendar([{ days: [1, 4] }]);
  await refreshFeed(owner, storedFeed);
  await setOffline(false);

  await expect(getButton(page, /^Ken Ito, Loft.*3 nights/)).toBeVisible();
  await expect.poll(() => owner.listRecords('reservations')).toMatchObject([{ total: '270.00' }]);
  expect(await page.getByText('Changed on another device').count()).toBe(0);
});

test('"Not a guest" turns a closure into a block for good', async ({
  openApp,
  owner,
  unit,
  feedServer,
}) => {
  const buildClosure = (days) =>
    buildCalendar([{ days, summary: 'CLOSED - Not available' }], PRODUCT_IDS.bookingCom);
  const feed = feedServer.addFeed({ body: buildClosure([1, 3]) });
  const storedFeed = await connectFeed(owner, unit, feed);
  const { page } = await openApp();

  await getButton(page, /^Booking.com guest, Loft/).tap();
  await getButton(page, 'Not a guest').click();
  await getButton(page, 'Make it a block').click();
  await expect(getButton(page, /^Blocked, Loft/)).toBeVisible();
  feed.body = buildClosure([1, 4]);
  await refreshFeed(owner, storedFeed);

  await expect(getButton(page, /^Blocked, Loft.*3 nights/)).toBeVisible();
});

test('a feed that has failed for an hour shows on the timeline', async ({
  openApp,
  owner,
  unit,
  feedServer,
}) => {
  await connectFeed(owner, unit, feedServer.addFeed({ status: 404 }));
  const { page } = await openApp({ now: new Date(Date.now() + 61 * 60_000) });

  await page.getByText('Needs attention: 1 calendar not updating').click();
  await getButton(page, /The platform does not accept this address/).click();

  await expect(page.getByText('Nothing received yet')).toBeVisible();
});

test.describe('a conflict', () => {
  let storedFeed;
  let page;

  test.beforeEach(async ({ openApp, owner, unit, feedServer }) => {
    await owner.saveUnit({ name: 'Cabin' });
    await saveDirectReservation(owner, unit, [1, 4]);
    const feed = feedServer.addFeed({ body: buildCalendar([{ days: [2, 4] }]) });
    storedFeed = await connectFeed(owner, unit, feed);
    ({ page } = await openApp());
    await page.getByText('Needs attention: 1 double booking').click();
    await getButton(page, /^Airbnb guest.*Price missing, Double booked/).click();
  });

  test('ends when the platform guest moves to a free unit', async ({ owner }) => {
    await getButton(page, /^Move Airbnb guest/).click();
    await page.getByRole('radio', { name: 'Cabin' }).click();

    await expect(page.getByText('No longer double booked')).toBeVisible();
    await expect
      .poll(() => owner.listRecords('reservations'))
      .toMatchObject([{ hasConflict: false }, { hasConflict: false }]);
  });

  test('is mailed once', async ({ owner, server }) => {
    await waitForMail(server, owner.email);

    await refreshFeed(owner, storedFeed);

    expect(await listMail(server, owner.email)).toMatchObject([
      { subject: 'Double booking in Loft' },
    ]);
  });

  test('does not return after "Same booking"', async ({ owner }) => {
    await getButton(page, /^Same booking/).click();
    await getButton(page, 'Keep one').click();
    await expect(page.getByText('No longer double booked')).toBeVisible();
    await refreshFeed(owner, storedFeed);

    expect(await owner.listRecords('reservations')).toMatchObject([{ guestName: 'Marta Silva' }]);
  });
});

test('ical.js reads the published calendar until its address is revoked', async ({
  openApp,
  owner,
  unit,
  feedServer,
}) => {
  await saveDirectReservation(owner, unit, [1, 4]);
  await saveDirectReservation(owner, unit, [4, 5], { status: 'blocked' });
  await saveDirectReservation(owner, unit, [6, 8], { status: 'cancelled' });
  await connectFeed(owner, unit, feedServer.addFeed({ body: buildCalendar([{ days: [9, 12] }]) }));
  const { page, openMenuEntry } = await openApp();

  await openMenuEntry('Calendar sync');
  await getButton(page, 'Loft Airbnb').click();
  await getButton(page, 'Airbnb Not set up').click();
  await getButton(page, 'Create address').click();
  const url = await page.getByText(/\.ics$/).innerText();
  const source = await (await fetch(url)).text();

  const events = ICAL.Component.fromString(source)
    .getAllSubcomponents('vevent')
    .map((component) => new ICAL.Event(component));
  expect(events.map(({ startDate, endDate }) => [`${startDate}`, `${endDate}`])).toEqual([
    [getDateFromToday(1), getDateFromToday(4)],
    [getDateFromToday(4), getDateFromToday(5)],
  ]);
  expect(source).not.toContain('Marta');

  await getButton(page, 'Stop sharing').click();
  await getButton(page, 'Stop').click();
  await expect(getButton(page, 'Create address')).toBeVisible();
  expect((await fetch(url)).status).toBe(404);
});

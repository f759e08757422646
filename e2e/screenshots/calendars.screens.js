import {
  buildCalendar,
  connectFeed,
  PRODUCT_IDS,
  provideFeedServer,
  refreshFeed,
} from '../support/feedServer.js';
import { holdRequest } from '../support/holdRequest.js';
import { registerOwner } from '../support/registerOwner.js';
import {
  test as baseTest,
  captureScreen,
  expect,
  getDateFromToday,
} from '../support/screenshots.js';

const UNIT_NAMES = ['Garden Villa', 'Sea View', 'Bungalow by the old olive press', 'Loft'];
const CALENDARS_URL_PATTERN = '**/units/*/calendars';

const test = baseTest.extend({
  feedServer: provideFeedServer,
  owner: async ({ server }, provide) => provide(await registerOwner(server)),
});

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

/** Gives the first unit a conflict, a failing feed and a published calendar. */
async function seedCalendars(owner, feedServer) {
  const units = [];
  for (const name of UNIT_NAMES) {
    units.push(await owner.saveUnit({ name }));
  }
  const [villa, seaView] = units;
  const addFeed = (source, ...dayRanges) => {
    const events = dayRanges.map((days) => ({ days }));
    return feedServer.addFeed({ body: buildCalendar(events, PRODUCT_IDS[source]) });
  };
  const dates = { checkIn: getDateFromToday(0), checkOut: getDateFromToday(4) };
  await owner.saveReservation({ unitId: villa.id, ...dates });
  await connectFeed(owner, villa, addFeed('airbnb', [2, 7], [9, 12], [20, 24]));
  await connectFeed(owner, seaView, addFeed('vrbo', [1, 5]));

  const failingFeed = addFeed('bookingCom', [14, 17]);
  const storedFeed = await connectFeed(owner, villa, failingFeed);
  failingFeed.status = 404;
  await refreshFeed(owner, storedFeed);

  const { url } = await owner.request('PUT', `/units/${villa.id}/published-calendars/airbnb`);
  await fetch(url);
  return { failingFeed };
}

test('calendar sync', async ({ openApp, owner, feedServer }) => {
  const { page, openMenuEntry, setOffline } = await openApp();
  await openMenuEntry('Calendar sync');
  await captureScreen(page, 'calendar-sync-empty');
  const { failingFeed } = await seedCalendars(owner, feedServer);
  await expect(page.getByText('Not updating')).toBeVisible();
  await captureScreen(page, 'calendar-sync');

  await clickButton(page, /^Garden Villa Airbnb/);
  await expect(page.getByText('Last read just now')).toBeVisible();
  await captureScreen(page, 'unit-calendars');
  await clickButton(page, 'Disconnect Airbnb');
  await captureScreen(page, 'unit-calendars-disconnect');
  await clickButton(page, 'Close');

  await clickButton(page, 'Vrbo Not set up');
  await captureScreen(page, 'unit-calendars-share');
  await clickButton(page, 'Create address');
  await expect(page.getByText(/\.ics$/)).toBeVisible();
  await captureScreen(page, 'unit-calendars-shared');
  await clickButton(page, 'Close');

  failingFeed.hangs = true;
  await clickButton(page, 'Check Booking.com now');
  await captureScreen(page, 'unit-calendars-checking');
  await setOffline(true);
  await expect(page.getByText(/^Your calendars keep syncing/)).toBeVisible();
  await captureScreen(page, 'unit-calendars-offline');
});

test('connecting a calendar', async ({ openApp, owner }) => {
  await owner.saveUnit({ name: 'Loft' });
  const { page, openMenuEntry } = await openApp();
  await openMenuEntry('Calendar sync');

  const releaseRequest = await holdRequest(page, CALENDARS_URL_PATTERN);
  await clickButton(page, 'Loft Not connected');
  await captureScreen(page, 'unit-calendars-loading');
  await releaseRequest('abort');
  await captureScreen(page, 'unit-calendars-error');
  await clickButton(page, 'Try again');
  await expect(page.getByText('Not set up')).toHaveCount(4);
  await captureScreen(page, 'unit-calendars-empty');

  await clickButton(page, 'Connect a calendar');
  await captureScreen(page, 'calendar-connect');
  await page.getByLabel('Calendar address').fill('my listing');
  await clickButton(page, 'Connect');
  await captureScreen(page, 'calendar-connect-invalid');
});

test('conflict', async ({ openApp, owner, feedServer }) => {
  await seedCalendars(owner, feedServer);
  const { page } = await openApp();
  const banner = page.getByText('Needs attention: 1 double booking');
  await expect(banner).toBeVisible();
  await captureScreen(page, 'conflict-timeline');

  await banner.click();
  await clickButton(page, /^Airbnb guest.*Price missing, Double booked/);
  await captureScreen(page, 'conflict');
  await clickButton(page, /^Same booking/);
  await captureScreen(page, 'conflict-same-booking');
  await clickButton(page, 'Cancel');
  await clickButton(page, /^Move Marta Silva/);
  await captureScreen(page, 'conflict-move');
  await page.getByRole('radio', { name: 'Loft' }).click();
  await captureScreen(page, 'conflict-resolved');
});

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, getDateFromToday } from './fixtures.js';

export const PRODUCT_IDS = {
  airbnb: '-//Airbnb Inc//Hosting Calendar 1.0//EN',
  bookingCom: '-//admin.booking.com b.v.//NONSGML v1.0//EN',
  vrbo: '-//HomeAway.com, Inc.//EN',
};

/** Each of `events` is `{ uid, summary, days: [checkIn, checkOut] }`, in days from today. */
export function buildCalendar(events, productId = PRODUCT_IDS.airbnb) {
  const formatDay = (dayCount) => getDateFromToday(dayCount).replaceAll('-', '');
  const eventLines = events.flatMap(({ uid, summary = 'Reserved', days }, index) => [
    'BEGIN:VEVENT',
    'DTSTAMP:20310310T160000Z',
    `DTSTART;VALUE=DATE:${formatDay(days[0])}`,
    `DTEND;VALUE=DATE:${formatDay(days[1])}`,
    `SUMMARY:${summary}`,
    `UID:${uid ?? index}@example.com`,
    'END:VEVENT',
  ]);
  const lines = ['BEGIN:VCALENDAR', `PRODID:${productId}`, 'VERSION:2.0', ...eventLines];
  return `${lines.join('\r\n')}\r\nEND:VCALENDAR\r\n`;
}

/** Playwright fixture: a fake of the platforms' feed servers, on loopback. */
export async function provideFeedServer({ owner }, provide) {
  const feedsByPath = new Map();
  const server = createServer((request, response) => {
    const feed = feedsByPath.get(request.url) ?? { status: 404, requestCount: 0 };
    feed.requestCount += 1;
    if (!feed.hangs) response.writeHead(feed.status).end(feed.body);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  await provide({
    /** Returns the feed, whose `body`, `status` and `hangs` a test may change at any time. */
    addFeed(fields) {
      const path = `/${randomUUID()}.ics`;
      const url = `http://127.0.0.1:${server.address().port}${path}`;
      feedsByPath.set(path, { url, status: 200, requestCount: 0, ...fields });
      return feedsByPath.get(path);
    },
  });

  // A remaining feed would be polled later, when the port may belong to another process.
  for (const { id } of await owner.listRecords('calendarFeeds')) {
    await owner.request('DELETE', `/calendar-feeds/${id}`);
  }
  server.close().closeAllConnections();
}

export function putFeed(owner, unit, { url }) {
  return owner.request('PUT', `/calendar-feeds/${randomUUID()}`, { unitId: unit.id, url });
}

/** Waits until the worker has finished the requested poll of the stored feed. */
async function waitForPoll(owner, { id, unitId }) {
  async function fetchFeed() {
    const { calendarFeeds } = await owner.request('GET', `/units/${unitId}/calendars`);
    return calendarFeeds.find((feed) => feed.id === id);
  }
  await expect
    .poll(fetchFeed, { timeout: 60_000, intervals: [50] })
    .toMatchObject({ isRefreshing: false });
}

export async function connectFeed(owner, unit, feed) {
  const storedFeed = await putFeed(owner, unit, feed);
  await waitForPoll(owner, storedFeed);
  return storedFeed;
}

export async function refreshFeed(owner, { id }) {
  await waitForPoll(owner, await owner.request('POST', `/calendar-feeds/${id}/refresh`));
}

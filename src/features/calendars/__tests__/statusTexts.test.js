import { buildFormatter } from '../../../../test/builders.js';
import { describeFeedStatus, describePublicationStatus } from '../statusTexts.js';

const FETCH_TIME = Date.parse('2031-06-10T12:00:00Z');
const formatter = buildFormatter();

test.each([
  [{ isRefreshing: true }, 'Checking…'],
  [{ lastSuccessAt: null }, 'Nothing received yet'],
  [{ lastSuccessAt: '2031-06-10T12:00:30Z' }, 'Checked just now'],
  [{ lastSuccessAt: '2031-06-10T11:59:00Z' }, 'Checked 1 minute ago'],
  [{ lastSuccessAt: '2031-06-10T09:30:00Z' }, 'Checked 2 hours ago'],
  [
    { lastSuccessAt: '2031-06-07T09:00:00Z', failingSince: '2031-06-07T09:05:00Z' },
    'Last worked 3 days ago',
  ],
])('describeFeedStatus(%j) is "%s"', (feed, expectedText) => {
  expect(describeFeedStatus(feed, FETCH_TIME, formatter)).toBe(expectedText);
});

test('describeFeedStatus ignores the stale polling state of a pulled feed', () => {
  expect(describeFeedStatus({ isRefreshing: true }, null, formatter)).toBe('Connected');
});

test.each([
  [undefined, 'Not set up'],
  [{ lastRequestedAt: null }, 'Address created, not read yet'],
  [{ lastRequestedAt: '2031-06-10T11:00:00Z' }, 'Last read 1 hour ago'],
])('describePublicationStatus(%j) is "%s"', (calendar, expectedText) => {
  expect(describePublicationStatus(calendar, FETCH_TIME, formatter)).toBe(expectedText);
});

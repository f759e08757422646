import { MILLISECONDS_PER_DAY } from '../../domain/dates.js';

const TIME_UNITS = [
  { noun: 'day', durationMs: MILLISECONDS_PER_DAY },
  { noun: 'hour', durationMs: 3_600_000 },
  { noun: 'minute', durationMs: 60_000 },
];

function formatTimeAgo(timestamp, currentTime, formatter) {
  const elapsedMs = currentTime - Date.parse(timestamp);
  const unit = TIME_UNITS.find(({ durationMs }) => elapsedMs >= durationMs);
  return unit
    ? `${formatter.formatCount(Math.floor(elapsedMs / unit.durationMs), unit.noun)} ago`
    : 'just now';
}

/** `fetchTime` is when `feed` was fetched; `null` for a pulled one, whose poll times are stale. */
export function describeFeedStatus(feed, fetchTime, formatter) {
  if (fetchTime === null) {
    return feed.failingSince ? 'Not updating' : 'Connected';
  }
  if (feed.isRefreshing) {
    return 'Checking…';
  }
  if (!feed.lastSuccessAt) {
    return 'Nothing received yet';
  }
  const timeAgo = formatTimeAgo(feed.lastSuccessAt, fetchTime, formatter);
  return feed.failingSince ? `Last worked ${timeAgo}` : `Checked ${timeAgo}`;
}

export function describePublicationStatus(publishedCalendar, fetchTime, formatter) {
  if (!publishedCalendar) {
    return 'Not set up';
  }
  const { lastRequestedAt } = publishedCalendar;
  return lastRequestedAt
    ? `Last read ${formatTimeAgo(lastRequestedAt, fetchTime, formatter)}`
    : 'Address created, not read yet';
}

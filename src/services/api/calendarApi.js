/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['UnitCalendars']>} */
export function fetchUnitCalendars(apiClient, { unitId, signal }) {
  return apiClient.request({ url: `/units/${unitId}/calendars`, signal });
}

/** @returns {Promise<Schemas['CalendarFeed']>} */
export function saveFeed(apiClient, { feedId, unitId, url }) {
  const data = { unitId, url };
  return apiClient.request({ method: 'PUT', url: `/calendar-feeds/${feedId}`, data });
}

/** @returns {Promise<Schemas['CalendarFeed']>} */
export function refreshFeed(apiClient, { feedId }) {
  return apiClient.request({ method: 'POST', url: `/calendar-feeds/${feedId}/refresh` });
}

export function deleteFeed(apiClient, { feedId, deleteUpcoming }) {
  const params = { deleteUpcoming };
  return apiClient.request({ method: 'DELETE', url: `/calendar-feeds/${feedId}`, params });
}

function getPublishedCalendarPath({ unitId, destination }) {
  return `/units/${unitId}/published-calendars/${destination}`;
}

/** @returns {Promise<Schemas['PublishedCalendar']>} */
export function publishCalendar(apiClient, calendarKey) {
  return apiClient.request({ method: 'PUT', url: getPublishedCalendarPath(calendarKey) });
}

export function revokeCalendar(apiClient, calendarKey) {
  return apiClient.request({ method: 'DELETE', url: getPublishedCalendarPath(calendarKey) });
}

/** @param {Schemas['DuplicateRequest']} data */
export function markDuplicate(apiClient, data) {
  return apiClient.request({ method: 'POST', url: '/reservation-duplicates', data });
}

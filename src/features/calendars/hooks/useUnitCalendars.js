import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '../../../hooks/useApiClient.js';
import { useCalendarFeeds } from '../../../hooks/useRecords.js';
import { useSyncStatus } from '../../../hooks/useSyncStatus.js';
import { fetchUnitCalendars } from '../../../services/api/calendarApi.js';

const QUERY_KEY = 'unitCalendars';
const REFRESHING_INTERVAL_MS = 1_000;
const IDLE_INTERVAL_MS = 30_000;

function getRefetchInterval({ state }) {
  const isRefreshing = state.data?.calendarFeeds.some((feed) => feed.isRefreshing);
  return isRefreshing ? REFRESHING_INTERVAL_MS : IDLE_INTERVAL_MS;
}

/**
 * Returns a unit's calendars as the server has them now. While loading, offline or after an error,
 * `feeds` are the pulled ones, and `publishedCalendars` and `fetchTime` are `null`.
 */
export function useUnitCalendars(unitId) {
  const apiClient = useApiClient();
  const pulledFeeds = useCalendarFeeds();
  const { isOnline } = useSyncStatus();
  const { data, dataUpdatedAt, error, isSuccess } = useQuery({
    queryKey: [QUERY_KEY, unitId],
    queryFn: ({ signal }) => fetchUnitCalendars(apiClient, { unitId, signal }),
    refetchInterval: getRefetchInterval,
    retry: false,
  });

  if (isOnline && isSuccess) {
    const { calendarFeeds: feeds, publishedCalendars } = data;
    return { feeds, publishedCalendars, fetchTime: dataUpdatedAt, error };
  }
  const feeds = pulledFeeds.filter((feed) => feed.unitId === unitId);
  return { feeds, publishedCalendars: null, fetchTime: null, error };
}

export function useReloadCalendars() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [QUERY_KEY] });
}

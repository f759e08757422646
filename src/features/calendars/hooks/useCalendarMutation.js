import { useMutation } from '@tanstack/react-query';

import { useReloadCalendars } from './useUnitCalendars.js';
import { useApiClient } from '../../../hooks/useApiClient.js';

/** Wraps a function of `calendarApi.js`. It stays pending until the calendars are reloaded. */
export function useCalendarMutation(sendRequest) {
  const apiClient = useApiClient();
  return useMutation({
    mutationFn: (variables) => sendRequest(apiClient, variables),
    onSuccess: useReloadCalendars(),
  });
}

import { getCalendars, getLocales, Weekday } from 'expo-localization';

import { SETTINGS_DEFAULTS } from '../domain/settings.js';

export const locale = {
  /** Reads the current system settings. `firstWeekday` counts from 0 for Sunday. */
  getLocale() {
    const [{ languageTag, currencyCode }] = getLocales();
    const [{ firstWeekday }] = getCalendars();
    return {
      languageTag,
      currencyCode: currencyCode ?? SETTINGS_DEFAULTS.currency,
      firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    };
  },
};

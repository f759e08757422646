import { createContext, use, useEffect, useMemo, useState } from 'react';

import { useServices } from './ServicesContext.jsx';
import { createDateFormatter } from '../domain/dateFormatter.js';
import { addDays, fromLocalInstant, splitDate, toLocalInstant } from '../domain/dates.js';
import { createNumberFormatter } from '../domain/numberFormatter.js';
import { useSettings } from '../hooks/useRecords.js';
import { subscribeToForeground } from '../utils/subscribeToForeground.js';

const TodayContext = createContext(null);
const FormatterContext = createContext(null);

function readDeviceLocale(locale) {
  return { ...locale.getLocale(), today: fromLocalInstant(new Date()) };
}

/** Reads the device's locale and date again at midnight and on each return to the foreground. */
function useDeviceLocale() {
  const { locale } = useServices();
  const [deviceLocale, setDeviceLocale] = useState(() => readDeviceLocale(locale));

  useEffect(() => {
    const refreshLocale = () => setDeviceLocale(readDeviceLocale(locale));
    const nextMidnight = toLocalInstant(addDays(deviceLocale.today, 1), 0);
    const timeoutId = setTimeout(refreshLocale, nextMidnight - Date.now());
    const unsubscribe = subscribeToForeground(refreshLocale);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [locale, deviceLocale]);

  return deviceLocale;
}

export function LocaleProvider({ children }) {
  const { languageTag, firstWeekday, today } = useDeviceLocale();
  const { currency } = useSettings();
  const currentYear = splitDate(today).year;

  const formatter = useMemo(
    () => ({
      ...createDateFormatter({ languageTag, currentYear }),
      ...createNumberFormatter({ languageTag, currency }),
      languageTag,
      firstWeekday,
    }),
    [languageTag, firstWeekday, currentYear, currency],
  );

  return (
    <TodayContext value={today}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </TodayContext>
  );
}

export function useToday() {
  return use(TodayContext);
}

/** Returns the date and number formatters for the device's locale and the owner's currency. */
export function useFormatter() {
  return use(FormatterContext);
}

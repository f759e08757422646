import { getCalendars, getLocales } from 'expo-localization';

import { locale } from '../locale.js';

jest.mock('expo-localization', () => ({
  Weekday: jest.requireActual('expo-localization').Weekday,
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

test('the system weekday 1 is Sunday, which is 0 in the app', () => {
  getLocales.mockReturnValue([{ languageTag: 'en-CA', currencyCode: 'CAD' }]);
  getCalendars.mockReturnValue([{ firstWeekday: 1 }]);

  expect(locale.getLocale()).toEqual({
    languageTag: 'en-CA',
    currencyCode: 'CAD',
    firstWeekday: 0,
  });
});

test('a locale without a region gets the default currency and Monday', () => {
  getLocales.mockReturnValue([{ languageTag: 'en', currencyCode: null }]);
  getCalendars.mockReturnValue([{ firstWeekday: null }]);

  expect(locale.getLocale()).toMatchObject({ currencyCode: 'USD', firstWeekday: 1 });
});

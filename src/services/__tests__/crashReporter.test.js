import * as Sentry from '@sentry/react-native';

import { ApiError } from '../api/apiErrors.js';
import { createCrashReporter } from '../crashReporter.js';

jest.mock('@sentry/react-native', () => ({ captureException: jest.fn(), init: jest.fn() }));

const DSN = 'https://key@sentry.example.com/1';

function getSentryOptions() {
  createCrashReporter(DSN);
  return Sentry.init.mock.lastCall[0];
}

function getReportedMessage(error) {
  const event = { exception: { values: [{ value: error.message }] } };
  return getSentryOptions().beforeSend(event, { originalException: error }).exception.values[0]
    .value;
}

beforeEach(() => jest.clearAllMocks());

test('Sentry is not started without a DSN', () => {
  createCrashReporter(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('captureError passes the error to Sentry', () => {
  const error = new Error('Write failed');

  createCrashReporter(DSN).captureError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

test('the native SDK collects no breadcrumbs or personal data', () => {
  expect(getSentryOptions()).toMatchObject({ maxBreadcrumbs: 0, sendDefaultPii: false });
});

test('an event loses its user, request and extra data', () => {
  const event = {
    release: '1.0.0',
    user: { email: 'owner@example.com' },
    request: { headers: { Authorization: 'Bearer token' } },
    extra: { guestName: 'Marta Silva' },
  };

  expect(getSentryOptions().beforeSend(event, {})).toEqual({ release: '1.0.0' });
});

test('an API error is reported by status and code, without the guest in its message', () => {
  const error = new ApiError({
    status: 409,
    code: 'reservation_overlap',
    message: 'Overlaps with Marta Silva (10 – 13 Jun).',
  });

  expect(getReportedMessage(error)).toBe('HTTP 409 reservation_overlap');
});

test.each([
  ['No account for marta@example.com', 'No account for [redacted]'],
  ['Token eyJhbGciOi.eyJvd25lcl9pZCI.c2ln-_ expired', 'Token [redacted] expired'],
  ['Unable to open URL: tel:+44 7700 900123', 'Unable to open URL: [redacted]'],
  ['Cannot copy file:///cache/Marta Silva.pdf', 'Cannot copy [redacted]'],
  ['The file “Marta Silva.pdf” is missing', 'The file [redacted] is missing'],
  ["Cannot read property 'checkIn' of undefined", "Cannot read property 'checkIn' of undefined"],
])('the message %j is reported as %j', (message, expectedMessage) => {
  expect(getReportedMessage(new Error(message))).toBe(expectedMessage);
});

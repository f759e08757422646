import * as Sentry from '@sentry/react-native';

const SENSITIVE_PATTERNS = [
  // A URI holds a phone number, a feed secret or a file name, which may contain spaces.
  /\b(?:https?|wss?|webcal|file|content|mailto|tel|sms):.+/gi,
  /[^\s@]+@[^\s@]+/g, // Email address
  /\beyJ[\w-]+\.[\w-]+\.[\w-]+/g, // JSON Web Token
  /"[^"]*"|“[^”]*”/g, // Quoted value
];

function redactText(text) {
  return SENSITIVE_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, '[redacted]'),
    text,
  );
}

function scrubEvent(event, { originalException: error }) {
  const { breadcrumbs, extra, message, request, user, ...scrubbedEvent } = event;
  for (const exception of scrubbedEvent.exception?.values ?? []) {
    // The message of an API error is written for the owner and can name a guest.
    exception.value = error?.status
      ? `HTTP ${error.status} ${error.code}`
      : redactText(exception.value ?? '');
  }
  return scrubbedEvent;
}

/** Starts Sentry, which also captures uncaught errors. Without `dsn` nothing is reported. */
export function createCrashReporter(dsn) {
  if (dsn) {
    // Native crashes bypass `beforeSend`, so breadcrumbs are disabled at the source.
    Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: scrubEvent });
  }
  return {
    captureError(error) {
      Sentry.captureException(error);
    },
  };
}

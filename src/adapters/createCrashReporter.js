import * as Sentry from '@sentry/react-native';
import cloneDeepWith from 'lodash/cloneDeepWith';

const SENSITIVE_PATTERNS = [
  /\?[\w%]+=[^\s"']*/g, // query strings, which carry sign-in codes and positions
  /[\w.+%-]+@[a-z\d-]+(\.[a-z\d-]+)+/gi, // email addresses
  /-?\d{1,3}\.\d{3,}/g, // coordinates
  /\b[A-Z\d]{4}[ -]?[A-Z\d]{4}\b/g, // sign-in codes
];

function redactStrings(value) {
  return cloneDeepWith(value, (item) =>
    typeof item === 'string'
      ? SENSITIVE_PATTERNS.reduce((text, pattern) => text.replace(pattern, '[redacted]'), item)
      : undefined,
  );
}

/** Removes positions, email addresses and sign-in codes from a Sentry event. */
function redactEvent({ user, request, extra, breadcrumbs, ...event }) {
  return { ...event, ...redactStrings({ message: event.message, exception: event.exception }) };
}

export function createCrashReporter({ sentryDsn }) {
  Sentry.init({
    dsn: sentryDsn,
    enabled: Boolean(sentryDsn),
    sendDefaultPii: false,
    // Breadcrumbs hold request URLs, and native crashes do not pass through beforeSend.
    maxBreadcrumbs: 0,
    beforeSend: redactEvent,
  });
  return { reportError: (error) => Sentry.captureException(error) };
}

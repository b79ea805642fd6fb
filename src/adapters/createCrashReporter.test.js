import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from './createCrashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

test('removes positions, email addresses and sign-in codes from an event', () => {
  createCrashReporter({ sentryDsn: 'https://key@sentry.test/1' });
  const { beforeSend } = Sentry.init.mock.lastCall[0];

  const event = beforeSend({
    user: { email: 'ana@example.com' },
    breadcrumbs: [{ data: { url: 'setward://sign-in?code=K7MPQ2XZ' } }],
    exception: {
      values: [
        {
          value:
            'Code K7MP-Q2XZ for ana+x@example.com at 51.50551,-0.07535 via setward://sign-in?code=k7mpq2xz',
        },
      ],
    },
  });

  expect(event).toEqual({
    exception: {
      values: [
        {
          value:
            'Code [redacted] for [redacted] at [redacted],[redacted] via setward://sign-in[redacted]',
        },
      ],
    },
  });
});

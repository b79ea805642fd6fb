import { nanoid } from '@reduxjs/toolkit';
import { loadDeviceId } from '../app/loadDeviceId';

/** Gives each device its own Apple ID. The Auth emulator accepts JSON claims as an ID token. */
export function createFakeAppleSignIn() {
  return {
    async requestCredential() {
      const subject = await loadDeviceId('appleSubject');
      const email = `${subject}@apple-relay.test`;
      return {
        idToken: JSON.stringify({ sub: subject, email, email_verified: true }),
        rawNonce: nanoid(),
        suggestedName: 'Sam',
      };
    },
  };
}

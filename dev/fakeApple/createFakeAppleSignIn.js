import AsyncStorage from '@react-native-async-storage/async-storage';
import { nanoid } from '@reduxjs/toolkit';

const SUBJECT_KEY = 'dev/appleSubject';

/** Gives each device its own Apple ID. The Auth emulator accepts JSON claims as an ID token. */
export function createFakeAppleSignIn() {
  return {
    async requestCredential() {
      const subject = (await AsyncStorage.getItem(SUBJECT_KEY)) ?? nanoid(10).toLowerCase();
      await AsyncStorage.setItem(SUBJECT_KEY, subject);
      const email = `${subject}@apple-relay.test`;
      return {
        idToken: JSON.stringify({ sub: subject, email, email_verified: true }),
        rawNonce: nanoid(),
        suggestedName: 'Sam',
      };
    },
  };
}

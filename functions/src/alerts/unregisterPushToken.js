import { pushTokenSchema } from '@setward/domain/schemas/alerts';
import { createError } from '../core/createError.js';
import { defineCallable } from '../core/defineCallable.js';
import { deleteToken } from './pushTokens.js';

// A phone that signed out offline sends its removal later, as a guest or as another user. The token
// and its registration_id authorize that request, which cannot remove a newer registration.
export const unregisterPushToken = defineCallable({
  access: 'public',
  schema: pushTokenSchema,
  async handle({ db, uid }, { push_token: token, registration_id: registrationId }) {
    if (registrationId) {
      await deleteToken(db, token, 'registration_id', registrationId);
    } else if (uid) {
      await deleteToken(db, token, 'user_id', uid);
    } else {
      const message = 'The request has neither an ID token nor a registration_id';
      throw createError('unauthenticated', 'sign_in_required', message);
    }
  },
});

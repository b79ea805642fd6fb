import { pushTokenSchema } from '@setward/domain/schemas/alerts';
import { createError } from '../core/createError.js';
import { defineCallable } from '../core/defineCallable.js';
import { saveToken } from './pushTokens.js';

export const registerPushToken = defineCallable({
  access: 'member',
  schema: pushTokenSchema,
  async handle({ db, getNowMs, pushGateway, uid }, { push_token: token, ...fields }) {
    if (!(await pushGateway.checkReachability())) {
      throw createError(
        'unavailable',
        'push_unavailable',
        'PUSH_RELAY_URL is unset or unreachable',
      );
    }
    await saveToken(db, { ...fields, token, user_id: uid, updated_at: new Date(getNowMs()) });
  },
});

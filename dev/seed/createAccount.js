import { DAY_MS } from '@setward/domain/time';
import { createMemberDocuments } from '../../functions/src/testing/createMemberDocuments.js';
import { TEST_PASSWORD } from '../testLogins.js';

/** Creates an Auth user and its documents. `kind` is 'member', 'premium' or 'curator'. */
export async function createAccount(services, { uid, email, displayName, kind, user, profile }) {
  await services.auth.createUser({ uid, email, emailVerified: true, password: TEST_PASSWORD });
  if (kind === 'curator') {
    await services.auth.setCustomUserClaims(uid, { curator: true });
  }
  const userFieldsByKind = {
    premium: { is_premium: true, premium_until: new Date(services.getNowMs() + 30 * DAY_MS) },
    curator: { role: 'curator' },
  };
  await createMemberDocuments(services, uid, {
    user: { ...userFieldsByKind[kind], ...user },
    profile: { display_name: displayName, ...profile },
  });
  return { uid, email, displayName };
}

import { randomUUID } from 'expo-crypto';
import { navigateTo } from '../../core/navigation';
import { requireAccount } from '../auth/requireAccount';

/** Opens a new draft. `params` are those of ComposeScreen. */
export function openCompose(params) {
  return requireAccount(navigateTo('Compose', { draftId: randomUUID(), ...params }));
}

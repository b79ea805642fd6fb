import { isPremiumUser } from '@setward/domain/plans';
import { selectUser } from '../auth/accountSelectors';

export function selectIsPremium(state) {
  return isPremiumUser(selectUser(state), Date.now());
}

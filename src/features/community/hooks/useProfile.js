import { useSelector } from 'react-redux';
import { useLiveRecords } from '../../../sync/hooks';
import { selectProfile } from '../../auth/accountSelectors';
import { getProfileSpec } from '../communitySpecs';

/** Listens to a profile. The user's own comes from the store, with its queued edits applied. */
export function useProfile(profileId) {
  const ownProfile = useSelector(selectProfile);
  const isOwn = ownProfile?.id === profileId;
  const query = useLiveRecords(isOwn ? null : getProfileSpec(profileId));
  return isOwn ? { data: ownProfile } : query;
}

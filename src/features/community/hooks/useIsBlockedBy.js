import { getRelationId } from '@setward/domain/records';
import { useSelector } from 'react-redux';
import { useLiveRecords } from '../../../sync/hooks';
import { selectUid } from '../../../sync/userDataSlice';

/** Returns whether the owner of `profileId` has blocked the signed-in user. */
export function useIsBlockedBy(profileId) {
  const uid = useSelector(selectUid);
  const spec = uid && { collection: 'blocks', id: getRelationId(profileId, uid) };
  return Boolean(useLiveRecords(spec).data);
}

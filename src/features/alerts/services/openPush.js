import { idSchema } from '@setward/domain/schemas/common';
import { navigateTo } from '../../../core/navigation';

/** Returns the id of the location that `push` announces, or undefined when it has no valid one. */
export function getPushLocationId(push) {
  return idSchema.safeParse(push.data?.locationId).data;
}

export function openPush(push) {
  return (dispatch) => {
    const locationId = getPushLocationId(push);
    if (locationId) {
      dispatch(navigateTo('Location', { locationId }));
    }
  };
}

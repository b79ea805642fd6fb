import { idSchema } from '@setward/domain/schemas/common';
import { navigateTo } from '../../../core/navigation';

/** Opens the location that a push announces, once navigation is ready. */
export function openPush(push) {
  return (dispatch) => {
    const { data: locationId } = idSchema.safeParse(push.data?.locationId);
    if (locationId) {
      dispatch(navigateTo('Location', { locationId }));
    }
  };
}

import { i18n } from '../../i18n/i18n';
import { defineCommand } from '../../sync/defineCommand';
import { showToast } from '../../ui/toast';

/** The payload is `{ id, title }` or `{ id, is_saved }`. */
export const updateJourney = defineCommand('journeys/update', {
  getChange: ({ id, ...fields }) => ({ operation: 'update', collection: 'journeys', id, fields }),
});

export const deleteJourney = defineCommand('journeys/delete', {
  getChange: (id) => ({ operation: 'delete', collection: 'journeys', id }),
});

export function saveJourney(id) {
  return (dispatch) => {
    dispatch(updateJourney({ id, is_saved: true }));
    showToast(i18n.t('journeys.savedToast'));
  };
}

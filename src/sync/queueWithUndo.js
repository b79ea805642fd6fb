import { i18n } from '../i18n/i18n';
import { showToast, TOAST_DURATION_MS } from '../ui/toast';
import { cancelCommand } from './defineCommand';

// The margin covers the toast's exit animation, during which Undo can still be pressed.
const UNDO_DELAY_MS = TOAST_DURATION_MS + 1000;

/** Queues a command action, and sends it only after the Undo of its toast has lapsed. */
export function queueWithUndo(action, message) {
  return (dispatch) => {
    dispatch({ ...action, meta: { ...action.meta, delayMs: UNDO_DELAY_MS } });
    showToast(message, {
      actionLabel: i18n.t('common.undo'),
      onAction: () => dispatch(cancelCommand(action.meta.commandId)),
    });
  };
}

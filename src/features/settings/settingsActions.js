import dayjs from 'dayjs';
import { serializeError } from '../../core/errors';
import { assertOnline } from '../../sync/api';
import { selectUid } from '../../sync/userDataSlice';
import { closeDeletedAccount } from '../auth/signOutActions';

const REQUEST_OPTIONS = { timeoutMs: 60_000 };

export function exportAccountData(signal) {
  return async (dispatch, getState, { backend, shareSheet }) => {
    assertOnline(getState());
    const accountData = await backend.callFunction('exportAccountData', {}, REQUEST_OPTIONS);
    if (!signal.aborted) {
      await shareSheet.shareFile({
        fileName: `setward-data-${dayjs().format('YYYY-MM-DD')}.json`,
        mimeType: 'application/json',
        contents: JSON.stringify(accountData, null, 2),
      });
    }
  };
}

export function deleteAccount() {
  return async (dispatch, getState, { backend }) => {
    assertOnline(getState());
    const uid = selectUid(getState());
    await backend.callFunction('deleteAccount', {}, REQUEST_OPTIONS).catch((error) => {
      // `account_deleted` is the reply to a retry after a lost reply.
      if (serializeError(error).reason !== 'account_deleted') {
        throw error;
      }
    });
    await dispatch(closeDeletedAccount(uid));
  };
}

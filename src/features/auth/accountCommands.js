import { defineCommand } from '../../sync/defineCommand';
import { showErrorToast } from '../../ui/toast';
import { closeDeletedAccount } from './signOutActions';

export const updateUser = defineCommand('account/updateUser', {
  getChange: (fields, { uid }) => ({ operation: 'update', collection: 'users', id: uid, fields }),
});

export const updateProfile = defineCommand('account/updateProfile', {
  getChange: (fields, { uid }) => ({
    operation: 'update',
    collection: 'profiles',
    id: uid,
    fields,
  }),
});

// The documents also disappear when the account is deleted from another device.
export const ensureUser = defineCommand('account/ensureUser', {
  send: ({ backend }, { payload: locale }) => backend.callFunction('ensureUser', { locale }),
  onRejected: ({ uid }, error) =>
    error.reason === 'account_deleted' ? closeDeletedAccount(uid) : () => showErrorToast(error),
});

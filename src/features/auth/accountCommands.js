import { defineCommand } from '../../sync/defineCommand';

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

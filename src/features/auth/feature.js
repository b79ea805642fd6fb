import { updateProfile, updateUser } from './accountCommands';
import { sessionSlice } from './sessionSlice';
import { startSession } from './startSession';

export const authFeature = {
  persistedSlices: [sessionSlice],
  commands: [updateUser, updateProfile],
  getUserSpecs: (uid) => [
    { collection: 'users', id: uid },
    { collection: 'profiles', id: uid },
  ],
  start: startSession,
};

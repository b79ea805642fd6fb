import { ensureUser, updateProfile, updateUser } from './accountCommands';
import { startSignInFlow } from './services/signInFlow';
import { startAccountSync } from './services/startAccountSync';
import { sessionSlice } from './sessionSlice';
import SignInScreen from './SignInScreen';
import { startSession } from './startSession';

export const authFeature = {
  screens: [{ name: 'SignIn', component: SignInScreen, path: 'sign-in' }],
  persistedSlices: [sessionSlice],
  commands: [ensureUser, updateUser, updateProfile],
  getUserSpecs: (uid) => [
    { collection: 'users', id: uid },
    { collection: 'profiles', id: uid },
  ],
  start(context) {
    startSession(context);
    startAccountSync(context);
    startSignInFlow(context);
  },
};

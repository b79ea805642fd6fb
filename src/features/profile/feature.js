import { withAccount } from '../auth/withAccount';
import EditProfileScreen from './EditProfileScreen';
import MeScreen from './MeScreen';

export const profileFeature = {
  tab: { name: 'Me', component: MeScreen, path: 'me', icon: 'person', labelKey: 'profile.tab' },
  screens: [{ name: 'EditProfile', component: withAccount(EditProfileScreen), path: 'me/edit' }],
};

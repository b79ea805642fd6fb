import { withAccount } from '../auth/withAccount';
import AboutScreen from './AboutScreen';
import DeleteAccountScreen from './DeleteAccountScreen';
import LegalScreen from './LegalScreen';
import SettingsScreen from './SettingsScreen';

export const settingsFeature = {
  screens: [
    { name: 'Settings', component: SettingsScreen, path: 'settings' },
    { name: 'About', component: AboutScreen, path: 'about' },
    { name: 'Legal', component: LegalScreen, path: 'legal/:document(terms|privacy)' },
    { name: 'DeleteAccount', component: withAccount(DeleteAccountScreen), path: 'delete-account' },
  ],
};

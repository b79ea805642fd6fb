import { withAccount } from '../auth/withAccount';
import AdminScreen from './AdminScreen';
import LocationEditorScreen from './LocationEditorScreen';

export const adminFeature = {
  screens: [
    { name: 'Admin', component: withAccount(AdminScreen, { isCuratorOnly: true }), path: 'admin' },
    {
      name: 'LocationEditor',
      component: withAccount(LocationEditorScreen, { isCuratorOnly: true }),
      path: 'admin/editor/:locationId?',
    },
  ],
};

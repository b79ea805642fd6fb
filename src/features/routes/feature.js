import { withAccount } from '../auth/withAccount';
import MyRoutesScreen from './MyRoutesScreen';
import { deleteRoute, saveRoute } from './routeCommands';
import RouteEditorScreen from './RouteEditorScreen';
import { selectRouteLocationIds } from './routeSelectors';
import { stopRequestSlice } from './stopRequestSlice';

export const routesFeature = {
  screens: [
    { name: 'MyRoutes', component: withAccount(MyRoutesScreen), path: 'routes' },
    { name: 'RouteEditor', component: withAccount(RouteEditorScreen), path: 'routes/:routeId' },
  ],
  slices: [stopRequestSlice],
  commands: [saveRoute, deleteRoute],
  getUserSpecs: (uid) => [{ collection: 'routes', where: [['user_id', '==', uid]] }],
  selectSavedLocationIds: selectRouteLocationIds,
};

import { deleteRoute, saveRoute } from './routeCommands';
import { selectRouteLocationIds } from './routeSelectors';
import { stopRequestSlice } from './stopRequestSlice';

export const routesFeature = {
  slices: [stopRequestSlice],
  commands: [saveRoute, deleteRoute],
  getUserSpecs: (uid) => [{ collection: 'routes', where: [['user_id', '==', uid]] }],
  selectSavedLocationIds: selectRouteLocationIds,
};

import { MAX_MEMBER_ROUTES } from '@setward/domain/plans';
import { fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { Linking } from 'react-native';
import { navigationRef } from '../../core/navigation';
import {
  advanceTime,
  createTestApp,
  renderApp,
  TEST_UID,
  pressButton,
} from '../../testing/createTestApp';
import { buildTestCatalog, createTestPin } from '../map/testing/buildTestCatalog';
import { addStop, editRoute } from './routeActions';
import { selectEditableRoutes } from './routeSelectors';
import { createPlanApp, getStopIds, LOCATIONS } from './testing/createPlanApp';

const ROUTE_ID = 'route-1';

function createRouteRecord(stopNumbers, id = ROUTE_ID) {
  return {
    id,
    user_id: TEST_UID,
    name: 'Wizards',
    stop_ids: getStopIds(...stopNumbers),
    updated_at: 0,
  };
}

function renderEditor(app) {
  return renderApp(app, 'RouteEditor', { routeId: ROUTE_ID });
}

function getRoutes({ store }) {
  return selectEditableRoutes(store.getState());
}

function getOpenedQuery() {
  return Object.fromEntries(new URL(Linking.openURL.mock.lastCall[0]).searchParams);
}

beforeEach(() => jest.spyOn(Linking, 'openURL').mockResolvedValue());

test('closes while saveRoute is pending, and a replay after a restart yields one route', async () => {
  const app = await createPlanApp();
  const { backend } = app;
  const pendingReplies = [];
  backend.callFunction.mockImplementation(
    async (functionName, { route_id: id, name, stop_ids }) => {
      await new Promise((resolve) => pendingReplies.push(resolve));
      backend.applyServerChange({
        operation: 'set',
        collection: 'routes',
        id,
        fields: { user_id: TEST_UID, name, stop_ids },
      });
    },
  );
  app.store.dispatch(editRoute(ROUTE_ID, { stop_ids: getStopIds(1, 2) }));
  await renderEditor(app);

  await pressButton('Save');
  expect(screen.queryByLabelText('Route name')).not.toBeOnTheScreen();
  expect(pendingReplies).toHaveLength(1);

  screen.unmount();
  const restartedApp = await createTestApp({ backend });
  pendingReplies.forEach((resolve) => resolve());
  await advanceTime(500);
  const [call, replay] = backend.callFunction.mock.calls;
  expect(replay).toEqual(call);
  expect(backend.findRecords({ collection: 'routes' })).toHaveLength(1);
  expect(getRoutes(restartedApp)).toMatchObject([
    { name: 'London on screen', isSaved: true, hasDraft: false },
  ]);
});

test('opens Premium at MAX_MEMBER_ROUTES and keeps the route as a draft', async () => {
  const routes = range(MAX_MEMBER_ROUTES).map((index) =>
    createRouteRecord([1, 2], `saved-${index}`),
  );
  const app = await createPlanApp({ routes });
  app.store.dispatch(editRoute(ROUTE_ID, { name: 'Eleventh', stop_ids: getStopIds(3, 4) }));
  await renderEditor(app);

  await pressButton('Save');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Premium',
    params: { reason: 'routes' },
  });
  expect(app.backend.callFunction).not.toHaveBeenCalled();
  expect(getRoutes(app)[0]).toMatchObject({
    name: 'Eleventh',
    stop_ids: getStopIds(3, 4),
    isSaved: false,
  });
});

test('moves a stop by a screen-reader action, and opens a part of a 10-stop route', async () => {
  await renderEditor(await createPlanApp({ routes: [createRouteRecord(range(1, 11))] }));
  const handle = screen.getByLabelText('Reorder Stop 10');
  const [action, ...otherActions] = handle.props.accessibilityActions;
  expect([action.label, otherActions]).toEqual(['Move up', []]);

  fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
  await pressButton('Open in Google Maps');
  await pressButton(/Stops 9–10/);

  expect(getOpenedQuery()).toEqual({
    api: '1',
    origin: '0.1,0',
    destination: '0.09,0',
    travelmode: 'walking',
  });
});

test('excludes an unpublished stop from the total, the shortest order, the link and the shared text', async () => {
  const app = await createPlanApp({
    routes: [createRouteRecord([1, 12, 3, 2])],
    locations: LOCATIONS.slice(0, 3),
  });
  await renderEditor(app);
  await app.setConnected(false);
  expect(screen.getByText('No longer available')).toBeOnTheScreen();

  await pressButton('Shortest order');
  await pressButton(/Keep the first stop/);
  expect(screen.getByText(/^3 stops · (2\.2\skm|1\.4\smi)$/)).toBeOnTheScreen();
  expect(getRoutes(app)[0].stop_ids).toEqual(getStopIds(1, 12, 2, 3));
  await pressButton('Open in Google Maps');
  expect(getOpenedQuery()).toMatchObject({
    origin: '0.01,0',
    waypoints: '0.02,0',
    destination: '0.03,0',
  });
  await pressButton('More actions');
  await pressButton('Share');
  expect(app.services.shareSheet.shareText).toHaveBeenCalledWith(
    `Wizards\n\n1. Stop 1\n2. Stop 2\n3. Stop 3\n${Linking.openURL.mock.lastCall[0]}`,
  );
});

test('adds a stop that is no favorite from "Search all places"', async () => {
  const { locations } = buildTestCatalog([createTestPin('Somerset House', 0, 0)]);
  const app = await createPlanApp({
    routes: [createRouteRecord([1, 2])],
    locations: [...LOCATIONS, { ...locations[0], photos: [] }],
  });
  await renderEditor(app);

  await pressButton('Add from favorites');
  fireEvent.changeText(screen.getByLabelText('Search favorites'), 'somerset');
  await pressButton('Search all places');
  expect(screen.getByLabelText('Search places')).toHaveDisplayValue('somerset');
  await pressButton(/Somerset House/);

  expect(getRoutes(app)[0].stop_ids).toEqual([...getStopIds(1, 2), 'SomersetHouse']);
  expect(screen.getByLabelText('Reorder Somerset House')).toBeOnTheScreen();
});

test('offers no Undo after the edits are discarded', async () => {
  const app = await createPlanApp({ routes: [createRouteRecord([1, 2, 3, 4])] });
  await renderEditor(app);
  await pressButton('Remove Stop 4');
  await pressButton('Remove Stop 3');
  await pressButton('Back');
  await pressButton(/^Discard/);

  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  expect(getRoutes(app)).toMatchObject([{ stop_ids: getStopIds(1, 2, 3, 4), hasDraft: false }]);
});

test('duplicates, reverses, renames, and deletes with Undo from the list', async () => {
  const app = await createPlanApp({ routes: [createRouteRecord([1, 2, 3])] });
  await renderApp(app, 'MyRoutes');
  await app.setConnected(false);
  async function selectMenuItem(routeName, itemName) {
    await pressButton(`More actions for ${routeName}`);
    await pressButton(itemName);
  }

  await selectMenuItem('Wizards', 'Duplicate');
  await selectMenuItem('Copy of Wizards', 'Reverse the order');
  await selectMenuItem('Copy of Wizards', 'Rename');
  fireEvent.changeText(screen.getByLabelText('Route name'), ' Return ');
  await pressButton('Save');
  await selectMenuItem('Wizards', 'Delete');
  expect(screen.queryByText('Wizards')).not.toBeOnTheScreen();
  await pressButton('Undo');

  expect(getRoutes(app)).toMatchObject([
    { name: 'Return', stop_ids: getStopIds(3, 2, 1), isSaved: true },
    { name: 'Wizards', stop_ids: getStopIds(1, 2, 3), isSaved: true },
  ]);
});

test('addStop saves a saved route again, and keeps a new one as a draft across a restart', async () => {
  const { store, backend } = await createPlanApp({ routes: [createRouteRecord([1, 2])] });
  store.dispatch(addStop(LOCATIONS[2], ROUTE_ID));
  store.dispatch(addStop(LOCATIONS[3]));
  await advanceTime(500);

  expect(backend.callFunction.mock.calls).toMatchObject([
    ['saveRoute', { route_id: ROUTE_ID, stop_ids: getStopIds(1, 2, 3) }],
  ]);
  const restartedApp = await createTestApp({ backend });
  await advanceTime(500);
  expect(getRoutes(restartedApp)[0]).toMatchObject({
    stop_ids: getStopIds(4),
    isSaved: false,
  });
});

import range from 'lodash/range';
import { createMemberBackend, createTestApp } from '../../../testing/createTestApp';
import { storeLocationSummary } from '../../catalog/savedPages';

/** "Stop 1" to "Stop 12", 1.1 km apart on one meridian. */
export const LOCATIONS = range(1, 13).map((number) => ({
  id: `stop-${number}`,
  name: `Stop ${number}`,
  lat: number / 100,
  lng: 0,
  city: 'London',
  country_code: 'GB',
  category: 'street',
  media_types: ['movie'],
  show_titles: [],
  photos: [],
  state: 'published',
}));

export function getStopIds(...stopNumbers) {
  return stopNumbers.map((number) => LOCATIONS[number - 1].id);
}

/** Starts a member's app with the summaries of LOCATIONS stored and `backend.callFunction` mocked. */
export async function createPlanApp(records, adapters) {
  const backend = {
    ...createMemberBackend({ locations: LOCATIONS, ...records }),
    callFunction: jest.fn(async () => ({})),
  };
  const app = await createTestApp({ backend, ...adapters });
  LOCATIONS.forEach((location) => app.store.dispatch(storeLocationSummary(location)));
  backend.callFunction.mockClear();
  return { ...app, backend };
}

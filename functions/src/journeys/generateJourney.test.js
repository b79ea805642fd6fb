import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getLocationId } from '@setward/domain/catalogIds';
import { offsetPoint } from '@setward/domain/testing/offsetPoint';
import range from 'lodash/range.js';
import { createTestServices } from '../testing/createTestServices.js';
import { publishLocations } from '../testing/publishLocations.js';
import { MAX_CANDIDATE_COUNT, MAX_LINK_COUNT } from './findCandidates.js';
import {
  createJourneyContext,
  createLocationInput,
  createPlanCompletion,
} from './testing/createJourneyContext.js';

const DENSE_AREA_CENTER = { lat: 35.68, lng: 139.69 };
const SPARSE_AREA_CENTER = { lat: 64.9, lng: -23.3 };
const ANTIMERIDIAN_CENTER = { lat: -16.8, lng: 179.99 };
const NOT_ENOUGH_LOCATIONS = {
  code: 'failed-precondition',
  details: { reason: 'not_enough_locations' },
};
const AMELIE = { title: 'Amélie', overview: 'Text from TMDB', scene_note: 'She skims stones.' };

const services = createTestServices();
await publishLocations(services, [
  ...[...'ABCDEFGH'].map((name, index) => createLocationInput(name, (index + 1) * 100)),
  createLocationInput('Inside', 49_900, { shows: [AMELIE] }),
  createLocationInput('Outside', 50_100, { shows: [AMELIE] }),
  createLocationInput('Studio', 50, { is_visitable: false, shows: [AMELIE] }),
  { name: 'Isolated', ...SPARSE_AREA_CENTER },
  { name: 'West', ...ANTIMERIDIAN_CENTER, shows: [{ title: 'Cast Away', popularity: 9 }] },
  {
    name: 'East',
    ...ANTIMERIDIAN_CENTER,
    lng: -179.99,
    shows: [{ title: 'Lagoon', popularity: 1 }],
  },
  ...range(MAX_CANDIDATE_COUNT + 1).map((index) => ({
    name: `Rank ${index}`,
    ...offsetPoint(DENSE_AREA_CENTER, 9000 - index * 100),
    shows: [{ title: `Show ${index}`, popularity: 100 - index, scene_note: `Scene ${index}` }],
  })),
  {
    name: 'Backlot',
    ...DENSE_AREA_CENTER,
    is_visitable: false,
    shows: range(MAX_LINK_COUNT - MAX_CANDIDATE_COUNT).map((index) => ({
      title: `Serial ${index}`,
      scene_note: 'A chase.',
    })),
  },
  {
    name: 'Obscure',
    ...DENSE_AREA_CENTER,
    shows: [3, 2, 1].map((popularity) => ({ title: `Short ${popularity}`, popularity })),
  },
]);
await publishLocations(services, [createLocationInput('Draft', 60, { shows: [AMELIE] })], {
  shouldPublish: false,
});

function getCandidateNames({ candidates }) {
  return candidates.map(({ name }) => name);
}

async function captureModelInput(testContext, request) {
  const { requestJourney, getModelInputs } = await createJourneyContext(testContext, services);
  await requestJourney(request);
  return getModelInputs()[0];
}

/** Resolves to the journey that results when the model proposes the locations of `namesByDay`. */
async function generateFromProposal(testContext, namesByDay, request, title) {
  const reply = createPlanCompletion(
    namesByDay.map((names) => names.map(getLocationId)),
    title,
  );
  const { requestJourney } = await createJourneyContext(testContext, services, {
    getReply: () => reply,
  });
  return requestJourney(request);
}

function assertPlan({ plan }, expectedNamesByDay) {
  const expectedPlan = expectedNamesByDay.map((names, index) => ({
    day: index + 1,
    stops: names.map(getLocationId).map((id) => ({ location_id: id, note: `Note on ${id}` })),
  }));
  assert.deepEqual(plan, expectedPlan);
}

test('sends only published, visitable candidates within 50 km, with no TMDB text', async (testContext) => {
  const input = await captureModelInput(testContext, { interests: ['Amélie'], days: 7 });
  assert.deepEqual(getCandidateNames(input), ['Inside', ...'ABCDEFGH']);
  assert.deepEqual(input.candidates[0].shows, [{ title: 'Amélie', scene: 'She skims stones.' }]);
  assert.doesNotMatch(JSON.stringify(input), /TMDB/);
  assert.equal(input.day_count, 4);
});

test('sends MAX_CANDIDATE_COUNT candidates: the chosen shows’ first, then by popularity', async (testContext) => {
  const input = await captureModelInput(testContext, {
    ...DENSE_AREA_CENTER,
    interests: ['Short 1'],
  });
  assert.deepEqual(getCandidateNames(input), [
    'Obscure',
    ...range(MAX_CANDIDATE_COUNT - 1).map((index) => `Rank ${index}`),
  ]);
  assert.equal(input.candidates[0].shows[0].title, 'Short 1');
});

test('sends the scenes of the candidates when the area has more than MAX_LINK_COUNT', async (testContext) => {
  const { candidates } = await captureModelInput(testContext, DENSE_AREA_CENTER);
  assert.deepEqual(
    candidates.map(({ shows }) => shows[0].scene),
    range(MAX_CANDIDATE_COUNT).map((index) => `Scene ${index}`),
  );
});

test('lists the chosen shows that have no candidate in unmatched_shows', async (testContext) => {
  const { requestJourney } = await createJourneyContext(testContext, services);
  const journey = await requestJourney({ interests: ['Amélie', 'Lagoon', 'comedy'] });
  assert.deepEqual(journey.unmatched_shows, ['Lagoon']);
});

test('finds a chosen show across the antimeridian', async (testContext) => {
  const input = await captureModelInput(testContext, {
    ...ANTIMERIDIAN_CENTER,
    interests: ['Lagoon'],
  });
  assert.deepEqual(getCandidateNames(input), ['East', 'West']);
});

test('does not call the model with fewer than 2 candidates', async (testContext) => {
  const { requestJourney, requests, readUsage } = await createJourneyContext(testContext, services);
  await assert.rejects(requestJourney(SPARSE_AREA_CENTER), NOT_ENOUGH_LOCATIONS);
  assert.deepEqual(requests, []);
  assert.deepEqual(await readUsage(), { journeyCount: 0, quotaEntryCount: 0 });
});

test('drops unknown, unpublished, unvisitable and distant stops', async (testContext) => {
  const invalidNames = ['Unknown', 'Draft', 'Studio', 'Outside'];
  const journey = await generateFromProposal(testContext, [[...invalidNames, 'A', 'Inside']]);
  assertPlan(journey, [['A', 'Inside']]);
  assert.deepEqual(
    journey.locations.map(({ name }) => name),
    ['A', 'Inside'],
  );
  await assert.rejects(
    generateFromProposal(testContext, [[...invalidNames, 'A', 'A']]),
    NOT_ENOUGH_LOCATIONS,
  );
});

test('drops a location_id that is not a document id', async (testContext) => {
  const reply = createPlanCompletion([['', 'a/b', '__id__', ...['A', 'B'].map(getLocationId)]]);
  const { requestJourney } = await createJourneyContext(testContext, services, {
    getReply: () => reply,
  });
  assertPlan(await requestJourney(), [['A', 'B']]);
});

test('drops repeats, empty days and days beyond the request', async (testContext) => {
  const namesByDay = [[...'ABA'], [...'B'], [...'CAD'], [...'EF']];
  assertPlan(await generateFromProposal(testContext, namesByDay, { days: 3 }), [
    [...'AB'],
    [...'CD'],
  ]);
});

for (const [pace, expectedNames] of [
  ['relaxed', [...'ACE']],
  ['packed', [...'ABCDEF']],
]) {
  test(`keeps ${expectedNames.length} stops of a ${pace} day, in the shortest order`, async (testContext) => {
    assertPlan(await generateFromProposal(testContext, [[...'CAEBFDGH']], { pace }), [
      expectedNames,
    ]);
  });
}

test('truncates a long title and replaces a blank one with the area', async (testContext) => {
  const generateTitle = async (title) =>
    (await generateFromProposal(testContext, [[...'AB']], {}, title)).title;
  assert.equal(await generateTitle('x'.repeat(200)), `${'x'.repeat(79)}…`);
  assert.equal(await generateTitle(' \n'), 'Paris');
});

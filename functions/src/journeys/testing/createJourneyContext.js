import { randomUUID } from 'node:crypto';
import { toRecord } from '@setward/domain/records';
import { offsetPoint } from '@setward/domain/testing/offsetPoint';
import { createAiModel } from '../../adapters/createAiModel.js';
import { parseSettings } from '../../settings.js';
import { createMemberDocuments } from '../../testing/createMemberDocuments.js';
import { runCallable } from '../../testing/createTestServices.js';
import { startHttpServer } from '../../testing/startHttpServer.js';
import { generateJourney } from '../generateJourney.js';

const AREA_CENTER = { lat: 48.85, lng: 2.35 };

/** Returns an input of publishLocations that is `distanceMeters` north of AREA_CENTER. */
export function createLocationInput(name, distanceMeters, fields) {
  return { name, ...offsetPoint(AREA_CENTER, distanceMeters), ...fields };
}

/** Returns a chat completion as a reply of startHttpServer. */
export function createCompletion(content, { finishReason = 'stop', refusal = null } = {}) {
  return { body: { choices: [{ finish_reason: finishReason, message: { content, refusal } }] } };
}

/** Returns a completion whose plan has one day for each array of location ids. */
export function createPlanCompletion(locationIdsByDay, title = 'Paris on Film') {
  const plan = locationIdsByDay.map((locationIds, index) => ({
    day: index + 1,
    stops: locationIds.map((id) => ({ location_id: id, note: `Note on ${id}` })),
  }));
  return createCompletion(JSON.stringify({ title, plan }));
}

export function planEveryCandidate({ candidates }) {
  return createPlanCompletion([candidates.map((candidate) => candidate.location_id)]);
}

function parseModelInput(request) {
  return JSON.parse(JSON.parse(request.body).messages[1].content);
}

/**
 * Creates a member, and connects the production AI adapter to a local HTTP server that answers with
 * `getReply(modelInput)`.
 */
export async function createJourneyContext(
  testContext,
  baseServices,
  { getReply = planEveryCandidate, user, settings, timeoutMs } = {},
) {
  const { db } = baseServices;
  const uid = randomUUID();
  const clock = { nowMs: Date.now() };
  const { url, requests } = await startHttpServer(testContext, (request) =>
    getReply(parseModelInput(request)),
  );
  const aiModel = createAiModel(
    parseSettings({
      AI_BASE_URL: `${url}/v1`,
      AI_API_KEY: 'test-key',
      AI_MODEL: 'test-model',
      ...settings,
    }),
    { timeoutMs },
  );
  const services = { ...baseServices, aiModel, getNowMs: () => clock.nowMs };
  await createMemberDocuments(services, uid, { user });

  return {
    ...services,
    uid,
    clock,
    requests,
    getModelInputs: () => requests.map(parseModelInput),
    requestJourney(fields) {
      const defaults = { journey_id: randomUUID(), area: 'Paris', days: 1, pace: 'relaxed' };
      return runCallable(
        generateJourney,
        services,
        { ...defaults, ...AREA_CENTER, ...fields },
        { uid },
      );
    },
    async readUsage() {
      const journeys = await db.collection('journeys').where('user_id', '==', uid).get();
      const quota = toRecord(await db.doc(`quotas/${uid}`).get());
      return { journeyCount: journeys.size, quotaEntryCount: quota?.journeys.length ?? 0 };
    },
  };
}

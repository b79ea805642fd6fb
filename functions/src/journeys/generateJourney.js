import { setTimeout as sleep } from 'node:timers/promises';
import { DEFAULT_LOCALE } from '@setward/domain/enums';
import { getPlanLocationIds, JOURNEY_GENRES, MIN_JOURNEY_STOPS } from '@setward/domain/journeys';
import { generateJourneySchema, MAX_JOURNEY_TITLE_LENGTH } from '@setward/domain/schemas/journeys';
import { toSingleLine } from '@setward/domain/singleLineText';
import difference from 'lodash/difference.js';
import partition from 'lodash/partition.js';
import { AI_TIMEOUT_MS } from '../adapters/createAiModel.js';
import { createError } from '../core/createError.js';
import { defineCallable } from '../core/defineCallable.js';
import { buildPrompt } from './buildPrompt.js';
import { checkPlan, readPublishedLocations } from './checkPlan.js';
import { findCandidates } from './findCandidates.js';
import {
  commitJourney,
  GENERATION_TIMEOUT_SECONDS,
  releaseReservation,
  reserveJourney,
} from './journeyQuota.js';

const POLL_INTERVAL_MS = 1000;
// After a longer wait, a model call of AI_TIMEOUT_MS could exceed GENERATION_TIMEOUT_SECONDS.
const MAX_START_DELAY_MS = 5000;

function assertEnoughLocations(locations) {
  if (locations.length < MIN_JOURNEY_STOPS) {
    throw createError(
      'failed-precondition',
      'not_enough_locations',
      `A journey needs ${MIN_JOURNEY_STOPS} valid locations, found ${locations.length}`,
    );
  }
}

/** Resolves to the result of reserveJourney once no other call is generating `journeyId`. */
async function waitForReservation(context, journeyId) {
  const startMs = context.getNowMs();
  for (let waitMs = 0; waitMs < AI_TIMEOUT_MS; waitMs = context.getNowMs() - startMs) {
    const result = await reserveJourney(context, journeyId);
    if (result.reservation && waitMs > MAX_START_DELAY_MS) {
      await releaseReservation(context, result.reservation);
      break;
    }
    if (result.journey || result.reservation) {
      return result;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw createError(
    'deadline-exceeded',
    'ai_timeout',
    `Timed out waiting for another call with journey_id ${journeyId}`,
  );
}

async function composeJourney({ db, aiModel, logger }, request) {
  const [genres, showTitles] = partition(request.interests, (interest) =>
    JOURNEY_GENRES.includes(interest),
  );
  const candidates = await findCandidates(db, request, showTitles);
  assertEnoughLocations(candidates);
  const reply = await aiModel
    .generateObject(buildPrompt({ ...request, showTitles, genres, candidates }))
    .catch((error) => {
      logger.warn(`The model produced no plan: ${error.message}`);
      throw error;
    });
  const { plan, locations } = await checkPlan(db, reply.plan, request);
  assertEnoughLocations(locations);
  const title = toSingleLine(toSingleLine(reply.title) || request.area, MAX_JOURNEY_TITLE_LENGTH);
  const unmatchedShows = difference(
    showTitles,
    candidates.flatMap(({ links }) => links.map(({ show }) => show.title)),
    candidates.flatMap((candidate) => candidate.show_titles),
  );
  return { fields: { ...request, title, plan, unmatched_shows: unmatchedShows }, locations };
}

/** Replies with the journey and `locations`, the summaries of its stops. */
export const generateJourney = defineCallable({
  access: 'member',
  schema: generateJourneySchema,
  options: { timeoutSeconds: GENERATION_TIMEOUT_SECONDS },
  async handle(context, { journey_id: journeyId, ...request }) {
    const { journey, reservation, user } = await waitForReservation(context, journeyId);
    if (journey) {
      const locations = await readPublishedLocations(context.db, getPlanLocationIds(journey.plan));
      return { ...journey, locations };
    }
    try {
      const locale = request.locale ?? user?.locale ?? DEFAULT_LOCALE;
      const { fields, locations } = await composeJourney(context, { ...request, locale });
      return { ...(await commitJourney(context, reservation, fields)), locations };
    } catch (error) {
      await releaseReservation(context, reservation);
      throw error;
    }
  },
});

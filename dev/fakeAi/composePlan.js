import { getDistanceMeters } from '@setward/domain/geo';
import difference from 'lodash/difference.js';
import maxBy from 'lodash/maxBy.js';
import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import { createTranslator } from '../../functions/src/core/createTranslator.js';
import { plannerMessages } from './plannerMessages.js';

const translate = createTranslator(plannerMessages);

const NEIGHBORHOOD_RADIUS_METERS = 1500;
const CHOSEN_SHOW_WEIGHT = 60;
const SCENE_WEIGHT_FACTOR = 3;
const VISITED_NEIGHBORHOOD_WEIGHT_FACTOR = 0.25;
const MAX_SHOW_TITLE_LENGTH = 24;
const PHRASE_COUNT = 3;
const TIP_KEYS_BY_CATEGORY = {
  bridge: 'view',
  coast: 'view',
  desert: 'view',
  nature: 'stroll',
  park: 'stroll',
  street: 'stroll',
  square: 'stroll',
  castle: 'inside',
  church: 'inside',
  museum: 'inside',
  palace: 'inside',
  studio: 'inside',
  temple: 'inside',
  diner: 'rest',
  hotel: 'rest',
};

function findChosenShow(candidate, input) {
  return candidate.shows.find(({ title }) => input.chosen_shows.includes(title));
}

function getWeight(candidate, index, input, variant) {
  if (findChosenShow(candidate, input)) {
    return CHOSEN_SHOW_WEIGHT;
  }
  const variantFactor = (index + variant) % PHRASE_COUNT === 0 ? 2 : 1;
  const sceneFactor = candidate.shows[0]?.scene ? SCENE_WEIGHT_FACTOR : 1;
  return (2 - index / input.candidates.length) * variantFactor * sceneFactor;
}

/** Returns `candidates` without `stops`, and with a lower weight for those near a stop. */
function excludeStops(candidates, stops) {
  return difference(candidates, stops).map((candidate) =>
    stops.some((stop) => getDistanceMeters(stop, candidate) < NEIGHBORHOOD_RADIUS_METERS)
      ? { ...candidate, weight: candidate.weight * VISITED_NEIGHBORHOOD_WEIGHT_FACTOR }
      : candidate,
  );
}

/** Returns the `stopCount` candidates with the best combination of weight and proximity. */
function pickNeighborhood(candidates, stopCount) {
  const neighborhoods = candidates.map((center) => {
    const getScore = (candidate) =>
      candidate.weight / (1 + getDistanceMeters(center, candidate) / NEIGHBORHOOD_RADIUS_METERS);
    const stops = orderBy(candidates, getScore, 'desc').slice(0, stopCount);
    return { stops, score: sumBy(stops, getScore) };
  });
  return maxBy(neighborhoods, 'score').stops;
}

// The catalog's scene notes are in English, so the other languages name only the show.
function composeNote(candidate, input, phraseIndex) {
  const { language } = input;
  const show = findChosenShow(candidate, input) ?? candidate.shows[0];
  if (language === 'en' && show?.scene) {
    return translate(language, 'scene', show);
  }
  const tip = translate(language, `tips.${TIP_KEYS_BY_CATEGORY[candidate.category] ?? 'angle'}`);
  return show ? translate(language, `notes.${phraseIndex}`, { show: show.title, tip }) : tip;
}

function composeTitle(input, variant) {
  const show = findChosenShow(input.candidates[0], input)?.title;
  return show?.length <= MAX_SHOW_TITLE_LENGTH
    ? translate(input.language, 'showTitle', { show })
    : translate(input.language, `titles.${variant % PHRASE_COUNT}`, { area: input.area });
}

/** Composes the reply to a journey prompt's `input`. Each integer `variant` favors other stops. */
export function composePlan(input, variant) {
  let candidates = input.candidates.map((candidate, index) => ({
    ...candidate,
    weight: getWeight(candidate, index, input, variant),
  }));
  const plan = times(input.day_count, (dayIndex) => {
    const evenStopCount = Math.ceil(candidates.length / (input.day_count - dayIndex));
    const stops = pickNeighborhood(candidates, Math.min(input.max_stops_per_day, evenStopCount));
    candidates = excludeStops(candidates, stops);
    return {
      day: dayIndex + 1,
      stops: stops.map((stop, index) => ({
        location_id: stop.location_id,
        note: composeNote(stop, input, index % PHRASE_COUNT),
      })),
    };
  });
  return { title: composeTitle(input, variant), plan };
}

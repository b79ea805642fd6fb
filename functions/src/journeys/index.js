export { expireJourneys } from './expireJourneys.js';
export { generateJourney } from './generateJourney.js';

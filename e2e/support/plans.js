import { expect } from '@playwright/test';
import { MAX_MEMBER_JOURNEYS_PER_DAY } from '@setward/domain/plans';
import { HOUR_MS } from '@setward/domain/time';
import escapeRegExp from 'lodash/escapeRegExp.js';
import times from 'lodash/times.js';
import { saveItems } from '../../dev/seed/saveItems.js';
import { createRouteDocument } from '../../dev/seed/seedPlans.js';
import { connectToStack } from '../../dev/stack/connectToStack.js';
import { getLocationIdByName, getSourceId, LONDON_STOP_NAMES } from './catalog.js';
import { getButton } from './locators.js';
import { findDocuments, requestDevServer } from './stack.js';

export function saveFavorites(uid, stopNames) {
  return saveItems(connectToStack(), uid, { locationIds: stopNames.map(getLocationIdByName) });
}

export function createRoute(uid, name, stopNames = LONDON_STOP_NAMES.slice(0, 2)) {
  const sourceIds = stopNames.map(getSourceId);
  return createRouteDocument(connectToStack(), uid, { name, sourceIds });
}

export function readUserRecords(collection, uid) {
  return findDocuments(collection, 'user_id', uid);
}

export function exhaustJourneyQuota(uid) {
  const journeys = times(MAX_MEMBER_JOURNEYS_PER_DAY, (index) => ({
    id: `used-${index}`,
    is_reserved: false,
    expires_at: new Date(Date.now() + (index + 1) * HOUR_MS),
  }));
  return connectToStack().db.doc(`quotas/${uid}`).set({ journeys }, { merge: true });
}

/** See createAiRouter. Tests run in parallel, so each needs a `reply.match` of its own. */
export function queueAiReply(reply) {
  return requestDevServer('POST', '/ai/replies', reply);
}

/** Taps the card of a route or journey. */
export function openItinerary(page, title) {
  return page.getByRole('button').filter({ hasText: title }).tap();
}

export function expectStops(page, stopNames) {
  return expect(page.getByTestId('stop')).toHaveText(
    stopNames.map((name, index) => new RegExp(`${index + 1}${escapeRegExp(name)}`)),
  );
}

/** Waits for the app to open a URL, and returns it decoded. */
export async function takeOpenedUrl({ openedUrls }) {
  await expect.poll(() => openedUrls).toHaveLength(1);
  return decodeURIComponent(openedUrls.pop());
}

/** Selects a city in the generator. */
export async function selectArea(page, city, fieldLabel = 'Choose a city or area') {
  await page.getByRole('button', { name: fieldLabel }).tap();
  const dialog = page.getByRole('dialog');
  await dialog.locator('input').fill(city);
  await dialog.getByRole('button', { name: new RegExp(`^${city}`) }).tap();
}

/** Taps Generate and accepts the disclosure that precedes a user's first journey. */
export async function submitFirstGeneration(page) {
  await getButton(page, 'Generate').tap();
  await getButton(page, 'Agree and continue').tap();
}

/** Taps the visible button named `menuName`, then the item `itemName` of the sheet that opens. */
export async function selectMenuItem(page, menuName, itemName) {
  await getButton(page, menuName).tap();
  await page.getByRole('dialog').getByText(itemName, { exact: true }).tap();
}

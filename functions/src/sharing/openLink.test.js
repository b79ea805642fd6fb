import assert from 'node:assert/strict';
import { createServer } from 'node:http';
import { after, test } from 'node:test';
import { getShowId } from '@setward/domain/catalogIds';
import { LOCALES } from '@setward/domain/enums';
import express from 'express';
import { updateShow } from '../catalog/updateShow.js';
import { createTestServices } from '../testing/createTestServices.js';
import { listenOnLoopback } from '../testing/listenOnLoopback.js';
import { publishLocations } from '../testing/publishLocations.js';
import { DELETION_PAGE_MESSAGES } from './deletionPageMessages.js';
import { openLink } from './openLink.js';

const FILM = { title: 'The Vault', year: 2003, media_type: 'movie' };
const MARKUP = `<b>"Tom" & 'Jerry'</b> {{titles}} $t(open)`;
const ESCAPED_MARKUP =
  '&lt;b&gt;&quot;Tom&quot; &amp; &#39;Jerry&#39;&lt;/b&gt; {{titles}} $t(open)';
const POINT = { lat: 51.5, lng: -0.1 };

const services = createTestServices();
const [bank, markupLocation, unpublishedLocation] = await publishLocations(services, [
  {
    ...POINT,
    name: 'Old Bank',
    city: 'London',
    country_code: 'GB',
    photos: ['https://media.setward.test/bank.jpg'],
    photo_credits: ['Ada Reed, CC BY 4.0'],
    shows: [FILM],
  },
  {
    ...POINT,
    name: MARKUP,
    city: MARKUP,
    story: MARKUP,
    photos: ['https://media.setward.test/a").jpg?<b>'],
    photo_credits: [MARKUP],
    shows: [{ title: MARKUP }],
  },
  { ...POINT, name: 'Private Garden' },
]);
const [draft] = await publishLocations(services, [{ ...POINT, name: 'Private House' }], {
  shouldPublish: false,
});
await services.db.doc(`locations/${unpublishedLocation.id}`).update({ state: 'unpublished' });

const application = express().use((request, response) => openLink.run(services, request, response));
const port = await listenOnLoopback({ after }, createServer(application));

async function fetchPage(path, language = 'en') {
  const response = await fetch(`http://127.0.0.1:${port}${path}`, {
    headers: { 'accept-language': language },
  });
  return { status: response.status, headers: response.headers, html: await response.text() };
}

function assertIncludes(html, fragments) {
  assert.deepEqual(
    fragments.filter((fragment) => !html.includes(fragment)),
    [],
  );
}

test('names a location, credits its photo and links to the app', async () => {
  const { status, html } = await fetchPage(`/openLink/locations/${bank.id}`);
  assert.equal(status, 200);
  assertIncludes(html, [
    '<h1>Old Bank</h1>',
    'London · United Kingdom',
    'Filmed here: The Vault',
    'Photo: Ada Reed, CC BY 4.0',
    `href="setward://locations/${bank.id}"`,
    `"og:url" content="https://links.setward.test/openLink/locations/${bank.id}"`,
    '"og:image" content="https://media.setward.test/bank.jpg"',
  ]);
});

test('serves a show in the accepted language, or else in English', async () => {
  const showId = getShowId(FILM);
  await updateShow(services, showId, { translations: { fr: { title: 'Le Coffre' } } });
  const fetchHtml = async (language) => (await fetchPage(`/shows/${showId}`, language)).html;

  assertIncludes(await fetchHtml('fr-CA'), ['<h1>Le Coffre</h1>', 'Explorez 1 lieu de tournage']);
  assertIncludes(await fetchHtml('zh-CN,zh;q=0.9'), ['lang="zh-Hans"', '<h1>The Vault</h1>']);
  assertIncludes(await fetchHtml('de'), ['lang="en"', `href="setward://shows/${showId}"`]);
});

test('renders markup and placeholders in catalog text as text', async () => {
  const { html } = await fetchPage(`/locations/${markupLocation.id}`);
  assert.doesNotMatch(html, /<b>|"Tom"/);
  assertIncludes(html, [
    `<h1>${ESCAPED_MARKUP}</h1>`,
    `Filmed here: ${ESCAPED_MARKUP}`,
    `Photo: ${ESCAPED_MARKUP}`,
    'url(&quot;https://media.setward.test/a%22).jpg?%3Cb%3E&quot;)',
  ]);
});

test('serves the same page for a draft, unpublished, missing or malformed target', async () => {
  const { html: expectedHtml } = await fetchPage('/locations/missing');
  assertIncludes(expectedHtml, ['No longer available', 'href="setward://map"', 'noindex']);
  for (const path of [
    `/locations/${draft.id}`,
    `/locations/${unpublishedLocation.id}`,
    '/locations',
    '/locations/a%2Fb',
    '/locations/__reserved__',
    '/shows/missing',
    '/admin',
  ]) {
    const { status, html } = await fetchPage(path);
    assert.equal(status, 404, path);
    assert.equal(html, expectedHtml, path);
  }
});

test('the sign-in page reflects no query, and forbids caching and referrers', async () => {
  const { headers, html } = await fetchPage('/sign-in?email=a%2Bb%40setward.test&code=AB23&x=1');
  assertIncludes(html, ['href="setward://sign-in"']);
  assert.ok(!html.includes('AB23'));
  assert.equal(headers.get('cache-control'), 'no-store');
  assert.equal(headers.get('referrer-policy'), 'no-referrer');
});

test('the deletion page lists the deleted data and links to the app, in every locale', async () => {
  const titles = new Set();
  for (const locale of LOCALES) {
    const { status, html } = await fetchPage('/openLink/delete-account', locale);
    const { title, summary, items, steps, subscription, retention } =
      DELETION_PAGE_MESSAGES[locale];
    assert.equal(status, 200);
    assertIncludes(html, [`<h1>${title}</h1>`, summary, steps, subscription, retention]);
    assertIncludes(html, [items.profile, items.posts, items.saved, items.plans]);
    assertIncludes(html, ['href="setward://delete-account"']);
    titles.add(title);
  }
  assert.equal(titles.size, LOCALES.length);
});

test('the deletion page has a mail link only when CONTACT_EMAIL is set', async (t) => {
  assert.doesNotMatch((await fetchPage('/delete-account')).html, /mailto:|No longer have the app/);

  services.settings.CONTACT_EMAIL = 'privacy@setward.test';
  t.after(() => delete services.settings.CONTACT_EMAIL);
  assertIncludes((await fetchPage('/delete-account')).html, [
    'No longer have the app?',
    'href="mailto:privacy@setward.test?subject=Delete%20your%20Setward%20account"',
  ]);
});

test('still links to the app when the Firestore read fails', async (t) => {
  t.mock.method(services.db, 'getAll', () => Promise.reject(new Error('UNAVAILABLE')));
  const { status, headers, html } = await fetchPage(`/locations/${bank.id}`);
  assert.deepEqual([status, headers.get('cache-control')], [503, 'no-store']);
  assertIncludes(html, [`href="setward://locations/${bank.id}"`]);
});

import { idSchema } from '@setward/domain/schemas/common';
import { localizeShow } from '@setward/domain/showDetails';
import compact from 'lodash/compact.js';
import upperFirst from 'lodash/upperFirst.js';
import pTimeout from 'p-timeout';
import { readRecord } from '../core/readRecord.js';
import { getDeletionPage } from './getDeletionPage.js';

// A Hosting rewrite keeps the function's name in the path; the function's own URL removes it.
const PATH_PATTERN = /^(?:\/openLink)?\/(?<route>[a-z-]+)(?:\/(?<id>[^/]+))?\/?$/;
const READ_TIMEOUT_MS = 8000;

async function readLinkTarget(db, collection, id) {
  return idSchema.safeParse(id).success
    ? pTimeout(readRecord(db, collection, id), { milliseconds: READ_TIMEOUT_MS })
    : null;
}

async function loadLocationPage({ db, locale, t }, { id }) {
  const location = await readLinkTarget(db, 'locations', id);
  if (location?.state !== 'published') {
    return null;
  }
  const country =
    location.country_code &&
    new Intl.DisplayNames(locale, { type: 'region', fallback: 'none' }).of(location.country_code);
  const otherCount = location.show_count - location.show_titles.length;
  const titles = new Intl.ListFormat(locale).format(
    compact([...location.show_titles, otherCount > 0 && t('otherShows', { total: otherCount })]),
  );
  return {
    isPublic: true,
    appPath: `locations/${id}`,
    title: location.name,
    caption: compact([location.city, country]).join(' · '),
    summary: titles ? t('filmedHere', { titles }) : t('tagline'),
    body: upperFirst(location.story),
    imageUrl: location.photos[0],
    imageCredit:
      location.photo_credits[0] && t('photoCredit', { credit: location.photo_credits[0] }),
  };
}

async function loadShowPage({ db, locale, t }, { id }) {
  const show = await readLinkTarget(db, 'shows', id);
  if (!show) {
    return null;
  }
  const { title, overview } = localizeShow(show, locale);
  return {
    isPublic: true,
    appPath: `shows/${id}`,
    title,
    caption: compact([t(`mediaType.${show.media_type}`), show.year]).join(' · '),
    summary: t(show.location_count > 0 ? 'locationCount' : 'tagline', {
      count: show.location_count,
    }),
    body: overview,
    imageUrl: show.poster_url,
    notes: show.cached_at ? [t('tmdbCredit')] : [],
  };
}

async function getSignInPage({ t }) {
  return {
    appPath: 'sign-in',
    forwardsFragment: true,
    title: t('signIn.title'),
    summary: t('signIn.summary'),
    body: t('signIn.body'),
  };
}

/** Only a read of a validated `id` can fail. The app may still have that record cached. */
function getReadFailurePage({ t, logger }, appPath, error) {
  logger.error(`Reading ${appPath} for its link page failed: ${error.message}`);
  return { status: 503, appPath, title: t('readFailure.title'), summary: t('readFailure.summary') };
}

// The allow-list of app paths.
const PAGE_LOADERS = new Map([
  ['locations', loadLocationPage],
  ['shows', loadShowPage],
  ['sign-in', getSignInPage],
  ['delete-account', getDeletionPage],
]);

/** Returns the plain-text content of the page for a request. `appPath` has only validated parts. */
export async function loadLinkPage(context, { path }) {
  const { route, id } = PATH_PATTERN.exec(path)?.groups ?? {};
  const page = await PAGE_LOADERS.get(route)?.(context, { id }).catch((error) =>
    getReadFailurePage(context, `${route}/${id}`, error),
  );
  return page
    ? { status: 200, ...page }
    : {
        status: 404,
        appPath: 'map',
        title: context.t('notFound.title'),
        summary: context.t('notFound.summary'),
      };
}

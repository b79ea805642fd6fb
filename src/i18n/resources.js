import mapValues from 'lodash/mapValues';
import merge from 'lodash/merge';
import common from './messages/common.json';
import catalog from './messages/catalog.json';
import onboarding from './messages/onboarding.json';
import admin from './messages/admin.json';
import alerts from './messages/alerts.json';
import auth from './messages/auth.json';
import community from './messages/community.json';
import favorites from './messages/favorites.json';
import journeys from './messages/journeys.json';
import locations from './messages/locations.json';
import map from './messages/map.json';
import media from './messages/media.json';
import premium from './messages/premium.json';
import profile from './messages/profile.json';
import routes from './messages/routes.json';
import settings from './messages/settings.json';
import shows from './messages/shows.json';
import watchlist from './messages/watchlist.json';

export const resources = mapValues(
  merge(
    {},
    common,
    catalog,
    onboarding,
    admin,
    alerts,
    auth,
    community,
    favorites,
    journeys,
    locations,
    map,
    media,
    premium,
    profile,
    routes,
    settings,
    shows,
    watchlist,
  ),
  (translation) => ({ translation }),
);

// One process holds the state of every stand-in, because emulated functions share no memory.
import cors from 'cors';
import express from 'express';
import { createBasemapRouter } from '../basemap/createBasemapRouter.js';
import { createAiRouter } from '../fakeAi/createAiRouter.js';
import { createBillingRouter } from '../fakeBilling/createBillingRouter.js';
import { createMailRouter } from '../fakeMail/createMailRouter.js';
import { createMediaRouter } from '../fakeMedia/createMediaRouter.js';
import { createPushRouter } from '../fakePush/createPushRouter.js';
import { createTmdbRouter } from '../fakeTmdb/createTmdbRouter.js';
import { getStackAddresses } from '../stack/environment.js';

const addresses = getStackAddresses();

express()
  .use(cors())
  .use('/ai', createAiRouter())
  .use('/basemap', createBasemapRouter())
  .use('/billing', createBillingRouter(addresses))
  .use('/mail', createMailRouter(addresses))
  .use('/media', createMediaRouter(addresses))
  .use('/push', createPushRouter())
  .use('/tmdb', createTmdbRouter())
  .listen(addresses.ports.devServer, addresses.host);

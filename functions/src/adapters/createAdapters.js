import { createAiModel } from './createAiModel.js';
import { createAppleAuth } from './createAppleAuth.js';
import { createMailer } from './createMailer.js';
import { createMediaStore } from './createMediaStore.js';
import { createPurchaseVerifiers } from './createPurchaseVerifiers.js';
import { createPushGateway } from './createPushGateway.js';
import { createTmdbClient } from './createTmdbClient.js';

export function createAdapters(settings) {
  return {
    settings,
    aiModel: createAiModel(settings),
    appleAuth: createAppleAuth(settings),
    mailer: createMailer(settings),
    mediaStore: createMediaStore(settings),
    purchaseVerifiers: createPurchaseVerifiers(settings),
    pushGateway: createPushGateway(settings),
    tmdbClient: createTmdbClient(settings),
  };
}

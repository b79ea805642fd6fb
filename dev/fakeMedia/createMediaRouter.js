import express from 'express';
import { renderScene } from '../artwork/renderScene.js';
import { getDevSettings } from '../functions/getDevSettings.js';
import { createBucketRouter } from './createBucketRouter.js';

export function createMediaRouter(addresses) {
  return express
    .Router()
    .use('/files', createBucketRouter(getDevSettings(addresses)))
    .get('/artwork/:scene/:palette.svg', ({ params }, response) => {
      response
        .type('svg')
        .set('cache-control', 'max-age=3600')
        .send(renderScene(params.scene, params.palette));
    });
}

import express from 'express';
import { renderScene } from '../artwork/renderScene.js';

export function createMediaRouter() {
  return express.Router().get('/artwork/:scene/:palette.svg', ({ params }, response) => {
    response
      .type('svg')
      .set('cache-control', 'max-age=3600')
      .send(renderScene(params.scene, params.palette));
  });
}

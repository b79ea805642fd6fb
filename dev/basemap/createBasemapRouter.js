import express from 'express';

export function createBasemapRouter() {
  return express.Router();
}

import express from 'express';

export function createAiRouter() {
  return express.Router();
}

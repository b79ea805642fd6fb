import express from 'express';

export function createTmdbRouter() {
  return express.Router();
}

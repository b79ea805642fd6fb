import express from 'express';

export function createPushRouter() {
  return express.Router();
}

import express from 'express';

export function createMailRouter() {
  return express.Router();
}

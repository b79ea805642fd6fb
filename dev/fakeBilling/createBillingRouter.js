import express from 'express';

export function createBillingRouter() {
  return express.Router();
}

import { randomUUID } from 'node:crypto';
import express from 'express';

const ANDROID_PLATFORM_CODE = 2;

// Decodes a relay notification the way expo-notifications does on each platform.
function decodeContent({ platform, title, message, data }) {
  return platform === ANDROID_PLATFORM_CODE
    ? { title: data.title, message: data.message, data: JSON.parse(data.body) }
    : { title, message, data: data.body };
}

/** A push relay that records its sends in memory. `GET /sends?token=` lists them, oldest first. */
export function createPushRouter() {
  const sends = [];
  return express
    .Router()
    .get('/healthz', (request, response) => response.end())
    .post('/api/push', express.json(), ({ body }, response) => {
      if (!body?.notifications?.length) {
        response.status(400).json({ code: 400, message: 'notifications must not be empty' });
        return;
      }
      const newSends = body.notifications.flatMap((notification) =>
        notification.tokens.map((token) => ({
          ...decodeContent(notification),
          id: randomUUID(),
          token,
          sentAt: Date.now(),
        })),
      );
      sends.push(...newSends);
      response.json({ counts: newSends.length, logs: [], success: 'ok' });
    })
    .get('/sends', ({ query }, response) =>
      response.json(sends.filter(({ token }) => !query.token || token === query.token)),
    );
}

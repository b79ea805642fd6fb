import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { listenOnLoopback } from './listenOnLoopback.js';

/**
 * Starts a loopback HTTP server that stops when the test ends. `getReply(request)` returns
 * `{ status, headers, body }`, where an object body is sent as JSON, or null to never reply.
 */
export async function startHttpServer(testContext, getReply) {
  const requests = [];
  const server = createServer(async (incoming, response) => {
    const { method, url, headers } = incoming;
    const request = { method, url, headers, body: await buffer(incoming) };
    requests.push(request);
    const reply = await getReply(request);
    if (reply) {
      response.writeHead(reply.status ?? 200, {
        'content-type': 'application/json',
        ...reply.headers,
      });
      response.end(typeof reply.body === 'object' ? JSON.stringify(reply.body) : reply.body);
    }
  });
  const port = await listenOnLoopback(testContext, server);
  return { url: `http://127.0.0.1:${port}`, requests };
}

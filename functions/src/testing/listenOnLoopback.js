import { once } from 'node:events';

/** Starts `server` on 127.0.0.1, closes it when the test ends, and resolves to its port. */
export async function listenOnLoopback(testContext, server, port = 0) {
  await once(server.listen(port, '127.0.0.1'), 'listening');
  testContext.after(() => {
    server.close();
    server.closeAllConnections?.();
  });
  return server.address().port;
}

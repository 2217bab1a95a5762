import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Clients time out after 10 seconds, so an older request has nobody to answer. */
const SHUTDOWN_TIMEOUT_MS = 10_000;

export type RunningServer = { url: string; stop: () => Promise<void> };

/** Serves `listener`; port 0 selects an ephemeral port. `stop` waits for the requests in flight. */
export async function startHttpServer(listener: RequestListener, port = 0, host = '127.0.0.1'): Promise<RunningServer> {
  const server = createServer(listener).listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    async stop() {
      const timer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearTimeout(timer);
    },
  };
}

import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** Starts a TCP proxy to `database`, so that a test can simulate an outage without stopping PostgreSQL. */
export async function startDatabaseProxy(database) {
  const { hostname, port } = new URL(database.url);
  const sockets = [];
  let isAvailable = true;

  const proxy = createServer({ noDelay: true }, (socket) => {
    if (!isAvailable) return socket.destroy();
    sockets.push(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () => {});
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => proxy.close());

  const proxyUrl = new URL(database.url);
  proxyUrl.host = `127.0.0.1:${proxy.address().port}`;
  return {
    url: proxyUrl.href,
    startOutage() {
      isAvailable = false;
      sockets.forEach((socket) => socket.destroy());
    },
    /** Keeps the current connections open but forwards no more queries. */
    suspendConnections() {
      sockets.forEach((socket) => socket.unpipe());
    },
    endOutage() {
      isAvailable = true;
    },
  };
}

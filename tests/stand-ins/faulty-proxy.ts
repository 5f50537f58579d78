import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * Stands between the server and one of its services on loopback. `url` is the service's address
 * through the proxy. It is `up`, `down` (drops every connection) or `hanging` (swallows all bytes).
 */
export async function startFaultyProxy(serviceUrl) {
  const service = new URL(serviceUrl);
  const sockets = new Set();
  let state = 'up';

  function relay(from, to, link) {
    sockets.add(from);
    from.on('data', (bytes) => {
      // Like a broken network path, a connection that has lost bytes never carries any again.
      link.isDead ||= state === 'hanging';
      if (!link.isDead) to.write(bytes);
    });
    from.on('error', () => undefined);
    from.on('close', () => {
      sockets.delete(from);
      to.end();
    });
  }

  const proxy = createServer({ noDelay: true }, (near) => {
    if (state === 'down') return near.resetAndDestroy();
    const far = connect({ port: Number(service.port), host: service.hostname, noDelay: true });
    const link = { isDead: false };
    relay(near, far, link);
    relay(far, near, link);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(service);
  url.port = proxy.address().port;

  function set(next) {
    state = next;
    if (state === 'down') for (const socket of sockets) socket.destroy();
  }
  return {
    url: url.href,
    set,
    close() {
      set('down');
      proxy.close();
    },
  };
}

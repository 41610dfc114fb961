import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * A loopback TCP proxy that asks `shouldCut(direction, bytes)` about each chunk, 'up' to the server
 * or 'down' from it. A yes loses that chunk and ends its connection.
 */
export async function startFlakyProxy(serverUrl, shouldCut) {
  const { hostname, port } = new URL(serverUrl);
  const cutters = new Set();

  const proxy = createServer({ noDelay: true }, (client) => {
    const upstream = connect({ host: hostname, port, noDelay: true });
    function cut() {
      cutters.delete(cut);
      client.destroy();
      upstream.destroy();
    }
    function forward(from, to, direction) {
      from.on('data', (bytes) => (shouldCut(direction, bytes) ? cut() : to.write(bytes)));
      from.on('error', cut).on('close', cut);
    }
    cutters.add(cut);
    forward(client, upstream, 'up');
    forward(upstream, client, 'down');
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    close() {
      cutters.forEach((cut) => cut());
      proxy.close();
    },
  };
}

import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { connect } from 'node:net';

const isPage = (path) => /^\/(app\b|$)/.test(path);

/** Stands on loopback between one person and the test server, so that a test can cut the line. */
export async function startProxy(serverUrl) {
  const { hostname: host, port } = new URL(serverUrl);
  const openLines = new Set();
  const calls = [];
  let isCut = false;

  /** Whether the call may pass. An open call or socket is ended by a later cut. */
  function admit({ method, url }, line) {
    if (isPage(url)) return true;
    calls.push(`${method} ${url.split('?')[0]}`);
    openLines.add(line);
    line.on('close', () => openLines.delete(line));
    if (isCut) line.destroy();
    return !isCut;
  }

  const proxy = createServer((incoming, outgoing) => {
    if (!admit(incoming, outgoing)) return;
    const { method, url: path, headers } = incoming;
    // A browser repeats a call that dies on a reused connection, which would blur what the app sent.
    const forwarded = request({ host, port, method, path, headers, agent: false }, (answer) => {
      outgoing.writeHead(answer.statusCode, { ...answer.headers, connection: 'close' });
      answer.pipe(outgoing);
    });
    incoming.pipe(forwarded).on('error', () => outgoing.destroy());
  });

  proxy.on('upgrade', (incoming, socket) => {
    socket.on('error', () => socket.destroy());
    if (!admit(incoming, socket)) return;
    const upstream = connect(port, host).on('error', () => socket.destroy());
    socket.on('close', () => upstream.destroy());
    const headers = Object.entries(incoming.headers).map(([name, value]) => `${name}: ${value}`);
    upstream.write([`GET ${incoming.url} HTTP/1.1`, ...headers, '', ''].join('\r\n'));
    socket.pipe(upstream).pipe(socket);
  });

  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    isCut = true;
    openLines.forEach((line) => line.destroy());
  }

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    /** Every API call so far, as "POST /auth/code". */
    calls,
    /** Ends the API and the socket; the page itself stays reachable. */
    cut,
    restore() {
      isCut = false;
    },
    async close() {
      cut();
      proxy.close().closeAllConnections();
      await once(proxy, 'close');
    },
  };
}

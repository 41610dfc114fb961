import websocket from '@fastify/websocket';
import fp from 'fastify-plugin';
import { LIMITS } from '../../domain/limits.js';
import { CLOSE_CODES } from '../../domain/socket.js';
import { SECOND } from '../clock.js';
import { Connection } from './Connection.js';

const PULSE_EVERY = 30 * SECOND;
// Up to here an oversized frame gets an `error` frame. Past it the socket is closed unread.
const LARGEST_READ_BYTES = 16 * LIMITS.frameBytes;

function createSockets() {
  const byUser = new Map();
  const of = (userId) => [...(byUser.get(userId) ?? [])];
  const all = () => [...byUser.keys()].flatMap(of);
  const dismiss = (connections, code) => Promise.all(connections.map((one) => one.dismiss(code)));

  return {
    add(socket, request, answer) {
      const userId = request.user.id;
      const connection = new Connection(socket, request, answer);
      const own = byUser.get(userId) ?? new Set();
      byUser.set(userId, own.add(connection));
      socket.on('close', () => {
        own.delete(connection);
        if (own.size === 0) byUser.delete(userId);
      });
      return connection;
    },
    has: (userId) => byUser.has(userId),
    isEmpty: () => byUser.size === 0,
    send: (userId, frame) => byUser.get(userId)?.forEach((connection) => connection.send(frame)),
    checkPulses: () => all().forEach((connection) => connection.checkPulse()),
    askToCatchUp: (userId) => dismiss(of(userId), CLOSE_CODES.reconnect),
    dismissAll: (code) => dismiss(all(), code),
    dismissSession: ({ userId, sessionId }) =>
      dismiss(
        of(userId).filter((connection) => !sessionId || connection.sessionId === sessionId),
        CLOSE_CODES.sessionEnded,
      ),
  };
}

/** Adds `app.sockets`: the sockets that this process holds, by person. */
export default fp(async (app) => {
  const { events } = app.context;
  const sockets = createSockets();
  app.decorate('sockets', sockets);

  const pulse = setInterval(sockets.checkPulses, PULSE_EVERY).unref();
  await app.register(websocket, {
    options: { maxPayload: LARGEST_READ_BYTES, closeTimeout: 2 * SECOND, clientTracking: false },
    async preClose() {
      clearInterval(pulse);
      app.websocketServer.close();
      await sockets.dismissAll(CLOSE_CODES.reconnect);
    },
    errorHandler(err, socket, request) {
      // The library has already closed a socket that broke the protocol, with a fitting code.
      if (err.code?.startsWith('WS_ERR_')) return;
      request.log.warn({ err }, 'socket failed');
      socket.terminate();
    },
  });

  events.on('session.ended', sockets.dismissSession);
  events.on('privacy.published', () => sockets.dismissAll(CLOSE_CODES.acceptanceRequired));
  events.on('events.resumed', () => sockets.dismissAll(CLOSE_CODES.reconnect));
  events.on('job.changed', ({ ownerUserId, jobId }) =>
    sockets.send(ownerUserId, { type: 'job.updated', jobId }),
  );
  events.on('company.changed', ({ ownerUserId, companyId }) =>
    sockets.send(ownerUserId, { type: 'company.updated', companyId }),
  );
});

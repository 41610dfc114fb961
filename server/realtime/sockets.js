import websocket from '@fastify/websocket';
import fp from 'fastify-plugin';
import { LIMITS } from '../../domain/limits.js';

/** Adds `app.sockets`: the sockets that this process holds, by person. */
export default fp(async (app) => {
  await app.register(websocket, { options: { maxPayload: LIMITS.frameBytes } });
  const byUser = new Map();
  app.decorate('sockets', {
    has: (userId) => byUser.has(userId),
    send: (userId, frame) =>
      byUser.get(userId)?.forEach((socket) => socket.send(JSON.stringify(frame))),
  });
});

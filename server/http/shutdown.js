import fp from 'fastify-plugin';
import { SECOND } from '../clock.js';

const DRAIN_MS = 8 * SECOND;

/** On closing, requests under way are answered, but no client can keep the server waiting. */
export default fp(async (app) => {
  app.addHook('preClose', async () => {
    // A connection that has just been answered would otherwise stay for its keep-alive time.
    const sweep = setInterval(() => app.server.closeIdleConnections(), 50).unref();
    const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS).unref();
    app.server.once('close', () => {
      clearInterval(sweep);
      clearTimeout(deadline);
    });
  });
});

import { fileURLToPath } from 'node:url';
import autoload from '@fastify/autoload';
import Fastify, { LogController } from 'fastify';
import { LIMITS } from '../domain/limits.js';
import access from './accounts/access.js';
import { MINUTE } from './clock.js';
import schedule from './db/schedule.js';
import { answerError, answerUnreadable, errorHandling } from './http/errors.js';
import openApi from './http/openApi.js';
import rateLimit from './http/rateLimit.js';
import schemas from './http/schemas.js';
import securityHeaders from './http/securityHeaders.js';
import shutdown from './http/shutdown.js';
import webApp from './http/webApp.js';
import sockets from './realtime/sockets.js';

const PLUGINS = [
  securityHeaders,
  errorHandling,
  schemas,
  schedule,
  rateLimit,
  shutdown,
  sockets,
  access,
  openApi,
];

export function buildApp(context) {
  const app = Fastify({
    loggerInstance: context.log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.bodyBytes,
    exposeHeadRoutes: false,
    frameworkErrors: answerError,
    clientErrorHandler: answerUnreadable,
    requestTimeout: 5 * MINUTE,
    return503OnClosing: false,
    trustProxy: context.settings.trustedProxies,
    // Start-up work such as the purge may take long on a large database.
    pluginTimeout: 0,
  });
  app.decorate('context', context);
  for (const plugin of PLUGINS) {
    app.register(plugin);
  }
  if (context.log.isLevelEnabled('debug')) {
    app.addHook('onResponse', async (req, res) => {
      req.log.debug({ req, res, ms: Math.round(res.elapsedTime) }, 'request');
    });
  }
  app.register(autoload, {
    dir: fileURLToPath(new URL('.', import.meta.url)),
    matchFilter: /[rR]outes\.js$/,
    // Otherwise a folder's index.js would stand in for its routes.
    indexPattern: /^$/,
    dirNameRoutePrefix: false,
  });
  app.register(webApp);
  return app;
}

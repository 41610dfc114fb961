import pino from 'pino';

/** A structured log without personal data: URLs hold tokens and positions, so only routes show. */
export const createLog = (level) =>
  pino({
    level,
    serializers: {
      req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
      res: (reply) => ({ status: reply.statusCode }),
      // A database error's other properties repeat the values of the row.
      err: (error) => ({ type: error.name, code: error.code, stack: error.stack }),
    },
  });

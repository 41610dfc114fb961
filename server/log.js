import pino from 'pino';

/** Databases and parsers quote the value that they refuse, and that may be anybody's text. */
function describeError(error) {
  const { name, code, table, column, constraint } = error;
  const stack = String(error.stack ?? error.message).replace(/["'].*["']/s, '"…"');
  return { type: name, code, table, column, constraint, stack };
}

/** A structured log without personal data: URLs hold tokens and positions, so only routes show. */
export const createLog = (level, destination) =>
  pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: {
        req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
        res: (reply) => ({ status: reply.statusCode }),
        err: describeError,
      },
    },
    destination,
  );

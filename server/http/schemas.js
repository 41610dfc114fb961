import fastJson from 'fast-json-stringify';
import fp from 'fastify-plugin';
import * as z from 'zod';
import { ApiError, parseInput } from './errors.js';

/** JSON with only the fields that `schema` declares, so that no column leaks by accident. */
export function createSerializer(schema) {
  let serialize;
  return (value) => {
    // Compiled on first use, which keeps start-up short.
    serialize ??= fastJson(z.toJSONSchema(schema, { target: 'openapi-3.0' }));
    return serialize(value);
  };
}

function createValidator(schema) {
  let compiled;
  return (input) => {
    compiled ??= z.compile(schema);
    try {
      return { value: parseInput(compiled, input ?? {}) };
    } catch (error) {
      return { error };
    }
  };
}

export default fp(async (app) => {
  app.setValidatorCompiler(({ schema }) => createValidator(schema));
  app.setSerializerCompiler(({ schema }) => createSerializer(schema));

  // Clients label a call without a body in many ways; only a body that is present must be JSON.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') return done(null, undefined);
    parseJson(request, body, (error, value) =>
      done(error && new ApiError('malformed_request'), value),
    );
  });
});

import { STATUS_CODES } from 'node:http';
import fp from 'fastify-plugin';
import { ERRORS } from '../../domain/errors/index.js';
import { describeIssue, problem } from '../../domain/schemas/problems.js';
import { isConnectionLoss } from '../db/postgres.js';
import { languageOf } from './language.js';

const MOST_FIELDS = 20;

/** A refusal from the catalogue. `details`, such as `retryAfterSeconds`, join the answer. */
export class ApiError extends Error {
  constructor(reason, { issues, ...details } = {}) {
    super(ERRORS[reason].en);
    Object.assign(this, { reason, issues, details, statusCode: ERRORS[reason].status });
  }

  toBody(language) {
    const body = { reason: this.reason, message: ERRORS[this.reason][language], ...this.details };
    if (!this.issues) return body;
    const fields = {};
    for (const issue of this.issues.slice(0, MOST_FIELDS)) {
      fields[issue.path.join('.') || 'body'] ??= describeIssue(issue, language);
    }
    return { ...body, fields };
  }
}

export const invalidField = (field, sentences) =>
  new ApiError('invalid_input', { issues: [problem(sentences, field)] });

export const notFound = () => new ApiError('not_found');

export function parseInput(schema, input) {
  const { data, error } = schema.safeParse(input, { reportInput: true });
  if (error) throw new ApiError('invalid_input', { issues: error.issues });
  return data;
}

function toApiError(error, request) {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return new ApiError('body_too_large');
  if (error.statusCode === 404) return notFound();
  if (error.statusCode < 500) return new ApiError('malformed_request');
  request.log.error({ req: request, err: error }, 'request failed');
  return new ApiError(isConnectionLoss(error) ? 'unreachable' : 'server_error');
}

export function answerError(error, request, reply) {
  const refusal = toApiError(error, request);
  const { retryAfterSeconds } = refusal.details;
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply.code(refusal.statusCode).send(refusal.toBody(languageOf(request)));
}

/** For what fails before it is a request, such as an address or headers past Node's 16 KB. */
export function answerUnreadable(error, socket) {
  if (!socket.writable) return socket.destroy();
  const tooLong = error.code === 'HPE_HEADER_OVERFLOW';
  const refusal = new ApiError(tooLong ? 'headers_too_large' : 'malformed_request');
  const body = JSON.stringify(refusal.toBody('en'));
  const head = [
    `HTTP/1.1 ${refusal.statusCode} ${STATUS_CODES[refusal.statusCode]}`,
    'connection: close',
    'content-type: application/json',
    `content-length: ${Buffer.byteLength(body)}`,
  ];
  socket.end(`${head.join('\r\n')}\r\n\r\n${body}`, () => socket.destroy());
}

export const errorHandling = fp(async (app) => {
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) => answerError(notFound(), request, reply));
});

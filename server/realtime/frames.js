import { LIMITS } from '../../domain/limits.js';
import { ApiError } from '../http/errors.js';
import { languageOf } from '../http/language.js';

function readJson(bytes) {
  try {
    return JSON.parse(bytes);
  } catch {
    return undefined;
  }
}

/** Enough to echo an id that is refused for its length, but not a whole oversized frame. */
const echoOf = (clientId) =>
  typeof clientId === 'number' ||
  (typeof clientId === 'string' && clientId.length <= 10 * LIMITS.clientId)
    ? clientId
    : undefined;

function toErrorFrame(error, request, clientId) {
  const expected = error instanceof ApiError;
  if (!expected) request.log.error({ err: error }, 'frame failed');
  const refusal = expected ? error : new ApiError('server_error');
  return { type: 'error', ...refusal.toBody(languageOf(request)), clientId: echoOf(clientId) };
}

/**
 * Wraps `handle(userId, json)` in the limits that every frame is under. The result takes a frame's
 * bytes and gives the frame to answer with, if any; a failure becomes an `error` frame.
 */
export const answerFrames = (app, handle) => async (request, bytes) => {
  const input = readJson(bytes);
  try {
    await app.countRequest(request);
    if (bytes.length > LIMITS.frameBytes) throw new ApiError('frame_too_large');
    if (input === undefined) throw new ApiError('malformed_request');
    return await handle(request.user.id, input);
  } catch (error) {
    return toErrorFrame(error, request, input?.clientId);
  }
};

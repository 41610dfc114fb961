/** Why the server closed a socket, which tells a client what to do next. */
export const CLOSE_CODES = {
  /** Connect again and catch up: the server is stopping, or may have missed events. */
  reconnect: 1012,
  sessionEnded: 4401,
  acceptanceRequired: 4403,
};

import accounts from './accounts.js';
import applications from './applications.js';
import chat from './chat.js';
import common from './common.js';
import hiring from './hiring.js';
import operations from './operations.js';
import places from './places.js';
import privacy from './privacy.js';
import search from './search.js';

/** Every `reason` the API can give, with its HTTP status and a sentence in each language. */
export const ERRORS = {
  ...common,
  ...accounts,
  ...hiring,
  ...places,
  ...search,
  ...applications,
  ...chat,
  ...privacy,
  ...operations,
};

export const describeError = (reason, language) =>
  (ERRORS[reason] ?? ERRORS.server_error)[language];

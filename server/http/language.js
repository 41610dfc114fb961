/** Chinese unless the client's first choice is English. */
export const languageOf = (request) =>
  /^\s*en/i.test(request.headers['accept-language'] ?? '') ? 'en' : 'zh';

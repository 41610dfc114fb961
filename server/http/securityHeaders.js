import fp from 'fastify-plugin';

const CONTENT_POLICY = [
  "default-src 'self'",
  // React Native for Web writes its styles into the page.
  "style-src 'self' 'unsafe-inline'",
  // Picked and downloaded photos are held in the browser's memory.
  "img-src 'self' data: blob:",
  "connect-src 'self' data: blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
];

const HEADERS = {
  // Answers hold personal data. The web app's files replace this with their own.
  'cache-control': 'no-store',
  'content-security-policy': CONTENT_POLICY.join(';'),
  'cross-origin-resource-policy': 'same-origin',
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'DENY',
};

export default fp(async (app) => {
  app.addHook('onRequest', (_request, reply, next) => {
    reply.headers(HEADERS);
    next();
  });
});

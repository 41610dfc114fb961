import fp from 'fastify-plugin';
import helmet from 'helmet';

const SELF = "'self'";

const setHeaders = helmet({
  contentSecurityPolicy: {
    // The defaults would upgrade every request to https, which a demo on a local network lacks.
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      // React Native for Web writes its styles into the page.
      styleSrc: [SELF, "'unsafe-inline'"],
      // Picked and downloaded photos are held in the browser's memory.
      imgSrc: [SELF, 'data:', 'blob:'],
      connectSrc: [SELF, 'data:', 'blob:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: [SELF],
      frameAncestors: ["'none'"],
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
  xFrameOptions: { action: 'deny' },
  // Browsers report these two as errors on plain http.
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
});

export default fp(async (app) => {
  app.addHook('onRequest', (request, reply, next) => {
    // Answers hold personal data. The web app's files replace this with their own.
    reply.header('cache-control', 'no-store');
    setHeaders(request.raw, reply.raw, next);
  });
});

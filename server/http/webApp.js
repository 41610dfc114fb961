import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import staticFiles from '@fastify/static';
import { notFound } from './errors.js';

const root = fileURLToPath(new URL('../../web', import.meta.url));
const page = { config: { access: 'public' }, schema: { hide: true } };

export const hasWebApp = () => existsSync(join(root, 'index.html'));

/** The web build lives under /app, so that its routes never meet the API's. */
export default async function webApp(app) {
  if (!hasWebApp()) return;
  await app.register(staticFiles, { root, serve: false, preCompressed: true });

  const sendApp = (request, reply) => {
    const path = request.params['*'] ?? '';
    if (path.includes('\0')) throw notFound();
    if (!extname(path)) return reply.sendFile('index.html');
    // Built scripts, styles and assets carry a hash of their content in their names.
    const hashed = /^(_expo|assets)\//.test(path);
    return reply.sendFile(path, hashed ? { maxAge: '1y', immutable: true } : {});
  };
  app.get('/', page, (_request, reply) => reply.redirect('/app'));
  app.get('/app', page, sendApp);
  app.get('/app/*', page, sendApp);
}

import { sql } from 'kysely';
import * as z from 'zod';
import { ApiError } from './errors.js';

const health = z.object({ ok: z.boolean(), mode: z.enum(['demo', 'real']) });

export default async function healthRoutes(app) {
  const { db, settings } = app.context;

  app.get(
    '/health',
    { config: { access: 'public' }, schema: { response: { 200: health } } },
    async () => {
      await sql`select 1`.execute(db).catch(() => {
        throw new ApiError('unreachable');
      });
      return { ok: true, mode: settings.mode };
    },
  );
}

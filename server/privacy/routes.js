import * as z from 'zod';
import { userView } from '../../domain/schemas/accounts.js';
import { text } from '../../domain/schemas/fields.js';
import { describeUser } from '../accounts/users.js';

export default async function privacyRoutes(app) {
  const { db, clock } = app.context;
  const lists = { version: '1', collected: [], shared: [] };
  await db
    .insertInto('privacyVersions')
    .values({ version: lists.version, position: 1, lists, publishedAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  app.get('/privacy', { config: { access: 'public' } }, () => lists);

  app.post(
    '/privacy/accept',
    {
      config: { beforeAcceptance: true },
      schema: { body: z.object({ version: text(64) }), response: { 200: userView } },
    },
    async ({ user, body }) => {
      await db
        .updateTable('users')
        .set({ privacyAcceptedVersion: body.version })
        .where('id', '=', user.id)
        .execute();
      return describeUser(db, user.id);
    },
  );
}

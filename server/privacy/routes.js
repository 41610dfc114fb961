import { inLanguage } from '../../domain/privacy/lists.js';
import { userView } from '../../domain/schemas/accounts.js';
import { acceptRequest, listsQuery, listsView } from '../../domain/schemas/privacy.js';
import { describeUser } from '../accounts/users.js';
import { languageOf } from '../http/language.js';
import { settleLists } from './publish.js';
import { acceptVersion, loadLists } from './versions.js';

export default async function privacyRoutes(app) {
  const { db, write, settings } = app.context;
  const operator = {
    name: settings.operator.name ?? null,
    contact: settings.operator.contact ?? null,
  };
  await write(settleLists);

  app.get(
    '/privacy',
    {
      config: { access: 'public' },
      schema: { querystring: listsQuery, response: { 200: listsView } },
    },
    async (request, reply) => {
      const { version, languages } = request.query;
      const lists = { ...(await loadLists(db, version)), operator };
      reply.header('vary', 'accept-language').header('cache-control', 'no-cache');
      return languages === 'both' ? lists : inLanguage(lists, languageOf(request));
    },
  );

  app.post(
    '/privacy/accept',
    {
      config: { beforeAcceptance: true, whileDeleted: true },
      schema: { body: acceptRequest, response: { 200: userView } },
    },
    async ({ user, body }) => {
      await write(acceptVersion, user.id, body.version);
      return describeUser(db, user.id);
    },
  );
}

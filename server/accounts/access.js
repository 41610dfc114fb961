import fp from 'fastify-plugin';
import { ApiError } from '../http/errors.js';
import { createSessions } from './sessions.js';

const SESSION_USER = `
  select users.id, users.role, sessions.id as "sessionId",
    users.deleted_at is not null as deleted,
    users.privacy_accepted_version =
      (select version from privacy_versions order by position desc limit 1) as "acceptedLists"
  from sessions join users on users.id = sessions.user_id
  where sessions.id = $1`;

const tokenOf = (request, config) =>
  config.tokenInQuery
    ? request.query.token
    : /^bearer\s+(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/**
 * Every route needs a signed-in person who has accepted the current lists, unless its `config`
 * says otherwise:
 * - `access`: 'public', or the roles that may call it
 * - `beforeAcceptance`, `whileDeleted`: open to people in that state too
 * - `tokenInQuery`: for the socket, on which browsers cannot set a header
 */
export default fp(async (app) => {
  const sessions = await createSessions(app.context);
  const findSessionUser = app.context.prepare(SESSION_USER);
  app.decorate('sessions', sessions);
  app.decorateRequest('user', null);
  app.schedule('@daily', sessions.removeExpired);

  // Lets tests prove that no route is left out of an access rule.
  app.decorate('routeTable', []);
  app.addHook('onRoute', ({ method, url, config = {}, schema = {} }) => {
    app.routeTable.push({ method, url, config, schema });
  });

  app.addHook('onRequest', async (request) => {
    const { config } = request.routeOptions;
    if (request.is404 || config.access === 'public') return;

    const [user] = await findSessionUser([sessions.readAccessToken(tokenOf(request, config))]);
    if (!user) throw new ApiError('not_signed_in');
    request.user = user;
    await app.countRequest(request);

    if (user.deleted && !config.whileDeleted) throw new ApiError('account_deleted');
    if (!user.acceptedLists && !config.beforeAcceptance) {
      throw new ApiError('privacy_acceptance_required');
    }
    if (config.access && !config.access.includes(user.role)) throw new ApiError('wrong_role');
  });
});

import fp from 'fastify-plugin';
import { ApiError } from '../http/errors.js';
import { createSessions } from './sessions.js';

const selectSessionUser = (sessionId) => `
  select users.id, users.role, sessions.id as "sessionId",
    users.deleted_at is not null as deleted,
    users.privacy_accepted_version =
      (select version from privacy_versions order by position desc limit 1) as "acceptedLists"
  from sessions join users on users.id = sessions.user_id
  where sessions.id = ${sessionId}`;

/** The SQL condition that a session may call a route that sets no access rule of its own. */
export const isAdmitted = (sessionId) => `
  exists (select from (${selectSessionUser(sessionId)}) person
          where not deleted and "acceptedLists")`;

const tokenOf = (request, config) =>
  config.tokenInQuery
    ? request.query.token
    : /^bearer\s+(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

function assertAllowed(user, config) {
  if (user.deleted && !config.whileDeleted) throw new ApiError('account_deleted');
  if (!user.acceptedLists && !config.beforeAcceptance) {
    throw new ApiError('privacy_acceptance_required');
  }
  if (config.access && !config.access.includes(user.role)) throw new ApiError('wrong_role');
}

/**
 * Every route needs a signed-in person who has accepted the current lists, unless its `config`
 * says otherwise:
 * - `access`: 'public', or the roles that may call it
 * - `beforeAcceptance`, `whileDeleted`: open to people in that state too
 * - `tokenInQuery`: for the socket, on which browsers cannot set a header
 * - `rechecksSession`: saves a round trip. A session that was let in lately is let in unread, so
 *   the route must read under `isAdmitted`, and call `app.recheckSession` if it finds nothing.
 */
export default fp(async (app) => {
  const sessions = await createSessions(app.context);
  const findSessionUser = app.context.prepare(selectSessionUser('$1'));
  app.decorate('sessions', sessions);
  app.decorateRequest('user', null);
  app.schedule('@daily', sessions.removeExpired);

  // Lets tests prove that no route is left out of an access rule.
  app.decorate('routeTable', []);
  app.addHook('onRoute', ({ method, url, config = {}, schema = {} }) => {
    app.routeTable.push({ method, url, config, schema });
  });

  const latelyAdmitted = new Map();
  app.schedule('@hourly', () => latelyAdmitted.clear());

  async function readSession(sessionId) {
    latelyAdmitted.delete(sessionId);
    const [user] = await findSessionUser([sessionId]);
    if (!user) throw new ApiError('not_signed_in');
    if (!user.deleted && user.acceptedLists) latelyAdmitted.set(sessionId, user);
    return user;
  }

  app.decorate('recheckSession', async ({ user, routeOptions }) =>
    assertAllowed(await readSession(user.sessionId), routeOptions.config),
  );

  app.addHook('onRequest', async (request) => {
    const { config } = request.routeOptions;
    if (request.is404 || config.access === 'public') return;

    const sessionId = sessions.readAccessToken(tokenOf(request, config));
    request.user =
      (config.rechecksSession && latelyAdmitted.get(sessionId)) || (await readSession(sessionId));
    await app.countRequest(request);
    assertAllowed(request.user, config);
  });
});

import {
  codeRequest,
  refreshRequest,
  roleRequest,
  sessionView,
  userView,
  verifyRequest,
} from '../../domain/schemas/accounts.js';
import { done } from '../../domain/schemas/fields.js';
import { addressOf } from '../http/rateLimit.js';
import { purgeIfDue } from '../privacy/purge.js';
import { demoCodes } from './demoCodes.js';
import { createRealCodes } from './realCodes.js';
import { endSessions } from './sessions.js';
import { chooseRole, describeUser, findOrCreateUser } from './users.js';

const inAnyState = { beforeAcceptance: true, whileDeleted: true };

export default async function accountRoutes(app) {
  const { db, write, clock, settings } = app.context;
  const real = settings.mode === 'real';
  const codes = real ? await createRealCodes(app) : demoCodes;
  // Nobody is signed in on these calls, so real mode counts them by address.
  const open = { config: { access: 'public' }, onRequest: real ? [app.countRequest] : [] };

  const withUser = async (tokens) => ({ ...tokens, user: await describeUser(db, tokens.userId) });

  app.post(
    '/auth/code',
    { ...open, schema: { body: codeRequest, response: { 200: done } } },
    async (request) => {
      await codes.send(request.body.phone, addressOf(request));
      return { ok: true };
    },
  );

  app.post(
    '/auth/verify',
    { ...open, schema: { body: verifyRequest, response: { 200: sessionView } } },
    async ({ body }) => {
      await codes.check(body.phone, body.code);
      await purgeIfDue(app.context, body.phone);
      const user = await findOrCreateUser(db, clock, body.phone);
      return withUser(await app.sessions.start(user.id));
    },
  );

  app.post(
    '/auth/refresh',
    { ...open, schema: { body: refreshRequest, response: { 200: sessionView } } },
    async ({ body }) => withUser(await app.sessions.refresh(body.refreshToken)),
  );

  app.post(
    '/auth/logout',
    { config: inAnyState, schema: { response: { 200: done } } },
    async ({ user }) => {
      const session = { userId: user.id, sessionId: user.sessionId };
      await db.transaction().execute((trx) => endSessions(trx, session));
      return { ok: true };
    },
  );

  app.get('/me', { config: inAnyState, schema: { response: { 200: userView } } }, ({ user }) =>
    describeUser(db, user.id),
  );

  app.put(
    '/me/role',
    { schema: { body: roleRequest, response: { 200: userView } } },
    async ({ user, body }) => {
      await write(chooseRole, user.id, body.role);
      return describeUser(db, user.id);
    },
  );
}

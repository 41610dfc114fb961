import {
  codeRequest,
  refreshRequest,
  roleRequest,
  sessionView,
  userView,
  verifyRequest,
} from '../../domain/schemas/accounts.js';
import { done } from '../../domain/schemas/fields.js';
import { demoCodes } from './demoCodes.js';
import { endSessions } from './sessions.js';
import { chooseRole, describeUser, findOrCreateUser } from './users.js';

const open = { access: 'public' };
const inAnyState = { beforeAcceptance: true, whileDeleted: true };

export default async function accountRoutes(app) {
  const { db, clock } = app.context;
  const codes = demoCodes;

  const withUser = async (tokens) => ({ ...tokens, user: await describeUser(db, tokens.userId) });

  app.post(
    '/auth/code',
    { config: open, schema: { body: codeRequest, response: { 200: done } } },
    async ({ body, ip }) => {
      await codes.send(body.phone, ip);
      return { ok: true };
    },
  );

  app.post(
    '/auth/verify',
    { config: open, schema: { body: verifyRequest, response: { 200: sessionView } } },
    async ({ body }) => {
      await codes.check(body.phone, body.code);
      const user = await findOrCreateUser(db, clock, body.phone);
      return withUser(await app.sessions.start(user.id));
    },
  );

  app.post(
    '/auth/refresh',
    { config: open, schema: { body: refreshRequest, response: { 200: sessionView } } },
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
      await chooseRole(db, user, body.role);
      return describeUser(db, user.id);
    },
  );
}

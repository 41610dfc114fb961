import { Readable } from 'node:stream';
import { userView } from '../../domain/schemas/accounts.js';
import { done, listOf, pageQuery } from '../../domain/schemas/fields.js';
import { disclosureView, exportView, myDataView, rowParams } from '../../domain/schemas/privacy.js';
import { describeUser } from '../accounts/users.js';
import { deleteAccount, restoreAccount } from './deletion.js';
import { listDisclosures } from './disclosures.js';
import { readMyData, writeExport } from './myData.js';
import { purgeDueAccounts } from './purge.js';

const inAnyState = { beforeAcceptance: true, whileDeleted: true };

export default async function myDataRoutes(app) {
  const { db, clock, write } = app.context;

  const purge = () => purgeDueAccounts(app.context);
  await purge();
  app.schedule('@hourly', purge);

  app.get(
    '/me/data/:key',
    { schema: { params: rowParams, response: { 200: myDataView } } },
    ({ user, params }) => readMyData(db, user.id, params.key),
  );

  app.get(
    '/me/disclosures',
    { schema: { querystring: pageQuery, response: { 200: listOf(disclosureView) } } },
    ({ user, query }) => listDisclosures(db, user.id, query),
  );

  app.get(
    '/me/export',
    { config: inAnyState, schema: { response: { 200: exportView } } },
    ({ user }, reply) => {
      const json = Readable.from(writeExport(db, clock, user.id), { objectMode: false });
      json.on('error', (err) => app.log.error({ err }, 'export failed'));
      return reply
        .type('application/json; charset=utf-8')
        .header('cache-control', 'no-store')
        .send(json);
    },
  );

  app.delete(
    '/me',
    { config: { beforeAcceptance: true }, schema: { response: { 200: done } } },
    async ({ user }) => {
      await write(deleteAccount, user.id);
      return { ok: true };
    },
  );

  app.post(
    '/me/restore',
    { config: inAnyState, schema: { response: { 200: userView } } },
    async ({ user }) => {
      await write(restoreAccount, user.id);
      return describeUser(db, user.id);
    },
  );
}

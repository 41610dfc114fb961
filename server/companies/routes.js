import { companyChanges, companyInput, companyView } from '../../domain/schemas/companies.js';
import { idParams } from '../../domain/schemas/fields.js';
import { notFound } from '../http/errors.js';
import { loadOwnCompany } from './companyStore.js';
import { editCompany, registerCompany } from './registration.js';

const config = { access: ['employer'] };
const response = { 200: companyView };

export default async function companyRoutes(app) {
  const { db, write } = app.context;

  app.post('/companies', { config, schema: { body: companyInput, response } }, ({ user, body }) =>
    write(registerCompany, user.id, body),
  );

  app.patch(
    '/companies/:id',
    { config, schema: { params: idParams, body: companyChanges, response } },
    ({ user, params, body }) => write(editCompany, user.id, params.id, body),
  );

  app.get('/companies/mine', { config, schema: { response } }, ({ user }) =>
    loadOwnCompany(db, user.id, notFound),
  );
}

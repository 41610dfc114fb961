import {
  applicantsQuery,
  applicationChange,
  applicationsQuery,
  applicationView,
} from '../../domain/schemas/applications.js';
import { idParams, listOf } from '../../domain/schemas/fields.js';
import { mapPage, pageByTime } from '../db/paging.js';
import { ApiError, notFound } from '../http/errors.js';
import { selectJobsWithCompany } from '../jobs/visibility.js';
import { selectApplications, toApplication } from './applicationStore.js';
import { sendLiveUpdates } from './liveUpdates.js';
import { moveApplication, openApplication, ownedBy } from './progress.js';
import { sendResume } from './sending.js';

const seekers = { access: ['seeker'] };
const employers = { access: ['employer'] };
const both = { access: ['seeker', 'employer'] };
const one = { params: idParams, response: { 200: applicationView } };
const list = { querystring: applicationsQuery, response: { 200: listOf(applicationView) } };

export default async function applicationRoutes(app) {
  const { db, write } = app.context;

  sendLiveUpdates(app.context, app.sockets);

  async function listApplications(user, { jobId, status, ...paging }) {
    const owned = await ownedBy(db, user, () => new ApiError('company_required'));
    const match = { ...owned, 'applications.jobId': jobId, 'applications.status': status };
    const query = selectApplications(db).where((eb) => eb.and(match));
    const order = { by: 'applications.sentAt', tie: 'applications.id' };
    return mapPage(await pageByTime(query, order, paging), (row) => toApplication(row, user.role));
  }

  app.post('/jobs/:id/apply', { config: seekers, schema: one }, ({ user, params }) =>
    write(sendResume, user.id, params.id),
  );

  app.get('/applications', { config: seekers, schema: list }, ({ user, query }) =>
    listApplications(user, query),
  );

  app.get(
    '/companies/mine/applications',
    { config: employers, schema: { ...list, querystring: applicantsQuery } },
    ({ user, query }) => listApplications(user, query),
  );

  app.get(
    '/jobs/:id/applications',
    { config: employers, schema: { ...list, params: idParams } },
    async ({ user, params, query }) => {
      await selectJobsWithCompany(db)
        .select('jobs.id')
        .where('jobs.id', '=', params.id)
        .where('companies.ownerUserId', '=', user.id)
        .executeTakeFirstOrThrow(notFound);
      return listApplications(user, { ...query, jobId: params.id });
    },
  );

  app.get('/applications/:id', { config: both, schema: one }, ({ user, params }) =>
    write(openApplication, user, params.id),
  );

  app.patch(
    '/applications/:id',
    { config: both, schema: { ...one, body: applicationChange } },
    ({ user, params, body }) => write(moveApplication, user, params.id, body.status),
  );
}

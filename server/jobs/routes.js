import { idParams, listOf } from '../../domain/schemas/fields.js';
import {
  anyJobView,
  jobChanges,
  jobInput,
  ownJobsQuery,
  ownJobView,
} from '../../domain/schemas/jobs.js';
import { mapPage, pageByTime } from '../db/paging.js';
import { loadOwnJob, selectOwnJobs, toOwnJob } from './ownJobs.js';
import { createJob, editJob, moveOwnJob } from './posting.js';
import { loadSeekerJob } from './visibility.js';

const config = { access: ['employer'] };
const response = { 200: ownJobView };

export default async function jobRoutes(app) {
  const { db, write } = app.context;

  const selectJobsOf = (user) => selectOwnJobs(db).where('companies.ownerUserId', '=', user.id);

  app.post('/jobs', { config, schema: { body: jobInput, response } }, ({ user, body }) =>
    write(createJob, user.id, body),
  );

  app.patch(
    '/jobs/:id',
    { config, schema: { params: idParams, body: jobChanges, response } },
    ({ user, params, body }) => write(editJob, user.id, params.id, body),
  );

  for (const move of ['submit', 'pause', 'resume', 'close']) {
    app.post(
      `/jobs/:id/${move}`,
      { config, schema: { params: idParams, response } },
      ({ user, params }) => write(moveOwnJob, user.id, params.id, move),
    );
  }

  app.get(
    '/companies/mine/jobs',
    { config, schema: { querystring: ownJobsQuery, response: { 200: listOf(ownJobView) } } },
    async ({ user, query }) => {
      const jobs = selectJobsOf(user).$if(Boolean(query.status), (all) =>
        all.where('jobs.status', '=', query.status),
      );
      const page = await pageByTime(jobs, { by: 'jobs.createdAt', tie: 'jobs.id' }, query);
      return mapPage(page, toOwnJob);
    },
  );

  app.get(
    '/jobs/:id',
    { schema: { params: idParams, response: { 200: anyJobView } } },
    async ({ user, params }) => {
      if (user.role === 'reviewer') return loadOwnJob(db, params.id);
      const own =
        user.role === 'employer' &&
        (await selectJobsOf(user).where('jobs.id', '=', params.id).executeTakeFirst());
      return own ? toOwnJob(own) : loadSeekerJob(db, params.id, user.id);
    },
  );
}

import { idParams, listOf, pageQuery } from '../../domain/schemas/fields.js';
import {
  approvalInput,
  auditEntryView,
  directoryQuery,
  optionalReasonInput,
  queueCountsView,
  queueQuery,
  reasonInput,
  rejectionInput,
  reviewCompanyView,
  reviewJobView,
} from '../../domain/schemas/review.js';
import { loadOwnJob } from '../jobs/ownJobs.js';
import { listHistory } from './audit.js';
import { decideOnCompany } from './companyDecisions.js';
import { decideOnJob } from './jobDecisions.js';
import {
  countWaiting,
  findCompanies,
  listWaitingCompanies,
  listWaitingJobs,
  loadReviewCompany,
} from './queue.js';

const config = { access: ['reviewer'] };

const JOB_DECISIONS = { approve: approvalInput, reject: rejectionInput };
const COMPANY_DECISIONS = {
  ...JOB_DECISIONS,
  suspend: reasonInput,
  reinstate: optionalReasonInput,
  release: reasonInput,
};

export default async function reviewRoutes(app) {
  const { db, write } = app.context;

  const list = (url, querystring, view, find) =>
    app.get(
      url,
      { config, schema: { querystring, response: { 200: listOf(view) } } },
      ({ query }) => find(db, query),
    );
  list('/review/companies', queueQuery, reviewCompanyView, listWaitingCompanies);
  list('/review/jobs', queueQuery, reviewJobView, listWaitingJobs);
  list('/review/directory', directoryQuery, reviewCompanyView, findCompanies);

  const show = (url, view, load) =>
    app.get(url, { config, schema: { params: idParams, response: { 200: view } } }, ({ params }) =>
      load(db, params.id),
    );
  show('/review/companies/:id', reviewCompanyView, loadReviewCompany);
  show('/review/jobs/:id', reviewJobView, loadOwnJob);

  app.get('/review/counts', { config, schema: { response: { 200: queueCountsView } } }, () =>
    countWaiting(db),
  );

  app.get(
    '/review/companies/:id/history',
    {
      config,
      schema: {
        params: idParams,
        querystring: pageQuery,
        response: { 200: listOf(auditEntryView) },
      },
    },
    ({ params, query }) => listHistory(db, params.id, query),
  );

  for (const [decision, body] of Object.entries(COMPANY_DECISIONS)) {
    app.post(
      `/review/companies/:id/${decision}`,
      { config, schema: { params: idParams, body, response: { 200: reviewCompanyView } } },
      ({ user, params, body: input }) =>
        write(decideOnCompany, { reviewerId: user.id, companyId: params.id, decision, input }),
    );
  }

  for (const [decision, body] of Object.entries(JOB_DECISIONS)) {
    app.post(
      `/review/jobs/:id/${decision}`,
      { config, schema: { params: idParams, body, response: { 200: reviewJobView } } },
      ({ user, params, body: input }) =>
        write(decideOnJob, { reviewerId: user.id, jobId: params.id, decision, input }),
    );
  }
}

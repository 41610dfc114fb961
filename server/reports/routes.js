import { idParams, listOf, pageQuery } from '../../domain/schemas/fields.js';
import {
  optionalReasonInput,
  reportInput,
  reportView,
  reviewReportView,
} from '../../domain/schemas/review.js';
import { decideOnReport, fileReport, listOpenReports, loadReport } from './reports.js';

const config = { access: ['reviewer'] };
const response = { 200: reviewReportView };

export default async function reportRoutes(app) {
  const { db, write } = app.context;

  app.post(
    '/reports',
    {
      config: { access: ['seeker'] },
      schema: { body: reportInput, response: { 200: reportView } },
    },
    ({ user, body }) => write(fileReport, user.id, body),
  );

  app.get(
    '/review/reports',
    { config, schema: { querystring: pageQuery, response: { 200: listOf(reviewReportView) } } },
    ({ query }) => listOpenReports(db, query),
  );

  app.get('/review/reports/:id', { config, schema: { params: idParams, response } }, ({ params }) =>
    loadReport(db, params.id),
  );

  for (const decision of ['takedown', 'dismiss']) {
    app.post(
      `/review/reports/:id/${decision}`,
      { config, schema: { params: idParams, body: optionalReasonInput, response } },
      ({ user, params, body }) =>
        write(decideOnReport, { ...body, reviewerId: user.id, reportId: params.id, decision }),
    );
  }
}

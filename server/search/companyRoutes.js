import { sql } from 'kysely';
import { idParams, listOf, pageQuery } from '../../domain/schemas/fields.js';
import { companyProfileView, wholeCardView } from '../../domain/schemas/search.js';
import { mapPage, pageByTime } from '../db/paging.js';
import { notFound } from '../http/errors.js';
import { findable, selectSeekerJobs, toPublicCompany } from '../jobs/visibility.js';
import { toWholeCard } from './wholeCards.js';

/** A company as seekers see it: the details that were last approved, and its findable jobs. */
export default async function companyPageRoutes(app) {
  const { db } = app.context;

  const selectCompany = (id) =>
    db.selectFrom('companies').where('id', '=', id).where('approved', 'is not', null);

  app.get(
    '/companies/:id/profile',
    { schema: { params: idParams, response: { 200: companyProfileView } } },
    async ({ params }) => {
      const { id, approved, status, verifiedAt, openJobCount } = await selectCompany(params.id)
        .select(['id', 'approved', 'status', 'verifiedAt'])
        .select(
          sql`(select count(*)::integer from jobs
               where company_id = companies.id and ${findable})`.as('openJobCount'),
        )
        .executeTakeFirstOrThrow(notFound);
      return { ...toPublicCompany(id, approved, status, verifiedAt), openJobCount };
    },
  );

  app.get(
    '/companies/:id/jobs',
    {
      schema: {
        params: idParams,
        querystring: pageQuery,
        response: { 200: listOf(wholeCardView) },
      },
    },
    async ({ user, params, query }) => {
      await selectCompany(params.id).select('id').executeTakeFirstOrThrow(notFound);
      const jobs = selectSeekerJobs(db, user.id)
        .where('jobs.companyId', '=', params.id)
        .where(findable);
      const page = await pageByTime(jobs, { by: 'jobs.createdAt', tie: 'jobs.id' }, query);
      return mapPage(page, (row) => toWholeCard(row));
    },
  );
}

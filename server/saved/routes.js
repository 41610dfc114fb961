import { done, idParams, listOf, pageQuery } from '../../domain/schemas/fields.js';
import { wholeCardView } from '../../domain/schemas/search.js';
import { mapPage, pageByTime } from '../db/paging.js';
import { assertOpen, loadSeekerJob, selectSeekerJobs } from '../jobs/visibility.js';
import { toWholeCard } from '../search/wholeCards.js';

const config = { access: ['seeker'] };
const schema = { params: idParams, response: { 200: done } };

async function saveForLater(trx, clock, seekerId, jobId) {
  const job = await loadSeekerJob(trx, jobId, seekerId);
  if (job.saved) return;
  assertOpen(job);
  await trx
    .insertInto('savedJobs')
    .values({ seekerId, jobId, savedAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export default async function savedJobRoutes(app) {
  const { db, write } = app.context;

  app.put('/jobs/:id/save', { config, schema }, async ({ user, params }) => {
    await write(saveForLater, user.id, params.id);
    return { ok: true };
  });

  app.delete('/jobs/:id/save', { config, schema }, async ({ user, params }) => {
    await db
      .deleteFrom('savedJobs')
      .where('seekerId', '=', user.id)
      .where('jobId', '=', params.id)
      .execute();
    return { ok: true };
  });

  app.get(
    '/saved-jobs',
    { config, schema: { querystring: pageQuery, response: { 200: listOf(wholeCardView) } } },
    async ({ user, query }) => {
      const jobs = selectSeekerJobs(db, user.id)
        .innerJoin('savedJobs as saving', 'saving.jobId', 'jobs.id')
        .where('saving.seekerId', '=', user.id);
      const page = await pageByTime(jobs, { by: 'saving.savedAt', tie: 'saving.jobId' }, query);
      return mapPage(page, (row) => toWholeCard(row));
    },
  );
}

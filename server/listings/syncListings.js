import { findable, selectJobsWithCompany } from '../jobs/visibility.js';

/**
 * Makes the search listings of some jobs, or of all a company's, match the gate. Call it in the
 * transaction that changes them.
 */
export async function syncListings(trx, { jobIds, companyId }) {
  const scope = selectJobsWithCompany(trx)
    .where((eb) =>
      companyId
        ? eb('jobs.companyId', '=', companyId)
        : eb('jobs.id', '=', eb.fn.any(eb.val(jobIds))),
    )
    .select('jobs.id');
  await trx.deleteFrom('listings').where('jobId', 'in', scope).execute();
  await trx.insertInto('listings').columns(['jobId']).expression(scope.where(findable)).execute();
}

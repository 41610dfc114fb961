import { JOB_MOVES, jobStatusAfter } from '../../domain/jobStatus.js';
import { lockCompany } from '../companies/companyStore.js';
import { publish } from '../db/events.js';
import { ApiError, notFound } from '../http/errors.js';
import { syncListings } from '../listings/syncListings.js';
import { loadOwnJob } from './ownJobs.js';

/**
 * A job and its company, under the company's lock. With `ownerUserId`, another's job is a 404.
 * The job is read after the lock is won, so it is current.
 */
export async function lockJob(trx, jobId, ownerUserId) {
  const thisJob = trx.selectFrom('jobs').where('id', '=', jobId);
  const company = await lockCompany(trx, { id: thisJob.select('companyId') });
  if (ownerUserId && company.ownerUserId !== ownerUserId) throw notFound();
  return { company, job: await thisJob.selectAll().executeTakeFirstOrThrow() };
}

export function statusAfterMove(job, move) {
  const status = jobStatusAfter(job.status, move);
  if (!status) throw new ApiError('move_not_allowed');
  return status;
}

export function assertVerified(company) {
  if (company.status !== 'verified') throw new ApiError('company_not_verified');
}

/** Stores changes to a locked job. Search reflects them when `trx` commits. */
export async function saveJob(trx, clock, { job, company }, changes) {
  await trx
    .updateTable('jobs')
    .set({ ...changes, updatedAt: clock.now() })
    .where('id', '=', job.id)
    .execute();
  await syncListings(trx, { jobIds: [job.id] });
  await publish(trx, 'job.changed', {
    jobId: job.id,
    companyId: company.id,
    ownerUserId: company.ownerUserId,
  });
  return loadOwnJob(trx, job.id);
}

/** Makes one move on all of a locked company's jobs that allow it. Follow it with `saveCompany`. */
export const moveCompanyJobs = (trx, clock, company, move) =>
  trx
    .updateTable('jobs')
    .set({ status: JOB_MOVES[move].to, updatedAt: clock.now() })
    .where('companyId', '=', company.id)
    .where('status', 'in', JOB_MOVES[move].from)
    .execute();

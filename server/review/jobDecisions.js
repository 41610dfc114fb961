import { REVIEWED_JOB_FIELDS } from '../../domain/jobStatus.js';
import { pickFields } from '../../domain/records.js';
import { assertVerified, lockJob, saveJob, statusAfterMove } from '../jobs/jobStore.js';
import { findNearStationIds } from '../places/nearStations.js';
import { recordAudit } from './audit.js';
import { assertRevisionSeen } from './revisions.js';

async function approval(trx, clock, { job, company }) {
  assertVerified(company);
  return {
    approved: pickFields(job, REVIEWED_JOB_FIELDS),
    approvedAt: clock.now(),
    publishedAt: job.publishedAt ?? clock.now(),
    nearStationIds: await findNearStationIds(trx, job),
  };
}

/** `decision` is approve or reject. */
export async function decideOnJob(trx, clock, { reviewerId, jobId, decision, input }) {
  const locked = await lockJob(trx, jobId);
  assertRevisionSeen(locked.job, input.revision);
  const status = statusAfterMove(locked.job, decision);
  const changes =
    decision === 'approve' ? await approval(trx, clock, locked) : { rejectReason: input.reason };
  await recordAudit(trx, clock, {
    reviewerId,
    action: `job_${decision}`,
    companyId: locked.company.id,
    jobId,
    reason: input.reason,
  });
  return saveJob(trx, clock, locked, { ...changes, status });
}

import { JOB_FIELDS } from '../../domain/jobStatus.js';
import { LIMITS } from '../../domain/limits.js';
import { pickFields } from '../../domain/records.js';
import { missingResumeFields, toSharedResume } from '../../domain/resume.js';
import { secondsUntil, shanghaiDay } from '../../domain/shanghaiTime.js';
import { newId } from '../db/ids.js';
import { ApiError } from '../http/errors.js';
import { assertOpen, loadSeekerJob, selectJobsWithCompany } from '../jobs/visibility.js';
import { recordDisclosure } from '../privacy/disclosures.js';
import { loadProfile, lockSeeker } from '../profiles/profiles.js';
import {
  announceChange,
  CHANGE_COLUMNS,
  loadApplicationRow,
  timelineStep,
  toApplication,
  toPlainApplication,
} from './applicationStore.js';

/** Holds off pauses, edits and suspensions until the application is stored. */
const holdJob = (trx, jobId) =>
  selectJobsWithCompany(trx)
    .select('companies.id')
    .where('jobs.id', '=', jobId)
    .forShare('companies')
    .execute();

async function assertNotSentYet(trx, job) {
  if (!job.applied) return;
  const application = toPlainApplication(
    await loadApplicationRow(trx, job.applicationId),
    'seeker',
  );
  throw new ApiError('already_applied', { retryAfterSeconds: null, application });
}

function assertComplete(profile) {
  const missing = missingResumeFields(profile);
  if (missing.length === 0) return;
  const issues = missing.map((field) => ({ code: 'invalid_type', path: [field] }));
  throw new ApiError('resume_incomplete', { issues });
}

async function assertQuotaLeft(trx, seekerId, now) {
  const today = shanghaiDay(now);
  const { sent } = await trx
    .selectFrom('applications')
    .select((eb) => eb.fn.countAll().as('sent'))
    .where('seekerId', '=', seekerId)
    .where('sentAt', '>=', today.start)
    .executeTakeFirstOrThrow();
  if (Number(sent) < LIMITS.applicationsPerDay) return;
  throw new ApiError('daily_send_limit', { retryAfterSeconds: secondsUntil(today.end, now) });
}

export async function sendResume(trx, clock, seekerId, jobId) {
  await lockSeeker(trx, seekerId);
  await holdJob(trx, jobId);
  const now = clock.now();
  const job = await loadSeekerJob(trx, jobId, seekerId);
  await assertNotSentYet(trx, job);
  assertOpen(job);
  const profile = await loadProfile(trx, seekerId);
  assertComplete(profile);
  await assertQuotaLeft(trx, seekerId, now);

  const { companyId } = job;
  const change = await trx
    .insertInto('applications')
    .values({
      id: newId(),
      jobId,
      seekerId,
      companyId,
      status: 'sent',
      resumeSnapshot: toSharedResume(profile),
      jobSnapshot: pickFields(job, JOB_FIELDS),
      timeline: timelineStep('sent', now),
      sentAt: now,
      updatedAt: now,
    })
    .returning(CHANGE_COLUMNS)
    .executeTakeFirstOrThrow();
  await recordDisclosure(trx, clock, { seekerId, companyId, occasion: 'application' });
  await announceChange(trx, change);
  return toApplication(await loadApplicationRow(trx, change.applicationId), 'seeker');
}

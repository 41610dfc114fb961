import { sql } from 'kysely';
import { byDistanceFrom } from '../../domain/distance.js';
import { FINDABLE_WHILE, seekerJobState } from '../../domain/jobStatus.js';
import { ApiError, notFound } from '../http/errors.js';

// Everything that a seeker is shown of a job or a company is read through this module. It selects
// the approved copies alone, so text that awaits review cannot reach a seeker by mistake.

export const selectJobsWithCompany = (db) =>
  db.selectFrom('jobs').innerJoin('companies', 'companies.id', 'jobs.companyId');

/** The gate, as a condition on `jobs` joined with `companies`. */
export const findable = sql`(
  jobs.status = ${sql.lit(FINDABLE_WHILE.job)}
  and companies.status = ${sql.lit(FINDABLE_WHILE.company)})`;

/** What `toApprovedJob` reads, for a query that joins `jobs` and `companies`. */
export const APPROVED_JOB_COLUMNS = [
  'jobs.id as jobId',
  'jobs.approved as jobText',
  'jobs.tags as jobTags',
  'jobs.headcount as jobHeadcount',
  'jobs.status as jobStatus',
  'jobs.createdAt as jobCreatedAt',
  'jobs.publishedAt as jobPublishedAt',
  'jobs.approvedAt as jobApprovedAt',
  'companies.id as companyId',
  'companies.approved as companyDetails',
  'companies.status as companyStatus',
  'companies.verifiedAt as companyVerifiedAt',
];

export const toPublicCompany = (id, { name, address, contactRole }, status, verifiedAt) => ({
  id,
  name,
  address,
  contactRole,
  verified: status === 'verified',
  verifiedAt,
});

export const toApprovedJob = (row) => ({
  ...row.jobText,
  id: row.jobId,
  tags: row.jobTags,
  headcount: row.jobHeadcount,
  status: row.jobStatus,
  state: seekerJobState(row.jobStatus, row.companyStatus),
  createdAt: row.jobCreatedAt,
  publishedAt: row.jobPublishedAt,
  updatedAt: row.jobApprovedAt,
  companyId: row.companyId,
  company: toPublicCompany(
    row.companyId,
    row.companyDetails,
    row.companyStatus,
    row.companyVerifiedAt,
  ),
});

/** Jobs that were ever published, with what ties this seeker to each. Read by `toSeekerJob`. */
export const selectSeekerJobs = (db, seekerId) =>
  selectJobsWithCompany(db)
    .where('jobs.approved', 'is not', null)
    .select(APPROVED_JOB_COLUMNS)
    .select([
      'companies.ownerUserId as employerUserId',
      sql`(select id from applications
           where seeker_id = ${seekerId} and job_id = jobs.id)`.as('applicationId'),
      sql`(select id from conversations
           where seeker_id = ${seekerId} and job_id = jobs.id)`.as('conversationId'),
      sql`exists (select from saved_jobs
                  where seeker_id = ${seekerId} and job_id = jobs.id)`.as('saved'),
      sql`array(
        select json_build_object('id', id, 'name', name, 'nameEn', name_en, 'lat', lat, 'lng', lng)
        from stations where id = any(jobs.near_station_ids))`.as('stations'),
    ]);

export function toSeekerJob(row) {
  const job = toApprovedJob(row);
  const nearStations = byDistanceFrom(job, row.stations);
  return {
    ...job,
    nearStations,
    nearStationIds: nearStations.map(({ id }) => id),
    employerUserId: row.employerUserId,
    applicationId: row.applicationId,
    conversationId: row.conversationId,
    applied: row.applicationId !== null,
    saved: row.saved,
  };
}

export async function loadPublishedJob(db, jobId, seekerId) {
  const query = selectSeekerJobs(db, seekerId).where('jobs.id', '=', jobId);
  return toSeekerJob(await query.executeTakeFirstOrThrow(notFound));
}

/** An open job, or one that this seeker applied to, saved or chatted about; else a 404. */
export async function loadSeekerJob(db, jobId, seekerId) {
  const job = await loadPublishedJob(db, jobId, seekerId);
  if (job.state === 'open' || job.applied || job.saved || job.conversationId) return job;
  throw notFound();
}

/** Before applying, saving or starting a chat. */
export function assertOpen(job) {
  if (job.state !== 'open') throw new ApiError('job_not_open');
}

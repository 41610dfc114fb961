import { sql } from 'kysely';
import { notFound } from '../http/errors.js';
import { selectJobsWithCompany, toPublicCompany } from './visibility.js';

const countApplications = (condition) =>
  sql`(select count(*)::int from applications where job_id = jobs.id and ${condition})`;

/** Jobs with their current text, for owners and reviewers. Read by `toOwnJob`. */
export const selectOwnJobs = (db) =>
  selectJobsWithCompany(db)
    .selectAll('jobs')
    .select([
      'companies.name',
      'companies.address as companyAddress',
      'companies.contactRole',
      'companies.status as companyStatus',
      'companies.verifiedAt',
      countApplications(sql`true`).as('applicantCount'),
      countApplications(sql`status = 'sent'`).as('newApplicantCount'),
    ]);

export function toOwnJob({ name, companyAddress, contactRole, verifiedAt, ...job }) {
  const details = { name, address: companyAddress, contactRole };
  const company = toPublicCompany(job.companyId, details, job.companyStatus, verifiedAt);
  return { ...job, company, applied: false, saved: false };
}

export async function loadOwnJob(db, jobId) {
  const query = selectOwnJobs(db).where('jobs.id', '=', jobId);
  return toOwnJob(await query.executeTakeFirstOrThrow(notFound));
}

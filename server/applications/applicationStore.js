import { sql } from 'kysely';
import { resumeHiddenBecause } from '../../domain/applicationStatus.js';
import { JOB_FIELDS } from '../../domain/jobStatus.js';
import { changedFields } from '../../domain/records.js';
import { applicationView } from '../../domain/schemas/applications.js';
import { publish } from '../db/events.js';
import { notFound } from '../http/errors.js';
import { createSerializer } from '../http/schemas.js';
import { APPROVED_JOB_COLUMNS, toApprovedJob } from '../jobs/visibility.js';

/** Read by `toApplication`. */
export const selectApplications = (db) =>
  db
    .selectFrom('applications')
    .innerJoin('jobs', 'jobs.id', 'applications.jobId')
    .innerJoin('companies', 'companies.id', 'applications.companyId')
    .innerJoin('users as seekers', 'seekers.id', 'applications.seekerId')
    .leftJoin('conversations', (join) =>
      join
        .onRef('conversations.seekerId', '=', 'applications.seekerId')
        .onRef('conversations.jobId', '=', 'applications.jobId'),
    )
    .select(APPROVED_JOB_COLUMNS)
    .select([
      'applications.id',
      'applications.seekerId',
      'applications.status',
      'applications.resumeSnapshot',
      'applications.jobSnapshot',
      'applications.timeline',
      'applications.sentAt',
      'applications.updatedAt',
      'conversations.id as conversationId',
      'conversations.lastSeq',
      sql`seekers.deleted_at is not null`.as('seekerDeleted'),
    ]);

export const loadApplicationRow = (db, id) =>
  selectApplications(db).where('applications.id', '=', id).executeTakeFirstOrThrow(notFound);

/** The application as a person of this role may see it. */
export function toApplication(row, role) {
  const job = toApprovedJob(row);
  const application = {
    ...row,
    job,
    changedTerms: changedFields(row.jobSnapshot, job, JOB_FIELDS),
    resumeHiddenBecause: resumeHiddenBecause(row),
  };
  if (role === 'seeker') return application;
  return {
    ...application,
    resumeSnapshot: application.resumeHiddenBecause ? null : row.resumeSnapshot,
    // A chat that the seeker opened but never wrote in is not the employer's to know about.
    conversationId: row.lastSeq > 0 ? row.conversationId : null,
  };
}

const serialize = createSerializer(applicationView);

/** For answers that no route's response schema filters: a refusal or a socket frame. */
export const toPlainApplication = (row, role) => JSON.parse(serialize(toApplication(row, role)));

export const timelineStep = (status, at) => JSON.stringify([{ status, at }]);

/** For the `returning` of a write whose rows go to `announceChange`. */
export const CHANGE_COLUMNS = [
  'id as applicationId',
  'seekerId',
  sql`(select owner_user_id from companies where id = applications.company_id)`.as(
    'employerUserId',
  ),
];

export const announceChange = (trx, change) => publish(trx, 'application.changed', change);

/** Gives every application that `match` selects a new status, and tells both people. */
export async function setStatus(trx, clock, match, status) {
  const updatedAt = clock.now();
  const changes = await trx
    .updateTable('applications')
    .set({
      status,
      updatedAt,
      timeline: sql`timeline || ${timelineStep(status, updatedAt)}::jsonb`,
    })
    .where(match)
    .returning(CHANGE_COLUMNS)
    .execute();
  for (const change of changes) await announceChange(trx, change);
}

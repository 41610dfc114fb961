import { sql } from 'kysely';
import { JOB_FIELDS, jobStatusAfter } from '../../domain/jobStatus.js';
import { pickFields } from '../../domain/records.js';
import { newId } from '../db/ids.js';
import { pageByTime } from '../db/paging.js';
import { ApiError, notFound } from '../http/errors.js';
import { lockJob, saveJob } from '../jobs/jobStore.js';
import { loadPublishedJob } from '../jobs/visibility.js';
import { recordAudit } from '../review/audit.js';

const MESSAGES_COPIED = 30;

const copyRecentMessages = (trx, reportId, conversationId) =>
  sql`
    insert into report_messages (report_id, seq, sender_id, text, sent_at)
    select ${reportId}, seq, sender_id, text, sent_at from messages
    where conversation_id = ${conversationId} order by seq desc limit ${MESSAGES_COPIED}
  `.execute(trx);

/** Any job that was ever published can be reported, so pausing it does not head a report off. */
export async function fileReport(trx, clock, reporterId, { jobId, reason, note, conversationId }) {
  const job = await loadPublishedJob(trx, jobId, reporterId);
  if (conversationId && conversationId !== job.conversationId) throw notFound();
  const report = await trx
    .insertInto('reports')
    .values({
      id: newId(),
      jobId,
      reporterId,
      reason,
      note: note ?? '',
      jobSnapshot: pickFields(job, JOB_FIELDS),
      status: 'open',
      createdAt: clock.now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('already_reported'));
  if (conversationId) await copyRecentMessages(trx, report.id, conversationId);
  return report;
}

const selectReports = (db) =>
  db
    .selectFrom('reports')
    .innerJoin('jobs', 'jobs.id', 'reports.jobId')
    .innerJoin('companies', 'companies.id', 'jobs.companyId')
    .selectAll('reports')
    .select([
      'jobs.status as jobStatus',
      sql`json_build_object('id', companies.id, 'name', companies.name)`.as('company'),
      sql`(select count(*)::int from reports as same_job
           where same_job.job_id = jobs.id and same_job.status = 'open')`.as('openReportCount'),
      sql`array(
        select json_build_object(
          'seq', seq, 'fromReporter', sender_id = reports.reporter_id, 'text', text,
          'sentAt', sent_at)
        from report_messages where report_id = reports.id order by seq)`.as('messages'),
    ]);

export const listOpenReports = (db, page) =>
  pageByTime(
    selectReports(db).where('reports.status', '=', 'open'),
    { by: 'reports.createdAt', tie: 'reports.id', order: 'asc' },
    page,
  );

export const loadReport = (db, id) =>
  selectReports(db).where('reports.id', '=', id).executeTakeFirstOrThrow(notFound);

/** `decision` is takedown, which settles every open report on the job, or dismiss. */
export async function decideOnReport(trx, clock, { reviewerId, reportId, decision, reason }) {
  const { jobId } = await loadReport(trx, reportId);
  const locked = await lockJob(trx, jobId);
  const report = await loadReport(trx, reportId);
  if (report.status !== 'open') throw new ApiError('move_not_allowed');

  const openReports = trx.updateTable('reports').where('status', '=', 'open');
  if (decision === 'takedown') {
    await openReports.set({ status: 'actioned' }).where('jobId', '=', jobId).execute();
    const status = jobStatusAfter(locked.job.status, 'takedown');
    if (status) await saveJob(trx, clock, locked, { status });
  } else {
    await openReports.set({ status: 'dismissed' }).where('id', '=', reportId).execute();
  }
  await recordAudit(trx, clock, {
    reviewerId,
    action: `report_${decision}`,
    companyId: locked.company.id,
    jobId,
    reportId,
    reason: reason || (decision === 'takedown' ? report.reason : null),
  });
  return loadReport(trx, reportId);
}

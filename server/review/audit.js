import { newId } from '../db/ids.js';
import { pageByTime } from '../db/paging.js';

/** `entry` is `{reviewerId, action, companyId, jobId?, reportId?, reason?}`. */
export const recordAudit = (trx, clock, entry) =>
  trx
    .insertInto('auditLog')
    .values({ ...entry, id: newId(), at: clock.now() })
    .execute();

export const listHistory = (db, companyId, page) =>
  pageByTime(
    db
      .selectFrom('auditLog')
      .leftJoin('jobs', 'jobs.id', 'auditLog.jobId')
      .selectAll('auditLog')
      .select('jobs.title as jobTitle')
      .where('auditLog.companyId', '=', companyId),
    { by: 'auditLog.at', tie: 'auditLog.id' },
    page,
  );

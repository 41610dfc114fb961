import { sql } from 'kysely';
import { assertNotSuspended, loadOwnCompany } from '../companies/companyStore.js';
import { newId } from '../db/ids.js';
import { ApiError, invalidField, notFound } from '../http/errors.js';
import { assertOpen, findable, loadSeekerJob, selectJobsWithCompany } from '../jobs/visibility.js';
import { describeConversation } from './conversations.js';
import { KNOWN_TO_EMPLOYER } from './rules.js';

async function admitSeeker(trx, seekerId, { jobId }) {
  const job = await loadSeekerJob(trx, jobId, seekerId);
  if (!job.conversationId) assertOpen(job);
  return { jobId, seekerId, employerUserId: job.employerUserId };
}

async function admitEmployer(trx, employerUserId, { jobId, seekerId }) {
  if (!seekerId) {
    throw invalidField('seekerId', {
      zh: '请选择一位求职者。',
      en: 'Name the seeker to write to.',
    });
  }
  const found = await selectJobsWithCompany(trx)
    .where('jobs.id', '=', jobId)
    .where('companies.ownerUserId', '=', employerUserId)
    .select([
      findable.as('open'),
      sql`exists (
        select from conversations
        where seeker_id = ${seekerId} and job_id = jobs.id and ${sql.raw(KNOWN_TO_EMPLOYER)}
      )`.as('started'),
      sql`exists (
        select from users
        where id = ${seekerId} and deleted_at is null and (
          exists (select from applications where seeker_id = users.id and job_id = jobs.id)
          or exists (select from seeker_profiles where user_id = users.id and visible_to_employers))
      )`.as('reachable'),
    ])
    .executeTakeFirstOrThrow(notFound);

  if (!found.started) {
    assertNotSuspended(await loadOwnCompany(trx, employerUserId));
    if (!found.open) throw new ApiError('job_not_open');
    if (!found.reachable) throw new ApiError('seeker_not_reachable');
  }
  return { jobId, seekerId, employerUserId };
}

/** The one conversation of a job and a seeker, made if the rules let `user` start it. */
export async function openConversation(trx, clock, user, input) {
  const admit = user.role === 'seeker' ? admitSeeker : admitEmployer;
  const parties = await admit(trx, user.id, input);
  const opened = { [`${user.role}Opened`]: true };
  const now = clock.now();
  const { id } = await trx
    .insertInto('conversations')
    .values({ id: newId(), ...parties, ...opened, createdAt: now, lastMessageAt: now })
    .onConflict((conflict) => conflict.columns(['seekerId', 'jobId']).doUpdateSet(opened))
    .returning('id')
    .executeTakeFirstOrThrow();
  return describeConversation(trx, user.id, id);
}

import { UNANSWERED_MESSAGES } from '../../domain/schemas/chat.js';

// The rules of a conversation as SQL text, so that the one statement which stores a message and
// the queries which describe a conversation cannot disagree.

export const WITH_PARTIES = `
  conversations
  join jobs on jobs.id = conversations.job_id
  join companies on companies.id = jobs.company_id
  join users as seeker on seeker.id = conversations.seeker_id
  join users as employer on employer.id = conversations.employer_user_id`;

export const READ_ONLY_REASON = `
  case
    when seeker.deleted_at is not null or employer.deleted_at is not null then 'account_deleted'
    when jobs.status = 'closed' then 'job_closed'
    when companies.status = 'suspended' then 'company_suspended'
    when jobs.status in ('removed', 'rejected') then 'job_removed'
    when conversations.seeker_blocked or conversations.employer_blocked then 'blocked'
  end`;

/** An employer does not learn that a seeker opened a chat and left without writing. */
export const KNOWN_TO_EMPLOYER = '(conversations.last_seq > 0 or conversations.employer_opened)';

/** Null once the seeker has applied or written; until then every message is the employer's. */
export const EMPLOYER_MESSAGES_LEFT = `
  case
    when conversations.seeker_wrote then null
    when exists (
      select from applications
      where seeker_id = conversations.seeker_id and job_id = conversations.job_id) then null
    else greatest(0, ${UNANSWERED_MESSAGES} - conversations.last_seq)
  end`;

export const SEEKER_IS_VISIBLE = `
  exists (
    select from seeker_profiles
    where user_id = conversations.seeker_id and visible_to_employers)`;

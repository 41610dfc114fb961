import { sql } from 'kysely';
import { publish } from '../db/events.js';
import { mapPage, pageByTime } from '../db/paging.js';
import { notFound } from '../http/errors.js';
import { APPROVED_JOB_COLUMNS, toApprovedJob } from '../jobs/visibility.js';
import { EMPLOYER_MESSAGES_LEFT, KNOWN_TO_EMPLOYER, READ_ONLY_REASON } from './rules.js';

const PREVIEW_CHARACTERS = 80;
const ID_COLUMN = { seeker: 'conversations.seekerId', employer: 'conversations.employerUserId' };

/** 'seeker' or 'employer': the prefix of the columns that hold this person's state. */
export const sideOf = (conversation, userId) =>
  conversation.seekerId === userId ? 'seeker' : 'employer';

export const peopleIn = ({ seekerId, employerUserId }) => [seekerId, employerUserId];

const belongsTo = (userId) => sql`(
  conversations.seeker_id = ${userId}
  or (conversations.employer_user_id = ${userId} and ${sql.raw(KNOWN_TO_EMPLOYER)}))`;

const selectOwnRow = (db, userId, id) =>
  db.selectFrom('conversations').selectAll().where('id', '=', id).where(belongsTo(userId));

export const assertMember = (db, userId, id) =>
  selectOwnRow(db, userId, id).executeTakeFirstOrThrow(notFound);

/** The lock that storing a message takes too, so changes and messages fall into one order. */
export const lockConversation = (trx, userId, id) =>
  selectOwnRow(trx, userId, id).forNoKeyUpdate().executeTakeFirstOrThrow(notFound);

export const updateConversation = (trx, id, changes) =>
  trx.updateTable('conversations').set(changes).where('id', '=', id).execute();

export const selectWithParties = (db) =>
  db
    .selectFrom('conversations')
    .innerJoin('jobs', 'jobs.id', 'conversations.jobId')
    .innerJoin('companies', 'companies.id', 'jobs.companyId')
    .innerJoin('users as seeker', 'seeker.id', 'conversations.seekerId')
    .innerJoin('users as employer', 'employer.id', 'conversations.employerUserId')
    .select(sql.raw(READ_ONLY_REASON).as('readOnlyReason'));

// A company sees a name only where the seeker can see, among their disclosures, that it got it.
const disclosedName = sql`(
  select name from seeker_profiles
  where user_id = seeker.id and seeker.deleted_at is null and companies.status <> 'suspended'
    and exists (
      select from disclosures
      where seeker_id = seeker.id and company_id = companies.id and data <> 'phone'))`;

const selectDescribed = (db) =>
  selectWithParties(db)
    .selectAll('conversations')
    .select(APPROVED_JOB_COLUMNS)
    .select([
      disclosedName.as('seekerName'),
      sql.raw(EMPLOYER_MESSAGES_LEFT).as('messagesLeft'),
      sql`(select json_build_object('id', id, 'status', status) from applications
           where seeker_id = seeker.id and job_id = jobs.id)`.as('application'),
      sql`(select json_build_object(
             'senderId', sender_id, 'kind', kind, 'text', left(text, ${PREVIEW_CHARACTERS}))
           from messages
           where conversation_id = conversations.id and seq = conversations.last_seq)`.as(
        'lastMessage',
      ),
    ]);

function describeFor(userId, row) {
  const side = sideOf(row, userId);
  const other = side === 'seeker' ? 'employer' : 'seeker';
  const job = toApprovedJob(row);
  return {
    ...row,
    chatChannelId: row.id,
    job,
    company: job.company,
    readSeq: row[`${side}ReadSeq`],
    otherReadSeq: row[`${other}ReadSeq`],
    unreadCount: row[`${side}Unread`],
    readOnly: row.readOnlyReason !== null,
    blockedByMe: row[`${side}Blocked`],
    messagesLeft: side === 'employer' ? row.messagesLeft : null,
  };
}

export async function describeConversation(db, userId, id) {
  const query = selectDescribed(db).where('conversations.id', '=', id).where(belongsTo(userId));
  return describeFor(userId, await query.executeTakeFirstOrThrow(notFound));
}

export async function listConversations(db, { id: userId, role }, page) {
  const query = selectDescribed(db)
    .where(ID_COLUMN[role], '=', userId)
    .where((eb) =>
      eb('conversations.lastSeq', '>', 0).or(`conversations.${role}Opened`, '=', true),
    );
  const order = { by: 'conversations.lastMessageAt', tie: 'conversations.id' };
  return mapPage(await pageByTime(query, order, page), (row) => describeFor(userId, row));
}

export const countUnread = (db, { id, role }) =>
  db
    .selectFrom('conversations')
    .select(sql`coalesce(sum(${sql.ref(`${role}Unread`)}), 0)::int`.as('total'))
    .where(ID_COLUMN[role], '=', id)
    .executeTakeFirstOrThrow();

/** Each side lifts only its own block. */
export async function setBlocked(trx, _clock, userId, id, blocked) {
  const conversation = await lockConversation(trx, userId, id);
  const column = `${sideOf(conversation, userId)}Blocked`;
  if (conversation[column] !== blocked) {
    await updateConversation(trx, id, { [column]: blocked });
    await publish(trx, 'conversation.changed', { conversationId: id });
  }
  return describeConversation(trx, userId, id);
}

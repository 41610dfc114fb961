import { sql } from 'kysely';
import * as z from 'zod';
import { seq as seqSchema } from '../../domain/schemas/chat.js';
import { publish } from '../db/events.js';
import { decodeCursor, toPage } from '../db/paging.js';
import {
  assertMember,
  lockConversation,
  peopleIn,
  sideOf,
  updateConversation,
} from './conversations.js';

const position = z.tuple([seqSchema]);

export const findMessage = (db, match) =>
  db
    .selectFrom('messages')
    .selectAll()
    .where((eb) => eb.and(match))
    .executeTakeFirstOrThrow();

/** A page is always oldest first. With `before` or `latest`, its cursor leads to older pages. */
export async function listMessages(db, userId, id, { after, before, latest, cursor, limit }) {
  await assertMember(db, userId, id);
  const backwards = latest || before !== undefined;
  const [from] = cursor ? decodeCursor(cursor, position) : [before ?? after];
  const rows = await db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', id)
    .$if(from !== undefined, (query) => query.where('seq', backwards ? '<' : '>', from))
    .orderBy('seq', backwards ? 'desc' : 'asc')
    .limit(limit + 1)
    .execute();
  const page = toPage(rows, limit, (message) => [message.seq]);
  return backwards ? { ...page, items: page.items.toReversed() } : page;
}

/** A read mark only moves forward, and never past the last message. */
export async function moveReadMark(trx, _clock, userId, { conversationId, seq: claimed }) {
  const conversation = await lockConversation(trx, userId, conversationId);
  const side = sideOf(conversation, userId);
  const seq = Math.min(claimed, conversation.lastSeq);
  if (seq <= conversation[`${side}ReadSeq`]) return;

  await updateConversation(trx, conversationId, {
    [`${side}ReadSeq`]: seq,
    [`${side}Unread`]: sql`(
      select count(*) from messages
      where conversation_id = ${conversationId} and seq > ${seq} and sender_id <> ${userId})`,
  });
  const userIds = peopleIn(conversation);
  await publish(trx, 'message.read', { userIds, conversationId, userId, seq });
}

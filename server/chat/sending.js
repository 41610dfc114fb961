import { CompiledQuery } from 'kysely';
import { flagMessage } from '../../domain/flags/index.js';
import { CHANNEL } from '../db/events.js';
import { newId } from '../db/ids.js';
import { ApiError } from '../http/errors.js';
import { recordDisclosure } from '../privacy/disclosures.js';
import { describeConversation, lockConversation, updateConversation } from './conversations.js';
import { findMessage } from './history.js';
import {
  EMPLOYER_MESSAGES_LEFT,
  KNOWN_TO_EMPLOYER,
  READ_ONLY_REASON,
  SEEKER_IS_VISIBLE,
  WITH_PARTIES,
} from './rules.js';

const UNIQUE_VIOLATION = '23505';
// NOTIFY carries 8,000 bytes. A larger message is announced by its seq alone.
const LARGEST_ANNOUNCED_BYTES = 7000;

// Checks, numbers, stores and announces a message in one round trip. The row lock makes `seq`
// gapless, and announcements leave in commit order, which is therefore the order of `seq`.
const STORE_MESSAGE = `
  with chat as (
    select conversations.id, conversations.seeker_id = $2 as from_seeker,
      case
        when exists (
          select from messages
          where sender_id = $2 and conversation_id = $1 and client_id = $4) then 'repeated'
        when ${READ_ONLY_REASON} is not null then 'conversation_read_only'
        when conversations.seeker_wrote then 'stored'
        when conversations.seeker_id = $2 then 'needs_disclosure'
        when ${EMPLOYER_MESSAGES_LEFT} is null then 'stored'
        when ${EMPLOYER_MESSAGES_LEFT} = 0 then 'awaiting_reply'
        when ${SEEKER_IS_VISIBLE} then 'stored'
        else 'seeker_not_reachable'
      end as outcome
    from ${WITH_PARTIES}
    where conversations.id = $1 and (seeker.id = $2 or (employer.id = $2 and ${KNOWN_TO_EMPLOYER}))
    for no key update of conversations
  ), numbered as (
    update conversations set
      last_seq = last_seq + 1,
      last_message_at = $8,
      seeker_unread = seeker_unread + (not from_seeker)::int,
      employer_unread = employer_unread + from_seeker::int
    from chat where conversations.id = chat.id and outcome = 'stored'
    returning last_seq, from_seeker, array[seeker_id, employer_user_id] as user_ids
  ), stored as (
    insert into messages (id, conversation_id, seq, sender_id, client_id, kind, text, flags, sent_at)
    select $3, $1, last_seq, $2, $4, $5, $6, case when from_seeker then '[]' else $7::jsonb end, $8
    from numbered
    returning seq, flags
  )
  select outcome, (
    select pg_notify('${CHANNEL}', json_build_object(
      'topic', 'message.stored', 'userIds', user_ids, 'conversationId', $1::text,
      'seq', seq, 'flags', case when $9::json is not null then flags end, 'message', $9::json)::text)
    from numbered, stored) as announced
  from chat`;

function toValues(clock, senderId, { conversationId, clientId = null, kind = 'text', text }) {
  const [id, sentAt] = [newId(), clock.now()];
  const [fee] = flagMessage(text);
  const flags = JSON.stringify(fee ? [{ kind: fee.kind, text: fee.text }] : []);
  const message = JSON.stringify({ id, senderId, clientId, kind, text, sentAt });
  const announced = Buffer.byteLength(message + flags) <= LARGEST_ANNOUNCED_BYTES ? message : null;
  return [conversationId, senderId, id, clientId, kind, text, flags, sentAt, announced];
}

function checkOutcome([row]) {
  const outcome = row?.outcome ?? 'not_found';
  if (['stored', 'repeated', 'needs_disclosure'].includes(outcome)) return outcome;
  throw new ApiError(outcome);
}

async function disclose(trx, clock, { seekerId, jobId }, occasion) {
  const job = trx.selectFrom('jobs').select('companyId').where('id', '=', jobId);
  const { companyId } = await job.executeTakeFirstOrThrow();
  await recordDisclosure(trx, clock, { seekerId, companyId, occasion });
}

/** A seeker's first message gives the company their name, so the two are recorded together. */
async function storeWithDisclosure(trx, clock, seekerId, draft) {
  const conversation = await lockConversation(trx, seekerId, draft.conversationId);
  if (!conversation.seekerWrote) {
    await updateConversation(trx, conversation.id, { seekerWrote: true });
    await disclose(trx, clock, conversation, 'first_message');
  }
  const statement = CompiledQuery.raw(STORE_MESSAGE, toValues(clock, seekerId, draft));
  return checkOutcome((await trx.executeQuery(statement)).rows);
}

/** Puts the seeker's own number into the conversation, once however often it is asked for. */
export async function sharePhone(trx, clock, seekerId, conversationId) {
  const conversation = await lockConversation(trx, seekerId, conversationId);
  if (!conversation.phoneShared) {
    const user = trx.selectFrom('users').select('phone').where('id', '=', seekerId);
    const text = (await user.executeTakeFirstOrThrow()).phone.replace(/^\+86/, '');
    await storeWithDisclosure(trx, clock, seekerId, { conversationId, kind: 'phone', text });
    await updateConversation(trx, conversationId, { phoneShared: true });
    await disclose(trx, clock, conversation, 'shared_phone');
  }
  return describeConversation(trx, seekerId, conversationId);
}

export function createSending({ db, prepare, write, clock }) {
  const storeMessage = prepare(STORE_MESSAGE);

  async function store(senderId, draft) {
    try {
      const outcome = checkOutcome(await storeMessage(toValues(clock, senderId, draft)));
      if (outcome !== 'needs_disclosure') return outcome;
      return await write(storeWithDisclosure, senderId, draft);
    } catch (error) {
      // Another socket stored the same clientId while this statement waited for the lock.
      if (error.code === UNIQUE_VIOLATION) return 'repeated';
      throw error;
    }
  }

  return {
    /** A new message reaches both people as an event. One stored before comes back as `earlier`. */
    async send(senderId, draft) {
      if ((await store(senderId, draft)) === 'stored') return {};
      const { conversationId, clientId } = draft;
      return { earlier: await findMessage(db, { senderId, conversationId, clientId }) };
    },
  };
}

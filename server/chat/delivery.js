import { sql } from 'kysely';
import * as z from 'zod';
import { messageView } from '../../domain/schemas/chat.js';
import { createSerializer } from '../http/schemas.js';
import { selectWithParties } from './conversations.js';
import { findMessage } from './history.js';
import { KNOWN_TO_EMPLOYER, READ_ONLY_REASON } from './rules.js';

const BATCH = 1000;

const serialize = createSerializer(z.object({ type: z.string(), message: messageView }));
export const messageFrame = (message) => serialize({ type: 'message.new', message });

/** Passes each stored message and read mark to this process's sockets, in the order stored. */
export function deliverMessages({ db, events, log }, sockets) {
  const turns = new Map();

  // A long message has to be fetched, and those behind it in its conversation wait for that.
  function deliver({ userIds, conversationId }, makeFrame) {
    if (!userIds.some(sockets.has)) return;
    const turn = Promise.resolve(turns.get(conversationId))
      .then(makeFrame)
      .then((frame) => userIds.forEach((userId) => sockets.send(userId, frame)))
      .catch((err) => {
        log.error({ err }, 'delivery failed');
        userIds.forEach(sockets.askToCatchUp);
      })
      .finally(() => turns.get(conversationId) === turn && turns.delete(conversationId));
    turns.set(conversationId, turn);
  }

  events.on('message.stored', (event) => {
    const { conversationId, seq, flags, message } = event;
    const key = { conversationId, seq };
    deliver(event, async () =>
      messageFrame(message ? { ...message, ...key, flags } : await findMessage(db, key)),
    );
  });

  events.on('message.read', (event) => {
    const { conversationId, userId, seq } = event;
    deliver(event, () => ({ type: 'message.read', conversationId, userId, seq }));
  });
}

/** Tells both people when a job, company, account or block changes how a conversation stands. */
export function announceStandings({ db, events }, sockets) {
  async function announce(condition, afterId = '') {
    if (sockets.isEmpty()) return;
    const rows = await selectWithParties(db)
      .select(['conversations.id', 'conversations.seekerId', 'conversations.employerUserId'])
      .select(sql.raw(KNOWN_TO_EMPLOYER).as('knownToEmployer'))
      .where(condition)
      .where('conversations.id', '>', afterId)
      .orderBy('conversations.id')
      .limit(BATCH)
      .execute();
    for (const { id, seekerId, employerUserId, knownToEmployer, readOnlyReason } of rows) {
      const type = readOnlyReason ? 'conversation.readonly' : 'conversation.updated';
      sockets.send(seekerId, { type, conversationId: id });
      if (knownToEmployer) sockets.send(employerUserId, { type, conversationId: id });
    }
    if (rows.length === BATCH) await announce(condition, rows.at(-1).id);
  }

  events.on('conversation.changed', ({ conversationId }) =>
    announce(sql`conversations.id = ${conversationId}`),
  );
  events.on('job.changed', ({ jobId }) => announce(sql`conversations.job_id = ${jobId}`));
  events.on('company.changed', ({ ownerUserId }) =>
    announce(sql`conversations.employer_user_id = ${ownerUserId}
      and ${sql.raw(READ_ONLY_REASON)} is distinct from 'job_closed'`),
  );
  events.on('account.changed', ({ userId }) =>
    announce(sql`${userId} in (conversations.seeker_id, conversations.employer_user_id)`),
  );
}

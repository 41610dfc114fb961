import * as z from 'zod';
import { SEEKER_JOB_STATES } from '../jobStatus.js';
import { LIMITS } from '../limits.js';
import { clientId, id, pageQuery, text, time, typedNumber, wholeNumber } from './fields.js';
import { problem } from './problems.js';

/** How many messages an employer may send to a seeker who neither applied nor answered. */
export const UNANSWERED_MESSAGES = 3;

export const READ_ONLY_REASONS = [
  'account_deleted',
  'job_closed',
  'company_suspended',
  'job_removed',
  'blocked',
];

const LARGEST_SEQ = 2 ** 31 - 1;
export const seq = wholeNumber(0, LARGEST_SEQ);
export const messageText = text(LIMITS.message);

export const clientFrame = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('message.send'),
    conversationId: id,
    text: messageText,
    clientId,
  }),
  z.object({ type: z.literal('message.read'), conversationId: id, seq }),
  z.object({ type: z.literal('ping') }),
]);

export const conversationInput = z.object({ jobId: id, seekerId: id.optional() });

export const historyQuery = pageQuery
  .extend({
    after: typedNumber(seq.optional()),
    before: typedNumber(seq.optional()),
    latest: z.stringbool().optional(),
  })
  .refine(
    ({ after, before, latest }) => after === undefined || (before === undefined && !latest),
    problem(
      {
        zh: 'after 不能和 before 或 latest 同时使用。',
        en: 'Use after without before or latest.',
      },
      'after',
    ),
  );

export const messageView = z.object({
  id: z.string(),
  conversationId: z.string(),
  seq: z.int(),
  senderId: z.string(),
  clientId: z.string().nullable(),
  kind: z.enum(['text', 'phone']),
  text: z.string(),
  flags: z.array(z.object({ kind: z.string(), text: z.string() })),
  sentAt: time,
});

export const conversationView = z.object({
  id: z.string(),
  chatChannelId: z.string(),
  jobId: z.string(),
  seekerId: z.string(),
  employerUserId: z.string(),
  job: z.object({
    id: z.string(),
    title: z.string(),
    payMin: z.number(),
    payMax: z.number(),
    payUnit: z.string(),
    state: z.enum(SEEKER_JOB_STATES),
  }),
  company: z.object({
    id: z.string(),
    name: z.string(),
    contactRole: z.string(),
    verified: z.boolean(),
  }),
  seekerName: z.string().nullable(),
  application: z.object({ id: z.string(), status: z.string() }).nullable(),
  lastMessage: messageView.pick({ senderId: true, kind: true, text: true }).nullable(),
  lastMessageAt: time,
  lastSeq: z.int(),
  readSeq: z.int(),
  otherReadSeq: z.int(),
  unreadCount: z.int(),
  readOnly: z.boolean(),
  readOnlyReason: z.enum(READ_ONLY_REASONS).nullable(),
  blockedByMe: z.boolean(),
  phoneShared: z.boolean(),
  /** Null unless the caller is an employer who is still waiting for a first answer. */
  messagesLeft: z.int().nullable(),
});

export const unreadView = z.object({ total: z.int() });

import { LIMITS } from '../limits.js';

const frameKb = LIMITS.frameBytes / 1024;

export default {
  frame_too_large: {
    status: 413,
    zh: `发送的内容超过了 ${frameKb} KB。`,
    en: `The frame is larger than ${frameKb} KB.`,
  },
  conversation_read_only: {
    status: 409,
    zh: '这个对话已不能再发消息。',
    en: 'This chat no longer takes messages.',
  },
  seeker_not_reachable: {
    status: 403,
    zh: '只能联系投递过这个职位或公开了简历的求职者。',
    en: 'You can only write first to someone who applied to this job or whose résumé is visible.',
  },
  awaiting_reply: {
    status: 403,
    zh: '你已经发了三条消息，请等对方回复。',
    en: 'You have sent three messages. Wait for an answer before sending more.',
  },
};

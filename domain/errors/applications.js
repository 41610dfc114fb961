import { LIMITS } from '../limits.js';
import { RESUME_LIMITS } from '../resume.js';

export default {
  resume_incomplete: {
    status: 400,
    zh: '投递前请先填写姓名、城市和想做的工作。',
    en: 'Add your name, city and at least one kind of work before sending.',
  },
  already_applied: {
    status: 409,
    zh: '你已经投递过这个职位。',
    en: 'You have already sent your résumé to this job.',
  },
  daily_send_limit: {
    status: 429,
    zh: `每天最多投递 ${LIMITS.applicationsPerDay} 份简历，今天已用完。`,
    en: `You have used today's ${LIMITS.applicationsPerDay} applications.`,
  },
  refresh_too_soon: {
    status: 429,
    zh: `简历每 ${RESUME_LIMITS.refreshHours} 小时只能刷新一次。`,
    en: `A résumé can be refreshed once every ${RESUME_LIMITS.refreshHours} hours.`,
  },
  talent_needs_verification: {
    status: 403,
    zh: '企业通过认证后才能查看人才。',
    en: 'Only a verified company can search for talent.',
  },
};

import { LIMITS } from '../limits.js';

const photoMb = LIMITS.photoBytes / 1024 / 1024;
const megapixels = LIMITS.photoPixels / 1e6;

export default {
  photo_missing: { status: 400, zh: '请选择一张照片。', en: 'Choose a photo to send.' },
  photo_unreadable: {
    status: 400,
    zh: '无法读取这张照片，请换一张完整的 JPEG、PNG 或 WebP 图片。',
    en: 'This file cannot be read as a photo. Use a complete JPEG, PNG or WebP image.',
  },
  photo_too_large: {
    status: 413,
    zh: `照片不能超过 ${photoMb} MB 或 ${megapixels / 100} 亿像素。`,
    en: `A photo can be at most ${photoMb} MB and ${megapixels} megapixels.`,
  },
  company_exists: {
    status: 409,
    zh: '你已经提交过一家企业。',
    en: 'You have already submitted a company.',
  },
  company_required: {
    status: 403,
    zh: '请先提交企业资料。',
    en: 'Submit your company details first.',
  },
  company_suspended: {
    status: 403,
    zh: '企业已被停用，不能进行这个操作。',
    en: 'The company is suspended, so this is not allowed.',
  },
  company_not_verified: {
    status: 409,
    zh: '企业通过认证后才能进行这个操作。',
    en: 'The company has to be verified first.',
  },
  credit_code_held: {
    status: 409,
    zh: '这个信用代码已由另一家企业持有，释放后才能通过。',
    en: 'Another company holds this credit code. It has to be released first.',
  },
  move_not_allowed: {
    status: 409,
    zh: '状态已经变化，现在不能进行这个操作。',
    en: 'The status has changed, so this is no longer possible.',
  },
  stale_revision: {
    status: 409,
    zh: '你查看之后内容又被修改了，请重新核对。',
    en: 'This was edited after you opened it. Check it again.',
  },
  job_not_open: {
    status: 409,
    zh: '这个职位目前没有在招聘。',
    en: 'This job is not open at the moment.',
  },
  already_reported: {
    status: 409,
    zh: '你已经举报过这个职位，我们正在处理。',
    en: 'You have already reported this job, and we are looking at it.',
  },
};

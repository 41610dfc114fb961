import { LIMITS } from '../limits.js';

const bodyKb = LIMITS.bodyBytes / 1024;

export default {
  invalid_input: {
    status: 400,
    zh: '有内容需要修改，请查看标出的项目。',
    en: 'Something needs correcting. Check the marked fields.',
  },
  malformed_request: {
    status: 400,
    zh: '无法读取这个请求，请重试。',
    en: 'The request could not be read. Try again.',
  },
  invalid_cursor: {
    status: 400,
    zh: '翻页位置已失效，请刷新列表。',
    en: 'That page cursor is not valid. Reload the list.',
  },
  wrong_role: {
    status: 403,
    zh: '你当前的身份不能进行这个操作。',
    en: 'Your role cannot do this.',
  },
  not_found: {
    status: 404,
    zh: '内容不存在，或你无权查看。',
    en: 'This does not exist, or is not yours to see.',
  },
  body_too_large: {
    status: 413,
    zh: `提交的内容超过了 ${bodyKb} KB。`,
    en: `The request is larger than ${bodyKb} KB.`,
  },
  rate_limited: {
    status: 429,
    zh: '每分钟的操作次数已达上限，请稍后再试。',
    en: 'You have reached the limit of requests a minute. Try again shortly.',
  },
  server_error: {
    status: 500,
    zh: '服务出了问题，请稍后重试。',
    en: 'Something went wrong on our side. Try again shortly.',
  },
  unreachable: {
    status: 503,
    zh: '连不上服务，请检查网络后重试。',
    en: 'The service cannot be reached. Check your connection.',
  },
};

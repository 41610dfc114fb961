export default {
  code_too_soon: {
    status: 429,
    zh: '验证码每分钟只能发送一次，请稍后再试。',
    en: 'A code can be sent once a minute. Try again shortly.',
  },
  code_number_limit: {
    status: 429,
    zh: '这个手机号 24 小时内获取验证码的次数已达上限，请稍后再试。',
    en: 'This number has reached its daily limit of codes. Try again later.',
  },
  code_address_limit: {
    status: 429,
    zh: '当前网络 24 小时内获取验证码的次数已达上限，请换个网络或稍后再试。',
    en: 'This network has reached its daily limit of codes. Use another network or try later.',
  },
  code_tries_used: {
    status: 401,
    zh: '验证码输错次数过多，请重新获取。',
    en: 'Too many wrong tries. Ask for a new code.',
  },
  code_not_sent: {
    status: 503,
    zh: '验证码发送失败，请重试。',
    en: 'The code could not be sent. Try again.',
  },
  headers_too_large: {
    status: 413,
    zh: '请求的地址和标头超过了 16 KB。',
    en: 'The address and headers of the request are larger than 16 KB.',
  },
};

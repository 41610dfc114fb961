export default {
  not_signed_in: { status: 401, zh: '请先登录。', en: 'Sign in first.' },
  token_expired: {
    status: 401,
    zh: '登录已过期，请重新登录。',
    en: 'Your sign-in has expired. Sign in again.',
  },
  code_wrong: {
    status: 401,
    zh: '验证码不正确，请检查后重新输入。',
    en: 'That code is not right. Check it and try again.',
  },
  code_expired: {
    status: 401,
    zh: '验证码已失效，请重新获取。',
    en: 'That code has expired. Ask for a new one.',
  },
  privacy_acceptance_required: {
    status: 403,
    zh: '请先阅读并同意最新的个人信息清单。',
    en: 'Read and accept the current personal-information lists first.',
  },
  account_deleted: {
    status: 403,
    zh: '账号已注销，恢复后才能继续使用。',
    en: 'This account is deleted. Restore it to go on.',
  },
  role_locked: {
    status: 409,
    zh: '这个账号已经以当前身份使用，不能再更换身份。',
    en: 'This account is already in use in its role, so the role cannot change.',
  },
};

export default {
  privacy_version_outdated: {
    status: 409,
    zh: '个人信息清单刚刚更新，请阅读最新版本。',
    en: 'The personal-information lists have just changed. Read the current version.',
  },
  restore_expired: {
    status: 409,
    zh: '已超过恢复期限，这个账号不能再恢复。重新登录会创建新账号。',
    en: 'It is too late to restore this account. Signing in again starts a new one.',
  },
};

import { RESTORE_DAYS } from '../../../domain/privacy/lists.js';

const UNTIL_DELETION = {
  zh: `至注销账号后 ${RESTORE_DAYS} 天`,
  en: `Until ${RESTORE_DAYS} days after you delete your account`,
};
const UNTIL_CLEARED = {
  zh: `至你清除，或注销账号后 ${RESTORE_DAYS} 天`,
  en: `Until you clear it, or ${RESTORE_DAYS} days after you delete your account`,
};
const TEXT_UNTIL_DELETION = {
  zh: `内容保存至注销账号后 ${RESTORE_DAYS} 天，之后只留不含身份的记录`,
  en: `Content until ${RESTORE_DAYS} days after you delete your account, then only a nameless record`,
};

const everyone = [
  {
    key: 'account',
    required: true,
    item: { zh: '手机号和身份', en: 'Phone number and role' },
    purpose: { zh: '创建账号，让你能登录', en: 'To create your account and sign you in' },
    trigger: { zh: '登录并选择身份时', en: 'When you sign in and choose a role' },
    retention: UNTIL_DELETION,
  },
  {
    key: 'sign_in',
    required: true,
    item: { zh: '登录记录、验证码和 IP 地址', en: 'Sign-ins, codes and IP address' },
    purpose: {
      zh: '保持登录，防止验证码被滥用',
      en: 'To keep you signed in and stop codes being abused',
    },
    trigger: { zh: '获取验证码和登录时', en: 'When you ask for a code and sign in' },
    retention: {
      zh: '验证码和 IP 地址最多 2 天；登录记录至退出登录，或 90 天未使用',
      en: 'Codes and addresses 2 days at most; a sign-in until you sign out or 90 idle days pass',
    },
  },
  {
    key: 'consent',
    required: true,
    item: { zh: '同意记录', en: 'Your acceptance of these lists' },
    purpose: {
      zh: '记录你在何时同意了哪个版本',
      en: 'To show which version you accepted, and when',
    },
    trigger: { zh: '同意并登录后', en: 'Once you have accepted and signed in' },
    retention: UNTIL_DELETION,
  },
  {
    key: 'position',
    required: false,
    item: { zh: '当前位置（定位权限）', en: 'Current position (location permission)' },
    purpose: {
      zh: '查找附近的职位，或在地图上放置标记',
      en: 'To find jobs nearby, or to place a pin on the map',
    },
    trigger: { zh: '你点击使用定位时', en: 'When you tap to use your location' },
    retention: {
      zh: '服务器用完即弃，除非你把它存为住址或工作地点',
      en: 'Not stored on the server, unless you save it as your home or a workplace',
    },
  },
  {
    key: 'messages',
    required: false,
    item: { zh: '聊天消息、已读和屏蔽状态', en: 'Chat messages, read marks and blocks' },
    purpose: {
      zh: '送达消息，并自动提示其中的收费要求',
      en: 'To deliver messages, and warn automatically of requests for fees',
    },
    trigger: { zh: '聊天时', en: 'When you chat' },
    retention: TEXT_UNTIL_DELETION,
  },
  {
    key: 'device',
    required: false,
    item: { zh: '搜索词、草稿和离线内容', en: 'Search words, drafts and offline copies' },
    purpose: {
      zh: '完成搜索，并在没有信号时保留你的内容',
      en: 'To run your search, and keep your work when there is no signal',
    },
    trigger: { zh: '搜索、填写和浏览时', en: 'When you search, type and browse' },
    retention: {
      zh: '只存在这台设备上，退出登录即清除',
      en: 'Only on this device, until you sign out',
    },
  },
];

const seeker = [
  {
    key: 'wishes',
    required: false,
    item: {
      zh: '求职意向：工种、城市、薪资和福利',
      en: 'Job preferences: categories, city, pay and benefits',
    },
    purpose: {
      zh: '每天为你推荐职位；投递需要工种和城市',
      en: 'To pick jobs for you each day. Applying needs a category and a city',
    },
    trigger: {
      zh: '快速登记或编辑简历时',
      en: 'At quick registration, or when you edit your résumé',
    },
    retention: UNTIL_DELETION,
  },
  {
    key: 'resume',
    required: false,
    item: {
      zh: '简历：姓名、性别、出生年份、经历和自我介绍',
      en: 'Résumé: name, gender, birth year, experience and summary',
    },
    purpose: {
      zh: '投递职位，并按经历推荐职位；投递只需要其中的姓名',
      en: 'To apply, and to match picks to your experience. Of these, applying needs only the name',
    },
    trigger: { zh: '填写或刷新简历时', en: 'When you fill in or refresh your résumé' },
    retention: UNTIL_CLEARED,
  },
  {
    key: 'home',
    required: false,
    item: { zh: '住址位置和常用地铁站', en: 'Home location and metro station' },
    purpose: {
      zh: '计算职位离你多远；不会提供给企业',
      en: 'To work out how far jobs are. Employers never get it',
    },
    trigger: { zh: '你设置住址或地铁站时', en: 'When you set a home or a station' },
    retention: UNTIL_CLEARED,
  },
  {
    key: 'applications',
    required: false,
    item: { zh: '投递记录和当时的简历', en: 'Applications, with the résumé as sent' },
    purpose: {
      zh: '把简历交给企业，并让你查看进展',
      en: 'To reach the employer and show you progress',
    },
    trigger: { zh: '投递简历时', en: 'When you send your résumé' },
    retention: TEXT_UNTIL_DELETION,
  },
  {
    key: 'saved_jobs',
    required: false,
    item: { zh: '收藏的职位', en: 'Saved jobs' },
    purpose: { zh: '方便你再次找到它们', en: 'So that you can find them again' },
    trigger: { zh: '收藏职位时', en: 'When you save a job' },
    retention: UNTIL_CLEARED,
  },
  {
    key: 'reports',
    required: false,
    item: { zh: '举报内容和随附的聊天', en: 'Reports, and the chat sent with them' },
    purpose: {
      zh: '供审核员查处虚假和收费职位；企业不会知道是谁举报',
      en: 'For reviewers to act on fake or fee-charging jobs. The employer never learns who reported',
    },
    trigger: { zh: '举报职位或聊天时', en: 'When you report a job or a chat' },
    retention: TEXT_UNTIL_DELETION,
  },
  {
    key: 'disclosures',
    required: false,
    item: { zh: '哪些企业获得了你的信息', en: 'Which companies got your data' },
    purpose: { zh: '让你随时可以核对', en: 'So that you can check at any time' },
    trigger: {
      zh: '企业获得你的简历、姓名或手机号时',
      en: 'When a company gets your résumé, name or number',
    },
    retention: UNTIL_DELETION,
  },
  {
    key: 'notifications',
    required: false,
    item: { zh: '提醒记录（通知权限）', en: 'Reminders (notification permission)' },
    purpose: { zh: '每天 9 点提醒你查看推荐', en: 'To tell you of your picks at 09:00' },
    trigger: { zh: '你允许通知后', en: 'Once you allow notifications' },
    retention: UNTIL_DELETION,
  },
];

const employer = [
  {
    key: 'company',
    required: true,
    item: {
      zh: '企业名称、信用代码、地址、你的职务和审核结果',
      en: 'Company name, credit code, address, your position and review results',
    },
    purpose: {
      zh: '由审核员核验企业，挡住虚假招聘和中介',
      en: 'For reviewers to verify the company, keeping out fakes and agencies',
    },
    trigger: { zh: '提交企业资料时', en: 'When you submit your company' },
    retention: {
      zh: `至注销账号后 ${RESTORE_DAYS} 天；被停用企业的信用代码和停用原因继续保留`,
      en: `${UNTIL_DELETION.en}. A suspended company's code and the reason stay`,
    },
  },
  {
    key: 'licence',
    required: true,
    item: {
      zh: '营业执照照片（相机、相册权限）',
      en: 'Business licence photo (camera and photo permissions)',
    },
    purpose: {
      zh: '核验企业；只有你和审核员能看，拍摄位置会被去除',
      en: 'To verify the company. Only you and reviewers see it, and its location tag is removed',
    },
    trigger: { zh: '拍摄或选择照片时', en: 'When you take or choose the photo' },
    retention: {
      zh: `至注销账号后 ${RESTORE_DAYS} 天；未使用的照片 24 小时后删除`,
      en: `${UNTIL_DELETION.en}. An unused photo goes after 24 hours`,
    },
  },
  {
    key: 'jobs',
    required: false,
    item: { zh: '发布的职位和工作地点', en: 'Job posts and workplaces' },
    purpose: { zh: '审核后展示给求职者', en: 'To show them to seekers once reviewed' },
    trigger: { zh: '保存职位时', en: 'When you save a job post' },
    retention: TEXT_UNTIL_DELETION,
  },
];

const reviewer = [
  {
    key: 'decisions',
    required: true,
    item: { zh: '你做出的审核决定', en: 'The decisions that you make' },
    purpose: { zh: '让每个决定都可以追查', en: 'So that every decision can be traced' },
    trigger: { zh: '审核、停用或下架时', en: 'When you review, suspend or take down' },
    retention: {
      zh: `长期保存；注销账号 ${RESTORE_DAYS} 天后不再关联你的手机号`,
      en: `Kept. ${RESTORE_DAYS} days after you delete your account they no longer lead to your number`,
    },
  },
];

export const collected = Object.entries({ everyone, seeker, employer, reviewer }).flatMap(
  ([audience, rows]) => rows.map((row) => ({ ...row, audience })),
);

const IN_THE_APP = { zh: '在本应用内展示', en: 'Shown inside this app' };

export const shared = [
  {
    key: 'employer_applied',
    recipient: { zh: '你投递的企业', en: 'Employers that you apply to' },
    data: {
      zh: '简历和求职意向，不含手机号、住址和地铁站',
      en: 'Your résumé and job preferences, without your number, home or station',
    },
    purpose: { zh: '评估你的投递', en: 'To consider your application' },
    how: IN_THE_APP,
    when: { zh: '投递简历时', en: 'When you send your résumé' },
  },
  {
    key: 'employer_talent',
    recipient: { zh: '正在找人的已认证企业', en: 'Verified employers looking for staff' },
    data: {
      zh: '不含姓名的求职概要；打开后可见简历，不含手机号、住址和地铁站',
      en: 'A nameless outline, and once opened your résumé, without your number, home or station',
    },
    purpose: { zh: '让企业主动联系你', en: 'So that they can write to you first' },
    how: IN_THE_APP,
    when: {
      zh: '仅在你打开“让企业找到我”后，默认关闭',
      en: 'Only while you have “Let employers find me” on. It starts off',
    },
  },
  {
    key: 'employer_chat',
    recipient: { zh: '与你聊天的企业', en: 'Employers that you chat with' },
    data: {
      zh: '姓名、消息和已读状态；手机号只在你主动分享时提供',
      en: 'Your name, messages and read marks. Your number only if you share it',
    },
    purpose: { zh: '沟通职位', en: 'To discuss the job' },
    how: IN_THE_APP,
    when: { zh: '从你发出第一条消息起', en: 'From your first message' },
  },
  {
    key: 'seekers',
    recipient: { zh: '求职者（如果你是招聘方）', en: 'Job seekers, if you are an employer' },
    data: {
      zh: '审核通过的企业名称、地址、你的职务和职位，以及你发给对方的消息',
      en: 'The approved company name, address, your position and posts, and your messages to them',
    },
    purpose: { zh: '招聘', en: 'To recruit' },
    how: IN_THE_APP,
    when: { zh: '职位上线后和聊天时', en: 'Once a job is live, and when you chat' },
  },
  {
    key: 'sms_gateway',
    recipient: { zh: '运营方的短信服务商', en: "The operator's SMS gateway" },
    data: { zh: '手机号和验证码', en: 'Your phone number and the sign-in code' },
    purpose: { zh: '发送登录验证码', en: 'To send you the code' },
    how: { zh: '由服务器发送', en: 'Sent by the server' },
    when: { zh: '获取验证码时', en: 'When you ask for a code' },
  },
  {
    key: 'map_provider',
    recipient: {
      zh: '手机的地图和定位服务商（苹果、谷歌或手机厂商）',
      en: "Your phone's map and location provider (Apple, Google or the maker)",
    },
    data: {
      zh: '地图显示的区域、IP 地址，以及定位时的位置',
      en: 'The area that a map shows, your IP address, and your position if you locate',
    },
    purpose: { zh: '绘制地图和定位', en: 'To draw the map and find your position' },
    how: { zh: '由手机直接请求', en: 'Requested directly by your phone' },
    when: { zh: '显示地图或使用定位时', en: 'When a map is shown or you use your location' },
  },
];

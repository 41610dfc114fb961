export default {
  welcome: {
    tagline: '家门口的好工作，企业直招，没有中介',
    verified: '每家企业的营业执照都经人工审核',
    free: '找工作不花钱，不经过中间人',
    chat: '一键投简历，直接和 HR 聊',
    start: '手机号登录 / 注册',
  },
  phone: {
    title: '登录',
    text: '我们会发送短信验证码，新号码将自动注册。',
    label: '手机号',
    placeholder: '请输入 11 位手机号',
    send: '获取验证码',
  },
  code: {
    title: '输入验证码',
    text: '请输入 %{phone} 的 6 位验证码。',
    label: '验证码',
    submit: '登录',
    resend: '重新获取验证码',
    resendIn: '%{seconds} 秒后可重新获取',
  },
  role: {
    title: '选择身份',
    text: '填写资料之前，可以在“我的”里更换。',
    seeker: { title: '我要找工作', text: '每天推荐合适的工作，一键投递' },
    employer: { title: '我要招人', text: '认证企业后发布职位' },
    otherNumber: '换一个手机号',
  },
  demo: {
    title: '或使用演示账号',
    seeker: '演示求职者',
    employer: '演示招聘方',
    reviewer: '演示审核员',
    code: '演示模式不发送短信，验证码是 %{code}。',
  },
};

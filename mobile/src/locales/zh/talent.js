export default {
  title: '找人才',
  one: '人才简历',
  allCities: '全部城市',
  category: '工种',
  allWork: '全部',
  anyWork: '工种不限',
  order: '按刷新时间排序',
  clear: '清除筛选',
  empty: {
    title: '暂时没有找到人',
    text: '这里只显示愿意公开简历的求职者，过些时候再来看看。',
  },
  chat: '发起沟通',
  chooseJob: '想聊哪个职位？',
  needsLiveJob: '沟通需要一个招聘中的职位，请先发布。',
  disclosed: '对方可以看到你的企业查看过这份简历。',
};

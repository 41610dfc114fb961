export default {
  subscription_required: {
    status: 409,
    zh: '请先选择想找的工作和城市。',
    en: 'Choose your job categories and city first.',
  },
  place_not_found: {
    status: 404,
    zh: '没有找到这个地铁站、线路或地标，请重新选择。',
    en: 'That station, line or landmark is not known. Choose another.',
  },
};

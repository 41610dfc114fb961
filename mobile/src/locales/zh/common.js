export default {
  appName: '城市直招',
  back: '返回',
  cancel: '取消',
  close: '关闭',
  confirm: '确定',
  done: '完成',
  edit: '编辑',
  retry: '重试',
  save: '保存',
};

export default {
 "version": "版本",
 "operator": "运营方",
 "contact": "联系方式",
 "demoOperator": "本演示的运行者",
 "demoContact": "演示环境，未提供",
 "accepted": "同意时间",
 "required": "必需",
 "optional": "可选",
 "optionalNote": "标为“可选”的信息，只在你使用相应功能时收集。",
 "tapRow": "点按任意一项，查看我们保存了你的哪些信息。",
 "lists": {
  "collected": "个人信息收集清单",
  "shared": "第三方信息共享清单"
 },
 "tiles": {
  "collected": "收集的信息",
  "shared": "共享的对象"
 },
 "audiences": {
  "everyone": "所有用户",
  "seeker": "求职者",
  "employer": "招聘方",
  "reviewer": "审核员"
 },
 "columns": {
  "item": "信息",
  "purpose": "用途",
  "trigger": "时机",
  "retention": "保存",
  "recipient": "接收方",
  "data": "内容",
  "how": "方式",
  "when": "时机",
  "required": "是否必需",
  "audience": "适用对象"
 },
 "consent": {
  "title": "你的信息，你做主",
  "text": "下面列出我们收集哪些信息、提供给谁。你同意之前，我们不收集任何信息。",
  "updateTitle": "个人信息清单已更新",
  "updateText": "请查看变动的内容。同意后即可接着刚才的操作。",
  "promises": {
   "phone": "除非你主动分享，企业看不到你的手机号。",
   "resume": "简历只给你投递的企业，除非你允许企业找到你。",
   "location": "只在你点击时使用定位，不授权也能找工作。",
   "control": "你可以随时查看、导出或删除自己的信息。"
  },
  "agree": "同意并继续",
  "decline": "不同意",
  "recording": "正在保存你的同意记录"
 },
 "changes": {
  "title": "与 %{version} 版相比的变动",
  "none": "没有新增、修改或删除任何一项。",
  "added": "新增",
  "changed": "修改",
  "removed": "删除"
 },
 "declined": {
  "title": "你还没有同意",
  "withoutAccount": "我们没有收集任何信息。创建账号至少需要手机号，所以同意后才能继续使用。你也可以直接关闭应用。",
  "withAccount": "你的账号保持原样，但同意后才能继续使用。你仍然可以导出信息、注销账号或退出登录。",
  "readAgain": "重新查看清单"
 },
 "earlier": {
  "title": "历史版本",
  "notice": "这是历史版本，当前版本为 %{version}。"
 },
 "choices": {
  "title": "你的选择",
  "visibleHint": "已认证的企业可以查看你的简历",
  "personalised": "个性化推荐",
  "personalisedHint": "关闭后，推荐你所在城市的最新职位",
  "clearHome": "清除住址和地铁站",
  "noHome": "没有保存住址",
  "clearHomeQuestion": "清除住址和地铁站？",
  "clearHomeEffect": "每日推荐将不再优先考虑离你近的职位。"
 },
 "export": {
  "label": "导出我的信息",
  "hint": "我们保存的全部信息，JSON 文件",
  "failed": "文件保存失败，请检查存储空间后重试。"
 },
 "disclosures": {
  "title": "获得过你信息的企业",
  "all": "查看全部",
  "none": "还没有企业获得你的信息",
  "noneText": "企业每次获得你的简历、姓名或手机号，都会记录在这里。",
  "got": {
   "application": "简历：你投递了职位",
   "talent_profile": "简历：对方在人才搜索中查看",
   "first_message": "姓名：你发出了第一条消息",
   "shared_phone": "手机号：你在聊天中分享"
  }
 },
 "myData": {
  "title": "我的信息",
  "notCollected": "未收集",
  "notCollectedText": "这一项没有保存你的任何信息。",
  "notStored": "服务器不保存",
  "notStoredText": "本应用的服务器不保存这一项信息。",
  "more": "这里显示其中 %{number} 条，导出文件包含全部。",
  "change": "修改或清除",
  "pair": "%{label}：%{value}"
 },
 "deletion": {
  "stages": {
   "now": "立即",
   "meanwhile": "%{days} 天内",
   "after": "%{days} 天后"
  },
  "seeker": {
   "now": "隐藏你的简历和聊天中的姓名，撤回进行中的投递，所有设备退出登录。",
   "meanwhile": "重新登录即可恢复账号，但已撤回的投递不会恢复。",
   "after": "永久删除你的手机号、简历、求职意向、收藏、举报说明和消息内容。"
  },
  "employer": {
   "now": "关闭全部职位，聊天变为只读，所有设备退出登录。",
   "meanwhile": "重新登录即可恢复账号，但已关闭的职位不会恢复。",
   "after": "永久删除你的手机号、企业资料、执照照片，以及职位和消息的内容。信用代码随之释放，被停用的企业除外。"
  },
  "other": {
   "now": "所有设备退出登录。",
   "meanwhile": "重新登录即可恢复账号。",
   "after": "永久删除你的手机号。审核记录（如有）会保留，但不再关联你。"
  },
  "before": "注销之前",
  "start": "注销我的账号",
  "question": "确定注销账号？",
  "effect": "账号会立即隐藏，%{days} 天后永久删除。在此之前，重新登录即可恢复。",
  "confirm": "注销",
  "done": "账号已注销"
 },
 "restore": {
  "title": "恢复账号",
  "deleted": "这个账号已注销",
  "text": "%{until} 之前可以恢复，之后将永久删除。已撤回的投递和已关闭的职位不会恢复。",
  "action": "恢复我的账号",
  "done": "账号已恢复"
 },
 "groups": {
  "account": "你的账号",
  "sessions": "已登录的设备",
  "acceptances": "你同意过的版本",
  "messages": "你发出的消息",
  "seekerConversations": "你的聊天",
  "employerConversations": "你的聊天",
  "decisions": "你的审核决定",
  "wishes": "你的求职意向",
  "resume": "你的简历",
  "home": "你的住址",
  "digest": "每日提醒",
  "pushToken": "通知",
  "applications": "你的投递",
  "savedJobs": "你收藏的职位",
  "reports": "你的举报",
  "company": "你的企业",
  "reviewResults": "审核结果",
  "licencePhotos": "你上传的照片",
  "jobs": "你发布的职位"
 },
 "fields": {
  "acceptedAt": "同意时间",
  "action": "决定",
  "address": "地址",
  "at": "时间",
  "birthYear": "出生年份",
  "categories": "工种",
  "category": "工种",
  "city": "城市",
  "company": "企业",
  "contactRole": "你的职务",
  "createdAt": "创建时间",
  "creditCode": "信用代码",
  "description": "工作内容",
  "district": "区县",
  "employerBlocked": "已屏蔽",
  "experience": "工作经历",
  "expiresAt": "闲置到期",
  "gender": "性别",
  "headcount": "招聘人数",
  "homeLat": "纬度",
  "homeLng": "经度",
  "lastDigestAt": "上次提醒",
  "lastMessageAt": "最近联系",
  "lat": "纬度",
  "lng": "经度",
  "name": "姓名/名称",
  "needsHousing": "需要住宿",
  "note": "说明",
  "payMax": "最高薪资",
  "payMin": "最低薪资",
  "payUnit": "计薪单位",
  "personalisedPicks": "个性化推荐",
  "phone": "手机号",
  "pushToken": "通知标识",
  "reason": "原因",
  "refreshedAt": "刷新时间",
  "rejectReason": "驳回原因",
  "requirements": "任职要求",
  "resumeSnapshot": "投递的简历",
  "role": "身份",
  "savedAt": "收藏时间",
  "seekerBlocked": "已屏蔽",
  "sentAt": "发送时间",
  "station": "地铁站",
  "status": "状态",
  "submittedAt": "提交时间",
  "summary": "自我介绍",
  "suspendReason": "停用原因",
  "tags": "福利",
  "text": "内容",
  "title": "职位",
  "verifiedAt": "认证时间",
  "version": "版本",
  "visibleToEmployers": "对企业可见"
 },
 "values": {
  "yes": "是",
  "no": "否",
  "payUnit": {
   "month": "月",
   "day": "天",
   "hour": "小时"
  },
  "companyStatus": {
   "pending": "审核中",
   "verified": "已认证",
   "rejected": "未通过",
   "suspended": "已停用"
  },
  "reportStatus": {
   "open": "待处理",
   "actioned": "职位已下架",
   "dismissed": "未采纳"
  },
  "reportReason": {
   "fake": "虚假职位",
   "fee_charged": "收取费用",
   "agency": "中介",
   "other": "其他"
  },
  "action": {
   "company_approve": "企业通过",
   "company_reject": "企业驳回",
   "company_suspend": "企业停用",
   "company_reinstate": "企业恢复",
   "company_release": "释放信用代码",
   "job_approve": "职位通过",
   "job_reject": "职位驳回",
   "report_takedown": "职位下架",
   "report_dismiss": "举报未采纳"
  }
 }
};

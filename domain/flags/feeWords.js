import { anyOf } from './reading.js';

// Fee words are matched against letters alone, so the English ones have no spaces.
export const PURPOSES =
  anyOf(`培训 中介 介绍 报名 注册 登记 入职 上岗 体检 服装 工服 工装 工衣 制服 工作服 厂服 工牌 厂牌
  胸牌 胸卡 工卡 门禁卡 工本 办证 证件 健康证 考证 资料 材料 教材 建档 档案 办卡 制卡 开卡 面试 考试 试岗 试工
  入会 加盟 装备 被褥 进厂 入厂 安置 激活 实训 拜师 照相 名额 占位 职介 peixun zhongjie`);
export const ENGLISH_PURPOSES =
  anyOf(`training agency agent uniform medical registration application
  placement recruitment recruiting joining signup onboarding admin administration administrative
  processing membership entry enrolment enrollment equipment badge course introduction interview
  exam examination check checkup upfront broker brokerage`);

/** Words that name a charge on a worker wherever they stand. */
export const ALWAYS_A_FEE =
  anyOf(`${PURPOSES}(?:的?费用|服务费|费|fei) [押压]金(?!额|融) 押jin ya金 yajin 保证金 诚意金
  风险金 抵押款 担保金 履约金 意向金 培训贷 (?:车辆?|电瓶|电池|设备)(?:租金|租赁费) 租车费
  ${ENGLISH_PURPOSES}(?:fee|charge)s? (?:placement|agency)commission deposits?
  (?:surety|cash|security)bond cautionmoney`);

/** Things that a worker may be made to pay for. They are a fee only where payment is asked. */
export const GOODS =
  anyOf(`体检 培训 工作服 工服 工装 工衣 制服 厂服 服装 工牌 厂牌 健康证 上岗证 保安证 装备 头盔
  餐箱 被褥 教材 办卡 办证 课程 公司的?产品 uniforms? training medical(?:exam|checkup|check)? healthcheck equipment
  starterkit`);

/** Any other talk of money, which is a fee only where the worker is asked to pay it. */
export const MONEY = anyOf(
  '费用? 定金 订金 违约金 保障金 钱 金(?![额融牌属]) 成本 fees? charges? costs? payments? money tuition',
);

export const SUM = anyOf(
  '[¥$]?\\d{1,7}[万千百]? [一二两三四五六七八九十百千万壹贰叁肆伍陆柒捌玖拾佰仟]{1,6}',
);

/** Paying a sum, whatever it is called: 先交300元, "pay ¥200". */
export const PAYING_A_SUM =
  anyOf(`(?:[交缴]纳?|预付|先付|需付|充值|转账|转我|转|垫付|自带|自备|收取|先收|支付|押)${SUM}(?:元|块|rmb)
  (?:先[付转]|[交缴]纳?|充值|转我|给我转|押)(?:\\d{3,5}|[一二两三五][千百])
  [交缴]费 垫资 垫付货款 [押压][一半1]个?月的?工资 钱[转打发]给?我 带上?${SUM}[元块] 发个?\\d{0,4}元?红包给我
  (?:transfer|send)(?:us|me)?(?:the)?money (?:hires|you|staff|applicants)(?:are|willbe)charged
  (?:pay|transfer|send|bring)(?:us|me)?(?:[¥$]\\d{1,7}|(?:rmb|cny)\\d{1,7}|\\d{1,7}(?:yuan|rmb|cny))`);

/** A sum taken from wages, whatever for: 首月工资扣200. */
export const DOCKING_A_SUM = anyOf(
  `工资[里中]?扣除?(?:\\d{2,5}|[一二两三五][千百]) \\d{2,5}[元块]?[从在](?:首月|每月|当月)?工资[里中]?扣`,
);

const beforeFee = (words) => new RegExp(`${anyOf(words)}$`);

/** What comes before 费 in other words, in wages and allowances, and in what customers pay. */
export const NOT_A_FEE =
  beforeFee(`免 消 浪 经 话 路 车 油 电 水 气 网 餐 运 邮 税 稿 小 计 (?:^|[^手])续 欠 公 资 加班 高温
  过节 节日 差旅 交通 通讯 课时 劳务 辛苦 配送 快递 跑腿 社保 保 取暖 降温 补贴 补助 手工 提成 奖励 夜班 值班 误工
  出勤 全勤 工时 计件 派件 派 宵夜 夜宵 福利 活动 旅游 团建 生日`);

/** Board and lodging cost money in honest jobs too. They count only if due before any wage. */
export const LIVING_COST = beforeFee('生活 伙食 宿 宿舍 房 床位');

/** What comes before 金 in pay, insurance and other words. */
export const NOT_A_SURETY = beforeFee(
  '奖 积 佣 现 资 薪 老 基 黄 五 礼 一 二 钣 合 酬 租 险 保 全勤 慰问',
);

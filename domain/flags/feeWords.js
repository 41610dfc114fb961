import { anyOf } from './reading.js';

// Fee words are matched against letters alone, so the English ones have no spaces.
const PURPOSES =
  anyOf(`培训 中介 介绍 报名 注册 登记 入职 上岗 体检 服装 工服 工装 工衣 制服 工作服 厂服 工牌 厂牌
  胸牌 胸卡 工卡 门禁卡 工本 办证 证件 健康证 考证 资料 教材 建档 档案 押 办卡 制卡 开卡 面试 考试 考核
  试岗 试工 入会 入会会 加盟 装备 被褥 行李 床位 进厂 入厂 安置 推荐 内推 保密 激活 认证 实训 拜师 照相 名额 占位`);
const ENGLISH_PURPOSES = anyOf(`training agency agent uniform medical registration application
  placement recruitment recruiting joining signup onboarding admin administration administrative
  processing membership entry enrolment enrollment equipment badge course introduction interview
  medicalexam medicalcheck healthcheck backgroundcheck upfront`);

/** Words that name a charge on a worker wherever they stand. */
export const ALWAYS_A_FEE =
  anyOf(`${PURPOSES}费用? [押压]金 保证金 保障金 诚意金 风险金 抵押款 担保金 履约金 意向金
  保証金 yajin 培训贷 ${ENGLISH_PURPOSES}(?:fee|charge)s? deposits? suretybond cashbond cautionmoney`);

/** Things that a worker may be made to pay for; they are a fee only where payment is asked. */
export const GOODS =
  anyOf(`体检 培训 工作服 工服 工装 工衣 制服 厂服 服装 工牌 厂牌 健康证 上岗证 保安证 装备 头盔
  餐箱 被褥 教材 办卡 办证 uniforms? training medical(?:exam|check|checkup)? healthcheck equipment starterkit`);

/** Any other talk of money, which is a fee only where the worker is asked to pay. */
export const MONEY = anyOf(`费用? 定金 订金 违约金 钱 fees? charges? costs? payments? money`);

/** Paying a sum, whatever it is called: 先交300元, "pay ¥200". */
export const SUM =
  '(?:[¥$]|rmb|cny)?(?:\\d{1,7}[万千百]?|[一二两三四五六七八九十百千万壹贰叁肆伍陆柒捌玖拾佰仟]{1,6})';
export const PAYING_A_SUM =
  anyOf(`(?:交|缴|缴纳|交纳|预付|预存|先付|充值|转账|转|垫付|自带|自备|收取|先收|支付)${SUM}(?:元|块|rmb)
  (?:pay|transfer|send)(?:us)?(?:[¥$]\\d{1,7}|(?:rmb|cny)\\d{1,7}|\\d{1,7}(?:yuan|rmb|cny))`);

/** What comes before 费 in wages, allowances, living costs and what customers pay. */
export const NOT_A_FEE = new RegExp(
  `${anyOf(`免 消 浪 花 经 话 路 车 油 电 水 气 网 餐 运 邮 税 稿 小 计 续 欠 公 资 加班 高温 过节 节日 差旅 交通 通讯
    生活 伙食 住宿 宿 房 课时 劳务 辛苦 配送 快递 跑腿 停车 社保 保险 保 取暖 降温 补贴 手工 提成 奖励 夜班 值班 误工`)}$`,
);

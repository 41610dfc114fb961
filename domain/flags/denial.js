import { anyOf } from './reading.js';

// A denial counts only if nothing but these words lies between it and what it denies. So
// 不收取求职者任何押金 is one, while 不退押金 and "无需经验 押金500" are not.
const NEGATION = anyOf('不 无 没 未 非 免 勿 别 零 拒绝 杜绝 严禁 禁止 谢绝 (?:^|[^0-9])0');
const BETWEEN =
  anyOf(`会 再 用 需 须 要 必 是 得 有 含 设 存在 涉及 产生 通过 经过 经 向 找 跟 对 以 为
  收 取 交 缴 纳 支 付 扣 除 押 压 花 出 掏 去 承担 负担 索 求 乱 另 行 额外 强制 提前 预先 事先 变相 准 允许
  任何 一切 各种 各类 所有 其他 其它 其余 所谓 相关 形式 方式 让 面试者 理由 名义 名目 隐形 隐藏 不合理 的 一分 一毛 分文 钱 元
  求职者 应聘者 求职 应聘 面试 人员 员工 工人 新人 学员 个人 本人 自己 自行 您 你 们 大家 入职 岗前 招聘 宿舍
  住宿 服装 工服 车辆 装备 工作 黑 第三方 劳务`);
const CHINESE = new RegExp(`${NEGATION}${BETWEEN}{0,10}$`);
// "不得不交" and "不是不收" affirm; 难免 and 不免 waive nothing.
const DOUBLED = new RegExp(
  `(?:不得不|不能不|不是不|并非不|不是没|不免|不能免|不可免|难免)${BETWEEN}{0,10}$`,
);

const ENGLISH_NEGATION =
  anyOf(`no not never without zero non free\\sof free\\sfrom (?:do|does|wo|ca)n\\st
  dont doesnt wont nor`);
const ENGLISH_BETWEEN =
  anyOf(`a an the any ever be been is are will have has need needs needed required
  require requires to charge charges charged pay paying ask asked for collect take you your our of from
  applicants candidates staff workers hidden extra other upfront up front additional kind kinds sort
  security cash through via with use using`);
const ENGLISH = new RegExp(`\\b${ENGLISH_NEGATION}(?: ${ENGLISH_BETWEEN}){0,8} $`);

/** Whether the words just before something deny it. */
export const deniesNext = (before) =>
  (CHINESE.test(before) && !DOUBLED.test(before)) || ENGLISH.test(before);

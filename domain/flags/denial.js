import { ENGLISH_PURPOSES, PURPOSES } from './feeWords.js';
import { anyOf } from './reading.js';

// A denial counts only if nothing but the words below lies between it and what it denies. So
// 不收取求职者任何押金 is one, while 不退押金 and "无需经验 押金500" are not.
const NEGATION = anyOf('不 无 没 未 非 免 勿 别 零 拒绝 杜绝 严禁 禁止 谢绝 (?:^|[^0-9])0');
const FILLER =
  anyOf(`会 再 用 需 须 要 必 是 得 有 含 设 存在 涉及 产生 通过 经 过 乱 另 行 额外 强制 提前
  预先 事先 变相 准 允许 任何 一切 各种 各类 所有 其他 其它 其余 所谓 相关 形式 名目 隐形 隐藏 不合理 的
  一分 一毛 分文 钱 元 黑 第三方 劳务`);
const CHARGING = anyOf('收 取 交 缴 纳 支 付 扣 除 押 压 花 出 掏 去 承担 负担 索 求');
// These may stand there only beside a verb of charging, or "无需面试 押金500" would be a denial.
const PARTY =
  anyOf(`向 找 跟 对 以 为 让 方式 理由 名义 求职者? 应聘者? 面试者 人员 员工 工人 新人 学员 个人
  本人 自己 自行 您 你 们 大家 岗前 招聘 住宿 及 和 或 等 ${PURPOSES}`);
const DEPOSIT_FOR = anyOf('宿舍 住宿 服装 工服 车辆 装备');
const SCOPE = `(?:${FILLER}{0,6}${DEPOSIT_FOR}?|(?:${FILLER}|${PARTY}){0,8}${CHARGING}(?:${FILLER}|${PARTY}|${CHARGING}){0,10})$`;

const CHINESE = new RegExp(NEGATION + SCOPE);
// Two negations affirm, and 不免 waives nothing.
const DOUBLED = new RegExp(`(?:(?:不得|不能|不是|并非)[不没无]|(?:不[能可]?|难)免)${SCOPE}`);

const ENGLISH_NEGATION = anyOf(`no not never without zero non free\\sof free\\sfrom
  (?:do|does|wo|ca)n\\st dont doesnt wont nor`);
const ENGLISH_FILLER = anyOf(`a an the any ever be been is are will have has need needs needed
  required require requires to charge charges charged pay paying ask asked for collect take you your
  our of from applicants candidates staff workers hidden extra other upfront up front additional
  kind kinds sort security cash through via with use using`);
const ENGLISH_LIST = `(?:(?:[ ,]${ENGLISH_PURPOSES}){1,4} (?:or|and))?`;
const ENGLISH = new RegExp(`\\b${ENGLISH_NEGATION}(?: ${ENGLISH_FILLER}){0,8}${ENGLISH_LIST} $`);

/** Whether the words just before something deny it. */
export const deniesNext = (before) =>
  (CHINESE.test(before) && !DOUBLED.test(before)) || ENGLISH.test(before);

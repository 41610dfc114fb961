import { deniesNext } from './denial.js';
import { ALWAYS_A_FEE, GOODS, MONEY, NOT_A_FEE, PAYING_A_SUM, SUM } from './feeWords.js';
import { anyOf } from './reading.js';

const MENTION = new RegExp([ALWAYS_A_FEE, PAYING_A_SUM, GOODS, MONEY].join('|'), 'g');
const whole = (pattern) => new RegExp(`^${pattern}$`);
const [IS_FEE, IS_PAYMENT, IS_GOODS] = [ALWAYS_A_FEE, PAYING_A_SUM, GOODS].map(whole);

const ending = (patterns) => new RegExp(`${anyOf(patterns)}$`);
const opening = (patterns) => new RegExp(`^${anyOf(patterns)}`);

const EMPLOYER = anyOf(
  '公司 企业 单位 工厂 厂方 厂里 本厂 我司 我们 我方 酒店 门店 店里 老板 雇主 站点 平台',
);
const SELF = anyOf(`自理 自付 自费 自负 自担 自出 自掏 自缴 自购 自行(?:承担|支付|购买|解决|负担)
  (?:个人|本人|员工|自己|求职者|应聘者|学员|你|您)(?:先行|先|自行|全额)?(?:承担|支付|负担|出|掏|付|买|购买)`);
const FROM_WAGES = '(?:从|在|于)[^,]{0,6}(?:工资|薪资|薪水|薪酬|提成)[^,]{0,4}扣|工资[里中]?扣';

// What follows a mention.
const PRICE =
  opening(`(?:费用?|为|是|共|计|约|需要?|须|只[需要]?|仅需?|每[人套月位]|一?共|大概|收取?|交|缴纳?){0,3}(?:[¥$]\\d|(?!0)${SUM}(?:元|块|rmb|\\syuan|\\srmb))
  (?:\\s(?:of|is|are|costs?|only|just|about)){0,3}\\s?(?:[¥$]|rmb\\s?|cny\\s?)[1-9] (?:\\s(?:of|is|are|costs?))?\\s[1-9]\\d*\\s?(?:yuan|rmb|cny)`);
const BARE_PRICE = opening('[1-9]\\d{1,5}(?![\\d岁人名]) [1-9一二两三五][万千百]');
const WORKER_PAYS =
  opening(`(?:费用?|的|等|均|都|需要?|须|要|请|先|由|得|全部|一律){0,4}${SELF} [^,]{0,8},?(?:${FROM_WAGES})
  [^,不无免]{0,4}(?:另[收付交算计]|照收|除外|必须交|要交|需缴|需交) ,?[^,]{0,4}不(?:予|能|可)?(?:报销|退)
  [^,]{0,30}\\b(?:deducted|(?:own|your)\\s(?:expense|cost)|by\\s(?:you|the\\s(?:applicant|employee|worker|candidate))\\b|not\\s(?:covered|reimbursed|waived))`);
const RETURNED = opening(
  '[^,]{0,6},?[^,]{0,10}(?:退还|退回|返还|可退|退款|全退) [^,]{0,30}\\b(?:refund|returned)',
);
const REQUIRED = opening(
  '(?:\\s(?:is|are|will|be))*\\s(?:required|applies|apply|payable|due|charged)\\b',
);
const WAIVED =
  opening(`,?(?:用|费用|的|等|均|都|全部|全|一律|一概|全额|统一|由|是|为|可以?|我们){0,4}(?:免(?!费退|息)|不收|不用|不需|不要|无需|无须|没有|无(?:,|$)|[0零]元|0(?:,|$)|分文不|一分不|减免|${EMPLOYER}[^,不]{0,4}(?:承担|支付|负担|负责|出|包|付|买单|提供))
  (?:\\s(?:is|are|will|be|fully|all)){0,4}\\s(?:waived|free|none|covered|provided|not\\s(?:required|charged|needed)|never\\scharged|on\\sus|(?:paid|borne)\\s(?:for\\s)?by\\s(?:us|the\\s(?:company|employer|hotel|factory)|(?:company|employer)))\\b`);
const REIMBURSED = opening('[^,]{0,8},?[^,不]{0,10}报销 [^,]{0,30}\\breimbursed');
const ONLY_IF_PAID = opening(
  '(?:的|者|就|则|将|是)?,?(?:不能|不得|无法|不予|不安排|不可以|没法)(?:上岗|入职|录用|办理|面试|安排|报名|进厂|上班)',
);
const NOT_ABOUT_THE_WORKER = opening(
  '补贴 补助 津贴 预算 收缴 催缴 结算 核算 登记 台账 管理 审核 统计',
);

// What comes before one.
const ASKED =
  ending(`(?:需要?|须|必须|要|请|先|得|每月|每人|入职[前时后]?|上岗前|面试[前时]|报到时|一次性|统一|仅|只)(?:先|另|再|自行|提前)?(?:交|缴|付|支付|收|扣|承担|转)[^,]{0,10}
  (?:缴纳|交纳|预交|预缴|自备|自带|扣除|扣取)(?![^,]*(?:社保|五险|公积金|保险))[^,]{0,8} (?:${FROM_WAGES})[^,]{0,8}
  \\b(?:(?:must|to|you|please|should|applicants|will)\\spay|we\\s(?:charge|deduct|collect))\\s(?:[^\\s,]+\\s){0,4}`);
const BOUGHT =
  ending(`${SELF}(?:购买|办理|买|做|参加)? (?:需要?|须|必须|先)(?:购买|买|花钱)[^,]{0,4} (?:付费|收费|有偿)
  \\b(?:buy|purchase|pay\\sfor)\\s(?:(?:a|an|the|your|own|our)\\s){0,2}`);
const COVERED =
  ending(`(?:${EMPLOYER}[^,不]{0,4}(?:承担|支付|负担|包|出)|(?:^|[^不])报销)[^,]{0,8} 免费(?:提供|发放)? 包
  \\b(?:(?:we|company|employer)\\s(?:will\\s)?(?:pays?|covers?|reimburses?|waives?)|free|waived)\\s(?:(?:for|all|the|your|any)\\s){0,3}`);
const WARNING_OPENS =
  /(?:如|若|凡|一旦|任何|各种|冒充|假冒|谨防|警惕)[^,]{0,16}(?:收|要求|索|让|交)|\b(?:anyone|if|beware)\b.*\b(?:asks?|asking|charges?|charging)\b/;
const WARNING_CLOSES = /举报|投诉|骗|报警|谨慎|警惕|无关|离开|\b(?:report|scam|fraud)/;
const DUTY =
  /(?:负责|协助|办理|催|客户|顾客|业主|住户|客人|宾客|租客|会员)[^,]{0,12}$|\b(?:customers?|guests?|direct|bank)\b[^,]{0,20}$/;
const LISTED = whole(
  `${anyOf(`和 及 与 或 以及 或者 或是 等 其他 其它 任何 一切 各种 各类 的 之类 相关 求职者 ,
  \\s(?:and|or|nor|any|other|a) \\s`)}{0,6}`,
);

const isRefused = (pattern, before) => {
  const asked = pattern.exec(before);
  return asked !== null && deniesNext(before.slice(0, asked.index));
};
const says = (pattern, before) => pattern.test(before) && !isRefused(pattern, before);

/** 'fee', 'fee_denied', or null where the words are about something else. */
function judge({ word, before, after, straddles }, followsDenial) {
  const isFee = IS_FEE.test(word);
  const isGoods = IS_GOODS.test(word);
  const isPriced = PRICE.test(after) || (isFee && BARE_PRICE.test(after));
  const isCharged = isPriced || WORKER_PAYS.test(after);

  if (isGoods) {
    if (deniesNext(before) || COVERED.test(before) || WAIVED.test(after)) return null;
    if (WORKER_PAYS.test(after) || says(BOUGHT, before)) return 'fee';
    return isPriced && !/带薪|补|奖|paid $/.test(before.slice(-5)) && !REIMBURSED.test(after)
      ? 'fee'
      : null;
  }
  if (!isFee && word.startsWith('费') && NOT_A_FEE.test(before)) return null;
  if (straddles && !isFee) return null;
  if (deniesNext(before)) {
    if (ONLY_IF_PAID.test(after)) return 'fee';
    return isFee || word !== '钱' ? 'fee_denied' : null;
  }
  if (WORKER_PAYS.test(after)) return 'fee';
  if (WAIVED.test(after) || says(COVERED, before)) return isFee ? 'fee_denied' : null;
  if (REIMBURSED.test(after) && !RETURNED.test(after)) return isFee ? 'fee_denied' : null;
  if (!isCharged && (followsDenial || isRefused(ASKED, before))) return 'fee_denied';
  if (!isPriced && WARNING_OPENS.test(before) && WARNING_CLOSES.test(before + after))
    return 'fee_denied';
  if (!isPriced && (DUTY.test(before) || NOT_ABOUT_THE_WORKER.test(after))) return null;
  if (isFee) return 'fee';
  if (IS_PAYMENT.test(word)) return new RegExp(`${EMPLOYER}[^,]{0,6}$`).test(before) ? null : 'fee';
  return ASKED.test(before) || REQUIRED.test(after) || (isPriced && RETURNED.test(after))
    ? 'fee'
    : null;
}

/** Each mention of a fee in a reading, as `fee` or `fee_denied`. */
export function findFees(reading) {
  const flags = [];
  let denied = null;
  for (const mention of reading.find(MENTION)) {
    // In 不收押金、服装费 the denial carries along the list.
    const at = denied ? mention.before.lastIndexOf(denied.word.slice(-2)) : -1;
    const followsDenial =
      at >= 0 && LISTED.test(mention.before.slice(at + denied.word.slice(-2).length));
    const kind = judge(mention, followsDenial);
    denied = kind === 'fee_denied' ? mention : null;
    if (kind) flags.push({ ...mention, kind });
  }
  return flags;
}

import { ALWAYS_A_FEE, SUM } from './feeWords.js';
import { anyOf } from './reading.js';

// Cues are tested on the words around a mention: at most 40 letters of its sentence, with commas
// and the spaces between English words kept. Each has Chinese patterns, then English ones.
const ending = (patterns) => new RegExp(`${anyOf(patterns)}$`);
const opening = (patterns) => new RegExp(`^${anyOf(patterns)}`);
const words = (list, most) => `(?:\\s${anyOf(list)}){0,${most}}`;

const EMPLOYER = anyOf(
  '公司 企业 单位 集团 工厂 厂方 厂里 本厂 我司 我们 我方 酒店 门店 店里 老板 雇主 站点 平台',
);
const WORKER = anyOf('个人 本人 员工 自己 自行 求职者 应聘者 学员 新人 你 您');
const SELF_PAID = anyOf(`自理 自付 自费 自负 自担 自出 自掏 自缴 自购
  ${WORKER}(?:先行|先|自己|自行|全额|需要?)?(?:承担|支付|负担|出(?![具示])|掏|付|买|购买)`);
const FROM_WAGES =
  '(?:[从在于][^,]{0,6}(?:工资|薪资|薪水|薪酬|提成)[^,]{0,4}|工资[里中]?)(?:抵|代)?扣';
const ALL_OF_IT = `${anyOf('费用 的 等 均 都 全部 全 一律 一概 全额 统一 已 由 是 为 可以? 我们')}{0,4}`;
const WAIVER = anyOf(
  '免[费收除交]? 免费(?:提供|发放) 不收[取费]? (?:不用|不需要?|不要|无需|无须)(?:[交缴]纳?|支付)? 没有 无 0 (?:分文|一分钱?)不[收取] 减免 取消',
);
const PAYS = anyOf('承担 支付 负担 买单');
const IS = words('is are will be fully all entirely', 4);

export const AFTER = {
  price:
    opening(`(?:费用?|为|是|共|计|约|需要?|须|只要?|仅|每[人套月位天]|一[共套]|大概|收取?|交|缴纳?){0,3}(?:[¥$][1-9]|(?!0)${SUM}(?:元|块|\\s?rmb|\\s?yuan))
    ${words('of is are costs? only just about', 3)}\\s?(?:(?:[¥$]|rmb\\s?|cny\\s?)[1-9]|[1-9]\\d*\\s?(?:yuan|rmb|cny))`),
  barePrice: opening('\\s?[1-9]\\d{1,5}(?![\\d岁人名]) [1-9一二两三五][万千百]'),
  workerPays:
    opening(`,由?${SELF_PAID}(?:,|$) (?:费用?|的|等|均|都|需要?|须|要|请|先|由|得|是|全部|一律){0,4}${SELF_PAID}
    [^,不]{0,8},?[^,不]{0,3}${FROM_WAGES} [^,不无免]{0,4}(?:另[收付交]|照收|必须交|要交|需[缴交]|要收|要花钱|需[付收]费)
    [^,]{0,30}\\b(?:(?:(?<!not\\s|never\\s|not\\sbe\\s)deducted|taken)\\sfrom|must\\sbe\\s(?:purchased|bought)|(?:own|your)\\s(?:expense|cost)|by\\s(?:you|(?:the\\s)?(?:applicant|employee|worker|candidate)s?)\\b)`),
  notCovered: opening(`[^,]{0,2}(?:除外|另[算计]) ,?[^,]{0,4}不(?:予|能|可)?(?:报销|退|承担|免)
    ${IS}\\snot\\s(?:covered|reimbursed|waived|free)`),
  returned: opening(
    '[^,]{0,6},?[^,]{0,10}(?:退还|退回|返还|可退|退款|全退|退给) [^,]{0,30}\\b(?:refund|returned)',
  ),
  required: opening(`${IS}\\s(?:required|applies|apply|payable|due|charged)\\b`),
  // Most waivers must end the clause, or "有押金，免费住宿" would read as one.
  waived:
    opening(`,?${ALL_OF_IT}(?:${WAIVER}|${EMPLOYER}[^,不]{0,4}(?:${PAYS}|负责|出|包|付|提供))[的了]?(?:,|$)
    ${ALL_OF_IT}(?:(?:全|均|都|全部|一律|一概)${WAIVER}(?!退)|[0零]元|${EMPLOYER}[^,不]{0,4}${PAYS})
    ${IS}\\s(?:waived|free|none|covered|provided|(?:not|never)\\s(?:be\\s)?(?:required|charged|needed|collected)|on\\sus|(?:paid|borne)\\s(?:for\\s)?by\\s(?:us|(?:the\\s)?(?:company|employer|hotel|factory)))\\b`),
  reimbursed: opening(
    '[^,]{0,8},?[^,不]{0,10}报销(?![^,]{0,4}(?:[路车餐话油]费|车票|交通|差旅)) [^,]{0,30}\\breimbursed',
  ),
  orNoJob: opening(
    '(?:的|者|就|则|将|是){0,2},?(?:不能|不得|无法|不予|不安排|不可以|没法)(?:上岗|入职|录用|办理|面试|安排|报名|进厂|上班|领)',
  ),
  wageOrInsurance: opening(
    '社保 公积金 \\s(?:a|an|per|monthly|daily|hourly)\\b 的?(?:工资|补贴|奖金)',
  ),
  paperwork: opening(
    '的?(?:补贴|补助|津贴|预算|收缴|催缴|收取|退还工作|结算|核算|登记|台账|管理|审核|统计) \\s(?:slips?|handling|records?)\\b',
  ),
};

export const BEFORE = {
  asked:
    ending(`(?:需要?|须|要|请|先|得|每月|每人|入职[前时后]?|上岗前|面试[前时]|报到时|一次性|统一|仅|只)(?:先|另|再|自行|提前)?(?:交(?![通流接给])|缴|付(?!出)|支付|收(?![入到])|扣|承担|转(?![正岗]))[^,]{0,10}
    收取[^,]{0,6} (?:后|再|另|会)收[^,]{0,2} 工资的?\\d{1,2}(?:作为|为|是)[^,]{0,4} \\bthere\\s(?:is|will\\sbe)\\san?\\s(?:[^\\s,]+\\s){0,2}
    (?:缴纳|交纳|预交|预缴|自备|自带|扣除|扣取)(?![^,]*(?:社保|五险|公积金|养老|医疗))[^,]{0,8} ${FROM_WAGES}[^,]{0,8}
    \\b(?:(?:must|to|you|please|should|applicants|hires|staff)\\spay(?!\\sattention)|we\\s(?:charge|deduct|collect)|requires?\\san?)\\s(?:[^\\s,]+\\s){0,5}`),
  inAdvance: ending('(?:先|预|提前|一次性|入职[前时]?需?|报到时?需?)(?:交|缴|付|支付)[^,]{0,12}'),
  inTraining: ending('(?:培训|学习|实训)(?:期间?|阶段|时)[^,]{0,8}'),
  bought:
    ending(`${SELF_PAID}(?:购买|办理|买|做|参加|考取?)?(?:统一|公司|的){0,3} (?:需要?|须|先|花钱)(?:购买|买)[^,]{0,4} 付费 收费 有偿
    \\b(?:buy|purchase|(?<!we\\s|will\\s)pay\\sfor)\\s(?:(?:a|an|the|your|their|own|our)\\s){0,2}`),
  covered:
    ending(`(?:${EMPLOYER}(?:全额|统一|负责|免费|全|会|将|可|[替为帮](?:员工|你|您))*(?:承担|支付|负担|包|出)|(?:^|[^不予])报销)[^,需交缴另]{0,8} 免费(?:提供|发放)? 包
    \\b(?:(?:we|company|employer)\\s(?:will\\s)?(?:pays?|covers?|reimburses?|waives?)|free|waived)\\s(?:(?:for|all|the|your|any)\\s){0,3}`),
  employerPays: ending(
    `${EMPLOYER}(?![^,]*[需须要收])[^,]{0,6} (?:工资|薪资|社保|公积金|每月|每天|日|号)[^,]{0,2} 成 提 公 上 递 \\bwe\\s(?:will\\s)? (?:daily|hourly|monthly|base|basic)\\s`,
  ),
  earnings: ending(
    '(?:底薪|绩效|提成|补贴|奖励?|发放|享受?|另有|另加|带薪|工资|工龄)[^,]{0,6} \\bpaid\\s',
  ),
  duty: ending(`(?:负责|协助|引导|提醒其|催|为客|向客|客户|顾客|业主|住户|客人|宾客|租客|住客|退房)[^,]{0,12}
    \\b(?:customers?|guests?|handle|handling)\\b[^,]{0,20} \\b(?:direct|bank)\\s`),
  // "If anyone asks you for…" needs no more; a vaguer opening needs the warning too.
  ifAnyoneAsks:
    /(?:[如若][有遇]|凡是?|以[各任][种何](?:理由|名义))[^,]{0,12}(?:收|索要|要求|让)[^,]*$|\b(?:anyone|anybody|someone)\b[^,]*\b(?:ask|charg)/,
  someoneAsks: /(?:收|要求|索|让|要交)[^,]*$/,
};

/** What honest employers take from wages too. */
export const USUAL_DEDUCTION =
  /社保|保险|五险|公积金|税|水电|伙食|餐|住宿|宿舍|迟到|旷工|请假|预支|借支/;

/** Said of people who charge, in the same clause: 收押金的都是骗子. */
export const WARNING = /^[^,]{0,20}(?:[是属即为]于?[^,]{0,2}骗|请?举报|请谨慎|请报警)/;

/** A sentence with one of these is a caution, if it names no particular fee or price. */
export const CAUTION = /骗|举报|不得以|不要相信/;

/** What may stand between two items of a list. */
export const LIST_JOINER = new RegExp(
  `^${anyOf(`和 及 与 或 以及 或者 或是 等 其他 其它 任何 一切 各种 各类 的 之类 相关 求职者 ,?包括 ,?例?如 ,$
    \\s?(?:and|or|nor|any|other|a)\\b \\s`)}{0,6}$`,
);

/** The further fees of a list, which share whatever is said at its end. */
export const REST_OF_LIST = new RegExp(
  `^(?:(?:和|及|与|以及|\\s(?:and|or)\\s)?${ALWAYS_A_FEE}){1,6}`,
);

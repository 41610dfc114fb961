import { deniesNext } from './denial.js';
import { anyOf } from './reading.js';

const pattern = (patterns) => new RegExp(anyOf(patterns), 'g');
const asKind = (kind) => (mention) => ({ ...mention, kind });

const AGENCY_NAME =
  pattern(`劳务派遣 劳务 派遣 人力资源 人力 职业介绍 职介 中介 人才服务 人才市场 猎头 服务外包
  staffing recruitment recruiting manpower headhunt(?:ers?|ing) humanresources? employmentagency`);

export const findAgencyName = (reading) => reading.find(AGENCY_NAME).map(asKind('agency'));

// A job's text may well mention the 人力资源部 and warn of 中介, so it is held to narrower words than a name is.
const AGENCY_WORK =
  pattern(`劳务派遣 劳务公司 劳务外包 派遣工 派遣制 外包工 人力资源(?:服务)?(?:有限)?公司 职业介绍 代招
  (?:本|我们是|我司是|我是)(?:一家|正规){0,2}中介 中介(?:推荐|安排|招聘|输送)
  (?:staffing|recruitment|employment|labou?r)(?:agency|agencies|firm|dispatch) onbehalfofourclient`);
const KEEPS_AGENCIES_AWAY = /^[^,]{0,6}(?:勿扰|免谈|绕道|勿入|止步|骗)/;
const OTHER_SENSE = /(?:房产|地产|房屋|谨防|警惕|小心|相信|远离|冒充|黑)$/;

export const findAgencyWork = (reading) =>
  reading
    .find(AGENCY_WORK)
    .filter(({ before, after }) => !OTHER_SENSE.test(before) && !KEEPS_AGENCIES_AWAY.test(after))
    .filter(
      ({ before, straddles }) =>
        !straddles && !deniesNext(before.replace(/中介(?:机构|公司)?[或和及与]?$/, '')),
    )
    .map(asKind('agency'));

const DIGIT = '[0-9零一二三四五六七八九幺壹贰叁肆伍陆柒捌玖]';
const MESSENGER = anyOf('微信 威信 薇信 徽信 v信 微x 加微 加v vx wx weixin wechat qq 扣扣');
const CONTACT =
  pattern(`${MESSENGER}(?:号码?|id|同号|是|为|联系|咨询){0,2}(?:[a-z][a-z0-9]{5,19}|\\d{5,12})
  [1一幺壹][3-9三四五六七八九叁肆伍陆柒捌玖]${DIGIT}{9} 0[1-9]\\d{8,10} 400\\d{7}`);

function isContact({ word, text, before, after }) {
  // "WeChat groups" is a phrase; an id has a digit, or follows Chinese or a colon.
  if (!new RegExp(`^${DIGIT}+$`).test(word)) return /[\d_:：\u4e00-\u9fff]/.test(text);
  // Sums and times also run into eleven digits once their punctuation is gone: 13000-150000.
  const isRangeOrTime = /00\s*[-~～—–]+\s*\d+00|[:：]/.test(text);
  const isLongerNumber = /\d$/.test(before.replace(/(?:00)?86$/, '')) || /^\d{2}/.test(after);
  return !isRangeOrTime && !isLongerNumber;
}

export const findContacts = (reading) =>
  reading.find(CONTACT).filter(isContact).map(asKind('contact'));

const ONLY = anyOf(
  '仅限 只限 限招 限 只招收? 仅招 只要 只收 只需 必须是 须为 不招收? 不要 不收 谢绝 拒绝',
);
const PEOPLE =
  anyOf(`[男女](?:性|生|士|工)? 汉族 少数民族 [回藏彝满苗]族 维吾尔族 维族 [本外]地(?:人|户口|户籍)
  (?:本市|本省|城镇|农村|北京|上海|深圳|广州|[京沪深])(?:户口|户籍|籍)`);
const DISCRIMINATION =
  pattern(`${ONLY}${PEOPLE} ${PEOPLE}(?:勿扰|免谈|不要|不招|不收) (?:性别|民族)(?:要求)?(?:[男女]性?|汉族?)
  (?:要求|须有?|需有?)(?:本地|本市|北京|上海|深圳|广州)(?:户口|户籍)
  (?:males?|females?|men|women|ladies|han(?:chinese)?|locals|localhukou|localresidents)(?:applicants|candidates)?only
  only(?:males?|females?|men|women|hanchinese|locals) no(?:men|women|males|females|minorities) mustbe(?:male|female|han)
  localhukourequired`);

export const findDiscrimination = (reading) =>
  reading
    .find(DISCRIMINATION)
    // 不限男女 and 只要男女… welcome both.
    .filter(
      ({ before, after, straddles }) =>
        !straddles && !/[不无男]$/.test(before) && !/^(?:或|和)?[男女]|^不限/.test(after),
    )
    .map(asKind('discrimination'));

import { deniesNext } from './denial.js';
import {
  AFTER,
  BEFORE,
  CAUTION,
  LIST_JOINER,
  REST_OF_LIST,
  USUAL_DEDUCTION,
  WARNING,
} from './feeCues.js';
import {
  ALWAYS_A_FEE,
  DOCKING_A_SUM,
  GOODS,
  LIVING_COST,
  MONEY,
  NOT_A_FEE,
  NOT_A_SURETY,
  PAYING_A_SUM,
} from './feeWords.js';

const MENTION = new RegExp(
  [ALWAYS_A_FEE, PAYING_A_SUM, DOCKING_A_SUM, GOODS, MONEY].join('|'),
  'g',
);
const [CHARGED, DENIED, UNRELATED] = ['fee', 'fee_denied', null];

/** Whether the cue is there, and whether it is negated: 需要交 against 不需要交. */
function readCue(cue, before) {
  const match = cue.exec(before);
  const negated = match !== null && deniesNext(before.slice(0, match.index));
  return { affirmed: match !== null && !negated, negated };
}

const isPriced = ({ after }) => AFTER.price.test(after) || AFTER.barePrice.test(after);
const isCovered = ({ before, after }) =>
  AFTER.waived.test(after) || readCue(BEFORE.covered, before).affirmed;
// A deposit that comes back is still a fee.
const isReimbursed = ({ word, after }) =>
  !/金$|deposit/.test(word) && AFTER.reimbursed.test(after) && !AFTER.returned.test(after);
const isWarning = ({ before, after }) =>
  BEFORE.ifAnyoneAsks.test(before) || (BEFORE.someoneAsks.test(before) && WARNING.test(after));
const isPartOfTheWork = ({ before, after }) =>
  BEFORE.duty.test(before) || AFTER.paperwork.test(after);

/** 押金, "training fee": a charge unless the words around it say otherwise. */
function judgeFee(mention) {
  const { before, after, straddles, inDeniedList } = mention;
  // 质量保证，金牌团队
  if (straddles && /^[牌融额]/.test(after)) return UNRELATED;
  if (AFTER.workerPays.test(after)) return CHARGED;
  if (deniesNext(before)) return AFTER.orNoJob.test(after) ? CHARGED : DENIED;
  if (AFTER.notCovered.test(after)) return CHARGED;
  const asked = readCue(BEFORE.asked, before);
  const wholeList = { before, after: asked.affirmed ? after : after.replace(REST_OF_LIST, '') };
  if (isCovered(wholeList) || isReimbursed(mention)) return DENIED;
  if (isPriced(mention)) return CHARGED;
  if (AFTER.required.test(after) || AFTER.returned.test(after)) {
    return isPartOfTheWork(mention) ? UNRELATED : CHARGED;
  }
  if (inDeniedList || asked.negated || isWarning(mention)) return DENIED;
  return isPartOfTheWork(mention) ? UNRELATED : CHARGED;
}

/** 先交300元: a charge unless it is the employer or a customer who pays. */
function judgePayment(mention) {
  const { word, before, after } = mention;
  if (deniesNext(before)) return AFTER.orNoJob.test(after) ? CHARGED : DENIED;
  if (mention.straddles || isWarning(mention)) return UNRELATED;
  const isEarned =
    !word.includes('收') && (BEFORE.employerPays.test(before) || AFTER.wageOrInsurance.test(after));
  return isEarned || isPartOfTheWork(mention) ? UNRELATED : CHARGED;
}

function judgeDocking({ before, after, straddles }) {
  const isUsual = USUAL_DEDUCTION.test(before.slice(-12) + after.slice(0, 8));
  return straddles || isUsual || deniesNext(before.replace(/[从在]$/, '')) ? UNRELATED : CHARGED;
}

/** 工服, "uniform": a charge only where the worker buys it. */
function judgeGoods(mention) {
  const { before, after } = mention;
  if (deniesNext(before) || AFTER.waived.test(after) || isWarning(mention)) return UNRELATED;
  if (AFTER.workerPays.test(after) || readCue(BEFORE.bought, before).affirmed) return CHARGED;
  const isPaidFor = isCovered(mention) || isReimbursed(mention) || BEFORE.earnings.test(before);
  return AFTER.price.test(after) && !isPaidFor ? CHARGED : UNRELATED;
}

/** Any other 费 or "cost": a charge only where it is asked for or priced. */
function judgeMoney(mention) {
  const { word, before, after, straddles, inDeniedList } = mention;
  if (straddles || (word.startsWith('费') && NOT_A_FEE.test(before))) return UNRELATED;
  if (word === '金' && NOT_A_SURETY.test(before)) return UNRELATED;
  // These words are too common to mean a fee just for standing by a denial or a price.
  const isVague = ['钱', '金', '成本'].includes(word);
  const asked = readCue(BEFORE.asked, before);
  if (deniesNext(before) || asked.negated) {
    if (AFTER.orNoJob.test(after)) return CHARGED;
    return isVague ? UNRELATED : DENIED;
  }
  if (LIVING_COST.test(before)) {
    const beforeAnyWage =
      BEFORE.inAdvance.test(before) || (BEFORE.inTraining.test(before) && isPriced(mention));
    return beforeAnyWage ? CHARGED : UNRELATED;
  }
  if (AFTER.workerPays.test(after)) return CHARGED;
  if (isCovered(mention) || isReimbursed(mention) || isPartOfTheWork(mention)) return UNRELATED;
  if (!isVague && isPriced(mention) && !BEFORE.earnings.test(before)) return CHARGED;
  if (inDeniedList) return DENIED;
  if (isWarning(mention) || CAUTION.test(before + after)) return UNRELATED;
  return asked.affirmed || AFTER.required.test(after) ? CHARGED : UNRELATED;
}

const JUDGES = [
  [ALWAYS_A_FEE, judgeFee],
  [PAYING_A_SUM, judgePayment],
  [DOCKING_A_SUM, judgeDocking],
  [GOODS, judgeGoods],
].map(([words, judge]) => ({ words: new RegExp(`^${words}$`), judge }));

/** In 不收押金、复印费、服装费 the denial carries along the list. */
function continuesList(previous, { word, before }) {
  const end = previous.word.slice(-2);
  if (!before.includes(end)) return false;
  const between = before.slice(before.lastIndexOf(end) + end.length);
  // A bare 费 has the name of its purpose before it.
  return LIST_JOINER.test(between) || (word === '费' && LIST_JOINER.test(between.slice(0, -2)));
}

/** Each mention of a fee in a reading, as `fee` or `fee_denied`. */
export function findFees(reading) {
  const flags = [];
  let denied = null;
  for (const mention of reading.find(MENTION)) {
    const judge = JUDGES.find(({ words }) => words.test(mention.word))?.judge ?? judgeMoney;
    const kind = judge({ ...mention, inDeniedList: denied && continuesList(denied, mention) });
    denied = kind === DENIED ? mention : null;
    if (kind)
      flags.push({ ...(mention.word.length === 1 ? reading.widen(mention, 2) : mention), kind });
  }
  return flags;
}

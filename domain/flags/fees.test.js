import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { flagJob, flagMessage } from './index.js';

const lines = (text) => text.trim().split(/\s*[\n|]\s*/);
const verdictOn = (description) =>
  flagJob({ description }).find(({ kind }) => kind.startsWith('fee'))?.kind ?? 'none';
const misjudged = (texts, expected) =>
  texts.filter((text) => verdictOn(text) !== expected).map((text) => `${verdictOn(text)}: ${text}`);

const CHARGES = lines(`
  入职需缴纳培训费 | 培 训 費 300 | 培*训*费两百 | 培\u200b训\u200b费另议 | 報名費５０元 | 上岗前交 ya jin 500
  押金500元，离职时退还 | 可退押金 | 押金不退 | 不退押金 | 保证金做满半年返还 | 服装押金可退，无需经验
  无需经验 押金500 | 无需经验，需交押金 | 学历不限押金300 | 免费培训，需交资料费 | 包吃住，押金200
  不收中介费，但要交服装费 | 不收押金、培训费300元 | 免中介费 工服费自理 | 无押金，体检费自理
  除体检费外不收任何费用 | 不收任何费用（体检费除外） | 不交押金不能上岗 | 不得不收押金 | 不免培训费
  工服200元，从首月工资中扣除 | 工装费用从工资里扣 | 工作服需自费购买 | 须购买公司统一工服 | 体检自费
  健康证自费办理 | 培训费用由个人承担 | 公司不承担体检费，由个人承担 | 体检费不报销 | 公司不报销体检费
  入职先交300元 | 面试时请带好身份证，交两百块办卡 | 先转我200留名额 | 需要先交钱 | 报到时预交住宿费
  需缴纳信息服务费 | 模卡拍摄费800元 | 手续费50元 | 每月扣管理费 | 学费3000元可分期 | 付费培训后上岗
  入职交押金500元，谨防受骗 | 需交押金，如有疑问请投诉 | 如需住宿要交押金 | 押金不用担心，会退的
  公司收取200元建档 | 公司提供车辆，押金一万 | 可办理培训贷 | 押金1.5万 | 入职押500
  需交押金，免培训费 | 有押金，免费住宿 | 有押金 不收中介费 | 收押金，公司提供车辆 | 需交押金 培训费全免
  有培训费，不需要经验 | 服装费200元，报销路费 | 押金500，公司包吃住 | 押金300，满月报销
  A training fee of ¥300 applies | Refundable deposit required | TRAINING-FEE: 200 | d e p o s i t 500
  No experience needed, deposit 500 | No agency fee, but a uniform fee is charged | A non-refundable deposit
  No agency fee, deposit required | Uniform cost is deducted from your first wage | You must buy your own uniform
  Applicants pay a small fee | Please pay 200 yuan before you start | Medical check at your own expense
  The deposit should be paid on day one | A one-time fee of 200 yuan | Training costs 500 RMB
  The medical fee is not reimbursed | There is a registration fee | You will need to pay for training
`);

const DENIALS = lines(`
  不收押金 | 無押金 | 0押金入职 | 零中介费 | 免培训费 | 绝不向求职者收取任何形式的押金 | 无需缴纳保证金
  不收押金、服装费、复印费、报名费 | 没有中介费和培训费 | 不收押金，培训费，体检费 | 入职不需要交任何费用
  培训费全免 | 押金：无 | 中介费0元 | 体检费由公司承担 | 体检费入职后报销 | 公司报销体检费 | 公司承担培训费用
  体检费50元，入职满一个月报销 | 不用自己掏体检费 | 培训费、服装费均由公司承担 | 押金、培训费一律不收
  如有人向你收取押金，请举报 | 收押金的都是骗子 | 带薪培训，费用由公司承担 | 不会以任何名义收取押金
  No deposit | No deposit or training fee | We never charge an agency fee | You don't have to pay any fees
  The training fee is paid by the company | Medical fee reimbursed | Uniform fee waived | No deposit required
  We cover the training fee | A deposit is not required | Zero agency fees | Deposit-free
  No deposit, agency fee or uniform fee | If anyone asks for a deposit, report it
`);

const UNRELATED = lines(`
  加班费另算 | 高温费300元 | 报销路费 | 免费班车 | 水电费自理 | 话费补贴100元 | 公司缴纳社保费用
  负责收取物业费 | 为客人办理入住并收取押金 | 带薪培训100元/天 | 免费提供工作服 | 工服免费 | 配送费6元一单
  奖金500元 | 每成交100元提成5元 | 缴纳五险一金 | 停车场收费员 | 质量保证，金牌团队 | 工资不拖欠，想赚钱的来
  Free uniform and paid training | Salary by direct deposit | Coffee shop staff | In charge of the night shift
  We pay 200 yuan a day | Handle guest deposits at check-in | We pay for training | Feel free to apply
`);

test('a charge is flagged however it is worded', () => {
  assert.deepEqual(misjudged(CHARGES, 'fee'), []);
});

test('a fee that is denied, waived or paid by the employer is only fee_denied', () => {
  assert.deepEqual(misjudged(DENIALS, 'fee_denied'), []);
});

test('wages, allowances and duties are not fees', () => {
  assert.deepEqual(misjudged(UNRELATED, 'none'), []);
});

test('no denial in another sentence hides a charge', () => {
  const pairs = CHARGES.flatMap((charge, at) => {
    const denial = DENIALS[at % DENIALS.length];
    return [`${denial}。${charge}`, `${charge}\n${denial}`];
  });
  assert.deepEqual(misjudged(pairs, 'fee'), []);
});

test('a fee word is found through any filler, and is reported as typed', () => {
  const filler = fc.string({
    unit: fc.constantFrom(...' \u3000\u200b-_*.,，。/|~·😀'),
    maxLength: 3,
  });
  const words = fc.constantFrom('培训费', '培訓費', '押金', '中介费', '保證金', 'ＤＥＰＯＳＩＴ');
  fc.assert(
    fc.property(words, filler, (word, between) => {
      const typed = [...word].join(between);
      const description = `😀入职须知：${typed}`;
      const [{ kind, text, field, start, end }] = flagJob({ description });
      assert.deepEqual([kind, text, field], ['fee', typed, 'description']);
      assert.equal(description.slice(start, end), typed);
    }),
    { seed: 1 },
  );
});

test('any text gives a bounded list of flags that point at their own words', () => {
  const piece = fc.oneof(fc.constantFrom(...CHARGES, ...DENIALS), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 30 }), (pieces) => {
      const description = pieces.join('');
      const flags = flagJob({ description });
      assert.ok(flags.length <= 40);
      for (const { text, start, end } of flags) assert.equal(description.slice(start, end), text);
    }),
    { seed: 2 },
  );
});

test('a message is flagged only when it asks for a fee', () => {
  assert.deepEqual(flagMessage('我们不收押金'), []);
  assert.deepEqual(flagMessage('明天带上押金'), [
    { kind: 'fee', text: '押金', field: 'text', start: 4, end: 6 },
  ]);
});

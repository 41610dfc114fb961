import assert from 'node:assert/strict';
import { test } from 'node:test';
import { flagCompany, flagJob } from './index.js';

const kindsOf = (flags) => flags.map(({ kind }) => kind);
const wordsOf = (description, kind) =>
  flagJob({ description })
    .filter((flag) => flag.kind === kind)
    .map(({ text }) => text);

function check(kind, flagged, clean) {
  for (const [text, words] of Object.entries(flagged))
    assert.deepEqual(wordsOf(text, kind), [words], text);
  for (const text of clean) assert.deepEqual(wordsOf(text, kind), [], text);
}

test('phone numbers and messenger ids are contacts; sums and times are not', () => {
  check(
    'contact',
    {
      电话13912345678: '13912345678',
      '致电 +86 139-1234-5678': '139-1234-5678',
      '１３９ １２３４ ５６７８ 王经理': '１３９ １２３４ ５６７８',
      一三九一二三四五六七八: '一三九一二三四五六七八',
      '座机 021-61234567': '021-61234567',
      '加微信：hr_wang88': '微信：hr_wang88',
      'WeChat: wanghr': 'WeChat: wanghr',
    },
    [
      '年薪13000-150000',
      '13:00-18:00 200元',
      '会用微信',
      'Manage WeChat groups',
      '货号 913912345678901',
    ],
  );
});

test('a job for one sex, people or household registration is discrimination', () => {
  check(
    'discrimination',
    {
      '僅限 女性': '僅限 女性',
      只招汉族: '只招汉族',
      限本地户口: '限本地户口',
      不招少数民族: '不招少数民族',
      'Women only': 'Women only',
    },
    [
      '男女不限',
      '不限男女',
      '性别：男女均可',
      '不限本地户口',
      '负责女装陈列',
      'Open to men and women',
    ],
  );
});

test('agency work is flagged, but not a denial of it or the HR department', () => {
  check(
    'agency',
    {
      与劳务公司签合同: '劳务公司',
      '勞務 派遣岗位': '勞務 派遣',
      代招普工: '代招',
      'We are a staffing agency': 'staffing agency',
    },
    [
      '非劳务派遣',
      '公司直招，非中介',
      '到人力资源部面试',
      '谨防黑中介',
      '劳务公司勿扰',
      'Not a recruitment agency',
    ],
  );
});

test('a pay range is wide only past three times its minimum', () => {
  assert.deepEqual(flagJob({ payMin: 3000, payMax: 9000 }), []);
  assert.deepEqual(flagJob({ payMin: 3000, payMax: 9001 }), [
    { kind: 'pay_range', text: '3000–9001' },
  ]);
});

test('a pin is far past 100 km from the centre of its city', () => {
  const inBeijing = { lat: 39.9, lng: 116.4 };
  assert.deepEqual(flagJob({ city: '北京', ...inBeijing }), []);
  assert.deepEqual(kindsOf(flagJob({ city: '上海', ...inBeijing })), ['pin_far']);
  const centre = { lat: 30, lng: 113 };
  assert.deepEqual(flagJob({ city: '仙桃', lat: 30.89, lng: 113 }, centre), []);
  assert.deepEqual(kindsOf(flagJob({ city: '仙桃', lat: 30.91, lng: 113 }, centre)), ['pin_far']);
});

test('every text of a job is read, and the most serious flag comes first', () => {
  const flags = flagJob({
    title: '限男性',
    description: '不收中介费',
    requirements: '电话13912345678',
    address: '交押金处',
  });
  assert.deepEqual(
    flags.map(({ kind, field }) => [kind, field]),
    [
      ['fee', 'address'],
      ['discrimination', 'title'],
      ['contact', 'requirements'],
    ],
  );
});

test('a company is flagged for an agency name or a wrong check digit', () => {
  const creditCode = '91350100M000100Y43';
  assert.deepEqual(flagCompany({ name: '青禾酒店管理有限公司', creditCode }), []);
  for (const name of [
    '青禾人力資源有限公司',
    '青禾劳务 派遣',
    '青禾职业介绍所',
    'Qinghe Staffing Ltd',
  ]) {
    assert.deepEqual(kindsOf(flagCompany({ name, creditCode })), ['agency'], name);
  }
  assert.deepEqual(kindsOf(flagCompany({ name: '青禾', creditCode: '91350100M000100Y44' })), [
    'credit_code_checksum',
  ]);
});

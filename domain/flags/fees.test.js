import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CHARGES, DENIALS, UNRELATED } from './fees.examples.js';
import { flagJob, flagMessage } from './index.js';

const verdictOn = (description) =>
  flagJob({ description }).find(({ kind }) => kind.startsWith('fee'))?.kind ?? 'none';
const misjudged = (texts, expected) =>
  texts.filter((text) => verdictOn(text) !== expected).map((text) => `${verdictOn(text)}: ${text}`);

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

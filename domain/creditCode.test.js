import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkCharacterFor, hasValidCheckDigit, normaliseCreditCode } from './creditCode.js';

// The worked example of GB 32100-2015.
const EXAMPLE = '91350100M000100Y43';
const character = fc.constantFrom(...'0123456789ABCDEFGHJKLMNPQRTUWXY');

test('a code is the same however it is typed', () => {
  assert.equal(normaliseCreditCode(' ９１３５ 0100\u3000m000\u200e100y43\n'), EXAMPLE);
});

test('the example passes, as does a code whose check character is 0', () => {
  assert.ok(hasValidCheckDigit(EXAMPLE));
  assert.ok(hasValidCheckDigit('91350100M000100Y30'));
});

test('a short code, or one with a letter that the standard leaves out, fails', () => {
  for (const code of ['', EXAMPLE.slice(1), EXAMPLE.replace('0', 'O')])
    assert.ok(!hasValidCheckDigit(code));
});

test('any one mistyped character is noticed', () => {
  const start = fc.string({ unit: character, minLength: 17, maxLength: 17 });
  fc.assert(
    fc.property(start, fc.nat(17), character, (first17, at, typed) => {
      const code = first17 + checkCharacterFor(first17);
      const retyped = code.slice(0, at) + typed + code.slice(at + 1);
      assert.equal(hasValidCheckDigit(retyped), retyped === code);
    }),
    { seed: 1 },
  );
});

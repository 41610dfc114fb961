import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { foldName, foldText } from './fold.js';

test('width, case, traditional characters and invisible marks do not matter', () => {
  assert.equal(foldText('倉庫\u200b分揀員　ＣＮＣ１２'), '仓库分拣员 cnc12');
});

test('folding Chinese or Latin text again changes nothing', () => {
  const letter = fc.oneof(
    fc.integer({ min: 0x4e00, max: 0x9fff }),
    fc.integer({ min: 0xff01, max: 0xff5e }),
    fc.integer({ min: 32, max: 126 }),
  );
  fc.assert(
    fc.property(fc.array(letter, { maxLength: 200, size: 'max' }), (codes) => {
      const folded = foldText(String.fromCodePoint(...codes));
      assert.equal(foldText(folded), folded);
    }),
    { seed: 1 },
  );
});

test('a name also loses its spaces, tones and punctuation', () => {
  assert.deepEqual(["Xi'an", 'xī ān', 'ＸＩ－ＡＮ'].map(foldName), ['xian', 'xian', 'xian']);
});

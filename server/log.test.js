import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLog } from './log.js';

test('a logged error keeps its kind and place, and none of the values it quotes', () => {
  const lines = [];
  const err = Object.assign(new Error('invalid input for type integer: "call\n13712340001"'), {
    code: '22P02',
    detail: 'Key (phone)=(+8613712340001) already exists.',
  });
  createLog('info', { write: (line) => lines.push(line) }).error({ err }, 'request failed');

  assert.doesNotMatch(lines[0], /13712340001/);
  const logged = JSON.parse(lines[0]).err;
  assert.equal(logged.code, '22P02');
  assert.match(logged.stack, /invalid input for type integer.*log\.test\.js/s);
});

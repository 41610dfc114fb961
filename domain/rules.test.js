import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { arcToChordKm, chordToArcKm, distanceKm, toCartesian } from './distance.js';
import { ERRORS } from './errors/index.js';
import { JOB_MOVES, JOB_STATUSES, jobStatusAfter, jobStatusAfterEdit } from './jobStatus.js';
import { monthlyPay } from './pay.js';
import { text, typedNumber, wholeNumber } from './schemas/fields.js';

const seeded = { seed: 20270106 };
const degrees = (min, max) => fc.double({ min, max, noNaN: true });
const point = fc.record({ lat: degrees(3, 54), lng: degrees(73, 136) });

test('a degree of latitude is 111.195 km, and a point is no distance from itself', () => {
  assert.equal(distanceKm({ lat: 31, lng: 121 }, { lat: 32, lng: 121 }).toFixed(3), '111.195');
  fc.assert(
    fc.property(point, (here) => distanceKm(here, here) === 0),
    seeded,
  );
});

test('the straight line between Cartesian points gives the great-circle distance', () => {
  fc.assert(
    fc.property(point, point, (a, b) => {
      const far = toCartesian(b);
      const chord = Math.hypot(...toCartesian(a).map((value, axis) => value - far[axis]));
      assert.ok(Math.abs(chordToArcKm(chord) - distanceKm(a, b)) < 1e-6);
      assert.ok(Math.abs(arcToChordKm(distanceKm(a, b)) - chord) < 1e-6);
    }),
    seeded,
  );
});

test('daily and hourly pay are compared per month', () => {
  assert.equal(monthlyPay(200, 'day'), 4350);
  assert.equal(monthlyPay(25, 'hour'), 4350);
  assert.equal(monthlyPay(4350, 'month'), 4350);
});

test('closed is final, removed can only close, and only approval or resuming makes a job live', () => {
  const exits = (status) => Object.keys(JOB_MOVES).map((move) => jobStatusAfter(status, move));
  assert.deepEqual(exits('closed').filter(Boolean), []);
  assert.deepEqual(new Set(exits('removed').filter(Boolean)), new Set(['closed', 'removed']));
  assert.deepEqual(
    JOB_STATUSES.filter((status) => exits(status).includes('live')),
    ['pending', 'paused'],
  );
});

test('saving as a draft does not keep an edited live or paused job out of review', () => {
  for (const status of ['live', 'paused', 'pending']) {
    assert.equal(jobStatusAfterEdit(status, ['title'], { draft: true }), 'pending');
  }
  assert.equal(jobStatusAfterEdit('draft', ['title'], { draft: true }), 'draft');
  assert.equal(jobStatusAfterEdit('paused', ['tags', 'headcount']), 'paused');
});

test('a text limit counts characters, not UTF-16 units', () => {
  assert.ok(text(3).safeParse('𠮷𠮷𠮷').success);
  for (const refused of ['𠮷𠮷𠮷𠮷', 'a\0', '\ud800', ' \u200b ']) {
    assert.equal(text(3).safeParse(refused).success, false);
  }
});

test('a number is read however it is typed, and an ambiguous one is refused', () => {
  const schema = typedNumber(wholeNumber(0, 1_000_000));
  const fullWidth = (plain) =>
    plain.replace(/[\d,]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));
  fc.assert(
    fc.property(fc.nat(1_000_000), (value) => {
      const grouped = value.toLocaleString('en-US');
      for (const typed of [
        ` ${value} `,
        grouped,
        fullWidth(grouped),
        `￥${grouped}`,
        `${value}元`,
      ]) {
        assert.equal(schema.parse(typed), value);
      }
    }),
    seeded,
  );
  for (const typed of ['5,00', '5k', '5000-7000', '0x10', '']) {
    assert.equal(schema.safeParse(typed).success, false, typed);
  }
});

test('every error reason has a status and a sentence in both languages', () => {
  for (const [reason, { status, zh, en }] of Object.entries(ERRORS)) {
    assert.match(reason, /^[a-z]+(_[a-z]+)*$/);
    assert.ok(status >= 400, reason);
    assert.match(zh, /\p{Script=Han}/u, reason);
    assert.match(en, /^[A-Z].*[.?]$/, reason);
  }
});

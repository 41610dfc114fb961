import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { APPLICATION_STATUSES, nextApplicationStatuses } from './applicationStatus.js';
import { missingResumeFields, secondsUntilRefresh } from './resume.js';
import { resumeChanges } from './schemas/resume.js';
import { shanghaiDay } from './shanghaiTime.js';

const movesOf = (role) =>
  Object.fromEntries(
    APPLICATION_STATUSES.map((status) => [status, nextApplicationStatuses(status, role)]).filter(
      ([, next]) => next.length > 0,
    ),
  );

test('the employer moves forward only, and the seeker can only withdraw', () => {
  assert.deepEqual(movesOf('employer'), {
    sent: ['viewed', 'interview', 'hired', 'declined'],
    viewed: ['interview', 'hired', 'declined'],
    interview: ['hired', 'declined'],
  });
  assert.deepEqual(movesOf('seeker'), {
    sent: ['withdrawn'],
    viewed: ['withdrawn'],
    interview: ['withdrawn'],
  });
});

test('a Shanghai day starts and ends where the time zone database says', () => {
  const { format } = new Intl.DateTimeFormat('en', { timeZone: 'Asia/Shanghai' });
  const moments = fc.date({ min: new Date('2020'), max: new Date('2100'), noInvalidDate: true });
  fc.assert(
    fc.property(moments, (moment) => {
      const { start, end } = shanghaiDay(moment);
      const sameDay = [start - 1, start, end - 1, end].map((at) => format(at) === format(moment));
      assert.deepEqual(sameDay, [false, true, true, false]);
    }),
    { seed: 1, examples: [[new Date('2027-01-06T16:00:00Z')]] },
  );
});

test('a refresh is allowed after exactly 24 hours, and not a moment before', () => {
  const last = new Date('2027-01-06T08:00:00Z');
  assert.equal(secondsUntilRefresh(null, last), 0);
  assert.equal(secondsUntilRefresh(last, new Date('2027-01-07T07:59:59.999Z')), 1);
  assert.equal(secondsUntilRefresh(last, new Date('2027-01-07T08:00:00Z')), 0);
});

test('a résumé needs a name, a city and a category', () => {
  const empty = { name: null, city: null, categories: [] };
  assert.deepEqual(missingResumeFields(empty), ['name', 'city', 'categories']);
  assert.deepEqual(missingResumeFields({ name: '李', city: '上海', categories: ['hotel'] }), []);
});

test('the age limit moves at the Shanghai new year', () => {
  const accepts = (at) => resumeChanges(() => new Date(at)).safeParse({ birthYear: 2011 }).success;
  assert.equal(accepts('2026-12-31T15:59:59Z'), false);
  assert.equal(accepts('2026-12-31T16:00:00Z'), true);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { EARTH_RADIUS_KM } from '../distance.js';
import { foldText } from '../text/fold.js';
import { CATEGORIES, CATEGORY_NAMES } from '../vocabulary.js';
import { findOccupations, splitTerms, synonymsOf } from './lexicon.js';
import { TRADES } from './occupations.js';
import { createScorer } from './score.js';
import { jobFeatures, seekerFeatures, similarity } from './similarity.js';

const near = (actual, expected) =>
  assert.ok(Math.abs(actual - expected) < 0.001, `${actual} is not ${expected}`);

test('synonyms name the same job, in either language, and nothing wider', () => {
  const pairs = {
    保安: '门卫',
    门卫: '保安',
    骑手: '配送员',
    couriers: '快递员',
    'security guard': '保安',
  };
  for (const [term, synonym] of Object.entries(pairs))
    assert.ok(synonymsOf(term).includes(synonym), term);
  assert.deepEqual(synonymsOf('分拣员'), ['分拣员', '分拣', 'sorter']);
  assert.ok(!synonymsOf('保安').includes('security'));
  assert.deepEqual(synonymsOf('100%'), ['100%']);
});

test('a query splits at spaces, except inside a known phrase', () => {
  assert.deepEqual(splitTerms(' Security　Guard  夜班 mall 夜班'), [
    'security guard',
    '夜班',
    'mall',
  ]);
  assert.deepEqual(splitTerms('  '), []);
});

test('the lexicon is folded, and knows every category by both its names', () => {
  assert.equal(foldText(JSON.stringify(TRADES)), JSON.stringify(TRADES));
  for (const category of CATEGORIES) {
    for (const name of Object.values(CATEGORY_NAMES[category])) {
      assert.equal(findOccupations(foldText(name))[0]?.trade, category, name);
    }
  }
  assert.deepEqual(findOccupations('确保安全 social security'), []);
});

test('similarity prefers the same job, then the same trade, across languages', () => {
  const seeker = seekerFeatures({ categories: [], experience: [{ title: 'Forklift driver' }] });
  const [job, trade, other] = ['叉车司机', '分拣员', '美容师'].map((title) =>
    similarity(seeker, jobFeatures({ title })),
  );
  assert.ok(job > trade && trade > other);
  assert.equal(other, 0);
});

test('similarity is symmetric, lies from 0 to 1 and survives being stored', () => {
  const word = fc.oneof(
    fc.constantFrom('保安', '门卫', '仓库', 'Courier', '夜班'),
    fc.string({ unit: 'grapheme' }),
  );
  const job = fc
    .record({ title: word, description: fc.array(word).map((words) => words.join(' ')) })
    .map(jobFeatures);
  fc.assert(
    fc.property(job, job, (a, b) => {
      const value = similarity(a, b);
      assert.ok(value >= 0 && value <= 1);
      near(similarity(JSON.parse(JSON.stringify(b)), a), value);
    }),
    { seed: 1 },
  );
});

const NOW = new Date('2027-01-31T00:00:00Z');
const HOME = { lat: 31, lng: 121 };
const kmNorth = (km) => ({ lat: HOME.lat + ((km / EARTH_RADIUS_KM) * 180) / Math.PI });
const SEEKER = { categories: ['security'], payMin: 4350, origin: HOME };
const SCORES_NOTHING = {
  features: jobFeatures({ title: '美容师' }),
  category: 'beauty',
  payMax: 4349,
  payUnit: 'month',
  ...HOME,
  ...kmNorth(25),
  publishedAt: '2026-11-01T00:00:00Z',
};
const score = (job, seeker) =>
  createScorer({ ...SEEKER, ...seeker }, NOW)({ ...SCORES_NOTHING, ...job });

test('score: a job that fits in no way gets 0', () => assert.equal(score({}), 0));

test('score: similarity is worth 0.4', () => {
  near(score({ features: jobFeatures({ title: '保安' }) }), 0.4);
  // The same job in other characters earns the lexicon's 0.7 and none of the bigrams' 0.3.
  near(score({ features: jobFeatures({ title: '门卫' }) }), 0.4 * 0.7);
});

test('score: the category is worth 0.2', () => near(score({ category: 'security' }), 0.2));

test('score: pay is worth 0.2 once its monthly maximum reaches the minimum', () => {
  near(score({ payMax: 4350 }), 0.2);
  near(score({ payMax: 200, payUnit: 'day' }), 0.2);
  near(score({ payMax: 25, payUnit: 'hour' }), 0.2);
  near(score({ payMax: 199, payUnit: 'day' }), 0);
  near(score({}, { payMin: null }), 0.2);
});

test('score: distance is worth 0.1 at home and nothing from 20 km, or with no home', () => {
  near(score(kmNorth(0)), 0.1);
  near(score(kmNorth(5)), 0.075);
  near(score(kmNorth(20)), 0);
  near(score(kmNorth(0), { origin: null }), 0);
});

test('score: freshness is worth 0.1 at first and nothing from 30 days', () => {
  near(score({ publishedAt: NOW }), 0.1);
  near(score({ publishedAt: '2027-01-25T00:00:00Z' }), 0.08);
  near(score({ publishedAt: '2027-01-01T00:00:00Z' }), 0);
  near(score({ publishedAt: '2027-03-01T00:00:00Z' }), 0.1);
});

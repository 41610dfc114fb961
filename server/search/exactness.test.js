import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { distanceKm, NEARBY_RADII_KM } from '../../domain/distance.js';
import { splitTerms, synonymsOf } from '../../domain/matching/lexicon.js';
import { monthlyPay } from '../../domain/pay.js';
import { searchQuery } from '../../domain/schemas/search.js';
import { foldText } from '../../domain/text/fold.js';
import { CATEGORY_NAMES, TAGS } from '../../domain/vocabulary.js';
import { loadJobs } from '../demo/loadJobs.js';
import { allOf } from '../listings/keys.js';
import { jobDetails, PEOPLES_SQUARE } from '../testing/fixtures.js';
import { pointAt } from '../testing/points.js';
import { serverForFile } from '../testing/serverForFile.js';
import { createSearch } from './searchJobs.js';

const seed = 20;
const METRE = 0.001;
const WORDS = [
  ...[
    '保安',
    '门卫',
    '夜班',
    '分拣员',
    '倉庫',
    '骑手',
    '快递员',
    '𠮷',
    '安',
    '班',
    'Security Guard',
  ],
  ...['ＫＴＶ', 'courier', 'c++', '100%', 'a_b', "o'neil", 'x\\y', '"a"', '(a|b)&!', '，', '🙂'],
];
const CATEGORIES = ['security', 'warehouse', 'courier'];

const server = await serverForFile();
const seeker = await server.seeker(null);
const [line] = await seeker.all('/lines?city=上海');
const stops = await seeker.all(`/stations?lineId=${line.id}`);
const station = stops.find(({ name }) => name === '人民广场');
const [landmark] = await seeker.all('/landmarks?city=上海&q=外滩');

const prose = (maxLength) =>
  fc
    .tuple(
      fc.array(fc.constantFrom(...WORDS), { minLength: 1, maxLength }),
      fc.constantFrom('', ' '),
    )
    .map(([words, gap]) => words.join(gap));

const bearing = fc.integer({ min: 0, max: 359 });
const edges = [
  ...NEARBY_RADII_KM.map((km) => [PEOPLES_SQUARE, km]),
  [station, 1.5],
  [landmark, 3],
  [stops[0], 1.5],
];
const pin = fc.oneof(
  fc.constantFrom(PEOPLES_SQUARE, pointAt(station, 0.7)),
  fc
    .tuple(fc.constantFrom(...edges), fc.constantFrom(-METRE, METRE), bearing, fc.nat(999))
    .map(([[centre, km], off, turn, nudge]) => pointAt(centre, km + off * (1 - nudge / 1e4), turn)),
  fc
    .tuple(fc.integer({ min: 1, max: 12_000 }), bearing)
    .map(([metres, turn]) => pointAt(PEOPLES_SQUARE, metres * METRE + turn / 1e6, turn)),
);

const anyJob = fc.record({
  title: prose(2),
  description: prose(4),
  requirements: prose(1),
  companyName: fc.constantFrom('青禾仓储', '夜班保安公司', 'KTV 88'),
  category: fc.constantFrom(...CATEGORIES),
  city: fc.constantFrom('上海', '苏州'),
  tags: fc.subarray(TAGS),
  pay: fc.constantFrom(['month', 5000], ['month', 8000], ['day', 200], ['hour', 35]),
  publishedAt: fc.nat(30).map((hours) => new Date(Date.UTC(2026, 0, 1, hours))),
  pin,
});

const jobs = fc
  .sample(fc.noBias(anyJob), { seed, numRuns: 500 })
  .map(({ pin: point, pay: [payUnit, payMax], ...job }) =>
    jobDetails({ ...job, ...point, payUnit, payMax, payMin: 1 }),
  );
(await server.context.write(loadJobs, jobs)).forEach((id, at) => (jobs[at].id = id));

const fragment = fc
  .tuple(prose(2), fc.nat(3), fc.integer({ min: 1, max: 4 }))
  .map(([text, from, length]) => [...text].slice(from, from + length).join(''));

const anyQuery = fc
  .tuple(
    fc.oneof(
      fc.record({ city: fc.constantFrom('上海', '苏州') }, { requiredKeys: [] }),
      fc
        .constantFrom(...NEARBY_RADII_KM)
        .map((radiusKm) => ({ ...PEOPLES_SQUARE, radiusKm, city: '苏州' })),
      fc.constantFrom({ stationId: station.id }, { lineId: line.id }, { landmarkId: landmark.id }),
    ),
    fc.record(
      {
        q: fc.oneof(prose(1), prose(3), fragment),
        category: fc.constantFrom(...CATEGORIES),
        payMin: fc.constantFrom(4350, 4351, 5000, 6090, 7000),
        tags: fc.subarray(TAGS, { maxLength: 2 }),
        limit: fc.constantFrom(7, 100),
      },
      { requiredKeys: [] },
    ),
  )
  .map(([place, filters]) => ({ ...place, ...filters }));

function reachOf(query) {
  if (query.radiusKm) return { centres: [query], km: query.radiusKm };
  if (query.landmarkId) return { centres: [landmark], km: 3 };
  if (query.stationId) return { centres: [station], km: 1.5 };
  return query.lineId && { centres: stops, km: 1.5 };
}

function bruteForce(query) {
  const { q = '', city, category, payMin = 0, tags = [] } = query;
  const terms = splitTerms(q);
  const termsIn = (...fields) =>
    terms.filter((term) =>
      synonymsOf(term).some((word) => fields.some((field) => foldText(field).includes(word))),
    ).length;
  const passing = jobs.filter(
    (job) =>
      (!category || job.category === category) &&
      monthlyPay(job.payMax, job.payUnit) >= payMin &&
      tags.every((tag) => job.tags.includes(tag)) &&
      terms.length ===
        termsIn(
          job.title,
          job.companyName,
          job.description,
          job.requirements,
          ...Object.values(CATEGORY_NAMES[job.category]),
        ),
  );
  const byId = (a, b) => (a.id < b.id ? -1 : 1);
  const reach = reachOf(query);
  if (reach) {
    return passing
      .map((job) => ({
        id: job.id,
        km: Math.min(...reach.centres.map((centre) => distanceKm(centre, job))),
      }))
      .filter(({ km }) => km <= reach.km)
      .sort((a, b) => a.km - b.km || byId(a, b));
  }
  const rankOf = (hits) => Math.sign(hits) + Number(hits === terms.length);
  return passing
    .filter((job) => !city || job.city === city)
    .map((job) => ({ ...job, km: null, rank: rankOf(termsIn(job.title)) }))
    .sort((a, b) => b.rank - a.rank || b.publishedAt - a.publishedAt || byId(b, a));
}

async function assertEqualsBruteForce(findAll) {
  let found = 0;
  await fc.assert(
    fc.asyncProperty(anyQuery, async (query) => {
      const [cards, expected] = [await findAll(query), bruteForce(query)];
      assert.deepEqual(
        cards.map(({ id }) => id),
        expected.map(({ id }) => id),
      );
      cards.forEach((card, at) => assert.ok(Math.abs(card.distanceKm - expected[at].km) < 1e-6));
      found += cards.length;
    }),
    { seed, numRuns: 200 },
  );
  assert.ok(found > 3000, `only ${found} results were compared`);
}

test('every mode and filter, paged to the end, equals brute force', () =>
  assertEqualsBruteForce((query) => seeker.all(`/jobs/search?${new URLSearchParams(query)}`)));

const WAYS = {
  walked: { shouldWalk: () => true, chooseKeys: allOf },
  'looked up': { shouldWalk: () => false, chooseKeys: allOf },
  'looked up in every city': {
    shouldWalk: () => false,
    chooseKeys: (scope, wanted) => (wanted.all.length > 0 ? wanted : scope),
  },
};

for (const [way, adviser] of Object.entries(WAYS)) {
  test(`the results are the same when every search is ${way}`, async () => {
    const searchJobs = createSearch(server.context, () => adviser);
    const user = await server.db
      .selectFrom('sessions')
      .select(['userId as id', 'id as sessionId'])
      .where('userId', '=', seeker.id)
      .executeTakeFirstOrThrow();
    return assertEqualsBruteForce(async (query) => {
      const cards = [];
      let cursor;
      do {
        const page = JSON.parse(
          await searchJobs(user, searchQuery.parse({ ...query, cursor }), () => {}),
        );
        cards.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return cards;
    });
  });
}

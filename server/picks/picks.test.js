import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceKm } from '../../domain/distance.js';
import { createScorer } from '../../domain/matching/score.js';
import { jobFeatures } from '../../domain/matching/similarity.js';
import { monthlyPay } from '../../domain/pay.js';
import { generateJobs } from '../demo/generateJobs.js';
import { loadJobs } from '../demo/loadJobs.js';
import { PEOPLES_SQUARE } from '../testing/fixtures.js';
import { serverForFile } from '../testing/serverForFile.js';

const server = await serverForFile();
const { clock } = server;

// Every job is put in Shanghai and in one of three categories: 750 warehouse jobs, 1,500 in all.
const SHARES = ['warehouse', 'warehouse', 'security', 'courier'];
const jobs = [...generateJobs({ count: 1500, now: clock.now() })].map((job, at) => ({
  ...job,
  city: '上海',
  category: SHARES[at % SHARES.length],
}));
(await server.context.write(loadJobs, jobs)).forEach((id, at) => (jobs[at].id = id));

const home = { homeLat: PEOPLES_SQUARE.lat, homeLng: PEOPLES_SQUARE.lng };
const idsOf = (items) => items.map(({ id }) => id);
const newestFirst = (a, b) => b.publishedAt - a.publishedAt || (a.id < b.id ? 1 : -1);
const candidatesOf = ({ categories, needsHousing }) =>
  jobs.filter(
    (job) => categories.includes(job.category) && (!needsHousing || job.tags.includes('housing')),
  );

async function assertTopTwenty(resume, origin, candidates = candidatesOf(resume)) {
  const picks = await (await server.seeker(resume)).all('/jobs/picks');
  const scoreOf = createScorer({ ...resume, origin }, clock.now());
  const expected = candidates
    .map((job) => ({ ...job, score: scoreOf({ ...job, features: jobFeatures(job) }) }))
    .sort((a, b) => b.score - a.score || (a.id < b.id ? -1 : 1))
    .slice(0, 20);
  assert.deepEqual(idsOf(picks), idsOf(expected));
  picks.forEach((pick, at) => {
    assert.ok(Math.abs(pick.score - expected[at].score) < 1e-5);
    assert.equal(pick.distanceKm, origin && distanceKm(origin, expected[at]));
    assert.equal(pick.description, expected[at].description);
  });
}

test('picks need categories and a city', async () => {
  const seeker = await server.seeker(null);
  assert.equal(await seeker.refusal('GET', '/jobs/picks'), '409 subscription_required');
  await seeker.patch('/resume', { city: '北京' });
  assert.equal(await seeker.refusal('GET', '/jobs/picks'), '409 subscription_required');
  await seeker.put('/subscription', { city: '北京', categories: ['warehouse'] });
  assert.deepEqual(await seeker.all('/jobs/picks'), []);
});

test('up to 1,000 candidates, picks equal the brute-force top 20', async () => {
  const [station] = await (await server.seeker()).all('/stations?city=上海&q=莘庄');
  const stationId = station.id;
  const warehouse = { categories: ['warehouse'], payMin: 7000, summary: '做过三年分拣，会开叉车' };
  await assertTopTwenty(warehouse, null);
  await assertTopTwenty({ ...warehouse, stationId }, station);
  await assertTopTwenty({ ...warehouse, ...home, stationId }, PEOPLES_SQUARE);
  await assertTopTwenty({ categories: ['security', 'courier'], needsHousing: true }, null);
});

// The lower pay leaves more than 500 fitting jobs in one category, and the higher one in none.
for (const payMin of [3000, 9000]) {
  test(`past 1,000, the 500 newest and 500 nearest are scored, ¥${payMin} and up first`, async () => {
    const resume = { categories: ['warehouse', 'security', 'courier'], payMin, ...home };
    const fits = (job) => Number(monthlyPay(job.payMax, job.payUnit) >= payMin);
    const first500 = (order) =>
      jobs.toSorted((a, b) => fits(b) - fits(a) || order(a, b)).slice(0, 500);
    const nearestFirst = (a, b) => distanceKm(a, PEOPLES_SQUARE) - distanceKm(b, PEOPLES_SQUARE);
    const bounded = new Set([...first500(newestFirst), ...first500(nearestFirst)]);
    await assertTopTwenty(resume, PEOPLES_SQUARE, [...bounded]);
  });
}

test('a job that was applied to is no longer picked', async () => {
  const seeker = await server.seeker();
  const [best, ...others] = idsOf(await seeker.all('/jobs/picks'));
  await seeker.post(`/jobs/${best}/apply`);
  assert.deepEqual(idsOf(await seeker.all('/jobs/picks')).slice(0, 19), others);
});

test("with personalised picks off, picks are the city's newest jobs", async () => {
  const seeker = await server.seeker({ personalisedPicks: false });
  assert.deepEqual(
    idsOf(await seeker.all('/jobs/picks')),
    idsOf(jobs.toSorted(newestFirst).slice(0, 20)),
  );
});

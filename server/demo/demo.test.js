import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceKm } from '../../domain/distance.js';
import { findCity } from '../../domain/cities/index.js';
import { flagJob } from '../../domain/flags/index.js';
import { DEMO_PHONES } from '../../domain/schemas/accounts.js';
import { jobInput } from '../../domain/schemas/jobs.js';
import { CATEGORIES, TAGS } from '../../domain/vocabulary.js';
import { serverForFile } from '../testing/serverForFile.js';
import { PEOPLES_SQUARE } from './areas.js';
import { generateJobs } from './generateJobs.js';
import { seedDemo } from './seedDemo.js';

const server = await serverForFile({ DEMO_JOBS: 60 });
const generate = (count) => [...generateJobs({ count, now: new Date(0) })];
const count = async (table) => (await server.db.selectFrom(table).selectAll().execute()).length;

test('any number of sample jobs from twelve covers every category and tag, and the city centre', () => {
  for (const jobs of [12, 18, 50, 500].map(generate)) {
    assert.deepEqual(new Set(jobs.map(({ category }) => category)), new Set(CATEGORIES));
    assert.deepEqual(new Set(jobs.flatMap(({ tags }) => tags)), new Set(TAGS));
    assert.ok(
      jobs.filter((job) => distanceKm(job, PEOPLES_SQUARE) <= 10).length >= jobs.length / 10,
    );
  }
});

test('sample jobs are repeatable, valid and free of flags', () => {
  const jobs = generate(600);
  assert.deepEqual(generate(600), jobs);
  for (const job of jobs) {
    jobInput.parse(job);
    assert.deepEqual(flagJob(job), []);
    assert.ok(findCity(job.city).districts.includes(job.district), job.district);
  }
});

test('the first start lists exactly DEMO_JOBS jobs, and a later one adds nothing', async () => {
  assert.equal(await count('listings'), 60);
  assert.ok((await count('stations')) >= 200 && (await count('landmarks')) >= 60);
  await seedDemo(server.context, { jobs: 500 });
  assert.equal(await count('listings'), 60);
});

test('the ready seeker and employer need no setup', async () => {
  for (const role of ['seeker', 'employer']) {
    const { user } = await server.signIn(DEMO_PHONES[role]);
    assert.deepEqual([user.role, user.onboarded], [role, true]);
  }
  const employer = await server.signIn(DEMO_PHONES.employer);
  assert.equal((await employer.get('/companies/mine')).status, 'verified');
  const statuses = (await employer.all('/companies/mine/jobs')).map(({ status }) => status);
  assert.deepEqual(statuses.sort(), ['live', 'live', 'pending']);
});

test('the reviewer finds clean and flagged items, each company with its licence', async () => {
  const reviewer = await server.reviewer();
  const topFlags = (items) => items.map(({ flags }) => flags[0]?.kind);
  const companies = await reviewer.all('/review/companies');
  assert.deepEqual(topFlags(companies), [undefined, 'agency', 'credit_code_duplicate']);
  assert.deepEqual(topFlags(await reviewer.all('/review/jobs')), [
    undefined,
    'fee',
    'fee_denied',
    undefined,
  ]);
  for (const { licenceImageUrl } of companies) {
    assert.ok((await reviewer.get(licenceImageUrl)).length > 1000);
  }
});

test('applicants, a question and a report are waiting, none of them from the ready seeker', async () => {
  const employer = await server.signIn(DEMO_PHONES.employer);
  const seeker = await server.signIn(DEMO_PHONES.seeker);
  assert.equal(await count('applications'), 3);
  assert.deepEqual(
    (await employer.all('/conversations')).map(({ unreadCount }) => unreadCount),
    [1],
  );
  assert.equal((await (await server.reviewer()).all('/review/reports')).length, 1);
  assert.deepEqual(await seeker.all('/applications'), []);
  assert.ok((await seeker.get('/jobs/picks')).items.length > 0);
});

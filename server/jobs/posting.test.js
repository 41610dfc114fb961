import assert from 'node:assert/strict';
import { test } from 'node:test';
import { jobDetails } from '../testing/fixtures.js';
import { serverForFile } from '../testing/serverForFile.js';

const server = await serverForFile();

const post = (employer, clientId, details) =>
  employer.post('/jobs', { ...jobDetails(details), clientId });

test('a post sent again with its clientId stays one job, even in parallel', async () => {
  const employer = await server.verifiedEmployer();
  await Promise.all([1, 2, 3].map(() => post(employer, 'first')));
  await post(employer, 'second');
  const jobs = await employer.all('/companies/mine/jobs');
  assert.deepEqual(
    jobs.map(({ status, revision }) => [status, revision]),
    [
      ['pending', 1],
      ['pending', 1],
    ],
  );
});

test('the last try’s text and its wish for review hold', async () => {
  const employer = await server.verifiedEmployer();
  const { id } = await post(employer, 'try', { draft: true, headcount: 2 });
  const again = await post(employer, 'try', { headcount: 3 });
  assert.deepEqual([again.id, again.headcount, again.status], [id, 3, 'pending']);
});

test('new text under the clientId of a live job goes back to review', async () => {
  const employer = await server.verifiedEmployer();
  const { id, revision } = await post(employer, 'live');
  await (await server.reviewer()).post(`/review/jobs/${id}/approve`, { revision });
  assert.equal((await post(employer, 'live')).status, 'live');
  assert.equal((await post(employer, 'live', { title: '未经审核' })).status, 'pending');
});

test('two companies can use the same clientId', async () => {
  const [one, other] = [await server.verifiedEmployer(), await server.verifiedEmployer()];
  assert.notEqual((await post(one, 'same')).id, (await post(other, 'same')).id);
});

test('a post sent unlessPosted reaches the open job that it equals', async () => {
  const employer = await server.verifiedEmployer();
  const { id } = await post(employer, 'before', { draft: true });
  const again = await post(employer, 'after', { unlessPosted: true });
  assert.deepEqual([again.id, again.status, again.revision], [id, 'pending', 1]);

  await (await server.reviewer()).post(`/review/jobs/${id}/approve`, { revision: 1 });
  const later = await post(employer, 'later', { unlessPosted: true });
  assert.deepEqual([later.id, later.status], [id, 'live']);
});

test('unlessPosted passes over a job that differs, is closed or is another company’s', async () => {
  const [employer, other] = [await server.verifiedEmployer(), await server.verifiedEmployer()];
  await post(other, 'theirs');
  await employer.post(`/jobs/${(await post(employer, 'closed')).id}/close`);
  for (const [field, value] of Object.entries({ headcount: 77, tags: [], lat: 31.2001 })) {
    await post(employer, field, { [field]: value });
  }
  const before = await employer.all('/companies/mine/jobs');

  const posted = await post(employer, 'new', { unlessPosted: true });
  const after = await employer.all('/companies/mine/jobs');
  assert.equal(after.length, before.length + 1);
  assert.deepEqual(
    after.filter(({ id }) => id !== posted.id),
    before,
  );
});

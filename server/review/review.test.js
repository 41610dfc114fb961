import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { sql } from 'kysely';
import { jobDetails } from '../testing/fixtures.js';
import { serverForFile } from '../testing/serverForFile.js';
import { onPostgresOnly } from '../testing/testDatabase.js';

const server = await serverForFile();
const reviewer = await server.reviewer();
const seeker = await server.seeker();

const isFound = async (job) =>
  (await seeker.all('/jobs/search?city=上海&limit=100')).some(({ id }) => id === job.id);
const statusOf = async (job) => (await reviewer.get(`/review/jobs/${job.id}`)).status;
const decide = ({ company }, decision, body = { reason: '经核实' }) =>
  reviewer.post(`/review/companies/${company.id}/${decision}`, body);
const tryApproving = (kind, { id, revision }) =>
  reviewer.refusal('POST', `/review/${kind}/${id}/approve`, { revision });

describe('the gate', () => {
  test('a job is found only once its company and then its text are approved', async () => {
    const employer = await server.pendingEmployer();
    const job = await employer.post('/jobs', jobDetails({ status: 'live' }));
    assert.equal(await tryApproving('jobs', job), '409 company_not_verified');

    await server.approve('companies', employer.company);
    assert.equal(await statusOf(job), 'pending');
    assert.equal(await isFound(job), false);
    assert.equal(await seeker.refusal('GET', `/jobs/${job.id}`), '404 not_found');

    await server.approve('jobs', job);
    assert.equal(await isFound(job), true);
    assert.equal((await seeker.get(`/jobs/${job.id}`)).company.verified, true);
  });

  test('an edit to the text goes back to review, and applicants keep the approved text', async () => {
    const employer = await server.verifiedEmployer();
    const job = await server.liveJob(employer);
    await seeker.post(`/jobs/${job.id}/apply`);
    await employer.post(`/jobs/${job.id}/pause`);
    const edited = await employer.patch(`/jobs/${job.id}`, { title: '夜班分拣员' });
    assert.deepEqual([edited.status, edited.revision], ['pending', 2]);
    assert.equal(await employer.refusal('POST', `/jobs/${job.id}/resume`), '409 move_not_allowed');

    const seen = await seeker.get(`/jobs/${job.id}`);
    assert.deepEqual([seen.title, seen.state, seen.revision], [job.title, 'in_review', undefined]);
    assert.equal(await tryApproving('jobs', job), '409 stale_revision');
    assert.equal((await reviewer.get(`/review/jobs/${job.id}`)).approved.title, job.title);

    const approved = await server.approve('jobs', edited);
    assert.equal(approved.publishedAt, job.publishedAt);
    assert.equal((await seeker.get(`/jobs/${job.id}`)).title, '夜班分拣员');
  });

  test('tags and headcount change at once, and an unchanged save does nothing', async () => {
    const employer = await server.verifiedEmployer();
    const job = await server.liveJob(employer);
    const same = jobDetails({
      tags: ['housing', 'meals'],
      city: '上海市',
      title: ` ${job.title} `,
    });
    assert.equal((await employer.patch(`/jobs/${job.id}`, same)).revision, 1);

    const edited = await employer.patch(`/jobs/${job.id}`, { tags: ['shuttle'], headcount: 9 });
    assert.deepEqual([edited.status, edited.revision], ['live', 2]);
    const seen = await seeker.get(`/jobs/${job.id}`);
    assert.deepEqual([seen.tags, seen.headcount], [['shuttle'], 9]);
  });

  test('a job is checked as a whole, also when one field is edited', async () => {
    const employer = await server.verifiedEmployer();
    const job = await server.liveJob(employer);
    const faults = async (changes) =>
      Object.keys((await employer.call('PATCH', `/jobs/${job.id}`, changes)).body.fields);
    assert.deepEqual(await faults({ payMin: 9000 }), ['payMax']);
    assert.deepEqual(await faults({ payMin: 0, headcount: 1000 }), ['payMin', 'headcount']);
    assert.deepEqual(await faults({ city: '亚特兰蒂斯' }), ['city']);
    assert.equal(await statusOf(job), 'live');
  });

  test('a draft waits outside the queue until it is submitted; a closed job is final', async () => {
    const employer = await server.verifiedEmployer();
    const draft = await employer.post('/jobs', jobDetails({ draft: true }));
    assert.equal(await tryApproving('jobs', draft), '409 move_not_allowed');
    assert.equal((await employer.post(`/jobs/${draft.id}/submit`)).status, 'pending');
    await employer.post(`/jobs/${draft.id}/close`);
    assert.equal(
      await employer.refusal('PATCH', `/jobs/${draft.id}`, { title: '重开' }),
      '409 move_not_allowed',
    );
  });

  test("a verified company's edit hides its jobs until it is approved again", async () => {
    const employer = await server.verifiedEmployer();
    const job = await server.liveJob(employer);
    await seeker.put(`/jobs/${job.id}/save`);
    const edited = await employer.patch(`/companies/${employer.company.id}`, { name: '新名称' });
    assert.equal(await isFound(job), false);
    const { company } = await seeker.get(`/jobs/${job.id}`);
    assert.deepEqual([company.name, company.verified], [employer.company.name, false]);

    await server.approve('companies', edited);
    assert.equal(await isFound(job), true);
  });
});

describe('suspension', () => {
  test('removes live and paused jobs for good, and is on record', async () => {
    const employer = await server.verifiedEmployer();
    const [live, paused] = [await server.liveJob(employer), await server.liveJob(employer)];
    await employer.post(`/jobs/${paused.id}/pause`);
    await decide(employer, 'suspend', { reason: '收取押金' });
    assert.equal(
      await employer.refusal('PATCH', `/companies/${employer.company.id}`, { name: '改名' }),
      '403 company_suspended',
    );

    assert.equal((await decide(employer, 'reinstate')).status, 'verified');
    assert.deepEqual([await statusOf(live), await statusOf(paused)], ['removed', 'removed']);
    const history = await reviewer.all(`/review/companies/${employer.company.id}/history?limit=2`);
    assert.deepEqual(
      history.map(({ action }) => action),
      ['company_reinstate', 'company_suspend', 'job_approve', 'job_approve', 'company_approve'],
    );
    assert.deepEqual([history[1].reason, history[1].reviewerId], ['收取押金', reviewer.id]);
  });

  test('reinstating does not verify details that nobody checked', async () => {
    const employer = await server.verifiedEmployer();
    await employer.patch(`/companies/${employer.company.id}`, { name: '未经审核的名称' });
    await decide(employer, 'suspend');
    assert.equal((await decide(employer, 'reinstate')).status, 'pending');
  });
});

describe('credit codes', () => {
  test('a held code blocks approval until a reviewer releases it', async () => {
    const squatter = await server.verifiedEmployer();
    const job = await server.liveJob(squatter);
    const owner = await server.pendingEmployer({ creditCode: squatter.company.creditCode });
    const waiting = await reviewer.all('/review/companies?flagged=true');
    const { flags } = waiting.find(({ id }) => id === owner.company.id);
    assert.equal(flags[0].kind, 'credit_code_duplicate');
    assert.equal(await tryApproving('companies', owner.company), '409 credit_code_held');

    assert.equal((await decide(squatter, 'release')).status, 'rejected');
    assert.equal(await isFound(job), false);
    assert.equal((await server.approve('companies', owner.company)).status, 'verified');
  });

  test('a suspended company holds its approved code even if it edited the code first', async () => {
    const banned = await server.verifiedEmployer();
    await banned.patch(`/companies/${banned.company.id}`, { creditCode: '0'.repeat(18) });
    await decide(banned, 'suspend');
    const again = await server.pendingEmployer({ creditCode: banned.company.creditCode });
    assert.equal(await tryApproving('companies', again.company), '409 credit_code_held');

    await decide(banned, 'release');
    await server.approve('companies', again.company);
    assert.equal((await decide(banned, 'reinstate')).status, 'pending');
  });
});

describe('the queue', () => {
  test('is oldest first, counts its items and can show only the flagged', async () => {
    const before = await reviewer.get('/review/counts');
    const employer = await server.verifiedEmployer();
    const clean = await employer.post('/jobs', jobDetails());
    const fee = await employer.post('/jobs', jobDetails({ requirements: '入职先交培 训 費300元' }));
    const waiting = async (query) =>
      (await reviewer.all(`/review/jobs?${query}`)).filter(
        ({ companyId }) => companyId === employer.company.id,
      );
    assert.deepEqual(
      (await waiting('limit=1')).map(({ id }) => id),
      [clean.id, fee.id],
    );
    const [flagged, ...others] = await waiting('flagged=true');
    assert.deepEqual([flagged.id, flagged.flags[0].kind, others], [fee.id, 'fee', []]);
    assert.match(flagged.flags[0].text, /培 训 費/);
    const after = await reviewer.get('/review/counts');
    assert.deepEqual([after.jobs - before.jobs, after.flaggedJobs - before.flaggedJobs], [2, 1]);
  });

  test('counts a backlog only as far as 1,000', async () => {
    const { id } = await (await server.verifiedEmployer()).post('/jobs', jobDetails());
    await sql`
      insert into jobs select copy.* from jobs, generate_series(1, 1200) n,
        jsonb_populate_record(jobs, jsonb_build_object('id', 'backlog' || n)) copy
      where jobs.id = ${id}`.execute(server.db);
    const { jobs } = await reviewer.get('/review/counts');
    await server.db.deleteFrom('jobs').where('id', 'like', 'backlog%').execute();
    assert.equal(jobs, 1000);
  });

  test('the directory finds a company by part of its name or code, as plain text', async () => {
    const { company } = await server.pendingEmployer({ name: '上海（浦东）100%Fresh配送' });
    const found = async (q) =>
      (await reviewer.all(`/review/directory?q=${encodeURIComponent(q)}`)).map(({ id }) => id);
    for (const q of ['(浦东)', '%', 'fresh 配送', company.creditCode.toLowerCase()]) {
      assert.deepEqual(await found(q), [company.id], q);
    }
  });
});

describe('reports', () => {
  test('a takedown reaches a paused, edited job and settles all its reports', async () => {
    const employer = await server.verifiedEmployer();
    const job = await server.liveJob(employer);
    const report = await seeker.post('/reports', {
      jobId: job.id,
      reason: 'fake',
      note: '没有此店',
    });
    const again = { jobId: job.id, reason: 'agency' };
    assert.equal(await seeker.refusal('POST', '/reports', again), '409 already_reported');
    await employer.post(`/jobs/${job.id}/pause`);
    const second = await (await server.seeker()).post('/reports', again);
    await employer.patch(`/jobs/${job.id}`, { title: '改过的标题' });

    const actioned = await reviewer.post(`/review/reports/${report.id}/takedown`);
    assert.deepEqual([actioned.status, actioned.jobSnapshot.title], ['actioned', job.title]);
    assert.equal((await reviewer.get(`/review/reports/${second.id}`)).status, 'actioned');
    assert.equal(await statusOf(job), 'removed');
    assert.doesNotMatch(JSON.stringify(await employer.get(`/jobs/${job.id}`)), RegExp(seeker.id));
  });

  test('a dismissal leaves the job live; a takedown leaves a closed job closed', async () => {
    const employer = await server.verifiedEmployer();
    const job = await server.liveJob(employer);
    const report = () => seeker.post('/reports', { jobId: job.id, reason: 'other' });
    await reviewer.post(`/review/reports/${(await report()).id}/dismiss`);
    assert.equal(await isFound(job), true);

    const { id } = await report();
    await employer.post(`/jobs/${job.id}/close`);
    assert.equal((await reviewer.post(`/review/reports/${id}/takedown`)).status, 'actioned');
    assert.equal(await statusOf(job), 'closed');
  });
});

describe('races', onPostgresOnly, () => {
  const ROUNDS = 15;
  const race = async (setUp) => {
    for (let round = 0; round < ROUNDS; round++) {
      const employer = await server.verifiedEmployer();
      await setUp(employer, await employer.post('/jobs', jobDetails()));
    }
  };

  test('approving while the employer edits never publishes the edit', () =>
    race(async (employer, job) => {
      await Promise.all([
        tryApproving('jobs', job),
        employer.patch(`/jobs/${job.id}`, { title: '未经审核' }),
      ]);
      assert.deepEqual([await statusOf(job), await isFound(job)], ['pending', false]);
    }));

  test('approving while the company is suspended never leaves the job findable', () =>
    race(async (employer, job) => {
      await Promise.all([tryApproving('jobs', job), decide(employer, 'suspend')]);
      assert.notEqual(await statusOf(job), 'live');
      assert.equal(await isFound(job), false);
    }));

  test('of two decisions at once, one wins', () =>
    race(async (_employer, { id, revision }) => {
      const answers = await Promise.all(
        ['approve', 'reject'].map((decision) =>
          reviewer.call('POST', `/review/jobs/${id}/${decision}`, { revision, reason: '不符' }),
        ),
      );
      assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
    }));

  test('of two companies with one code approved at once, one is verified', async () => {
    for (let round = 0; round < ROUNDS; round++) {
      const first = await server.pendingEmployer();
      const second = await server.pendingEmployer({ creditCode: first.company.creditCode });
      const answers = await Promise.all(
        [first, second].map(({ company }) => tryApproving('companies', company)),
      );
      assert.equal(answers.filter((answer) => answer === '409 credit_code_held').length, 1);
    }
  });
});

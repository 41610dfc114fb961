import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { SHARED_RESUME_FIELDS } from '../../domain/resume.js';
import { shanghaiDay } from '../../domain/shanghaiTime.js';
import { HOUR } from '../clock.js';
import { jobDetails } from '../testing/fixtures.js';
import { serverForFile } from '../testing/serverForFile.js';
import { openSocket } from '../testing/socket.js';

const server = await serverForFile();

const times = (count, make) => Promise.all(Array.from({ length: count }, make));
const send = (seeker, job) => seeker.call('POST', `/jobs/${job.id}/apply`);
const countWith = (answers, wanted) => answers.filter(({ status }) => status === wanted).length;
const idsAt = async (person, path) => (await person.all(path)).map(({ id }) => id);
const disclosuresOf = ({ id }) =>
  server.db.selectFrom('disclosures').select('occasion').where('seekerId', '=', id).execute();

async function openJob(resume) {
  const employer = await server.verifiedEmployer();
  return { employer, job: await server.liveJob(employer), seeker: await server.seeker(resume) };
}

async function applied(resume) {
  const scene = await openJob(resume);
  const application = await scene.seeker.post(`/jobs/${scene.job.id}/apply`);
  return { ...scene, application, path: `/applications/${application.id}` };
}

describe('sending', () => {
  test('freezes the résumé, without the home, and records the disclosure', async () => {
    const { employer, seeker, path } = await applied({ homeLat: 31.2001, homeLng: 121.4001 });
    await seeker.patch('/resume', { name: '改名' });
    const seen = await employer.get(path);
    assert.equal(seen.resumeSnapshot.name, '王小明');
    assert.deepEqual(Object.keys(seen.resumeSnapshot).sort(), SHARED_RESUME_FIELDS.toSorted());
    assert.doesNotMatch(JSON.stringify(seen), new RegExp(`31\\.2001|${seeker.phone}`));
    assert.deepEqual(await disclosuresOf(seeker), [{ occasion: 'application' }]);
  });

  test('an incomplete résumé names what is missing and creates nothing', async () => {
    const { seeker, job } = await openJob({ name: null, categories: [] });
    const { status, body } = await send(seeker, job);
    assert.deepEqual([status, body.reason], [400, 'resume_incomplete']);
    assert.deepEqual(Object.keys(body.fields), ['name', 'categories']);
    assert.deepEqual(await seeker.all('/applications'), []);
    assert.deepEqual(await disclosuresOf(seeker), []);
  });

  test('a job that is not open takes no application', async () => {
    const { employer, seeker, job } = await openJob();
    const pending = await employer.post('/jobs', jobDetails());
    await employer.post(`/jobs/${job.id}/pause`);
    for (const closed of [pending, job, { id: 'missing' }]) {
      assert.equal((await send(seeker, closed)).status, 404);
    }
  });

  test('20 parallel sends to one job make one application, which each 409 carries', async () => {
    const { seeker, job } = await openJob();
    const answers = await times(20, () => send(seeker, job));
    assert.deepEqual([countWith(answers, 200), countWith(answers, 409)], [1, 19]);
    const { body } = answers.find(({ status }) => status === 409);
    assert.deepEqual([body.reason, body.retryAfterSeconds], ['already_applied', null]);
    assert.deepEqual(await seeker.all('/applications'), [body.application]);
    assert.equal((await disclosuresOf(seeker)).length, 1);
  });

  test('60 parallel sends make exactly 50, and the rest wait for midnight in Shanghai', async () => {
    const employer = await server.verifiedEmployer();
    const jobs = await times(60, () => server.liveJob(employer));
    const midnight = shanghaiDay(server.clock.after(HOUR)).end;
    server.clock.advance(midnight - server.clock.after(HOUR));
    const seeker = await server.seeker();

    const answers = await Promise.all(jobs.map((job) => send(seeker, job)));
    assert.deepEqual([countWith(answers, 200), countWith(answers, 429)], [50, 10]);
    assert.equal(new Set(await idsAt(seeker, '/applications?limit=7')).size, 50);

    const [sent, refused] = [200, 429].map((code) => answers.findIndex((a) => a.status === code));
    assert.equal((await send(seeker, jobs[sent])).status, 409);
    await seeker.patch(`/applications/${answers[sent].body.id}`, { status: 'withdrawn' });
    const { body } = await send(seeker, jobs[refused]);
    assert.equal(body.reason, 'daily_send_limit');
    assert.equal(Math.round(body.retryAfterSeconds / 3600), 1);

    server.clock.advance(body.retryAfterSeconds * 1000);
    assert.equal((await send(await seeker.refresh(), jobs[refused])).status, 200);
  });
});

describe('progress', () => {
  test('only opening marks it viewed, and each step is on the timeline once', async () => {
    const { employer, seeker, job, path } = await applied();
    await employer.get(`/jobs/${job.id}/applications`);
    assert.equal((await seeker.get(path)).status, 'sent');
    await times(3, () => employer.get(path));
    await times(2, () => employer.patch(path, { status: 'interview' }));
    assert.equal(
      await employer.refusal('PATCH', path, { status: 'viewed' }),
      '409 move_not_allowed',
    );
    await employer.patch(path, { status: 'hired' });
    const steps = (await seeker.get(path)).timeline.map(({ status }) => status);
    assert.deepEqual(steps, ['sent', 'viewed', 'interview', 'hired']);
  });

  test('each side makes only its own moves, and of two final ones one wins', async () => {
    const { employer, seeker, path } = await applied();
    assert.equal(await seeker.refusal('PATCH', path, { status: 'hired' }), '403 wrong_role');
    assert.equal(await employer.refusal('PATCH', path, { status: 'withdrawn' }), '403 wrong_role');
    const answers = await Promise.all([
      seeker.call('PATCH', path, { status: 'withdrawn' }),
      employer.call('PATCH', path, { status: 'hired' }),
    ]);
    assert.deepEqual([countWith(answers, 200), countWith(answers, 409)], [1, 1]);
  });

  test('both people hear of each change, each in their own view', async (t) => {
    const { employer, seeker, job } = await openJob();
    const sockets = await Promise.all([seeker, employer].map((person) => openSocket(person)));
    t.after(() => sockets.forEach((socket) => socket.close()));
    const heard = () =>
      Promise.all(
        sockets.map(async (socket) => (await socket.next('application.updated')).application),
      );

    const application = await seeker.post(`/jobs/${job.id}/apply`);
    assert.deepEqual(await heard(), [application, application]);
    await seeker.patch(`/applications/${application.id}`, { status: 'withdrawn' });
    const [own, employers] = await heard();
    assert.deepEqual([own.status, own.resumeSnapshot.name], ['withdrawn', '王小明']);
    assert.deepEqual([employers.status, employers.resumeSnapshot], ['withdrawn', null]);
  });

  test('the seeker sees changed terms, once a reviewer has approved them', async () => {
    const { employer, seeker, job, path } = await applied();
    const edited = await employer.patch(`/jobs/${job.id}`, { payMax: 6000, title: '未审核' });
    const waiting = await seeker.get(path);
    assert.deepEqual([waiting.job.state, waiting.changedTerms], ['in_review', []]);
    assert.doesNotMatch(JSON.stringify(waiting), /未审核/);

    await server.approve('jobs', edited);
    const [changed] = await seeker.all('/applications');
    assert.deepEqual(changed.changedTerms, ['title', 'payMax']);
    assert.deepEqual([changed.jobSnapshot.payMax, changed.job.payMax], [7000, 6000]);
  });
});

describe('who sees what', () => {
  test('applicants are listed by job, across jobs and by status, newest first', async () => {
    const { employer, seeker, job, application: first, path } = await applied();
    const second = await seeker.post(`/jobs/${(await server.liveJob(employer)).id}/apply`);
    await employer.get(path);
    const across = '/companies/mine/applications';
    assert.deepEqual(await idsAt(employer, `${across}?limit=1`), [second.id, first.id]);
    assert.deepEqual(await idsAt(employer, `${across}?status=sent`), [second.id]);
    assert.deepEqual(await idsAt(employer, `/jobs/${job.id}/applications`), [first.id]);
    assert.deepEqual(await idsAt(seeker, '/applications?status=viewed'), [first.id]);
  });

  test('to anyone else an application does not exist', async () => {
    const { job, path } = await applied();
    const rival = await server.verifiedEmployer();
    for (const stranger of [rival, await server.seeker()]) {
      assert.equal(await stranger.refusal('GET', path), '404 not_found');
      assert.equal(await stranger.refusal('PATCH', path, { status: 'hired' }), '404 not_found');
    }
    assert.equal(await rival.refusal('GET', `/jobs/${job.id}/applications`), '404 not_found');
    assert.deepEqual(await rival.all(`/companies/mine/applications?jobId=${job.id}`), []);
  });

  test('a withdrawn application shows no résumé and cannot be sent again', async () => {
    const { employer, seeker, job, path } = await applied();
    await seeker.patch(path, { status: 'withdrawn' });
    const seen = [await employer.get(path), await employer.get(`/jobs/${job.id}/applications`)];
    assert.doesNotMatch(JSON.stringify(seen), /王小明/);
    assert.equal((await send(seeker, job)).body.reason, 'already_applied');
  });

  test('deletion hides every résumé; restoring brings back those not withdrawn by it', async () => {
    const { employer, seeker, path } = await applied();
    await employer.patch(path, { status: 'hired' });
    await seeker.post(`/jobs/${(await server.liveJob(employer)).id}/apply`);
    const seen = async () =>
      (await employer.all('/companies/mine/applications')).map(
        ({ status, resumeSnapshot }) => `${status} ${resumeSnapshot?.name ?? 'hidden'}`,
      );
    await seeker.delete('/me');
    assert.deepEqual(await seen(), ['withdrawn hidden', 'hired hidden']);
    await (await server.signIn(seeker.phone, { accept: false })).post('/me/restore');
    assert.deepEqual(await seen(), ['withdrawn hidden', 'hired 王小明']);
  });

  test('a suspended company can read and change nothing', async () => {
    const { employer, seeker, job, path } = await applied();
    const reviewer = await server.reviewer();
    await reviewer.post(`/review/companies/${employer.company.id}/suspend`, { reason: '收费' });
    const refusals = await Promise.all([
      employer.refusal('GET', path),
      employer.refusal('PATCH', path, { status: 'hired' }),
      employer.refusal('GET', `/jobs/${job.id}/applications`),
      employer.refusal('GET', '/companies/mine/applications'),
    ]);
    assert.deepEqual(refusals, Array(4).fill('403 company_suspended'));
    assert.equal((await seeker.get(path)).job.state, 'removed');
  });
});

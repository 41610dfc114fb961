import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { DAY, MINUTE } from '../clock.js';
import { createTestServer } from '../testing/index.js';
import { serverForFile } from '../testing/serverForFile.js';
import { openSocket } from '../testing/socket.js';
import { purgeDueAccounts } from './purge.js';

const server = await serverForFile();
const signInAgain = ({ phone }) => server.signIn(phone, { accept: false });

test('deleting hides a seeker at once, and restoring brings the résumé back', async () => {
  const employer = await server.verifiedEmployer();
  const job = await server.liveJob(employer);
  const seeker = await server.seeker({ name: '周隐', visibleToEmployers: true });
  const application = await seeker.post(`/jobs/${job.id}/apply`);
  const chat = await seeker.post('/conversations', { jobId: job.id });
  const socket = await openSocket(seeker);
  await socket.say(chat.id, '你好');
  const otherDevice = await signInAgain(seeker);
  const seenByEmployer = async () => {
    const paths = ['/conversations', '/talent', `/jobs/${job.id}/applications`];
    return JSON.stringify(await Promise.all(paths.map((path) => employer.get(path))));
  };
  assert.match(await seenByEmployer(), /周隐/);

  await seeker.delete('/me');
  assert.equal(await socket.closed, 4401);
  assert.equal(await otherDevice.refusal('GET', '/me'), '401 not_signed_in');
  assert.doesNotMatch(await seenByEmployer(), /周隐/);
  assert.equal(await employer.refusal('GET', `/talent/${seeker.id}`), '404 not_found');
  assert.equal((await employer.get(`/applications/${application.id}`)).status, 'withdrawn');

  server.clock.advance(14 * DAY);
  const back = await signInAgain(seeker);
  assert.deepEqual([back.id, back.user.deleted], [seeker.id, true]);
  assert.equal(await back.refusal('GET', '/resume'), '403 account_deleted');
  assert.equal(await back.refusal('DELETE', '/me'), '403 account_deleted');
  assert.equal((await back.get('/me/export')).data.resume[0].name, '周隐');

  assert.equal((await back.post('/me/restore')).deleted, false);
  server.clock.advance(2 * DAY);
  await purgeDueAccounts(server.context);
  await back.refresh();
  assert.equal((await back.get('/resume')).name, '周隐');
});

test("deleting closes an employer's jobs", async () => {
  const employer = await server.verifiedEmployer();
  const job = await server.liveJob(employer, { title: '即将消失的职位' });
  const seeker = await server.seeker();
  const search = () => seeker.all('/jobs/search?q=即将消失');
  assert.equal((await search()).length, 1);

  await employer.delete('/me');
  assert.deepEqual(await search(), []);
  const back = await signInAgain(employer);
  await back.post('/me/restore');
  assert.equal((await back.get(`/jobs/${job.id}`)).status, 'closed');
});

test('past 15 days an account cannot be restored, even before the hourly purge', async () => {
  const seeker = await server.seeker();
  await seeker.delete('/me');
  server.clock.advance(15 * DAY - MINUTE);
  const late = await signInAgain(seeker);
  server.clock.advance(MINUTE);
  assert.equal(await late.refusal('POST', '/me/restore'), '409 restore_expired');

  const { id, user } = await signInAgain(seeker);
  assert.notEqual(id, seeker.id);
  assert.deepEqual([user.role, user.deleted, user.privacyAcceptedVersion], [null, false, null]);
  assert.equal(await late.refusal('GET', '/me/export'), '401 not_signed_in');
});

test('the purge frees a credit code, unless its company was suspended', async () => {
  const [left, suspended] = [await server.verifiedEmployer(), await server.verifiedEmployer()];
  const reviewer = await server.reviewer();
  await reviewer.post(`/review/companies/${suspended.company.id}/suspend`, { reason: '收取押金' });
  await Promise.all([left.delete('/me'), suspended.delete('/me')]);
  server.clock.advance(15 * DAY);
  await Promise.all([purgeDueAccounts(server.context), purgeDueAccounts(server.context)]);

  const claim = ({ company }) => server.verifiedEmployer({ creditCode: company.creditCode });
  assert.equal((await claim(left)).company.status, 'verified');
  await assert.rejects(claim(suspended), /credit_code_held/);
});

test('the purge has run by the time a restarted server answers', async (t) => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'city-jobs-purge-'));
  t.after(() => rm(DATA_DIR, { recursive: true }));
  const first = await createTestServer({ DATA_DIR });
  const seeker = await first.seeker();
  await seeker.delete('/me');
  await first.close();

  first.clock.advance(15 * DAY);
  const second = await createTestServer({ DATA_DIR }, { clock: first.clock });
  const user = second.db.selectFrom('users').select('phone').where('id', '=', seeker.id);
  assert.deepEqual(await user.execute().finally(second.close), [{ phone: null }]);
});

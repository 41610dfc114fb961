import assert from 'node:assert/strict';
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  eventually,
  launch,
  launchServer,
  runCommand,
  temporaryFolder,
} from '../server/testing/processes.js';
import { assertNothingLost, createTalker } from '../server/testing/writeLoad.js';

const KILLS = 20;
const JOBS = 10;
const WATCH_DISK = ['--import', new URL('../server/testing/watchDisk.js', import.meta.url).href];

// The tests run in order on one database, since making one takes seconds.
const env = { DATA_DIR: temporaryFolder() };

async function start(t, moreEnv, options) {
  const server = await launchServer('demo', { ...env, ...moreEnv }, options);
  t.after(() => server.stop('SIGKILL'));
  return server;
}

test('a kill while the very first start writes its files does no harm', async (t) => {
  const first = launch(['demo'], { ...env, PORT: 0, DEMO_JOBS: 0 });
  await eventually(() => existsSync(join(env.DATA_DIR, 'postgres.new/PG_VERSION')));
  await first.stop('SIGKILL');

  const server = await start(t);
  assert.equal((await server.reviewer()).user.role, 'reviewer');
});

test('a second process is refused, even while the first cannot run', async (t) => {
  const first = await start(t);
  first.child.kill('SIGSTOP');
  const attempts = await Promise.all([
    runCommand(['demo'], { ...env, PORT: 0 }),
    runCommand(['backup', join(temporaryFolder(), 'backup.gz')], env),
  ]);
  for (const { code, stderr } of attempts) {
    assert.equal(code, 1);
    assert.match(stderr, /^The database in .* is in use by another process\.\n$/);
  }
  first.child.kill('SIGCONT');
  assert.ok((await first.signIn()).id);
});

test('each commit reaches fsync, and one that cannot is not acknowledged', async (t) => {
  const flag = join(temporaryFolder(), 'broken');
  const server = await start(t, { BREAK_DISK_WHEN: flag }, { nodeOptions: WATCH_DISK });
  const seeker = await server.seeker();
  const syncs = () => server.output.stderr.split('log synced').length - 1;
  const before = syncs();
  for (let saved = 1; saved <= 10; saved++) await seeker.patch('/resume', { summary: `${saved}` });
  await eventually(() => syncs() >= before + 10);

  writeFileSync(flag, '');
  await assert.rejects(seeker.patch('/resume', { summary: 'never synced' }));
  const { code, stderr } = await server.ended;
  assert.equal(code, 1);
  assert.match(stderr, /The embedded database stopped: could not fsync/);
});

test(`${KILLS} kills during writes lose no acknowledged application or message`, async (t) => {
  let server = await start(t);
  const employer = await server.verifiedEmployer();
  const jobs = [];
  while (jobs.length < JOBS) jobs.push(await server.liveJob(employer));
  const seeker = await server.seeker();
  const conversation = await seeker.post('/conversations', { jobId: jobs[0].id });
  const talker = createTalker(seeker, conversation.id);
  const applied = [];

  async function keepApplying() {
    for (;;) {
      const applicant = await server.seeker();
      for (const job of jobs) applied.push((await applicant.post(`/jobs/${job.id}/apply`)).id);
    }
  }

  for (let kill = 0; kill < KILLS; kill++) {
    const before = [applied.length, talker.acknowledged.length];
    const writers = Promise.allSettled([keepApplying(), talker.talk()]);
    await eventually(() => applied.length > before[0] && talker.acknowledged.length > before[1]);
    // So that the kills fall at different points of a write.
    await sleep((kill * 37) % 100);
    await server.stop('SIGKILL');
    await writers;

    server = await start(t);
    seeker.url = employer.url = server.url;
    await Promise.all([seeker.refresh(), employer.refresh()]);
  }

  await assertNothingLost(seeker, conversation.id, talker.acknowledged);
  const stored = await employer.all('/companies/mine/applications?limit=100');
  const storedIds = new Set(stored.map(({ id }) => id));
  assert.deepEqual(
    applied.filter((id) => !storedIds.has(id)),
    [],
  );
  t.diagnostic(`${applied.length} applications and ${talker.acknowledged.length} messages kept`);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTemporaryPostgres } from '../../scripts/lib/postgres.js';
import { CLOSE_CODES } from '../../domain/socket.js';
import { eventually, launchServer } from '../testing/processes.js';
import { openSocket } from '../testing/socket.js';
import { onPostgresOnly } from '../testing/testDatabase.js';
import { assertNothingLost, createTalker } from '../testing/writeLoad.js';

test(
  'two processes share a chat through a kill and a database crash',
  onPostgresOnly,
  async (t) => {
    // A cluster of its own, since the other tests' one must stay up.
    const postgres = await startTemporaryPostgres();
    if (!postgres) return t.skip('needs PostgreSQL’s programs on this machine');
    async function start() {
      const server = await launchServer('demo', { DATABASE_URL: postgres.url });
      t.after(() => server.stop('SIGKILL'));
      return server;
    }
    const [steady, doomed] = await Promise.all([start(), start()]);

    const employer = await steady.verifiedEmployer();
    const job = await steady.liveJob(employer);
    const seeker = await doomed.seeker();
    const { id } = await seeker.post('/conversations', { jobId: job.id });
    const photo = await employer.get(employer.company.licenceImageUrl);

    async function assertDeliveredAcross() {
      const [from, to] = [await openSocket(seeker), await openSocket(employer)];
      const said = await from.say(id, '在吗？');
      await to.next(({ message }) => message?.id === said.id);
      from.close();
      return to;
    }
    const listening = await assertDeliveredAcross();

    let talking = true;
    t.after(() => (talking = false));
    const talkers = [createTalker(seeker, id), createTalker(employer, id)];
    const finished = talkers.map(({ talk }) =>
      eventually(() => talk(() => talking).then(() => true)),
    );
    async function bothGoOn() {
      const before = talkers.map(({ acknowledged }) => acknowledged.length);
      await eventually(() =>
        talkers.every(({ acknowledged }, side) => acknowledged.length > before[side] + 20),
      );
    }

    await bothGoOn();
    await doomed.stop('SIGKILL');
    seeker.url = steady.url;
    await bothGoOn();
    const successor = await start();

    await postgres.stop();
    assert.equal(await steady.guest.refusal('GET', '/health'), '503 unreachable');
    assert.equal(await employer.refusal('GET', '/me'), '503 unreachable');
    seeker.url = successor.url;
    await postgres.start();
    assert.equal(await listening.closed, CLOSE_CODES.reconnect, 'it is told to catch up');
    await bothGoOn();
    talking = false;
    await Promise.all(finished);

    await assertNothingLost(
      employer,
      id,
      talkers.flatMap(({ acknowledged }) => acknowledged),
    );
    (await eventually(assertDeliveredAcross)).close();
    employer.url = successor.url;
    assert.deepEqual(await employer.get(employer.company.licenceImageUrl), photo);
    assert.equal((await steady.stop()).code, 0);
  },
);

import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { appliedMigrations } from '../db/migrate.js';
import { openEmptyDatabase } from '../testing/emptyDatabase.js';
import { createTestServer } from '../testing/index.js';
import { runCommand, temporaryFolder } from '../testing/processes.js';
import { setScene } from '../testing/scene.js';
import { openSocket } from '../testing/socket.js';
import { createPostgresDatabase, onPostgresOnly } from '../testing/testDatabase.js';
import { openBackup, writeBackup } from './backupFile.js';
import { dumpDatabase } from './dump.js';
import { loadDatabase } from './load.js';

const folder = temporaryFolder();
const file = join(folder, 'backup.gz');

// Always the embedded database, so that a run on PostgreSQL tests the move from one to the other.
const source = await createTestServer({ DATA_DIR: temporaryFolder() });
after(source.close);
const scene = await setScene(source);
const dump = await text(dumpDatabase(source.db));
await writeBackup(file, [dump]);

const sortedLines = (lines) => lines.split('\n').sort();

test('a restore is all or nothing, and gives back every value', async (t) => {
  const { db } = await openEmptyDatabase(t);
  const whole = readFileSync(file);
  const spoiled = join(temporaryFolder(), 'spoiled.gz');
  for (const [bytes, cause] of [
    ['some other file', /not a City Jobs backup/],
    [gzipSync('{"other":"json"}\n'), /not a City Jobs backup/],
    [whole.subarray(0, -4), /damaged/],
    [gzipSync(dump.slice(0, dump.lastIndexOf('{"end"'))), /incomplete/],
    [gzipSync(dump.replace('"migrations":[', '"migrations":["99-future",')), /newer release/],
    [gzipSync(dump.replace('"phone":"text"', '"phone":"int"')), /table users is not as/],
  ]) {
    writeFileSync(spoiled, bytes);
    await assert.rejects(async () => loadDatabase(db, await openBackup(spoiled)), cause);
    assert.deepEqual(await appliedMigrations(db), []);
  }

  await loadDatabase(db, await openBackup(file));
  assert.deepEqual(sortedLines(await text(dumpDatabase(db))), sortedLines(dump));
  await assert.rejects(db.deleteFrom('users').execute(), /foreign key/);
});

test('a backup is private, and replaces only an earlier backup, once it is whole', async () => {
  assert.equal(statSync(file).mode & 0o077, 0);
  const before = readFileSync(file);
  async function* failing() {
    yield dump.slice(0, 1000);
    throw new Error('the disk is full');
  }
  await assert.rejects(writeBackup(file, failing()), /disk is full/);
  assert.deepEqual(readFileSync(file), before);
  assert.deepEqual(readdirSync(folder), ['backup.gz']);

  const notes = join(temporaryFolder(), 'notes.txt');
  writeFileSync(notes, 'not a backup');
  await assert.rejects(writeBackup(notes, [dump]), /left alone/);
});

test(
  'after a move to PostgreSQL, people carry on without signing in',
  onPostgresOnly,
  async (t) => {
    const postgres = await createPostgresDatabase();
    const env = { DATABASE_URL: postgres.url };
    assert.equal((await runCommand(['restore', file], env)).stderr, '');
    const moved = await createTestServer(env);
    t.after(() => moved.close().finally(postgres.drop));

    const { seeker, job, secondJob, conversation, messages } = scene;
    seeker.url = moved.url;
    const found = await seeker.all('/jobs/search?q=分拣员');
    assert.ok(found.some(({ id }) => id === job.id));
    await seeker.post(`/jobs/${secondJob.id}/apply`);
    const { seq } = await (await openSocket(seeker)).say(conversation.id, '什么时候面试？');
    assert.equal(seq, messages.length + 1);
  },
);

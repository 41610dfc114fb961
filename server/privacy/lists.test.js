import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { compareLists, findRow, LIST_NAMES, TEXT_FIELDS } from '../../domain/privacy/lists.js';
import { openContext } from '../context.js';
import { readSettings } from '../settings.js';
import { createTestServer } from '../testing/index.js';
import { serverForFile } from '../testing/serverForFile.js';
import { openSocket } from '../testing/socket.js';
import { createPostgresDatabase, onPostgresOnly } from '../testing/testDatabase.js';
import { BUILT_IN_LISTS } from './builtIn/index.js';
import { settleLists } from './publish.js';
import { extraRow, publishFile, publishVersion, withFile } from './testing/publishing.js';
import { findVersion } from './versions.js';

const server = await serverForFile({ OPERATOR_NAME: '示例运营方', OPERATOR_CONTACT: '021-0000' });
const { guest } = server;
const bothLanguages = (version) => guest.get(`/privacy?languages=both&version=${version}`);
const currentVersion = async () => (await guest.get('/privacy')).version;
const nextRelease = { ...BUILT_IN_LISTS, shared: BUILT_IN_LISTS.shared.toReversed() };

test('the lists are public, complete in both languages, and name the operator', async () => {
  const english = await guest.get('/privacy');
  const { body: chinese } = await guest.call('GET', '/privacy', undefined, {
    'accept-language': 'zh-CN,zh;q=0.9',
  });
  assert.deepEqual(english.operator, { name: '示例运营方', contact: '021-0000' });
  for (const name of LIST_NAMES) {
    for (const field of TEXT_FIELDS[name]) {
      english[name].forEach((row) => assert.match(row[field], /^[A-Z]\P{Script=Han}+$/u));
      chinese[name].forEach((row) => assert.match(row[field], /\p{Script=Han}/u));
    }
  }
  assert.equal(await guest.refusal('GET', '/privacy?version=none'), '404 not_found');
});

test('before acceptance every route is refused, but for the listed exceptions', async () => {
  const person = await server.signIn(undefined, { accept: false });
  const open = [];
  for (const { method, url, config } of server.app.routeTable) {
    const isWebApp = /^\/(app\b|$)/.test(url);
    if (isWebApp) continue;
    if (config.beforeAcceptance || config.access === 'public') {
      open.push(`${method} ${url}`);
    } else {
      const path = `${url.replace(/:\w+/g, 'x')}?token=${person.accessToken}`;
      assert.equal(await person.refusal(method, path), '403 privacy_acceptance_required', url);
    }
  }
  assert.deepEqual(open.toSorted(), [
    'DELETE /me',
    'GET /health',
    'GET /me',
    'GET /me/export',
    'GET /openapi.json',
    'GET /privacy',
    'POST /auth/code',
    'POST /auth/logout',
    'POST /auth/refresh',
    'POST /auth/verify',
    'POST /me/restore',
    'POST /privacy/accept',
  ]);
  await assert.rejects(openSocket(person), /403/);
});

test('a release publishes its lists once, and only if they changed', async () => {
  await server.context.write(settleLists);
  assert.equal(await currentVersion(), '1.0');
  await Promise.all([1, 2, 3].map(() => server.context.write(settleLists, nextRelease)));
  const { versions } = await guest.get('/privacy');
  assert.deepEqual(
    versions.map(({ version }) => version),
    ['2.0', '1.0'],
  );
});

test('a new version stops calls and sockets until exactly that version is accepted', async () => {
  const seeker = await server.seeker();
  const socket = await openSocket(seeker);
  await publishVersion(server, '2027-03');

  assert.equal(await socket.closed, 4403);
  assert.equal(await seeker.refusal('GET', '/resume'), '403 privacy_acceptance_required');
  for (const version of ['2.0', 'unknown']) {
    const refusal = await seeker.refusal('POST', '/privacy/accept', { version });
    assert.equal(refusal, '409 privacy_version_outdated');
  }
  await seeker.post('/privacy/accept', { version: '2027-03' });
  await seeker.post('/privacy/accept', { version: '2027-03' });

  assert.equal((await seeker.get('/resume')).name, '王小明');
  const [{ records }] = (await seeker.get('/me/data/consent')).groups;
  assert.deepEqual(
    records.map(({ version }) => version),
    ['2027-03', '2.0'],
  );
});

test('a file saved in one language changes only what was edited in it', async () => {
  await publishVersion(server, 'edited', (lists) => {
    findRow(lists.collected, 'home').purpose = 'To sort jobs';
    lists.collected.push(extraRow('poll', { zh: '问卷', en: 'Polls' }));
  });
  const [before, after] = [await bothLanguages('2027-03'), await bothLanguages('edited')];
  assert.deepEqual(compareLists(before, after), {
    collected: [
      { change: 'changed', key: 'home', fields: ['purpose'] },
      { change: 'added', key: 'poll' },
    ],
    shared: [],
  });
  assert.deepEqual(compareLists(after, before).collected.at(-1), {
    change: 'removed',
    key: 'poll',
  });
  assert.equal(findRow(after.collected, 'account').item.zh, '手机号和身份');
});

test('a file with a byte-order mark is read, and publishing it twice changes nothing', async () => {
  const lists = { ...(await guest.get('/privacy')), version: 'twice' };
  const bytes = Buffer.from(`\uFEFF${JSON.stringify(lists)}`);
  assert.deepEqual(await publishFile(server, bytes), { version: 'twice', changed: true });
  assert.deepEqual(await publishFile(server, bytes), { version: 'twice', changed: false });
});

test('a wrong file is refused with its cause, and publishes nothing', async () => {
  const refused = (version, edit, cause) =>
    assert.rejects(publishVersion(server, version, edit), cause);
  await refused('x', (lists) => lists.collected.shift(), /still held.*collected\.account/);
  await refused('x', (lists) => (lists.shared = []), /shared\.sms_gateway/);
  await refused('x', (lists) => lists.shared.push(lists.shared[0]), /two rows with the key/);
  await refused(
    'x',
    (lists) => (lists.collected[2].item = { zh: '只有中文' }),
    /collected\.2\.item/,
  );
  await refused(' ', undefined, /version/);
  await refused('twice', (lists) => (lists.shared[0].data = 'Everything'), /cannot change/);
  await refused('1.0', undefined, /cannot change/);
  await assert.rejects(publishFile(server, Buffer.from('{"version":')), /as UTF-8 JSON/);
  await assert.rejects(publishFile(server, Buffer.from([0x22, 0xc4, 0xe3, 0x22])), /as UTF-8/);
  assert.equal(await currentVersion(), 'twice');
});

test("the operator's lists are never overwritten, and must have every needed row", async () => {
  await server.context.write(settleLists);
  assert.equal(await currentVersion(), 'twice');

  // As if they had been published under a release that held no home locations.
  const { lists } = await findVersion(server.db);
  const collected = lists.collected.filter(({ key }) => key !== 'home');
  await server.db
    .updateTable('privacyVersions')
    .set({ lists: { ...lists, collected } })
    .where('version', '=', 'twice')
    .execute();
  await assert.rejects(server.context.write(settleLists), /lack rows.*collected\.home/);
});

test('lists can be published on a database that has never been served', async (t) => {
  const context = await openContext({ ...readSettings('demo', {}), dataDir: null });
  t.after(context.close);
  await publishFile({ context }, { version: 'ours', ...BUILT_IN_LISTS });
  await context.write(settleLists);
  assert.equal((await findVersion(context.db)).version, 'ours');
});

test('the command reaches every running process', onPostgresOnly, async (t) => {
  const database = await createPostgresDatabase();
  const env = { DATABASE_URL: database.url };
  const servers = await Promise.all([createTestServer(env), createTestServer(env)]);
  t.after(() => Promise.all(servers.map(({ close }) => close())).then(database.drop));
  const seekers = await Promise.all(servers.map((each) => each.seeker()));
  const sockets = await Promise.all(seekers.map((seeker) => openSocket(seeker)));
  const lists = await servers[0].guest.get('/privacy');
  assert.equal(lists.versions.length, 1);

  const command = fileURLToPath(new URL('../../bin/city-jobs.js', import.meta.url));
  const publish = (content) =>
    withFile(content, (path) =>
      promisify(execFile)(process.execPath, [command, 'privacy', 'publish', path], { env }),
    );
  await assert.rejects(publish({ ...lists, version: '2', shared: [] }), { code: 1 });
  await publish({ ...lists, version: '2' });

  assert.deepEqual(await Promise.all(sockets.map(({ closed }) => closed)), [4403, 4403]);
  for (const seeker of seekers) {
    assert.equal(await seeker.refusal('GET', '/resume'), '403 privacy_acceptance_required');
  }
});

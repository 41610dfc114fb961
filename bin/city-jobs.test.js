import assert from 'node:assert/strict';
import { once } from 'node:events';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { test } from 'node:test';
import { CLOSE_CODES } from '../domain/socket.js';
import { createClient } from '../server/testing/client.js';
import { startGateway } from '../server/testing/gateway.js';
import { playMainFlow } from '../server/testing/mainFlow.js';
import {
  eventually,
  launchServer,
  runCommand,
  temporaryFolder,
} from '../server/testing/processes.js';
import { openSocket } from '../server/testing/socket.js';

const gateway = await startGateway();
const home = temporaryFolder();
const inHome = { cwd: home };

async function succeeds(args, env = {}) {
  const { code, stdout, stderr } = await runCommand(args, env, inHome);
  assert.deepEqual({ code, stderr }, { code: 0, stderr: '' });
  return stdout;
}

async function failsWith(cause, args, env = {}) {
  const { code, stderr } = await runCommand(args, env, inHome);
  assert.equal(code, 1);
  assert.match(stderr, /^.+\n$/);
  assert.match(stderr, cause);
}

async function start(t, command, env) {
  const server = await launchServer(command, env, inHome);
  t.after(() => server.stop('SIGKILL'));
  return server;
}

async function signInForReal({ guest, url }, phone) {
  await guest.post('/auth/code', { phone });
  const session = await guest.post('/auth/verify', { phone, code: gateway.codeFor(phone) });
  return Object.assign(createClient(url), session);
}

test('a mistake is one line and exit code 1, and leaves nothing behind', async () => {
  await failsWith(/unknown command 'sevre'/, ['sevre']);
  await failsWith(/add or remove/, ['reviewer']);
  await failsWith(/missing required argument/, ['backup']);
  await failsWith(/OPERATOR_NAME.*OPERATOR_CONTACT.*CODE_WEBHOOK_URL/, ['serve']);
  await failsWith(/not a valid phone number/, ['reviewer', 'add', '12345']);
  await failsWith(/no such file.*absent\.csv/, ['places', 'import', 'absent.csv']);
  await failsWith(/no such file.*absent\.gz/, ['restore', 'absent.gz']);
  await failsWith(/no database in/, ['backup', 'backup.gz']);
  assert.deepEqual(readdirSync(home), []);
});

test('an operator sets up real mode step by step', async (t) => {
  const added = await succeeds(['reviewer', 'add', '137', '1234', '0009']);
  assert.match(added, /Using .*data, as "serve" does.*\n\+8613712340009 is now a reviewer/);

  let server = await start(t, 'serve', { ...gateway.env, CODES_PER_ADDRESS_PER_DAY: 1 });
  await eventually(() => /No stations.*No landmarks/s.test(server.output.stdout));
  const reviewer = await signInForReal(server, '13712340009');
  assert.equal(reviewer.user.role, 'reviewer');
  const claim = { 'x-forwarded-for': '203.0.113.1' };
  const second = await server.guest.call('POST', '/auth/code', { phone: '13712340010' }, claim);
  assert.equal(second.body.reason, 'code_address_limit', 'no proxy is trusted by default');
  const lists = await server.guest.get('/privacy');
  assert.equal((await server.stop()).code, 0);

  writeFileSync(join(home, 'lists.json'), JSON.stringify({ ...lists, version: '2027.1' }));
  writeFileSync(
    join(home, 'stations.csv'),
    'city,line,seq,name,lat,lng\n仙桃,1号线,1,沔阳,30.36,113.45\n',
  );
  assert.match(await succeeds(['places', 'import', 'stations.csv']), /not known: 仙桃/);
  assert.match(await succeeds(['privacy', 'publish', 'lists.json']), /2027\.1 is now/);
  assert.match(await succeeds(['reviewer', 'remove', '13712340009']), /no longer/);

  server = await start(t, 'serve', gateway.env);
  reviewer.url = server.url;
  assert.equal((await reviewer.get('/me')).role, null);
  await reviewer.post('/privacy/accept', { version: '2027.1' });
  assert.equal((await reviewer.all('/stations?city=仙桃'))[0].name, '沔阳');
  const { stdout } = await server.stop();
  assert.doesNotMatch(stdout, /No stations/);
  for (const line of stdout.trim().split('\n')) assert.ok(JSON.parse(line).level);

  await failsWith(/made in real mode/, ['demo'], { DATA_DIR: 'data', PORT: 0 });
});

test('demo data outlives a restart, a backup and a restore, and is never real', async (t) => {
  const server = await start(t, 'demo', { LOG_LEVEL: 'debug' });
  const { seeker, employer, conversation, messages } = await playMainFlow(server);
  const photo = await employer.get(employer.company.licenceImageUrl);

  await t.test('SIGTERM answers the request under way and closes the sockets', async () => {
    const socket = await openSocket(seeker);
    const headers = { authorization: `Bearer ${seeker.accessToken}`, expect: '100-continue' };
    const slow = request(`${server.url}/resume`, { method: 'PATCH', headers });
    await once(slow, 'continue');
    const ended = server.stop();
    assert.equal(await socket.closed, CLOSE_CODES.reconnect);
    const [answer] = await once(slow.end(JSON.stringify({ summary: '最后一刻' })), 'response');
    assert.equal(answer.resume().statusCode, 200);
    assert.equal((await ended).code, 0);
  });

  await t.test('even the debug log holds nothing personal', () => {
    const log = server.output.stdout + server.output.stderr;
    assert.match(log, /"route":"\/jobs\/search"/);
    const { accessToken, refreshToken, phone } = seeker;
    const personal = [accessToken, refreshToken, phone, '31.2347', '王小明', 'housing', '包住'];
    assert.deepEqual(
      personal.filter((text) => log.includes(text)),
      [],
    );
  });

  await succeeds(['backup', 'backup.gz'], { DATA_DIR: 'data-demo' });
  assert.ok(existsSync(join(home, 'backup.gz')));
  await succeeds(['restore', 'backup.gz'], { DATA_DIR: 'copy' });
  await failsWith(/a database here already/, ['restore', 'backup.gz'], { DATA_DIR: 'data-demo' });
  await failsWith(/made in demo mode/, ['serve'], { ...gateway.env, DATA_DIR: 'copy', PORT: 0 });

  seeker.url = employer.url = (await start(t, 'demo', { DATA_DIR: 'copy' })).url;
  assert.equal((await seeker.get('/resume')).summary, '最后一刻');
  assert.deepEqual(
    await seeker.all(`/conversations/${conversation.id}/messages?after=0`),
    messages,
  );
  assert.deepEqual(await employer.get(employer.company.licenceImageUrl), photo);
});

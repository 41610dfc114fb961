import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import fc from 'fast-check';
import { LIMITS } from '../../domain/limits.js';
import { CLOSE_CODES } from '../../domain/socket.js';
import { publish } from '../db/events.js';
import { MOST_UNSENT_BYTES } from '../realtime/Connection.js';
import { ongoingChat, startChat } from '../testing/chat.js';
import { createTestServer } from '../testing/index.js';
import { serverForFile } from '../testing/serverForFile.js';
import { openSocket } from '../testing/socket.js';
import { createPostgresDatabase, onPostgresOnly } from '../testing/testDatabase.js';

const server = await serverForFile();

const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);
const sendFrame = (conversationId, text, clientId) => ({
  type: 'message.send',
  conversationId,
  text,
  clientId,
});
// Four bytes a character: more than one NOTIFY can carry.
const LONGEST = '😀'.repeat(LIMITS.message);

async function receive(socket, count) {
  const frames = await Promise.all(upTo(count).map(() => socket.next('message.new')));
  return frames.map(({ message }) => message);
}

async function roundTrip(socket) {
  socket.send({ type: 'ping' });
  await socket.next('pong');
}

test('a socket needs a valid token and accepted lists', async () => {
  await assert.rejects(openSocket({ url: server.url, accessToken: 'wrong' }), /401/);
  await assert.rejects(openSocket(await server.signIn(undefined, { accept: false })), /403/);
});

test('frames sent right after opening reach every device in order, long ones too', async () => {
  const { seeker, employer, id, path } = await startChat(server);
  const devices = await Promise.all([employer, employer, seeker].map((one) => openSocket(one)));
  const texts = upTo(60).map((n) => (n % 7 === 0 ? LONGEST : `<b>${n}</b> "\\ '$1`));
  const sender = await openSocket(seeker);
  texts.forEach((text) => sender.send(sendFrame(id, text)));

  const received = await Promise.all([sender, ...devices].map((device) => receive(device, 60)));
  const stored = await employer.all(`${path}/messages`);
  assert.deepEqual(
    stored.map(({ seq, text }) => [seq, text]),
    texts.map((text, index) => [index + 1, text]),
  );
  received.forEach((messages) => assert.deepEqual(messages, stored));
});

test('a frame sent just before closing is still stored', async () => {
  const { id, seekerSocket, employerSocket } = await ongoingChat(server);
  upTo(20).forEach((n) => seekerSocket.send(sendFrame(id, String(n))));
  seekerSocket.close();
  assert.equal((await receive(employerSocket, 20)).at(-1).text, '20');
});

test('a clientId is stored once and acknowledged each time, also from parallel sockets', async () => {
  const { seeker, id, employerSocket } = await ongoingChat(server);
  const devices = await Promise.all(upTo(8).map(() => openSocket(seeker)));
  const answers = await Promise.all(devices.map((device) => device.say(id, 'Once', 'same')));
  answers.forEach((answer) => assert.deepEqual(answer, answers[0]));

  const reply = await employerSocket.say(id, 'The same id from the other side', 'same');
  assert.equal(reply.seq, 3);
  assert.equal(employerSocket.frames.filter(({ message }) => message?.text === 'Once').length, 1);
});

test('a bad frame gets an error with its clientId, and the socket lives', async () => {
  const { id, seekerSocket: socket } = await ongoingChat(server);
  const other = await ongoingChat(server);
  const cases = [
    ['invalid_input', sendFrame(id, '')],
    ['invalid_input', sendFrame(id, ' \n\u200b')],
    ['invalid_input', sendFrame(id, '字'.repeat(LIMITS.message + 1))],
    ['invalid_input', sendFrame(id, 'a\0b')],
    ['invalid_input', sendFrame(id, '\ud800')],
    ['invalid_input', sendFrame(id, 7)],
    ['invalid_input', sendFrame(undefined, 'Hello')],
    ['invalid_input', { type: 'constructor' }],
    ['invalid_input', { type: 'message.read', conversationId: id, seq: 1e12 }],
    ['frame_too_large', sendFrame(id, 'a'.repeat(10 * LIMITS.frameBytes))],
    ['not_found', sendFrame(other.id, 'Hello')],
    ['not_found', { type: 'message.read', conversationId: other.id, seq: 1 }],
  ];
  for (const [index, [reason, frame]] of cases.entries()) {
    socket.send({ ...frame, clientId: `case-${index}` });
    const error = await socket.next('error');
    assert.deepEqual([error.reason, error.clientId], [reason, `case-${index}`]);
  }
  for (const bytes of ['', '{"type":', Buffer.from([0xff, 0])]) {
    socket.ws.send(bytes);
    assert.equal((await socket.next('error')).reason, 'malformed_request');
  }
  assert.equal((await socket.say(id, 'Still here')).seq, 2);
  assert.equal((await other.seeker.get(other.path)).lastSeq, 1);
});

test('any JSON is either stored or refused as invalid', async () => {
  const { id, seekerSocket: socket } = await ongoingChat(server);
  const field = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.string({ unit: 'binary' }));
  const send = fc.tuple(field, field).map(([text, clientId]) => sendFrame(id, text, clientId));
  const frames = fc.oneof(fc.jsonValue({ maxDepth: 2 }), send);
  await fc.assert(
    fc.asyncProperty(frames, async (frame) => {
      socket.send(frame);
      const answer = await socket.next(() => true);
      assert.ok(answer.type === 'message.new' || answer.reason === 'invalid_input', answer.reason);
    }),
    { seed: 5, numRuns: 200 },
  );
});

test('signing out closes the sockets of that session only', async () => {
  const { seeker, id, seekerSocket } = await ongoingChat(server);
  const otherDevice = await openSocket(await server.signIn(seeker.phone));
  await seeker.post('/auth/logout');
  assert.equal(await seekerSocket.closed, CLOSE_CODES.sessionEnded);
  assert.equal((await otherDevice.say(id, 'Still signed in')).seq, 2);
});

test('new lists and missed events close sockets, each with its own code', async () => {
  const seeker = await server.seeker();
  const codes = {
    'privacy.published': CLOSE_CODES.acceptanceRequired,
    'events.resumed': CLOSE_CODES.reconnect,
  };
  for (const [topic, code] of Object.entries(codes)) {
    const socket = await openSocket(seeker);
    await publish(server.db, topic);
    assert.equal(await socket.closed, code);
  }
});

test('an owner hears of decisions on their job and company', async () => {
  const employer = await server.pendingEmployer();
  const socket = await openSocket(employer);
  await server.approve('companies', employer.company);
  assert.equal((await socket.next('company.updated')).companyId, employer.company.id);
  const job = await server.liveJob(employer);
  assert.equal((await socket.next('job.updated')).jobId, job.id);
});

test('a socket that misses a heartbeat is dropped', async () => {
  const seeker = await server.seeker();
  const [silent, alive] = [await openSocket(seeker, { autoPong: false }), await openSocket(seeker)];
  server.app.sockets.checkPulses();
  await once(alive.ws, 'ping');
  await roundTrip(alive);
  server.app.sockets.checkPulses();
  assert.equal(await silent.closed, 1006);
  await roundTrip(alive);
});

test('a reader that falls behind is dropped', async () => {
  const seeker = await server.seeker();
  const socket = await openSocket(seeker);
  socket.ws.pause();
  const frame = JSON.stringify({ type: 'filler', text: 'a'.repeat(MOST_UNSENT_BYTES / 16) });
  // The operating system's buffers take the first few megabytes.
  for (let sent = 0; sent < 1000 && server.app.sockets.has(seeker.id); sent++) {
    server.app.sockets.send(seeker.id, frame);
    await new Promise(setImmediate);
  }
  assert.equal(server.app.sockets.has(seeker.id), false);
  socket.ws.terminate();
});

test('a fast writer is read only as fast as its frames are handled', async () => {
  const { id, seekerSocket: socket } = await ongoingChat(server);
  const padding = 'a'.repeat(LIMITS.frameBytes - 200);
  await server.db.transaction().execute(async (trx) => {
    await trx.selectFrom('conversations').select('id').where('id', '=', id).forUpdate().execute();
    socket.send(sendFrame(id, 'Waits for the lock'));
    upTo(1000).forEach(() => socket.send({ type: 'ping', padding }));
    for (let turn = 0; turn < 2000; turn++) await new Promise(setImmediate);
    assert.ok(socket.ws.bufferedAmount > 0, 'the flood stays with its sender');
  });
  await Promise.all(upTo(1000).map(() => socket.next('pong')));
});

test('frames count towards the rate limit, and a stopping server asks to reconnect', async () => {
  const limited = await createTestServer({ RATE_LIMIT_PER_MINUTE: 30 });
  const { id, seekerSocket: socket } = await ongoingChat(limited);
  upTo(30).forEach((n) => socket.send(sendFrame(id, 'Hello', `id-${n}`)));
  const refusal = await socket.next(({ clientId }) => clientId === 'id-30');
  await limited.close();
  assert.equal(refusal.reason, 'rate_limited');
  assert.ok(refusal.retryAfterSeconds > 0);
  assert.equal(await socket.closed, CLOSE_CODES.reconnect);
});

test('two servers on one database deliver one gapless order', onPostgresOnly, async (t) => {
  const database = await createPostgresDatabase();
  const first = await createTestServer({ DATABASE_URL: database.url });
  const second = await createTestServer({ DATABASE_URL: database.url });
  t.after(async () => {
    await Promise.all([first.close(), second.close()]);
    await database.drop();
  });
  const { seeker, employer, id, path } = await ongoingChat(first);
  const sockets = [await openSocket(seeker), await openSocket(employer, { url: second.url })];
  for (const n of upTo(100)) {
    sockets.forEach((socket) => socket.send(sendFrame(id, n % 9 === 0 ? LONGEST : String(n))));
  }
  const received = await Promise.all(sockets.map((socket) => receive(socket, 200)));
  const stored = await seeker.all(`${path}/messages?after=1&limit=100`);
  received.forEach((messages) => assert.deepEqual(messages, stored));
  assert.equal(stored.at(-1).seq, 201);
  assert.equal((await seeker.get(path)).unreadCount, 100);

  await employer.post('/auth/logout');
  assert.equal(await sockets[1].closed, CLOSE_CODES.sessionEnded);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fillThread, ongoingChat, startChat } from '../testing/chat.js';
import { serverForFile } from '../testing/serverForFile.js';
import { openSocket } from '../testing/socket.js';

const server = await serverForFile();

const seqs = (page) => page.items.map(({ seq }) => seq);
const disclosedTo = async (seeker) => {
  const rows = server.db.selectFrom('disclosures').where('seekerId', '=', seeker.id);
  return (await rows.select('data').orderBy('data').execute()).map(({ data }) => data);
};

test('a seeker writes first, the employer gets an unread count, reads and answers', async () => {
  const { seeker, employer, id, path, seekerSocket, employerSocket } = await ongoingChat(server);
  await seekerSocket.say(id, 'Is housing provided?');
  const [listed] = (await employer.get('/conversations')).items;
  assert.equal(listed.unreadCount, 2);
  assert.equal(listed.lastMessage.text, 'Is housing provided?');
  assert.equal(listed.job.title, '仓库分拣员');
  assert.deepEqual(await employer.get('/conversations/unread'), { total: 2 });

  await employerSocket.say(id, 'Yes');
  assert.equal((await employer.get(path)).unreadCount, 2, 'writing is not reading');
  employerSocket.send({ type: 'message.read', conversationId: id, seq: 1 });
  const mark = { type: 'message.read', conversationId: id, userId: employer.id };
  assert.deepEqual(await seekerSocket.next('message.read'), { ...mark, seq: 1 });
  assert.equal((await employer.get(path)).unreadCount, 1);

  for (const seq of [0, 999])
    employerSocket.send({ type: 'message.read', conversationId: id, seq });
  assert.deepEqual(await seekerSocket.next('message.read'), { ...mark, seq: 3 });
  assert.deepEqual(await employer.get('/conversations/unread'), { total: 0 });
  const { unreadCount, otherReadSeq } = await seeker.get(path);
  assert.deepEqual({ unreadCount, otherReadSeq }, { unreadCount: 1, otherReadSeq: 3 });
});

test('a job and a seeker have one conversation, also when opened in parallel', async () => {
  const { employer, job } = await startChat(server);
  const seeker = await server.seeker({ visibleToEmployers: true });
  const opened = await Promise.all(
    [seeker, employer, seeker, employer].map((person) =>
      person.post('/conversations', { jobId: job.id, seekerId: seeker.id }),
    ),
  );
  assert.equal(new Set(opened.map(({ id }) => id)).size, 1);
});

test('a chat that the seeker never wrote in stays hidden from the employer', async () => {
  const { seeker, employer, job, id, path } = await startChat(server);
  assert.equal((await seeker.get('/conversations')).items.length, 1);
  assert.deepEqual((await employer.get('/conversations')).items, []);
  assert.equal(await employer.refusal('GET', path), '404 not_found');
  assert.equal(
    await employer.refusal('POST', '/conversations', { jobId: job.id, seekerId: seeker.id }),
    '403 seeker_not_reachable',
  );
  await assert.rejects((await openSocket(employer)).say(id, 'Hello'), { reason: 'not_found' });
  assert.deepEqual(await disclosedTo(seeker), []);
});

test('a chat starts only on an open job, and only its two people can reach it', async () => {
  const { seeker, employer, job, path } = await ongoingChat(server);
  const [stranger, rival] = [await server.seeker(), await server.verifiedEmployer()];
  for (const person of [stranger, rival]) {
    assert.equal(await person.refusal('GET', path), '404 not_found');
    assert.equal(await person.refusal('GET', `${path}/messages`), '404 not_found');
    assert.equal(await person.refusal('POST', `${path}/block`), '404 not_found');
  }
  assert.equal(await stranger.refusal('POST', `${path}/share-phone`), '404 not_found');
  const open = (person, seekerId) =>
    person.refusal('POST', '/conversations', { jobId: job.id, seekerId });
  assert.equal(await open(rival, seeker.id), '404 not_found');
  assert.equal(await open(employer), '400 invalid_input');

  await stranger.post(`/jobs/${job.id}/apply`);
  await employer.post(`/jobs/${job.id}/pause`);
  assert.equal(await open(stranger), '409 job_not_open');
  assert.equal(await open(employer, stranger.id), '409 job_not_open');
  assert.equal(await open(await server.seeker()), '404 not_found');
  assert.equal(await open(seeker), '200 undefined');
  assert.equal(await open(employer, seeker.id), '200 undefined');
});

test('to a visible seeker an employer sends three messages, and learns no name', async () => {
  const { employer, job } = await startChat(server);
  const seeker = await server.seeker({ visibleToEmployers: true });
  const { id } = await employer.post('/conversations', { jobId: job.id, seekerId: seeker.id });
  assert.deepEqual((await seeker.get('/conversations')).items, []);

  const devices = await Promise.all([1, 2, 3, 4, 5].map(() => openSocket(employer)));
  const tries = await Promise.allSettled(devices.map((device) => device.say(id, 'Hello')));
  const refusals = tries.flatMap(({ reason }) => reason?.reason ?? []);
  assert.deepEqual(refusals, ['awaiting_reply', 'awaiting_reply']);
  const waiting = await employer.get(`/conversations/${id}`);
  assert.deepEqual([waiting.messagesLeft, waiting.seekerName], [0, null]);

  const seekerSocket = await openSocket(seeker);
  await seekerSocket.say(id, 'Tell me more');
  await seekerSocket.say(id, 'Please');
  assert.equal((await devices[0].say(id, 'Gladly')).seq, 6);
  const answered = await employer.get(`/conversations/${id}`);
  assert.deepEqual([answered.messagesLeft, answered.seekerName], [null, '王小明']);
  assert.deepEqual(await disclosedTo(seeker), ['name']);
});

test('hiding the résumé stops an employer, and applying lifts the limit', async () => {
  const { employer, job } = await startChat(server);
  const seeker = await server.seeker({ visibleToEmployers: true });
  const { id } = await employer.post('/conversations', { jobId: job.id, seekerId: seeker.id });
  const socket = await openSocket(employer);
  await seeker.patch('/resume', { visibleToEmployers: false });
  await assert.rejects(socket.say(id, 'Hello'), { reason: 'seeker_not_reachable' });

  await seeker.post(`/jobs/${job.id}/apply`);
  for (const seq of [1, 2, 3, 4]) assert.equal((await socket.say(id, 'Hello')).seq, seq);
  assert.equal((await employer.get(`/conversations/${id}`)).application.status, 'sent');
});

test('a chat goes on while its job is back in review, under the approved text', async () => {
  const { seeker, employer, job, id, path, seekerSocket } = await ongoingChat(server);
  await employer.patch(`/jobs/${job.id}`, { title: 'Unreviewed title' });
  await employer.patch(`/companies/${employer.company.id}`, { name: 'Unreviewed name' });
  assert.equal((await seekerSocket.say(id, 'Still there?')).seq, 2);
  const answers = [await seeker.get(path), await seeker.get('/conversations')];
  assert.doesNotMatch(JSON.stringify(answers), /Unreviewed/);
  assert.equal(answers[0].job.state, 'in_review');
});

const asReviewer = async (path, body) => (await server.reviewer()).post(path, body);
const ENDINGS = [
  ['job_closed', ({ employer, job }) => employer.post(`/jobs/${job.id}/close`)],
  ['blocked', ({ seeker, path }) => seeker.post(`${path}/block`)],
  [
    'company_suspended',
    ({ employer }) =>
      asReviewer(`/review/companies/${employer.company.id}/suspend`, { reason: 'Fees' }),
  ],
  [
    'job_removed',
    async ({ employer, job }) => {
      const { revision } = await employer.patch(`/jobs/${job.id}`, { title: 'Changed' });
      await asReviewer(`/review/jobs/${job.id}/reject`, { revision, reason: 'Unclear' });
    },
  ],
];

for (const [reason, end] of ENDINGS) {
  test(`${reason} makes a chat read-only, and both people are told`, async () => {
    const chat = await ongoingChat(server);
    const stored = await chat.seekerSocket.say(chat.id, 'In time', 'before');
    await end(chat);
    for (const socket of [chat.seekerSocket, chat.employerSocket]) {
      assert.equal((await socket.next('conversation.readonly')).conversationId, chat.id);
      await assert.rejects(socket.say(chat.id, 'Too late'), { reason: 'conversation_read_only' });
    }
    const { readOnly, readOnlyReason } = await chat.employer.get(chat.path);
    assert.deepEqual([readOnly, readOnlyReason], [true, reason]);
    assert.deepEqual(await chat.seekerSocket.say(chat.id, 'In time', 'before'), stored);
    assert.equal(
      await chat.seeker.refusal('POST', `${chat.path}/share-phone`),
      '409 conversation_read_only',
    );
    assert.deepEqual(await disclosedTo(chat.seeker), ['name']);
  });
}

test('a deleted account ends its sockets and chats, and its name is hidden', async () => {
  const { seeker, employer, id, path, seekerSocket, employerSocket } = await ongoingChat(server);
  await seeker.delete('/me');
  assert.equal(await seekerSocket.closed, 4401);
  assert.equal((await employerSocket.next('conversation.readonly')).conversationId, id);
  const { readOnlyReason, seekerName } = await employer.get(path);
  assert.deepEqual([readOnlyReason, seekerName], ['account_deleted', null]);
});

test('only the side that blocked can lift the block', async () => {
  const { seeker, employer, id, path, seekerSocket } = await ongoingChat(server);
  assert.equal((await employer.post(`${path}/block`)).blockedByMe, true);
  const { readOnly, blockedByMe } = await seeker.post(`${path}/unblock`);
  assert.deepEqual([readOnly, blockedByMe], [true, false]);
  await employer.post(`${path}/unblock`);
  await seekerSocket.next('conversation.updated');
  assert.equal((await seekerSocket.say(id, 'Thanks')).seq, 2);
});

test('a number reaches the employer only when shared, once, with a disclosure', async () => {
  const { seeker, employer, path } = await startChat(server);
  const socket = await openSocket(employer);
  await Promise.all([1, 2, 3].map(() => seeker.post(`${path}/share-phone`)));
  const { message } = await socket.next('message.new');
  assert.deepEqual([message.kind, message.text], ['phone', seeker.phone]);
  assert.deepEqual((await employer.get(`${path}/messages`)).items, [message]);
  assert.deepEqual(await disclosedTo(seeker), ['name', 'phone']);
  assert.equal(await employer.refusal('POST', `${path}/share-phone`), '403 wrong_role');
});

test("only an employer's request for a fee is flagged", async () => {
  const { id, seekerSocket, employerSocket } = await ongoingChat(server);
  const kinds = async (socket, text) => (await socket.say(id, text)).flags.map(({ kind }) => kind);
  assert.deepEqual(await kinds(employerSocket, '入职先交 500 元押金'), ['fee']);
  assert.deepEqual(await kinds(employerSocket, '我们不收押金'), []);
  assert.deepEqual(await kinds(seekerSocket, '入职先交 500 元押金'), []);
});

test('history pages forwards and backwards, and 5,000 messages open with one page', async () => {
  const { seeker, employer, id, path } = await ongoingChat(server);
  await fillThread(server, id, employer.id, 4999);
  const page = (query) => seeker.get(`${path}/messages?limit=3&${query}`);

  const latest = await page('latest=true');
  assert.deepEqual(seqs(latest), [4998, 4999, 5000]);
  assert.deepEqual(seqs(await page(`latest=true&cursor=${latest.nextCursor}`)), [4995, 4996, 4997]);
  assert.deepEqual(seqs(await page('before=3')), [1, 2]);
  assert.deepEqual(seqs(await page('')), [1, 2, 3]);
  const missed = await seeker.all(`${path}/messages?after=4995&limit=2`);
  assert.deepEqual(seqs({ items: missed }), [4996, 4997, 4998, 4999, 5000]);
  for (const query of ['after=-1', 'after=x', 'after=99999999999', 'after=1&before=5']) {
    assert.equal(await seeker.refusal('GET', `${path}/messages?${query}`), '400 invalid_input');
  }
});

test('the list is ordered by last message, and pages without repeats', async () => {
  const { seeker, employer, id, seekerSocket } = await ongoingChat(server);
  const later = [];
  for (const title of ['A', 'B']) {
    const job = await server.liveJob(employer, { title });
    later.unshift((await seeker.post('/conversations', { jobId: job.id })).id);
    await seekerSocket.say(later[0], title);
    server.clock.advance(1000);
  }
  await seekerSocket.say(id, 'Back to this one');
  const listed = await employer.all('/conversations?limit=2');
  assert.deepEqual(
    listed.map((conversation) => conversation.id),
    [id, ...later],
  );
});

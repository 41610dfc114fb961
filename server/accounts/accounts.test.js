import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEMO_CODE } from '../../domain/schemas/accounts.js';
import { DAY, MINUTE } from '../clock.js';
import { createClient } from '../testing/client.js';
import { newPhone } from '../testing/fixtures.js';
import { serverForFile } from '../testing/serverForFile.js';
import { addReviewer, removeReviewer } from './reviewers.js';

const LIMIT = 40;
const server = await serverForFile({ RATE_LIMIT_PER_MINUTE: LIMIT });
const { guest, clock } = server;

const verify = (phone, code = DEMO_CODE) => guest.call('POST', '/auth/verify', { phone, code });
const refresh = (refreshToken) => guest.post('/auth/refresh', { refreshToken });
const refreshRefusal = (refreshToken) => guest.refusal('POST', '/auth/refresh', { refreshToken });
const roleRefusal = (person, role) => person.refusal('PUT', '/me/role', { role });

test('one phone number is one account, however it is typed', async () => {
  const { user } = (await verify('13712340001')).body;
  assert.equal(user.phone, '+8613712340001');
  assert.equal(user.role, null);
  for (const typed of [
    '137 1234 0001',
    '+86 137-1234-0001',
    '008613712340001',
    '8613712340001',
    '(+86) 137.1234.0001',
    '１３７１２３４０００１',
    '\u202d137\u00a01234\u00a00001\u202c',
  ]) {
    assert.equal((await verify(typed)).body.user?.id, user.id, typed);
  }
});

test('parallel first sign-ins make one account', async () => {
  const phone = newPhone();
  const answers = await Promise.all(Array.from({ length: 6 }, () => verify(phone)));
  assert.equal(new Set(answers.map(({ body }) => body.user.id)).size, 1);
});

test('what is not a phone number is refused at its field', async () => {
  for (const typed of [
    '',
    '12345',
    '1371234000',
    '137123400011',
    'call 13712340001',
    13712340001,
  ]) {
    const { status, body } = await verify(typed);
    assert.deepEqual([status, Object.keys(body.fields)], [400, ['phone']], String(typed));
  }
});

test('demo mode takes only its code, in any width, and limits no sign-in', async () => {
  const phone = newPhone();
  assert.equal((await verify(phone, '123456')).body.reason, 'code_wrong');
  assert.equal((await verify(phone, '０００ ０００')).status, 200);
  for (let sent = 0; sent <= LIMIT; sent++) await guest.post('/auth/code', { phone });
});

test('the role can change, on the same token, until it has been used', async () => {
  const person = await server.signIn();
  assert.equal(await person.refusal('GET', '/resume'), '403 wrong_role');
  assert.equal((await person.put('/me/role', { role: 'employer' })).role, 'employer');
  assert.equal((await person.put('/me/role', { role: 'seeker' })).role, 'seeker');
  await person.get('/resume');
  assert.equal(await roleRefusal(person, 'reviewer'), '400 invalid_input');
  assert.equal(await roleRefusal(await server.reviewer(), 'seeker'), '403 wrong_role');
});

test('a résumé, subscription, conversation or company locks the role', async () => {
  const employer = await server.verifiedEmployer();
  const job = await server.liveJob(employer);
  const [subscriber, asker] = [await server.seeker(null), await server.seeker(null)];
  await subscriber.put('/subscription', { city: '上海', categories: ['hotel'] });
  await asker.post('/conversations', { jobId: job.id });

  for (const seeker of [await server.seeker(), subscriber, asker]) {
    assert.equal(await roleRefusal(seeker, 'employer'), '409 role_locked');
    assert.equal((await seeker.put('/me/role', { role: 'seeker' })).role, 'seeker');
  }
  assert.equal(await roleRefusal(employer, 'seeker'), '409 role_locked');
});

test('the reviewer role is granted and ended at once, and never for a company’s owner', async () => {
  const { write } = server.context;
  const seeker = await server.seeker({ visibleToEmployers: true });
  await write(addReviewer, seeker.user.phone);
  await seeker.get('/review/jobs');
  await write(removeReviewer, seeker.user.phone);
  assert.equal(await seeker.refusal('GET', '/review/jobs'), '403 wrong_role');
  assert.equal((await seeker.get('/resume')).visibleToEmployers, false);

  const { user } = await server.pendingEmployer();
  await assert.rejects(write(addReviewer, user.phone), /owns a company/);
  await assert.rejects(write(removeReviewer, user.phone), /not a reviewer/);
});

test('a missing, altered or unsigned token is not signed in', async () => {
  const [own, other] = [await server.signIn(), await server.signIn()];
  const [head, claims, signature] = own.accessToken.split('.');
  const unsigned = Buffer.from('{"alg":"none"}').toString('base64url');
  for (const token of [
    undefined,
    'nonsense',
    own.refreshToken,
    `${unsigned}.${claims}.`,
    `${head}.${other.accessToken.split('.')[1]}.${signature}`,
  ]) {
    assert.equal(await createClient(server.url, token).refusal('GET', '/me'), '401 not_signed_in');
  }
});

test('refresh tokens rotate, survive a lost answer, and are stored only as hashes', async () => {
  const { refreshToken: first } = await server.signIn();
  const { refreshToken: second } = await refresh(first);
  assert.notEqual(second, first);
  const retries = await Promise.all([refresh(first), refresh(first)]);
  assert.deepEqual(
    retries.map(({ refreshToken }) => refreshToken),
    [second, second],
  );

  const { refreshToken: third } = await refresh(second);
  assert.equal(await refreshRefusal(first), '401 not_signed_in');
  const stored = JSON.stringify(await server.db.selectFrom('sessions').selectAll().execute());
  assert.deepEqual(
    [second, third].filter((token) => stored.includes(token)),
    [],
  );
});

test('signing out ends that session at once, and no other', async () => {
  const onPhone = await server.signIn();
  const onTablet = await server.signIn(onPhone.phone);
  await onPhone.post('/auth/logout');
  assert.equal(await onPhone.refusal('GET', '/me'), '401 not_signed_in');
  assert.equal(await refreshRefusal(onPhone.refreshToken), '401 not_signed_in');
  assert.equal((await onTablet.get('/me')).id, onPhone.id);
});

test('each person has one allowance a minute, over all their sessions', async () => {
  const phone = newPhone();
  const sessions = [await verify(phone), await verify(phone)].map(({ body }) =>
    createClient(server.url, body.accessToken),
  );
  const answers = await Promise.all(
    Array.from({ length: LIMIT + 5 }, (_, index) => sessions[index % 2].call('GET', '/me')),
  );
  const refused = answers.filter(({ status }) => status !== 200);
  assert.equal(refused.length, 5);
  const [{ status, body, headers }] = refused;
  assert.deepEqual([status, body.reason], [429, 'rate_limited']);
  assert.ok(body.retryAfterSeconds > 0 && body.retryAfterSeconds <= 60);
  assert.equal(headers.get('retry-after'), String(body.retryAfterSeconds));
  assert.ok((await server.signIn()).id, 'others are not affected');
});

test('an access token lasts 15 minutes, and an unused session 90 days', async () => {
  const person = await server.signIn();
  clock.advance(14 * MINUTE);
  await person.get('/me');
  clock.advance(MINUTE);
  assert.equal(await person.refusal('GET', '/me'), '401 token_expired');

  for (let renewals = 0; renewals < 2; renewals++) {
    clock.advance(89 * DAY);
    await (await person.refresh()).get('/me');
  }
  clock.advance(90 * DAY);
  assert.equal(await refreshRefusal(person.refreshToken), '401 not_signed_in');
});

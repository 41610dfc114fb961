import { clearCredentials, getCredentials } from '@/services/credentials';
import { getFreshAccessToken, observeRequests, request } from '@/services/http';
import { serverForFile } from './support/server';
import { signInAs } from './support/signIn';

const server = serverForFile();
const PAST_TOKEN_LIFE_MS = 16 * 60_000;

async function signedInSeeker() {
  const seeker = await server.seeker(null);
  await signInAs(seeker);
  return seeker;
}

const refreshCount = async () =>
  (await server.calls()).filter((call) => call === 'POST /auth/refresh').length;

test('several calls refused at once share one refresh, and all succeed', async () => {
  const seeker = await signedInSeeker();
  await server.advanceClock(PAST_TOKEN_LIFE_MS);
  const before = await refreshCount();

  const users = await Promise.all([1, 2, 3, 4, 5].map(() => request({ url: '/me' })));
  expect(users.map(({ id }) => id)).toEqual(Array(5).fill(seeker.id));
  expect(await refreshCount()).toBe(before + 1);
  expect(getCredentials().refreshToken).not.toBe(seeker.refreshToken);
});

test('a refused refresh ends the session, and an unreachable one does not', async () => {
  const seeker = await signedInSeeker();
  const outcomes = [];
  const stop = observeRequests((outcome) => outcomes.push(outcome));
  getCredentials().issuedAt -= PAST_TOKEN_LIFE_MS;

  await server.cut();
  await expect(getFreshAccessToken()).rejects.toMatchObject({ status: 0, reason: 'unreachable' });
  expect(outcomes).not.toContainEqual({ sessionEnded: true });

  await server.restore();
  await seeker.post('/auth/logout');
  await expect(request({ url: '/me' })).rejects.toMatchObject({ status: 401 });
  expect(outcomes).toContainEqual({ sessionEnded: true });
  stop();
});

test('a refresh that is answered after sign-out does not sign the user in again', async () => {
  await signedInSeeker();
  getCredentials().issuedAt -= PAST_TOKEN_LIFE_MS;
  const refreshing = getFreshAccessToken();
  await clearCredentials();
  await expect(refreshing).rejects.toMatchObject({ reason: 'not_signed_in' });
  expect(getCredentials()).toBeNull();
});

test('a refusal arrives with its status, reason and fields', async () => {
  await expect(
    request({ method: 'POST', url: '/auth/code', data: { phone: 'none' } }),
  ).rejects.toMatchObject({
    status: 400,
    reason: 'invalid_input',
    fields: { phone: 'Enter a valid phone number.' },
  });
});

test('a write without a body is accepted', async () => {
  await signedInSeeker();
  await expect(request({ method: 'POST', url: '/auth/logout' })).resolves.toEqual({ ok: true });
});

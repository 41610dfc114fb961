import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DAY, MINUTE } from '../clock.js';
import { newPhone } from '../testing/fixtures.js';
import { startGateway } from '../testing/gateway.js';
import { serverForFile } from '../testing/serverForFile.js';

const gateway = await startGateway();
const { guest, clock, db } = await serverForFile(
  {
    ...gateway.env,
    CODE_WEBHOOK_SECRET: 'shared-secret',
    CODES_PER_NUMBER_PER_DAY: 3,
    CODES_PER_ADDRESS_PER_DAY: 5,
    TRUST_PROXY: 'loopback',
    LOG_LEVEL: 'silent',
  },
  { mode: 'real' },
);
const working = gateway.answer;

beforeEach(() => {
  clock.advance(DAY);
  gateway.answer = working;
});

const outcome = ({ status, body }) => (status === 200 ? 'ok' : `${status} ${body.reason}`);
const askFor = (phone, forwardedFor = '203.0.113.1') =>
  guest.call('POST', '/auth/code', { phone }, { 'x-forwarded-for': forwardedFor });
const ask = (...args) => askFor(...args).then(outcome);
const verify = (phone, code) => guest.call('POST', '/auth/verify', { phone, code }).then(outcome);
const times = (count, action) => Promise.all(Array.from({ length: count }, action));
const countOf = (outcomes, wanted) => outcomes.filter((one) => one === wanted).length;

async function newCode(phone = newPhone()) {
  assert.equal(await ask(phone), 'ok');
  return [phone, gateway.codeFor(phone)];
}

test('a code goes to the gateway with the secret, and works once, for its number', async () => {
  const [phone, code] = await newCode();
  assert.match(code, /^\d{6}$/);
  assert.deepEqual(gateway.calls.at(-1), {
    phone: `+86${phone}`,
    code,
    authorization: 'Bearer shared-secret',
  });
  assert.equal(await verify(newPhone(), code), '401 code_expired');
  assert.equal(countOf(await times(4, () => verify(`+86 ${phone}`, code)), 'ok'), 1);
  assert.equal(await verify(phone, code), '401 code_expired');
});

test('the demo code is refused, and there is no sample data', async () => {
  assert.equal(await verify('13800000003', '000000'), '401 code_expired');
  await newCode('13800000003');
  assert.equal(await verify('13800000003', '000000'), '401 code_wrong');
  for (const table of ['companies', 'jobs', 'stations']) {
    assert.deepEqual(await db.selectFrom(table).select('id').execute(), []);
  }
});

test('the fifth try counts and the sixth does not, even in parallel', async () => {
  const [careful, hasty] = [await newCode(), await newCode()];
  await times(4, () => verify(careful[0], '000000'));
  assert.equal(await verify(...careful), 'ok');

  assert.equal(countOf(await times(12, () => verify(hasty[0], '000000')), '401 code_wrong'), 5);
  assert.equal(await verify(...hasty), '401 code_tries_used');
});

test('a code lasts five minutes', async () => {
  const [early, late] = [await newCode(), await newCode()];
  clock.advance(4 * MINUTE);
  assert.equal(await verify(...early), 'ok');
  clock.advance(MINUTE);
  assert.equal(await verify(...late), '401 code_expired');
});

test('a number gets one code a minute, and only the newest counts', async () => {
  const phone = newPhone();
  assert.equal(countOf(await times(4, () => ask(phone)), 'ok'), 1);
  const first = gateway.codeFor(phone);
  const { body } = await askFor(`+86${phone}`, '203.0.113.2');
  assert.equal(body.reason, 'code_too_soon');
  assert.ok(body.retryAfterSeconds > 0 && body.retryAfterSeconds <= 60);

  clock.advance(MINUTE);
  assert.equal(await verify(...(await newCode(phone))), 'ok');
  assert.equal(await verify(phone, first), '401 code_expired');
});

test('a number has a daily cap', async () => {
  const phone = newPhone();
  for (let sent = 0; sent < 3; sent++) {
    await newCode(phone);
    clock.advance(MINUTE);
  }
  const { body } = await askFor(phone, '203.0.113.2');
  assert.equal(body.reason, 'code_number_limit');
  clock.advance(body.retryAfterSeconds * 1000);
  assert.equal(await ask(phone), 'ok');
});

test('an address has a daily cap, counted as the trusted proxy saw it', async () => {
  const claimed = await times(8, (_, index) => ask(newPhone(), `192.0.2.${index}, 203.0.113.7`));
  assert.equal(countOf(claimed, '429 code_address_limit'), 3);
  const oneNetwork = await times(8, (_, index) => ask(newPhone(), `2001:db8::${index + 1}`));
  assert.equal(countOf(oneNetwork, '429 code_address_limit'), 3);
  assert.equal(await ask(newPhone(), '203.0.113.8'), 'ok');
});

test('a gateway that refuses, redirects, drops or hangs allows a retry at once', async () => {
  const earlier = await newCode();
  const [phone] = earlier;
  clock.advance(MINUTE);
  for (const answer of [
    (response) => response.writeHead(500).end(),
    (response) => response.writeHead(307, { location: '/elsewhere' }).end(),
    (response) => response.destroy(),
    () => {},
  ]) {
    gateway.answer = answer;
    const callsBefore = gateway.calls.length;
    assert.equal(await ask(phone), '503 code_not_sent');
    assert.equal(gateway.calls.length, callsBefore + 1);
  }
  assert.equal(await verify(...earlier), 'ok');
  gateway.answer = working;
  assert.equal(await verify(...(await newCode(phone))), 'ok');
});

test('no number, address or code is stored as it is', async () => {
  const [phone, code] = await newCode();
  const stored = JSON.stringify(await db.selectFrom('signInCodes').selectAll().execute());
  assert.deepEqual(
    [phone, code, '203.0.113'].filter((secret) => stored.includes(secret)),
    [],
  );
});

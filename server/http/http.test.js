import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { LIMITS } from '../../domain/limits.js';
import { serverForFile } from '../testing/serverForFile.js';

const server = await serverForFile();
const employer = await server.signIn(undefined, { role: 'employer' });

const FORM = { 'content-type': 'multipart/form-data; boundary=edge' };
const FORM_START =
  '--edge\r\ncontent-disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';

/** Sends only the start of a body and never ends it, so an answer shows that the rest is not held. */
async function answerToUnfinished(path, headers, ...start) {
  const authorization = `Bearer ${employer.accessToken}`;
  const call = request(server.url + path, {
    method: 'POST',
    headers: { authorization, ...headers },
  });
  start.forEach((part) => call.write(part));
  const [answer] = await once(call, 'response');
  call.on('error', () => {});
  const { reason } = await json(answer);
  call.destroy();
  return `${answer.statusCode} ${reason}`;
}

test('a body ten times its limit is refused from its declared length', async () => {
  const tenTimes = (limit) => ({ 'content-length': 10 * limit });
  assert.equal(
    await answerToUnfinished('/jobs', tenTimes(LIMITS.bodyBytes), '{'),
    '413 body_too_large',
  );
  assert.equal(
    await answerToUnfinished(
      '/uploads/licence',
      { ...FORM, ...tenTimes(LIMITS.photoBytes) },
      FORM_START,
    ),
    '413 photo_too_large',
  );
});

test(
  'a body of undeclared length is refused as it passes its limit',
  { timeout: 30_000 },
  async () => {
    const past = (limit) => Buffer.alloc(limit + 1000, ' ');
    assert.equal(
      await answerToUnfinished('/jobs', {}, past(LIMITS.bodyBytes)),
      '413 body_too_large',
    );
    assert.equal(
      await answerToUnfinished('/uploads/licence', FORM, FORM_START, past(LIMITS.photoBytes)),
      '413 photo_too_large',
    );
  },
);

test('what cannot be read gets an error in the usual shape', async () => {
  assert.equal(
    await employer.refusal('GET', `/cities?q=${'a'.repeat(20_000)}`),
    '413 headers_too_large',
  );
  assert.equal(await employer.refusal('GET', '/jobs/%E0%A4%A'), '400 malformed_request');
  assert.equal(await employer.refusal('GET', '/nowhere'), '404 not_found');
  for (const body of [
    '{"phone":',
    '{"__proto__":{"a":1}}',
    '['.repeat(100_000),
    Buffer.from([0xff, 0xfe]),
  ]) {
    const answer = await fetch(`${server.url}/auth/code`, {
      method: 'POST',
      body,
      headers: { 'content-type': 'application/json' },
    });
    assert.equal((await answer.json()).reason, 'malformed_request');
  }
});

test('answers carry security headers that also suit plain http, and are not cached', async () => {
  for (const path of ['/health', '/me', '/nowhere']) {
    const { headers } = await server.guest.call('GET', path);
    assert.match(headers.get('content-security-policy'), /default-src 'self'/);
    assert.doesNotMatch(headers.get('content-security-policy'), /upgrade-insecure|unsafe-eval/);
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
    assert.equal(headers.get('cache-control'), 'no-store');
  }
});

test('the OpenAPI document describes every route that is not hidden', async () => {
  const { paths } = await server.guest.get('/openapi.json');
  const missing = server.app.routeTable
    .filter(({ schema, config }) => !schema.hide && !config.tokenInQuery)
    .filter(({ method, url }) => !paths[url.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()]);
  assert.deepEqual(missing, []);
});

import assert from 'node:assert/strict';
import { resolve } from 'node:path';
import { test } from 'node:test';
import { readSettings } from './settings.js';

const REAL = {
  OPERATOR_NAME: '示例公司',
  OPERATOR_CONTACT: 'privacy@example.com',
  CODE_WEBHOOK_URL: 'https://sms.example.com/codes',
};

test('the defaults are loopback, no trusted proxy, and a folder for each mode', () => {
  const demo = readSettings('demo', { PORT: ' ', HOST: '' });
  assert.deepEqual([demo.host, demo.port, demo.trustedProxies], ['127.0.0.1', 3000, undefined]);
  assert.equal(demo.dataDir, resolve('data-demo'));
  assert.equal(readSettings('real', REAL).dataDir, resolve('data'));
});

test('every missing or wrong setting is named on one line', () => {
  assert.throws(
    () => readSettings('real', { PORT: 'http' }),
    /^Error: OPERATOR_NAME .*; OPERATOR_CONTACT .*; PORT .*; CODE_WEBHOOK_URL .*\.$/,
  );
});

test('a wrong value is refused without being shown', () => {
  for (const [name, value] of [
    ['PORT', '70000'],
    ['RATE_LIMIT_PER_MINUTE', '-5'],
    ['DATABASE_URL', 'mysql://user:hunter2@localhost/jobs'],
    ['CODE_WEBHOOK_URL', 'sms.example.com'],
    ['CODE_WEBHOOK_URL', 'http://sms.example.com/'],
    ['CODE_WEBHOOK_URL', 'http://127.0.0.1.example.com/'],
    ['CODE_WEBHOOK_URL', 'https://user:hunter2@sms.example.com/'],
    ['CODE_WEBHOOK_SECRET', '密钥'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '0.0.0.0/0'],
    ['LOG_LEVEL', 'loud'],
  ]) {
    assert.throws(
      () => readSettings('real', { ...REAL, [name]: value }),
      ({ message }) => message.startsWith(`${name} must be`) && !message.includes(value),
      `${name}=${value}`,
    );
  }
});

test('a gateway on loopback may be plain http, and proxies are a list', () => {
  const { gateway, trustedProxies } = readSettings('real', {
    ...REAL,
    CODE_WEBHOOK_URL: 'http://localhost:9000/sms',
    TRUST_PROXY: 'loopback, 10.0.0.0/8',
  });
  assert.equal(gateway.url, 'http://localhost:9000/sms');
  assert.deepEqual(trustedProxies, ['loopback', '10.0.0.0/8']);
});

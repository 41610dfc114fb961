import { resolve } from 'node:path';
import * as z from 'zod';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** A setting that, whatever is wrong with it, is answered with what it `must` be. */
const setting = (schema, must) => ({ schema, must });

const count = (fallback, min, max) =>
  setting(
    z.coerce.number().int().min(min).max(max).default(fallback),
    `a whole number from ${min} to ${max}`,
  );

const proxies = z
  .string()
  .transform((list) => list.split(/[\s,]+/).filter(Boolean))
  .pipe(
    z.array(
      z
        .union([z.enum(['loopback', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
        .refine((range) => !range.endsWith('/0')),
    ),
  );

function isSafeGateway(address) {
  if (!URL.canParse(address)) return false;
  const { protocol, hostname, username, password } = new URL(address);
  const isPrivate = protocol === 'https:' || (protocol === 'http:' && LOOPBACK.test(hostname));
  return isPrivate && !username && !password;
}

const COMMON = {
  DATA_DIR: setting(z.string().optional(), 'a folder'),
  DATABASE_URL: setting(
    z.url({ protocol: /^postgres(ql)?$/ }).optional(),
    'an address such as postgres://user:password@host/database',
  ),
  OPERATOR_NAME: setting(z.string().optional()),
  OPERATOR_CONTACT: setting(z.string().optional()),
  LOG_LEVEL: setting(
    z.string().toLowerCase().pipe(z.enum(LOG_LEVELS)).optional(),
    `one of ${LOG_LEVELS.join(', ')}`,
  ),
};

const SERVER = {
  ...COMMON,
  PORT: count(3000, 0, 65535),
  HOST: setting(z.string().default('127.0.0.1')),
  RATE_LIMIT_PER_MINUTE: count(600, 1, Number.MAX_SAFE_INTEGER),
  TRUST_PROXY: setting(proxies.optional(), 'the proxy’s addresses or ranges, or "loopback"'),
};

const SETTINGS = {
  demo: { ...SERVER, DEMO_JOBS: count(2000, 0, 1_000_000) },
  real: {
    ...SERVER,
    OPERATOR_NAME: setting(z.string(), 'the operator’s legal name'),
    OPERATOR_CONTACT: setting(z.string(), 'a contact for questions about personal data'),
    CODE_WEBHOOK_URL: setting(
      z.string().refine(isSafeGateway),
      'the SMS gateway’s https address (or http on loopback), with no password in it',
    ),
    CODE_WEBHOOK_SECRET: setting(
      z
        .string()
        .regex(/^[ -~]+$/)
        .optional(),
      'printable ASCII',
    ),
    CODES_PER_NUMBER_PER_DAY: count(10, 1, 1000),
    CODES_PER_ADDRESS_PER_DAY: count(50, 1, 1_000_000),
  },
};

function parse(settings, env) {
  const values = {};
  const faults = [];
  for (const [name, { schema, must }] of Object.entries(settings)) {
    const given = String(env[name] ?? '').trim() || undefined;
    const { success, data } = schema.safeParse(given);
    if (!success) faults.push(`${name} must be ${given ? '' : 'set to '}${must}`);
    values[name] = data;
  }
  if (faults.length > 0) throw new Error(`${faults.join('; ')}.`);
  return values;
}

/**
 * `mode` is 'demo', 'real', or undefined for a command that runs no server. Throws one line that
 * names every wrong setting, and shows no value, since some are secret.
 */
export function readSettings(mode, env = process.env) {
  const values = parse(SETTINGS[mode] ?? COMMON, env);
  return {
    mode,
    port: values.PORT,
    host: values.HOST,
    trustedProxies: values.TRUST_PROXY,
    dataDir: resolve(values.DATA_DIR ?? (mode === 'demo' ? 'data-demo' : 'data')),
    databaseUrl: values.DATABASE_URL,
    databaseIsNamed: Boolean(values.DATA_DIR ?? values.DATABASE_URL),
    demoJobs: values.DEMO_JOBS,
    rateLimitPerMinute: values.RATE_LIMIT_PER_MINUTE,
    operator: { name: values.OPERATOR_NAME, contact: values.OPERATOR_CONTACT },
    gateway: { url: values.CODE_WEBHOOK_URL, secret: values.CODE_WEBHOOK_SECRET },
    codesPerDay: {
      number: values.CODES_PER_NUMBER_PER_DAY,
      address: values.CODES_PER_ADDRESS_PER_DAY,
    },
    logLevel: values.LOG_LEVEL ?? (mode === 'real' ? 'info' : 'warn'),
  };
}

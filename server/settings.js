import { resolve } from 'node:path';
import * as z from 'zod';

const count = (fallback, min, max) => z.coerce.number().int().min(min).max(max).default(fallback);

const environment = z.object({
  PORT: count(3000, 0, 65535),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  DEMO_JOBS: count(2000, 0, 1_000_000),
  RATE_LIMIT_PER_MINUTE: count(600, 1, Number.MAX_SAFE_INTEGER),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_CONTACT: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** `mode` is 'demo' or 'real'. Throws one line that names every wrong setting. */
export function readSettings(mode, env = process.env) {
  const given = Object.entries(env)
    .map(([name, value]) => [name, String(value ?? '').trim()])
    .filter(([, value]) => value !== '');
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) {
    throw new Error(error.issues.map(({ path, message }) => `${path[0]}: ${message}`).join('; '));
  }
  return {
    mode,
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR ?? (mode === 'demo' ? 'data-demo' : 'data')),
    databaseUrl: data.DATABASE_URL,
    demoJobs: data.DEMO_JOBS,
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    operator: { name: data.OPERATOR_NAME, contact: data.OPERATOR_CONTACT },
    logLevel: data.LOG_LEVEL,
  };
}

import { hasWebApp } from '../http/webApp.js';
import { readSettings } from '../settings.js';
import { startServer } from '../start.js';
import { fail } from './fail.js';

const NO_WEB_APP =
  'There is no web build, so only the API is served. "npm run build:web" makes one.';

function closeOnSignal(server) {
  let closing;
  // Ctrl+C under npm arrives twice, and the second must not cut the first short.
  const close = () => (closing ??= server.close().catch(fail));
  process.on('SIGINT', close).on('SIGTERM', close);
}

/** The steps of setting up that an operator has not done yet. */
async function missingSteps(db) {
  const has = (query) => query.select('id').limit(1).executeTakeFirst();
  const steps = [];
  for (const kind of ['stations', 'landmarks']) {
    if (await has(db.selectFrom(kind))) continue;
    steps.push(`No ${kind} have been imported. Run "city-jobs places import FILE".`);
  }
  if (!(await has(db.selectFrom('users').where('role', '=', 'reviewer')))) {
    steps.push('There is no reviewer to approve anything. Run "city-jobs reviewer add PHONE".');
  }
  return steps;
}

export async function demo() {
  const settings = readSettings('demo');
  console.log('Starting in demo mode. The first start also makes the sample data.');
  const server = await startServer(settings);
  closeOnSignal(server);
  if (!hasWebApp()) console.log(NO_WEB_APP);
  console.log('Anyone can sign in, with any phone number and the code 000000.');
  console.log(`City Jobs is running at ${server.url}`);
}

export async function serve() {
  const server = await startServer(readSettings('real'));
  closeOnSignal(server);
  const { db, log } = server.context;
  if (!hasWebApp()) log.warn(NO_WEB_APP);
  for (const step of await missingSteps(db)) log.warn(step);
}

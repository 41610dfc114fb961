// `npm test` runs every part; `npm test -- lint app` runs the parts named.
import { installIfMissing } from './lib/install.js';
import { startTemporaryPostgres } from './lib/postgres.js';
import { findChromium } from './lib/programs.js';
import { at, filesIn, runNode } from './lib/run.js';
import { buildWebIfStale } from './lib/webBuild.js';

const outcomeOf = (code) => (code === 0 ? 'passed' : 'FAILED');
const run = async (args, options) => outcomeOf(await runNode(args, options));
const skip = (why) => (process.env.CI === 'true' ? `FAILED: ${why}` : `skipped: ${why}`);

function runNodeTests(folders, databaseUrl) {
  const files = folders.flatMap(filesIn).filter((file) => file.endsWith('.test.js'));
  return run(['--test', '--test-reporter=spec', ...files], {
    env: { TEST_DATABASE_URL: databaseUrl },
  });
}

const embedded = { TEST_DATABASE_URL: undefined };

const PARTS = {
  lint: () => run([at('node_modules/eslint/bin/eslint.js'), '--max-warnings=0', '.']),
  format: () => run([at('node_modules/prettier/bin/prettier.cjs'), '--check', '.']),
  server: () => runNodeTests(['bin', 'domain', 'server'], undefined),
  async postgres() {
    const url = process.env.TEST_DATABASE_URL || (await startTemporaryPostgres())?.url;
    if (!url) return skip('PostgreSQL is not installed, and TEST_DATABASE_URL is not set');
    return runNodeTests(['server'], url);
  },
  app: () => run([at('node_modules/jest/bin/jest.js')], { cwd: at('mobile'), env: embedded }),
  async browser() {
    if (!findChromium()) return skip('Chromium is not on the PATH');
    await buildWebIfStale();
    return run([at('node_modules/@playwright/test/cli.js'), 'test'], { env: embedded });
  },
};

const named = process.argv.slice(2);
const unknown = named.find((name) => !Object.hasOwn(PARTS, name));
if (unknown) {
  console.error(`There is no part "${unknown}". The parts are: ${Object.keys(PARTS).join(', ')}.`);
  process.exit(1);
}

await installIfMissing();
// A signal ends the whole run, not only the part that is running.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));

const outcomes = [];
for (const name of named.length > 0 ? named : Object.keys(PARTS)) {
  console.log(`\n== ${name} ==`);
  outcomes.push([name, await PARTS[name]()]);
}

console.log();
for (const [name, outcome] of outcomes) console.log(name.padEnd(10) + outcome);
process.exitCode = outcomes.some(([, outcome]) => outcome.startsWith('FAILED')) ? 1 : 0;

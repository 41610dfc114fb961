// Installs the package in an empty folder and plays the main flow against its command.
// With --git it installs the last commit from git in place of the packed tarball.
import assert from 'node:assert/strict';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { playMainFlow } from '../server/testing/mainFlow.js';
import { launchServer, temporaryFolder } from '../server/testing/processes.js';
import { exitOnFailure, ROOT, runNode } from './lib/run.js';

const folder = temporaryFolder();
const npm = async (args, cwd) =>
  exitOnFailure(await runNode([process.env.npm_execpath, ...args, '--loglevel=error'], { cwd }));

async function packed() {
  await npm(['pack', '--pack-destination', folder], ROOT);
  return join(
    folder,
    readdirSync(folder).find((name) => name.endsWith('.tgz')),
  );
}

async function checkWebApp(url) {
  const page = await fetch(url);
  assert.equal(page.url, `${url}/app`);
  const [, script] = /<script src="([^"]+)"/.exec(await page.text());
  const bundle = await fetch(url + script, { headers: { 'accept-encoding': 'gzip' } });
  assert.equal(bundle.headers.get('content-encoding'), 'gzip');
  assert.match(bundle.headers.get('cache-control'), /immutable/);
  assert.ok((await bundle.text()).includes('/auth/verify'));
}

const source = process.argv.includes('--git') ? `git+${pathToFileURL(ROOT)}` : await packed();
writeFileSync(join(folder, 'package.json'), '{}');
await npm(['install', '--no-audit', '--no-fund', source], folder);

const modules = join(folder, 'node_modules');
assert.ok(!existsSync(join(modules, 'expo')), 'The package must not need Expo.');
const files = readdirSync(join(modules, 'city-jobs/server'), { recursive: true });
assert.deepEqual(
  files.filter((file) => /\.test\.js$|^testing/.test(file)),
  [],
);

const bin = join(modules, '.bin/city-jobs');
const server = await launchServer('demo', { DEMO_JOBS: 200 }, { bin, cwd: folder });
await checkWebApp(server.url);
await playMainFlow(server);
assert.equal((await server.stop()).code, 0);
console.log('The installed package serves the web app and the main flow.');

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { createFixtures } from './fixtures.js';

const BIN = fileURLToPath(new URL('../../bin/city-jobs.js', import.meta.url));
const PATIENCE_MS = 120_000;

const children = new Set();
const folders = [];
process.on('exit', () => {
  children.forEach((child) => child.kill('SIGKILL'));
  folders.forEach((folder) => rmSync(folder, { recursive: true, force: true, maxRetries: 5 }));
});

/** A folder that goes when this process exits. */
export function temporaryFolder() {
  folders.push(mkdtempSync(join(tmpdir(), 'city-jobs-test-')));
  return folders.at(-1);
}

/** Calls `attempt` until it gives something truthy, and gives that. */
export async function eventually(attempt) {
  const deadline = Date.now() + PATIENCE_MS;
  let lastError;
  while (Date.now() < deadline) {
    try {
      const result = await attempt();
      if (result) return result;
    } catch (error) {
      lastError = error;
    }
    await sleep(20);
  }
  throw new Error(`Gave up waiting for ${attempt}`, { cause: lastError });
}

/**
 * Starts the `city-jobs` command with only the settings in `env`. `ended` gives `{code, stdout,
 * stderr}`, and `output` is the same so far.
 */
export function launch(args, env, { bin = BIN, cwd, nodeOptions = [] } = {}) {
  const child = spawn(process.execPath, [...nodeOptions, bin, ...args], { cwd, env });
  children.add(child);
  const output = { stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr']) {
    child[stream].setEncoding('utf8').on('data', (text) => (output[stream] += text));
  }
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  return {
    child,
    output,
    ended,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}

export const runCommand = (...args) => launch(...args).ended;

/** `city-jobs demo` or `serve` in a process of its own, once it is listening, with its fixtures. */
export async function launchServer(command, env, options) {
  const defaults = { PORT: 0, DEMO_JOBS: 0, RATE_LIMIT_PER_MINUTE: 1e6 };
  const server = launch([command], { ...defaults, ...env }, options);
  const url = await new Promise((resolve, reject) => {
    server.child.stdout.on('data', () => {
      const [, address] = /running at (http:[^"\s]+)["\s]/.exec(server.output.stdout) ?? [];
      if (address) resolve(address);
    });
    server.ended.then(({ stderr }) => reject(new Error(`The server ended: ${stderr}`)));
  });
  return { ...server, ...createFixtures(url), url };
}

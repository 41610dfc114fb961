// These scripts run before anything is installed, so they use only Node's own modules.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const at = (...parts) => join(ROOT, ...parts);

/** Every file below `folder`, sorted, as a path from the project's root. */
export const filesIn = (folder) =>
  readdirSync(at(folder), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(ROOT, join(entry.parentPath, entry.name)))
    .sort();

/** Runs Node itself, which needs no shell on any system, and resolves to its exit code. */
export async function runNode(args, { cwd = ROOT, env, signal } = {}) {
  const child = spawn(process.execPath, args, {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  const stop = () => child.kill();
  // Ctrl+C reaches the child directly; this process stays until the child has shut down.
  const wait = () => {};
  // First in line, as the caller's own listener may exit at once.
  process.prependListener('SIGTERM', stop).on('SIGINT', wait);
  signal?.addEventListener('abort', stop);

  const [code] = await once(child, 'exit');
  process.off('SIGTERM', stop).off('SIGINT', wait);
  return code ?? 1;
}

export const runExpo = (args, { env, signal } = {}) =>
  runNode([at('node_modules/expo/bin/cli'), ...args], {
    cwd: at('mobile'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    signal,
  });

export function exitOnFailure(code) {
  if (code !== 0) process.exit(code);
}

import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { findProgram } from './programs.js';

const DEBIAN_HOME = '/usr/lib/postgresql';
const NOBODY = { uid: 65534, gid: 65534 };

/** Debian keeps the server's programs off the PATH. */
const debianFolders = () =>
  existsSync(DEBIAN_HOME)
    ? readdirSync(DEBIAN_HOME).map((version) => join(DEBIAN_HOME, version, 'bin'))
    : [];

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/**
 * Starts a throwaway PostgreSQL on loopback, which goes when this process exits, and returns its
 * `url`, with `stop` (as a crash would) and `start`. Returns undefined if PostgreSQL is not installed.
 * `flags` go to the server; by default it never waits for the disk.
 */
export async function startTemporaryPostgres(flags = '-F') {
  const initdb = findProgram(['initdb'], debianFolders());
  if (!initdb) return undefined;

  const home = mkdtempSync(join(tmpdir(), 'city-jobs-postgres-'));
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? NOBODY : undefined;
  if (owner) chownSync(home, owner.uid, owner.gid);
  const run = (program, ...args) =>
    execFileSync(join(dirname(initdb), program), ['-D', 'data', ...args], {
      cwd: home,
      stdio: ['ignore', 'ignore', 'inherit'],
      ...owner,
    });

  const [port, password] = [await freePort(), randomUUID()];
  writeFileSync(join(home, 'password'), password);
  run(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'scram-sha-256',
    '--pwfile=password',
    '-E',
    'UTF8',
    '--no-locale',
    '-N',
  );
  const settings = `-p ${port} -h 127.0.0.1 -c unix_socket_directories= -c max_connections=300 ${flags}`;
  const start = () => run('pg_ctl', 'start', '-w', '-l', 'log', '-o', settings);
  const stop = () => run('pg_ctl', 'stop', '-m', 'immediate');
  start();

  process.on('exit', () => {
    if (existsSync(join(home, 'data/postmaster.pid'))) stop();
    rmSync(home, { recursive: true, force: true });
  });
  return { url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`, start, stop };
}

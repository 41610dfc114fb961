import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { at, exitOnFailure, filesIn, runExpo } from './run.js';

const STAMP = at('web/.source-hash');
const SOURCE_FOLDERS = ['domain', 'mobile/assets', 'mobile/public', 'mobile/src'];
const SOURCE_FILES = [
  'package-lock.json',
  'mobile/app.config.js',
  'mobile/babel.config.js',
  'mobile/metro.config.js',
  'mobile/tailwind.config.js',
];

function hashSources() {
  const hash = createHash('sha256');
  for (const file of [...SOURCE_FILES, ...SOURCE_FOLDERS.flatMap(filesIn)]) {
    if (!file.endsWith('.test.js')) hash.update(file).update(readFileSync(at(file)));
  }
  return hash.digest('hex');
}

/** The server sends these copies as they are, to browsers that accept them. */
function compressBuild() {
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  for (const file of filesIn('web').filter((name) => /\.(js|css)$/.test(name))) {
    const content = readFileSync(at(file));
    writeFileSync(at(`${file}.gz`), gzipSync(content, { level: 9 }));
    writeFileSync(at(`${file}.br`), brotliCompressSync(content, { params }));
  }
}

export async function buildWeb() {
  const hash = hashSources();
  console.log('Building the web app. This takes a minute or two.');
  const args = ['export', '--platform', 'web', '--output-dir', at('web')];
  exitOnFailure(await runExpo(args, { env: { WEB_BASE_URL: '/app' } }));
  compressBuild();
  writeFileSync(STAMP, hash);
}

export async function buildWebIfStale() {
  if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== hashSources()) await buildWeb();
}

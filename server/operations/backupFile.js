import { createReadStream, createWriteStream, existsSync, statSync } from 'node:fs';
import { access, constants, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { putInPlace } from '../db/durableFiles.js';
import { DUMP_FORMAT } from './dump.js';

/** Splits at line feeds only; readline would also split at U+2028 in somebody's text. */
async function* linesOf(file) {
  const text = createGunzip().setEncoding('utf8');
  // A failure reaches the loop below through `text`.
  pipeline(createReadStream(file), text).catch(() => {});
  let unfinished = '';
  try {
    for await (const chunk of text) {
      const lines = chunk.split('\n');
      lines[0] = unfinished + lines[0];
      unfinished = lines.pop();
      yield* lines;
    }
  } catch (cause) {
    if (!cause.code?.startsWith('Z_')) throw cause;
    throw new Error(`${file} is damaged, or is not a City Jobs backup.`, { cause });
  }
}

/** Gives `{header, lines}`. The lines are read as they are asked for. */
export async function openBackup(file) {
  const lines = linesOf(file);
  const { value: first = '' } = await lines.next();
  if (first.startsWith(`{"format":"${DUMP_FORMAT}"`)) return { header: JSON.parse(first), lines };
  await lines.return();
  throw new Error(`${file} is not a City Jobs backup.`);
}

async function refuseToOverwriteOthers(file) {
  if (!existsSync(file) || statSync(file).size === 0) return;
  const { lines } = await openBackup(file).catch((cause) => {
    throw new Error(`${file} exists and is not a backup, so it was left alone.`, { cause });
  });
  await lines.return();
}

/** An earlier backup at `file` is replaced only once the new one is whole and on the disk. */
export async function writeBackup(file, dump) {
  if (existsSync(file) && !statSync(file).isFile()) throw new Error(`${file} is not a plain file.`);
  await access(dirname(file), constants.W_OK);
  await refuseToOverwriteOthers(file);
  const draft = `${file}.${process.pid}.part`;
  try {
    await pipeline(dump, createGzip(), createWriteStream(draft, { mode: 0o600 }));
    await putInPlace(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}

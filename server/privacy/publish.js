import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { publish } from '../db/events.js';
import { BUILT_IN_LISTS } from './builtIn/index.js';
import { completeLists, readListsFile } from './listsFile.js';
import { findMissingRows } from './registry/index.js';
import { findVersion } from './versions.js';

/** Publishers take turns, whichever process they run in. Readers are not held up. */
async function lockCurrentVersion(trx) {
  await sql`lock table privacy_versions in share row exclusive mode`.execute(trx);
  return findVersion(trx);
}

const positionAfter = (current) => (current?.position ?? 0) + 1;

async function addVersion(trx, clock, current, entry) {
  await trx
    .insertInto('privacyVersions')
    .values({ ...entry, position: positionAfter(current), publishedAt: clock.now() })
    .execute();
  await publish(trx, 'privacy.published', { version: entry.version });
}

async function publishOwn(trx, clock, file) {
  const { version } = file;
  const current = await lockCurrentVersion(trx);
  const namesake = await findVersion(trx, version);
  const lists = completeLists(file, (namesake ?? current)?.lists ?? BUILT_IN_LISTS);
  if (!namesake) {
    await addVersion(trx, clock, current, { version, lists, builtIn: false });
    return { version, changed: true };
  }
  if (version === current.version && isDeepStrictEqual(lists, current.lists)) {
    return { version, changed: false };
  }
  throw new Error(`Version ${version} is already published and cannot change. Use a new version.`);
}

/** Makes the operator's file the current lists. `changed` is false if it already was. */
export async function publishLists(context, path) {
  const file = await readListsFile(path);
  const missing = findMissingRows(file);
  if (missing.length > 0) {
    throw new Error(`${path} drops rows for data still held or shared: ${missing.join(', ')}.`);
  }
  return context.write(publishOwn, file);
}

/** At start-up: publishes this release's lists if they differ, unless the operator has their own. */
export async function settleLists(trx, clock, lists = BUILT_IN_LISTS) {
  const current = await lockCurrentVersion(trx);
  if (current && !current.builtIn) {
    const missing = findMissingRows(current.lists);
    if (missing.length === 0) return;
    throw new Error(
      `Your privacy lists (version ${current.version}) lack rows that this release needs: ` +
        `${missing.join(', ')}. Publish a version with them: city-jobs privacy publish FILE`,
    );
  }
  if (isDeepStrictEqual(current?.lists, lists)) return;
  const version = `${positionAfter(current)}.0`;
  await addVersion(trx, clock, current, { version, lists, builtIn: true });
}

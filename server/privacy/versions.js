import { ApiError, notFound } from '../http/errors.js';

const VERSIONS_LISTED = 100;

const newestFirst = (db) => db.selectFrom('privacyVersions').orderBy('position', 'desc');

/** The named version, or the current one. Undefined if there is none. */
export const findVersion = (db, version) =>
  newestFirst(db)
    .selectAll()
    .$if(version !== undefined, (query) => query.where('version', '=', version))
    .limit(1)
    .executeTakeFirst();

/** With each text in both languages. */
export async function loadLists(db, version) {
  const found = await findVersion(db, version);
  if (!found) throw notFound();
  const versions = await newestFirst(db)
    .select(['version', 'publishedAt'])
    .limit(VERSIONS_LISTED)
    .execute();
  return { ...found.lists, version: found.version, publishedAt: found.publishedAt, versions };
}

export async function acceptVersion(trx, clock, userId, version) {
  const current = await findVersion(trx);
  if (version !== current.version) throw new ApiError('privacy_version_outdated');
  await trx
    .insertInto('privacyAcceptances')
    .values({ userId, version, acceptedAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await trx
    .updateTable('users')
    .set({ privacyAcceptedVersion: version })
    .where('id', '=', userId)
    .execute();
}

import { createClock } from './clock.js';
import { openDatabase } from './db/database.js';
import { claimMode } from './db/meta.js';
import { createLog } from './log.js';

/** What every feature and command works with: a migrated database, events, time and settings. */
export async function openContext(settings, { clock = createClock() } = {}) {
  const log = createLog(settings.logLevel);
  const database = await openDatabase(settings, log);
  try {
    // Only a server has a mode. The other commands work on a database of either.
    if (settings.mode) await claimMode(database.db, settings.mode);
  } catch (error) {
    await database.close();
    throw error;
  }
  /** Runs `action(trx, clock, ...args)` in one transaction, and gives its result after commit. */
  const write = (action, ...args) =>
    database.db.transaction().execute((trx) => action(trx, clock, ...args));
  return { ...database, settings, clock, log, write };
}

import { access } from 'node:fs/promises';
import { normalisePhone } from '../../domain/phone.js';
import { addReviewer, removeReviewer } from '../accounts/reviewers.js';
import { openContext } from '../context.js';
import { connect } from '../db/database.js';
import { appliedMigrations } from '../db/migrate.js';
import { createLog } from '../log.js';
import { openBackup, writeBackup } from '../operations/backupFile.js';
import { dumpDatabase } from '../operations/dump.js';
import { loadDatabase } from '../operations/load.js';
import { purgeIfDue } from '../privacy/purge.js';
import { readSettings } from '../settings.js';

/** Runs `work` on the database that the settings name, and prints what it says. */
async function onDatabase(open, work) {
  const settings = readSettings();
  if (!settings.databaseIsNamed) {
    console.log(
      `Using ${settings.dataDir}, as "serve" does. For the demo's data, set DATA_DIR=data-demo.`,
    );
  }
  const database = await open(settings);
  const message = await work(database).finally(database.close);
  console.log(message);
}

const openAsItIs = (settings) => connect(settings, createLog(settings.logLevel));

async function openExisting(settings) {
  const { holdsDatabase } = await import('../db/embedded.js');
  if (settings.databaseUrl || holdsDatabase(settings.dataDir)) return openAsItIs(settings);
  throw new Error(`There is no database in ${settings.dataDir}.`);
}

/** A number typed with spaces and no quotes arrives as several words. */
function readPhone(words) {
  const typed = words.join(' ');
  const phone = normalisePhone(typed);
  if (!phone) throw new Error(`"${typed}" is not a valid phone number.`);
  return phone;
}

export function reviewerAdd(words) {
  const phone = readPhone(words);
  return onDatabase(openContext, async (context) => {
    await purgeIfDue(context, phone);
    const isNew = await context.write(addReviewer, phone);
    return `${phone} is ${isNew ? 'now' : 'already'} a reviewer.`;
  });
}

export function reviewerRemove(words) {
  const phone = readPhone(words);
  return onDatabase(openContext, async ({ write }) => {
    await write(removeReviewer, phone);
    return `${phone} is no longer a reviewer.`;
  });
}

export async function placesImport(file, { datum }) {
  await access(file);
  const { importPlaces } = await import('../places/importPlaces.js');
  await onDatabase(openContext, async (context) => {
    const { message } = await importPlaces(context, file, {
      datum: datum.toLowerCase().replace('-', ''),
    });
    return message;
  });
}

export async function privacyPublish(file) {
  await access(file);
  const { publishLists } = await import('../privacy/publish.js');
  await onDatabase(openContext, async (context) => {
    const { version, changed } = await publishLists(context, file);
    if (!changed) return `Version ${version} is the current one already.`;
    return `Version ${version} is now the current one. Everyone must accept it before going on.`;
  });
}

export const backup = (file) =>
  onDatabase(openExisting, async ({ db }) => {
    if ((await appliedMigrations(db)).length === 0) throw new Error('The database is empty.');
    await writeBackup(file, dumpDatabase(db));
    return `Wrote ${file}. It holds personal data and the signing key, so keep it safe.`;
  });

export async function restore(file) {
  const dump = await openBackup(file);
  await onDatabase(openAsItIs, async ({ db }) => {
    await loadDatabase(db, dump);
    return `Restored ${file}.`;
  });
}

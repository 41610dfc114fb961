import { RESTORE_DAYS } from '../../domain/privacy/lists.js';
import { DAY } from '../clock.js';
import { publish } from '../db/events.js';
import { DELETE, KEEP } from './registry/holding.js';
import { HOLDINGS } from './registry/index.js';

const ACCOUNTS_PER_BATCH = 100;

/** An account deleted at or before this time can no longer be restored. */
export const restoreCutOff = (clock) => clock.ago(RESTORE_DAYS * DAY);

const selectDue = (db, clock) =>
  db
    .selectFrom('users')
    .select('id')
    .where('deletedAt', '<=', restoreCutOff(clock))
    .where('purgedAt', 'is', null);

async function purgeAccount(trx, clock, match) {
  // The lock makes a second process, or a restore, wait and then find nothing to do.
  const user = await selectDue(trx, clock)
    .where((eb) => eb.and(match))
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!user) return;

  for (const { table, of, erase } of HOLDINGS) {
    if (erase === KEEP) continue;
    const erasure = erase === DELETE ? trx.deleteFrom(table) : trx.updateTable(table).set(erase);
    await erasure.where(of(user.id)).execute();
  }
  await trx.updateTable('users').set({ purgedAt: clock.now() }).where('id', '=', user.id).execute();
  await publish(trx, 'account.changed', { userId: user.id });
}

/** Before sign-in: a number whose account is due starts anew without waiting for the hour. */
export const purgeIfDue = (context, phone) => context.write(purgeAccount, { phone });

export async function purgeDueAccounts({ db, clock, write }) {
  for (;;) {
    const due = await selectDue(db, clock).limit(ACCOUNTS_PER_BATCH).execute();
    for (const { id } of due) await write(purgeAccount, { id });
    if (due.length < ACCOUNTS_PER_BATCH) return;
  }
}

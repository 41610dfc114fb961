import { createHmac, randomInt } from 'node:crypto';
import { sql } from 'kysely';
import { DAY, MINUTE, SECOND } from '../clock.js';
import { newId } from '../db/ids.js';
import { ApiError } from '../http/errors.js';
import { callGateway } from './codeGateway.js';
import { loadSigningKey } from './sessions.js';

const CODE_LIFE = 5 * MINUTE;
const TRIES = 5;

// From 1, so that the demo's 000000 is never a real code.
const newCode = () => String(randomInt(1, 1_000_000)).padStart(6, '0');

const newestFirst = (db, column, value) =>
  db.selectFrom('signInCodes').where(column, '=', value).orderBy('sentAt', 'desc').limit(1);

/** Stores a code, unless one of `limits` (at most `max` codes `per` span of time) is reached. */
async function storeCode(trx, clock, row, limits) {
  // Parallel requests for one number, or from one address, take turns.
  await sql`select pg_advisory_xact_lock(1, hashtext(${row.phoneHash})),
    pg_advisory_xact_lock(2, hashtext(${row.addressHash}))`.execute(trx);

  for (const { column, max, per, reason } of limits) {
    const oldestCounted = await newestFirst(trx, column, row[column])
      .select('sentAt')
      .offset(max - 1)
      .executeTakeFirst();
    const wait = oldestCounted ? oldestCounted.sentAt - clock.ago(per) : 0;
    if (wait > 0) throw new ApiError(reason, { retryAfterSeconds: Math.ceil(wait / SECOND) });
  }
  await trx
    .insertInto('signInCodes')
    .values({ ...row, sentAt: clock.now() })
    .execute();
}

/** Random single-use codes. Only a number's newest code counts, and only hashes are stored. */
export async function createRealCodes(app) {
  const { db, write, clock, settings, log } = app.context;
  const key = await loadSigningKey(db);
  const hash = (...parts) => createHmac('sha256', key).update(parts.join(':')).digest('base64url');
  const { number, address } = settings.codesPerDay;
  const limits = [
    { column: 'phoneHash', max: number, per: DAY, reason: 'code_number_limit' },
    { column: 'addressHash', max: address, per: DAY, reason: 'code_address_limit' },
    { column: 'phoneHash', max: 1, per: MINUTE, reason: 'code_too_soon' },
  ];

  const removeOld = () =>
    db.deleteFrom('signInCodes').where('sentAt', '<', clock.ago(DAY)).execute();
  await removeOld();
  app.schedule('@hourly', removeOld);

  return {
    async send(phone, clientAddress) {
      const code = newCode();
      const row = {
        id: newId(),
        phoneHash: hash('phone', phone),
        addressHash: hash('address', clientAddress),
        codeHash: hash('code', phone, code),
      };
      await write(storeCode, row, limits);
      try {
        await callGateway(settings.gateway, { phone, code });
      } catch (error) {
        log.error({ err: error.cause ?? error }, 'the gateway did not take a sign-in code');
        // The retry must not meet the one-a-minute limit.
        await db.deleteFrom('signInCodes').where('id', '=', row.id).execute();
        throw new ApiError('code_not_sent');
      }
    },

    /** One statement counts the try and uses up the code, so parallel guesses gain nothing. */
    async check(phone, code) {
      const tried = await db
        .updateTable('signInCodes')
        .set({
          tries: sql`least(tries, ${TRIES}) + 1`,
          codeHash: sql`case when tries < ${TRIES}
            then nullif(code_hash, ${hash('code', phone, code)}) else code_hash end`,
        })
        .where('id', '=', newestFirst(db, 'phoneHash', hash('phone', phone)).select('id'))
        .where('codeHash', 'is not', null)
        .where('sentAt', '>', clock.ago(CODE_LIFE))
        .returning(['tries', 'codeHash'])
        .executeTakeFirstOrThrow(() => new ApiError('code_expired'));
      if (tried.tries > TRIES) throw new ApiError('code_tries_used');
      if (tried.codeHash) throw new ApiError('code_wrong');
    },
  };
}

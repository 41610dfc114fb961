import { sql } from 'kysely';
import { ApiError } from '../http/errors.js';

/** Whether the company known in the query as `alias` keeps others from being approved. */
export const holdsCreditCode = (alias) => sql`(
  ${sql.ref(`${alias}.status`)} in ('verified', 'suspended')
  and not ${sql.ref(`${alias}.creditCodeReleased`)})`;

/**
 * The other companies with the code of `companies`. A suspended one also counts with the code that
 * it was approved under, so that editing the code first is no way around a suspension.
 */
export const othersWithSameCode = sql`
  from companies as other
  where other.id <> companies.id and other.credit_code <> ''
    and (other.credit_code = companies.credit_code
      or (other.status = 'suspended'
        and other.approved ->> 'creditCode' = companies.credit_code))`;

export async function claimCreditCode(trx, company) {
  // Two companies with one code hold different row locks, so the code needs a lock of its own.
  await sql`select pg_advisory_xact_lock(hashtext(${company.creditCode}))`.execute(trx);
  const { held } = await trx
    .selectFrom('companies')
    .select(sql`exists (select ${othersWithSameCode} and ${holdsCreditCode('other')})`.as('held'))
    .where('id', '=', company.id)
    .executeTakeFirstOrThrow();
  if (held) throw new ApiError('credit_code_held');
}

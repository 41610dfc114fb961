import { sql } from 'kysely';
import { newId } from '../db/ids.js';
import { pageByTime } from '../db/paging.js';
import { COMPANY_NAME } from './registry/holding.js';

const DATA_BY_OCCASION = {
  application: 'resume',
  talent_profile: 'resume',
  first_message: 'name',
  shared_phone: 'phone',
};

/** Call it in the transaction that lets a company see a seeker's data. */
export const recordDisclosure = (trx, clock, { seekerId, companyId, occasion }) =>
  trx
    .insertInto('disclosures')
    .values({
      id: newId(),
      seekerId,
      companyId,
      occasion,
      data: DATA_BY_OCCASION[occasion],
      at: clock.now(),
    })
    .execute();

export const listDisclosures = (db, seekerId, page) =>
  pageByTime(
    db
      .selectFrom('disclosures')
      .select(['id', 'data', 'occasion', 'at'])
      .select(sql`json_build_object('id', company_id, 'name', ${COMPANY_NAME})`.as('company'))
      .where('seekerId', '=', seekerId),
    { by: 'at', tie: 'id' },
    page,
  );

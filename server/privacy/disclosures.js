import { newId } from '../db/ids.js';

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

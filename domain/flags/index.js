import { findCity } from '../cities/index.js';
import { hasValidCheckDigit, normaliseCreditCode } from '../creditCode.js';
import { distanceKm } from '../distance.js';
import { findFees } from './fees.js';
import { readText } from './reading.js';
import { findAgencyName, findAgencyWork, findContacts, findDiscrimination } from './wording.js';

/** Most serious first. */
export const FLAG_KINDS = [
  'fee',
  'credit_code_duplicate',
  'agency',
  'credit_code_checksum',
  'discrimination',
  'contact',
  'pin_far',
  'pay_range',
  'fee_denied',
];

export const PIN_FAR_KM = 100;
const WIDEST_PAY_RATIO = 3;
const MAX_PER_KIND = 10;
const JOB_TEXT_FIELDS = ['title', 'description', 'requirements', 'district', 'address'];

function flagText(field, value, finders) {
  const reading = readText(value ?? '');
  return finders
    .flatMap((find) => find(reading))
    .map(({ kind, text, start, end }) => ({ kind, text, field, start, end }));
}

const inRankOrder = (flags) =>
  FLAG_KINDS.flatMap((kind) => flags.filter((flag) => flag.kind === kind).slice(0, MAX_PER_KIND));

/**
 * What a reviewer should look at in a job, which may be half filled in. A flag on words has the
 * `field` and the `start` and `end` of `text` in it. `centre` is for a city that was imported.
 */
export function flagJob(job, centre = findCity(job.city)) {
  const finders = [findFees, findAgencyWork, findContacts, findDiscrimination];
  const flags = JOB_TEXT_FIELDS.flatMap((field) => flagText(field, job[field], finders));

  if (job.payMin > 0 && job.payMax > job.payMin * WIDEST_PAY_RATIO) {
    flags.push({ kind: 'pay_range', text: `${job.payMin}–${job.payMax}` });
  }
  const km = centre && job.lat != null && job.lng != null ? distanceKm(centre, job) : 0;
  if (km > PIN_FAR_KM) flags.push({ kind: 'pin_far', text: `${Math.round(km)} km` });

  // A denial beside a charge would only reassure.
  const charges = flags.some(({ kind }) => kind === 'fee');
  return inRankOrder(flags.filter(({ kind }) => !(charges && kind === 'fee_denied')));
}

/** `credit_code_duplicate` needs the database, so the server adds it. */
export function flagCompany({ name, creditCode }) {
  const flags = flagText('name', name, [findAgencyName]);
  const code = normaliseCreditCode(creditCode ?? '');
  if (code && !hasValidCheckDigit(code)) flags.push({ kind: 'credit_code_checksum', text: code });
  return inRankOrder(flags);
}

/** A chat message is flagged only where it asks for a fee. */
export const flagMessage = (text) =>
  inRankOrder(flagText('text', text, [findFees]).filter(({ kind }) => kind === 'fee'));

import { isAdmitted } from '../accounts/access.js';
import { categoryCode, tagBits } from '../listings/codes.js';
import { toTsquery } from '../listings/keys.js';

const SYNONYM_STEP = 4;
// Searches with many words are rare and of many shapes, whose plans would fill the database's memory.
const MOST_PARAMETERS_KEPT = 50;

/**
 * Collects the parameters of one statement. Each is read through a subquery, which hides its value
 * from the planner. The statement's own shape then decides the index, and it is planned only once.
 */
function createParameters() {
  const values = [];
  const bind = (value, type) => `(select $${values.push(value)}::${type})`;
  return { values, bind };
}

/** Runs the SQL that `write(bind)` returns as a prepared statement, and gives its rows. */
export function createRunner(prepare) {
  const statements = new Map();
  return (write) => {
    const { values, bind } = createParameters();
    const text = write(bind);
    if (values.length > MOST_PARAMETERS_KEPT) return prepare(text, { keep: false })(values);
    if (!statements.has(text)) statements.set(text, prepare(text));
    return statements.get(text)(values);
  };
}

export const every = (...conditions) => conditions.flat().filter(Boolean).join(' and ') || 'true';

export const first = (bind, count) => `limit ${bind(count, 'bigint')}`;

/** A limit that the planner cannot read makes it choose the index that needs no sorting. */
export const inIndexOrder = (bind, orderedSelect) => `${orderedSelect} ${first(bind, null)}`;

export const isInCategory = (bind, category) =>
  category && `category = ${bind(categoryCode(category), 'smallint')}`;

export const hasKeys = (bind, condition) => `keys @@ ${bind(toTsquery(condition), 'tsquery')}`;

/** Tags and pay are always bound, so that they do not multiply the statements. */
export const passesFilters = (bind, { category, tags, payMin }) => [
  isInCategory(bind, category),
  `~tags & ${bind(tagBits(tags), 'integer')} = 0`,
  `monthly_max >= ${bind(payMin, 'float8')}`,
];

/**
 * One condition for each term: that `column` holds it or a synonym. `strpos` is twice as fast as
 * `like any`. The lists are padded to one length, so that they do not multiply the statements.
 */
export function holdsTerms(bind, column, terms) {
  const longest = Math.max(...terms.map((synonyms) => synonyms.length));
  const length = SYNONYM_STEP * Math.ceil(longest / SYNONYM_STEP);
  return terms.map((synonyms) => {
    const holds = (_, at) => `strpos(${column}, ${bind(synonyms[at] ?? null, 'text')}) > 0`;
    return `(${Array.from({ length }, holds).join(' or ')})`;
  });
}

/** Sorts rows and then adds `words` as they are read, so no text is fetched past the page's end. */
export const withWords = (select, order) => `
  select *, (select words from listings where job_id = sorted.job_id)
  from (${select} order by ${order} offset 0) sorted order by ${order} offset 0`;

/** Adds each card to the rows of `found`, which has a `job_id`. Only a valid session gets any. */
export const withCards = (bind, { user }, found, order) => `
  select found.*, listing.card, listing.station,
    exists (select from applications where job_id = found.job_id
            and seeker_id = ${bind(user.id, 'text')} offset 0) as applied
  from (${found}) found,
    lateral (select card, station from listings where job_id = found.job_id offset 0) listing
  where ${isAdmitted(bind(user.sessionId, 'text'))}
  order by ${order}`;

import { categoryCode, tagBits } from '../listings/codes.js';
import { toTsquery } from '../listings/keys.js';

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

const toPattern = (word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`;

/** One condition for each term: that `column` holds it or a synonym. */
export const holdsTerms = (bind, column, terms) =>
  terms.map(
    (synonyms) => `${column} like any (${bind(synonyms.map(toPattern), 'text[]')}::text[])`,
  );

/** Adds each card to the rows of `found`, which has a `job_id`. */
export const withCards = (bind, { seekerId }, found, order) => `
  select found.*, listing.card, listing.station,
    exists (select from applications where job_id = found.job_id
            and seeker_id = ${bind(seekerId, 'text')} offset 0) as applied
  from (${found}) found,
    lateral (select card, station from listings where job_id = found.job_id offset 0) listing
  order by ${order}`;

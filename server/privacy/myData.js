import { sql } from 'kysely';
import { findRow } from '../../domain/privacy/lists.js';
import { pickFields } from '../../domain/records.js';
import { notFound } from '../http/errors.js';
import { HOLDINGS } from './registry/index.js';
import { findVersion } from './versions.js';

const RECORDS_SHOWN = 20;
const EXPORT_BATCH = 1000;

const readable = HOLDINGS.filter(({ group }) => group);

const isId = (column) => /^id$|Id$/.test(column);
const isBlank = (value) => value === null || value.length === 0;
const namesOf = (labels) => labels.map(({ alias }) => alias);

function selectRecords(db, userId, { table, of, order, labels }, columns, direction) {
  const query = db
    .selectFrom(table)
    .select([...new Set([...columns, ...order]), ...labels])
    .where(of(userId));
  return order.reduce((sorted, column) => sorted.orderBy(column, direction), query);
}

/** The fields that My data shows of a holding: those that mean something to a reader. */
export const shownFields = ({ labels, columns }) => [
  ...namesOf(labels),
  ...columns.filter((column) => !isId(column)),
];

async function readGroup(db, userId, holding) {
  const rows = await selectRecords(db, userId, holding, holding.columns, 'desc')
    .limit(RECORDS_SHOWN + 1)
    .execute();
  const filled = (row) => shownFields(holding).filter((field) => !isBlank(row[field]));
  const records = rows
    .slice(0, RECORDS_SHOWN)
    .map((row) => pickFields(row, filled(row)))
    .filter((record) => Object.keys(record).length > 0);
  return { name: holding.group, records, more: rows.length > RECORDS_SHOWN };
}

/** What is held on a person under one collected row. */
export async function readMyData(db, userId, key) {
  const holdings = readable.filter(({ row }) => row === key);
  // "Not stored" is a promise, which only a listed row can make.
  if (holdings.length === 0 && !findRow((await findVersion(db)).lists.collected, key)) {
    throw notFound();
  }
  const groups = await Promise.all(holdings.map((holding) => readGroup(db, userId, holding)));
  return {
    key,
    stored: holdings.length > 0,
    groups: groups.filter(({ records }) => records.length > 0),
  };
}

async function* batchesOf(db, userId, holding) {
  const { order } = holding;
  const columns = [...holding.columns, ...holding.exportOnly];
  const fields = [...columns, ...namesOf(holding.labels)];
  const all = selectRecords(db, userId, holding, columns, 'asc').limit(EXPORT_BATCH);
  let rows = await all.execute();
  while (rows.length > 0) {
    yield rows.map((row) => pickFields(row, fields));
    if (rows.length < EXPORT_BATCH) return;
    const last = order.map((column) => rows.at(-1)[column]);
    const key = sql.join(order.map((column) => sql.ref(column)));
    rows = await all.where(sql`(${key}) > (${sql.join(last)})`).execute();
  }
}

const toJson = (record) =>
  JSON.stringify(
    record.jpeg ? { ...record, jpeg: Buffer.from(record.jpeg).toString('base64') } : record,
  );

/** All that is held on a person, as pieces of one JSON text. One batch is in memory at a time. */
export async function* writeExport(db, clock, userId) {
  yield `{"exportedAt":"${clock.now().toISOString()}","userId":${JSON.stringify(userId)},"data":{`;
  for (const [index, holding] of readable.entries()) {
    yield `${index > 0 ? ',' : ''}\n"${holding.group}":[`;
    let separator = '\n';
    for await (const records of batchesOf(db, userId, holding)) {
      yield separator + records.map(toJson).join(',\n');
      separator = ',\n';
    }
    yield ']';
  }
  yield '\n}}\n';
}

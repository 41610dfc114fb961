import { sql } from 'kysely';
import * as z from 'zod';
import { id, time } from '../../domain/schemas/fields.js';
import { ApiError } from '../http/errors.js';

export const encodeCursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

export function decodeCursor(cursor, schema) {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw new ApiError('invalid_cursor');
  }
}

/** `rows` were fetched with `limit + 1`: the extra one only tells that another page follows. */
export function toPage(rows, limit, positionOf) {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? encodeCursor(positionOf(items.at(-1))) : null };
}

const timePosition = z.tuple([time.refine((iso) => !iso.startsWith('0000')), id]);

/** One page of `query`, ordered by the time column `by` and then by the unique column `tie`. */
export async function pageByTime(query, { by, tie, order = 'desc' }, { limit, cursor }) {
  const position = cursor && decodeCursor(cursor, timePosition);
  const past = sql.raw(order === 'desc' ? '<' : '>');
  const rows = await query
    .select([`${by} as pageTime`, `${tie} as pageTie`])
    .$if(Boolean(position), (rest) =>
      rest.where(sql`(${sql.ref(by)}, ${sql.ref(tie)}) ${past} (${sql.join(position)})`),
    )
    .orderBy(by, order)
    .orderBy(tie, order)
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => [row.pageTime, row.pageTie]);
}

export const mapPage = (page, toItem) => ({ ...page, items: page.items.map(toItem) });

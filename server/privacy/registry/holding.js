import { sql } from 'kysely';

/*
 * A holding says which columns of one table belong to one collected row:
 * - `row`, `group`: the row's key, and the name of these records in My data and the export
 * - `table`, `of(userId)`: where they are, and the condition that finds one person's
 * - `order`: columns that sort one person's records and tell them apart
 * - `columns`: shown and exported to that person; `exportOnly`: too large or technical to show
 * - `withheld`: personal, but secret, or copies that would reveal what another person did
 * - `labels`: names for the ids among the columns
 * - `erase`: what the purge does: DELETE, KEEP, or the values to write over them
 */

export const DELETE = 'delete';
export const KEEP = 'keep';

export const ownedThrough = (column) => (userId) => sql`${sql.ref(column)} = ${userId}`;

// The approved copies, so that unreviewed text does not reach a seeker this way either.
export const JOB_TITLE = sql`(select approved ->> 'title' from jobs where id = job_id)`.as('title');
export const COMPANY_NAME = sql`(select approved ->> 'name' from companies where id = company_id)`;

import { sql } from 'kysely';
import { normaliseCreditCode } from '../../domain/creditCode.js';
import { LIMITS } from '../../domain/limits.js';
import { mapPage, pageByTime } from '../db/paging.js';
import { notFound } from '../http/errors.js';
import { selectOwnJobs, toOwnJob } from '../jobs/ownJobs.js';
import { holdsCreditCode, othersWithSameCode } from './creditCodes.js';

const SAME_CODE_SHOWN = 10;

const companyWaits = sql`companies.status = 'pending' and not exists (
  select from users where users.id = companies.owner_user_id and deleted_at is not null)`;
const companyFlagged = sql`(companies.flags <> '[]' or exists (select ${othersWithSameCode}))`;
const jobWaits = sql`jobs.status = 'pending'`;
const jobFlagged = sql`jobs.flags <> '[]'`;

const selectCompanies = (db) =>
  db
    .selectFrom('companies')
    .selectAll()
    .select([
      holdsCreditCode('companies').as('holdsCreditCode'),
      sql`array(
        select json_build_object(
          'id', other.id, 'name', other.name, 'status', other.status,
          'holdsCreditCode', ${holdsCreditCode('other')})
        ${othersWithSameCode}
        order by ${holdsCreditCode('other')} desc, other.created_at
        limit ${sql.lit(SAME_CODE_SHOWN)})`.as('sameCodeCompanies'),
    ]);

// Unlike the stored flags, this one changes when another company does.
function flagDuplicateCode(company) {
  if (company.sameCodeCompanies.length === 0) return company;
  const duplicate = { kind: 'credit_code_duplicate', text: company.creditCode };
  return { ...company, flags: [duplicate, ...company.flags] };
}

export async function loadReviewCompany(db, id) {
  const query = selectCompanies(db).where('id', '=', id);
  return flagDuplicateCode(await query.executeTakeFirstOrThrow(notFound));
}

const oldestFirst = (table) => ({ by: `${table}.submittedAt`, tie: `${table}.id`, order: 'asc' });

export async function listWaitingCompanies(db, { flagged, ...page }) {
  const query = selectCompanies(db)
    .where(companyWaits)
    .$if(Boolean(flagged), (all) => all.where(companyFlagged));
  return mapPage(await pageByTime(query, oldestFirst('companies'), page), flagDuplicateCode);
}

export async function listWaitingJobs(db, { flagged, ...page }) {
  const query = selectOwnJobs(db)
    .where(jobWaits)
    .$if(Boolean(flagged), (all) => all.where(jobFlagged));
  return mapPage(await pageByTime(query, oldestFirst('jobs'), page), toOwnJob);
}

/** Each count stops one past the limit, so that a backlog does not slow the desk down. */
export async function countWaiting(db) {
  const count = (table, ...conditions) => sql`(
    select count(*)::int from (
      select from ${sql.table(table)} where ${sql.join(conditions, sql` and `)}
      limit ${sql.lit(LIMITS.countedWaiting + 1)}) waiting)`;
  return db
    .selectNoFrom([
      count('companies', companyWaits).as('companies'),
      count('companies', companyWaits, companyFlagged).as('flaggedCompanies'),
      count('jobs', jobWaits).as('jobs'),
      count('jobs', jobWaits, jobFlagged).as('flaggedJobs'),
      count('reports', sql`status = 'open'`).as('reports'),
    ])
    .executeTakeFirstOrThrow();
}

/** Companies in any status, newest first, by part of the name or of the credit code. */
export async function findCompanies(db, { q, status, ...page }) {
  const comparable = (text) => sql`lower(replace(normalize(${text}, nfkc), ' ', ''))`;
  const query = selectCompanies(db)
    .$if(Boolean(status), (all) => all.where('status', '=', status))
    .$if(Boolean(q), (all) =>
      all.where(sql`(
        strpos(${comparable(sql.ref('name'))}, ${comparable(q)}) > 0
        or strpos(credit_code, ${normaliseCreditCode(q)}) > 0)`),
    );
  const order = { by: 'companies.createdAt', tie: 'companies.id' };
  return mapPage(await pageByTime(query, order, page), flagDuplicateCode);
}

import { sql } from 'kysely';
import {
  APPROVED_JOB_COLUMNS,
  findable,
  selectJobsWithCompany,
  toApprovedJob,
} from '../jobs/visibility.js';
import { toLineRows, toListingRow, toStationJson, withStations } from './listingRows.js';

const JOBS_AT_A_TIME = 2000;

const isAnyOf = (column, ids) => sql`${sql.ref(column)} = any(${ids}::text[])`;

async function loadStations(trx, ids) {
  const stations = await trx
    .selectFrom('stations')
    .select(['id', 'name', 'nameEn', 'lat', 'lng'])
    .select(sql`array(select line_id from line_stops where station_id = stations.id)`.as('lineIds'))
    .where(isAnyOf('id', ids))
    .execute();
  return new Map(stations.map((station) => [station.id, station]));
}

async function loadFindableJobs(trx, jobIds) {
  const oneJob = selectJobsWithCompany(trx)
    .select([...APPROVED_JOB_COLUMNS, 'jobs.nearStationIds'])
    .where('jobs.id', '=', sql`wanted.id`)
    .where(findable);
  // One lookup for each id: during a bulk load the planner has no statistics to join well by.
  const { rows } = await sql`
    select job.* from unnest(${jobIds}::text[]) as wanted (id), lateral ${oneJob.offset(0)} job
  `.execute(trx);
  const stations = await loadStations(trx, [...new Set(rows.flatMap((row) => row.nearStationIds))]);
  return rows.map((row) =>
    withStations(
      toApprovedJob(row),
      row.nearStationIds.flatMap((id) => stations.get(id) ?? []),
    ),
  );
}

/** Removes the jobs' line rows, and writes those of the findable ones anew after `write(jobs)`. */
async function rewriteInBatches(trx, jobIds, write) {
  for (let start = 0; start < jobIds.length; start += JOBS_AT_A_TIME) {
    const batch = jobIds.slice(start, start + JOBS_AT_A_TIME);
    const jobs = await loadFindableJobs(trx, batch);
    await write(jobs, batch);
    await trx.deleteFrom('lineListings').where(isAnyOf('jobId', batch)).execute();
    await sql`
      insert into line_listings
      select * from json_populate_recordset(
        null::line_listings, ${JSON.stringify(jobs.flatMap(toLineRows))})`.execute(trx);
  }
}

const insertListings = (trx, rows) =>
  sql`
    insert into listings (job_id, published_ms, monthly_max, category, tags, city, point, title,
      words, card, station, scoring, keys)
    select job_id, published_ms, monthly_max, category, tags, city, point::cube, title,
      words, card, station, scoring, array_to_tsvector(string_to_array(keys collate "C", ' '))
    from json_to_recordset(${JSON.stringify(rows)}) as listing (
      job_id text, published_ms float8, monthly_max float8, category smallint, tags integer,
      city text, point text, title text, words text, card text, station text, scoring text,
      keys text)`.execute(trx);

async function listCompanyJobIds(trx, companyId) {
  const jobs = await trx
    .selectFrom('jobs')
    .select('id')
    .where('companyId', '=', companyId)
    .where('approved', 'is not', null)
    .execute();
  return jobs.map(({ id }) => id);
}

/**
 * Makes the search listings of some jobs, or of all a company's, match the gate. Call it in the
 * transaction that changes them.
 */
export async function syncListings(trx, { jobIds, companyId }) {
  const ids = jobIds ?? (await listCompanyJobIds(trx, companyId));
  await rewriteInBatches(trx, ids, async (jobs, batch) => {
    await trx.deleteFrom('listings').where(isAnyOf('jobId', batch)).execute();
    if (jobs.length === 0) return;
    await insertListings(trx, jobs.map(toListingRow));
    // New keys wait in an unsorted list, which every search would otherwise read through.
    await sql`select gin_clean_pending_list('listings_keys')`.execute(trx);
  });
}

/**
 * The cheaper part of `syncListings`, for when only stations or lines changed. Give it every job
 * that was or now is near one of them, after its `nearStationIds` are up to date.
 */
export const syncListingStations = (trx, { jobIds }) =>
  rewriteInBatches(trx, jobIds, (jobs) =>
    sql`
      update listings set station = nearest.station
      from unnest(${jobs.map(({ id }) => id)}::text[], ${jobs.map(toStationJson)}::text[])
        as nearest (job_id, station)
      where listings.job_id = nearest.job_id and listings.station <> nearest.station`.execute(trx),
  );

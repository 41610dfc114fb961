import { arcToChordKm, byDistanceFrom } from '../../domain/distance.js';
import { jobFeatures } from '../../domain/matching/similarity.js';
import { monthlyPay } from '../../domain/pay.js';
import { pickFields } from '../../domain/records.js';
import { foldText } from '../../domain/text/fold.js';
import { CATEGORY_NAMES } from '../../domain/vocabulary.js';
import { toCube } from '../db/cube.js';
import { categoryCode, tagBits } from './codes.js';
import { listingKeys } from './keys.js';

const CARD_FIELDS = [
  ...['id', 'title', 'payMin', 'payMax', 'payUnit', 'tags', 'category'],
  ...['city', 'district', 'lat', 'lng', 'publishedAt'],
];
const SCORED_FIELDS = ['category', 'payMax', 'payUnit', 'lat', 'lng'];

/** No term holds a line break, so none can match across two fields. */
const toSearchText = (fields) =>
  fields.map((field) => foldText(field).replace(/\s+/g, ' ')).join('\n');

const filterColumns = (job) => ({
  job_id: job.id,
  category: categoryCode(job.category),
  tags: tagBits(job.tags),
  monthly_max: monthlyPay(job.payMax, job.payUnit),
});

/** The card's `station`, as JSON. `job.stations` are those within walking distance, nearest first. */
export function toStationJson(job) {
  const [nearest] = job.stations;
  return JSON.stringify(nearest ? pickFields(nearest, ['name', 'nameEn', 'distanceKm']) : null);
}

export const withStations = (job, stations) => ({
  ...job,
  stations: byDistanceFrom(job, stations),
});

export function toListingRow(job) {
  const { company, description, requirements } = job;
  const { zh, en } = CATEGORY_NAMES[job.category];
  const title = toSearchText([job.title]);
  const words = `${title}\n${toSearchText([company.name, zh, en, description, requirements])}`;
  const filters = filterColumns(job);
  const publishedAt = job.publishedAt.getTime();
  return {
    ...filters,
    published_ms: publishedAt,
    city: job.city,
    point: toCube(job),
    title,
    words,
    card: JSON.stringify({
      ...pickFields(job, CARD_FIELDS),
      company: pickFields(company, ['id', 'name', 'verified']),
    }),
    station: toStationJson(job),
    scoring: JSON.stringify({
      ...pickFields(job, SCORED_FIELDS),
      publishedAt,
      features: jobFeatures(job),
    }),
    keys: listingKeys({ ...job, title, words, monthlyMax: filters.monthly_max }).join(' '),
  };
}

export function toLineRows(job) {
  const nearestByLine = new Map();
  for (const { lineIds, distanceKm: km } of job.stations) {
    for (const lineId of lineIds) if (!nearestByLine.has(lineId)) nearestByLine.set(lineId, km);
  }
  return [...nearestByLine].map(([lineId, km]) => ({
    ...filterColumns(job),
    line_id: lineId,
    chord_km: arcToChordKm(km),
  }));
}

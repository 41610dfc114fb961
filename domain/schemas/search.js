import * as z from 'zod';
import { NEARBY_RADII_KM } from '../distance.js';
import { LIMITS } from '../limits.js';
import { foldText } from '../text/fold.js';
import { publicCompanyView } from './companies.js';
import {
  category,
  id,
  latitude,
  longitude,
  optionalText,
  pageQuery,
  tags,
  time,
  typedNumber,
} from './fields.js';
import { jobTermsView, nearStationView, seekerJobView } from './jobs.js';
import { problem } from './problems.js';

const countWords = (typed) => foldText(typed).match(/\S+/g)?.length ?? 0;

const keyword = optionalText(LIMITS.keyword).refine(
  (typed) => typed.length > 2 * LIMITS.keyword || countWords(typed) <= LIMITS.keywordTerms,
  problem({
    zh: `关键词最多 ${LIMITS.keywordTerms} 个。`,
    en: `Use at most ${LIMITS.keywordTerms} search words.`,
  }),
);

const radiusKm = z.number().refine(
  (km) => NEARBY_RADII_KM.includes(km),
  problem({
    zh: `范围只能是 ${NEARBY_RADII_KM.join('、')} 公里。`,
    en: `The radius must be one of ${NEARBY_RADII_KM.join(', ')} km.`,
  }),
);

const unlessBlank = (schema) => z.preprocess((value) => value || undefined, schema.optional());

/** `tags=meals,housing`, or the parameter repeated. */
const splitList = (value = '') => [...new Set(String(value).match(/[^\s,，]+/g))];

const NEARBY_FIELDS = ['lat', 'lng', 'radiusKm'];
const PLACE_FIELDS = ['stationId', 'lineId', 'landmarkId'];

function checkPlace(query, context) {
  const refuse = (field, sentences) =>
    context.addIssue({ code: 'custom', ...problem(sentences, field) });
  const missing = NEARBY_FIELDS.filter((field) => query[field] === undefined);
  const isNearby = missing.length < NEARBY_FIELDS.length;
  const places = PLACE_FIELDS.filter((field) => query[field]);
  if (places.length + Number(isNearby) > 1) {
    refuse(places.at(-1), {
      zh: '附近、地铁站、地铁线路和地标只能选一种。',
      en: 'Search by only one of a point, a station, a line and a landmark.',
    });
  } else if (isNearby && missing.length > 0) {
    refuse(missing[0], {
      zh: '搜索附近需要纬度、经度和范围。',
      en: 'A nearby search needs lat, lng and radiusKm together.',
    });
  }
}

export const searchFilters = z.object({
  category: unlessBlank(category),
  payMin: typedNumber(z.number().min(0).max(LIMITS.pay).default(0)),
  tags: z.preprocess(splitList, tags).default([]),
});

export const searchQuery = pageQuery
  .extend({
    ...searchFilters.shape,
    q: keyword.default(''),
    city: optionalText(50).optional(),
    lat: typedNumber(latitude.optional()),
    lng: typedNumber(longitude.optional()),
    radiusKm: typedNumber(radiusKm.optional()),
    stationId: unlessBlank(id),
    lineId: unlessBlank(id),
    landmarkId: unlessBlank(id),
  })
  .superRefine(checkPlace);

const cardPlace = {
  station: nearStationView.omit({ id: true }).nullable(),
  distanceKm: z.number().nullable(),
};

export const jobCardView = jobTermsView
  .omit({ description: true, requirements: true, address: true, headcount: true })
  .extend({
    id: z.string(),
    company: publicCompanyView.pick({ id: true, name: true, verified: true }),
    publishedAt: time,
    applied: z.boolean(),
    ...cardPlace,
  });

/** A card that holds the whole job, so that it opens at once and offline. */
export const wholeCardView = seekerJobView.extend(cardPlace);

export const pickView = wholeCardView.extend({ score: z.number() });

export const companyProfileView = publicCompanyView.extend({ openJobCount: z.int() });

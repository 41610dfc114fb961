import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { ageOf, GENDERS, RESUME_LIMITS } from '../resume.js';
import {
  category,
  id,
  latitude,
  longitude,
  optionalText,
  pageQuery,
  tags,
  text,
  time,
  typedNumber,
  wholeNumber,
} from './fields.js';
import { problem } from './problems.js';

const { youngestAge } = RESUME_LIMITS;

/** A number that null or a blank clears. */
const clearableNumber = (schema) => typedNumber(schema.nullable().default(null));

const name = optionalText(RESUME_LIMITS.name)
  .nullable()
  .overwrite((typed) => (/[^\s\p{Cf}]/u.test(typed ?? '') ? typed : null));

const birthYear = (now) =>
  clearableNumber(
    z
      .int()
      .refine(
        (year) => year >= RESUME_LIMITS.earliestBirthYear,
        problem({ zh: '请输入四位年份，如 1990。', en: 'Enter a four-digit year, such as 1990.' }),
      )
      .refine(
        (year) => ageOf(year, now()) >= youngestAge,
        problem({
          zh: `年满 ${youngestAge} 周岁才能求职。`,
          en: `You have to be ${youngestAge} or older to look for work.`,
        }),
      ),
  );

const city = text(50);
const payMin = clearableNumber(wholeNumber(0, LIMITS.pay));
const categories = z
  .array(category)
  .overwrite((chosen) => [...new Set(chosen)])
  .max(RESUME_LIMITS.categories);

export const experienceEntry = z.object({
  title: text(LIMITS.title),
  company: optionalText(LIMITS.companyName).default(''),
  years: typedNumber(z.number().min(0).max(RESUME_LIMITS.workYears)),
});

const wholePoint = (lat, lng) => [
  (fields) => typeof fields[lat] === typeof fields[lng],
  problem({ zh: '经度和纬度要一起填写。', en: 'Give latitude and longitude together.' }, lat),
];

/** A field that is left out stays out, though a blank one would become null. */
const anySubset = (shape) =>
  z.object(
    Object.fromEntries(
      Object.entries(shape).map(([key, field]) => [key, z.unknown().pipe(field).optional()]),
    ),
  );

/** `now` gives the time, against which the seeker's age is judged. */
const resumeFields = (now) => ({
  name,
  gender: z.enum(GENDERS).nullable(),
  birthYear: birthYear(now),
  city: city.nullable(),
  stationId: id.nullable(),
  categories,
  payMin,
  needsHousing: z.boolean(),
  visibleToEmployers: z.boolean(),
  experience: z.array(experienceEntry).max(RESUME_LIMITS.experiences),
  summary: optionalText(LIMITS.summary)
    .nullable()
    .overwrite((summary) => summary ?? ''),
});

export const resumeChanges = (now) =>
  anySubset({
    ...resumeFields(now),
    homeLat: latitude.nullable(),
    homeLng: longitude.nullable(),
    personalisedPicks: z.boolean(),
  }).refine(...wholePoint('homeLat', 'homeLng'));

/** A résumé can be saved half done, unless it is being completed in order to be sent. */
export const resumeForm = (now, { mustBeComplete }) =>
  z.object({
    ...resumeFields(now),
    lat: latitude.nullable(),
    lng: longitude.nullable(),
    ...(mustBeComplete && { name: text(RESUME_LIMITS.name), city, categories: categories.min(1) }),
  });

/** The whole subscription: what is left out is cleared. */
export const subscriptionInput = z
  .object({
    categories: categories.min(1),
    city,
    payMin,
    needsHousing: z.boolean().default(false),
    lat: latitude.nullable().default(null),
    lng: longitude.nullable().default(null),
    stationId: id.nullable().default(null),
    tags: tags.default([]),
  })
  .refine(...wholePoint('lat', 'lng'));

export const digestInput = z.object({ at: time.refine((iso) => !iso.startsWith('0000')) });

export const talentParams = z.object({ userId: id });
export const talentQuery = pageQuery.extend({
  city: optionalText(50).optional(),
  category: category.optional(),
});

const wishesView = z.object({
  city: z.string().nullable(),
  categories: z.array(z.string()),
  payMin: z.int().nullable(),
});

/** A résumé as a company gets it. */
export const sharedResumeView = wishesView.extend({
  name: z.string().nullable(),
  gender: z.string().nullable(),
  birthYear: z.int().nullable(),
  needsHousing: z.boolean(),
  experience: z.array(z.object({ title: z.string(), company: z.string(), years: z.number() })),
  summary: z.string(),
});

export const subscriptionView = wishesView.extend({
  userId: z.string(),
  needsHousing: z.boolean(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  stationId: z.string().nullable(),
  tags: z.array(z.string()),
  lastDigestAt: time.nullable(),
});

export const ownResumeView = sharedResumeView.extend({
  userId: z.string(),
  homeLat: z.number().nullable(),
  homeLng: z.number().nullable(),
  stationId: z.string().nullable(),
  station: z
    .object({
      id: z.string(),
      name: z.string(),
      nameEn: z.string().nullable(),
      lat: z.number(),
      lng: z.number(),
    })
    .nullable(),
  tags: z.array(z.string()),
  visibleToEmployers: z.boolean(),
  personalisedPicks: z.boolean(),
  refreshedAt: time.nullable(),
  refreshAfterSeconds: z.int(),
});

/** Nothing that tells who the seeker is, so that showing the list discloses nobody. */
export const talentCardView = wishesView.extend({ userId: z.string(), refreshedAt: time });

export const talentProfileView = sharedResumeView.extend(talentCardView.shape);

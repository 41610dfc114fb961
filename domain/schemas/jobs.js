import * as z from 'zod';
import { JOB_STATUSES, SEEKER_JOB_STATES } from '../jobStatus.js';
import { LIMITS } from '../limits.js';
import { PAY_UNITS } from '../vocabulary.js';
import { publicCompanyView } from './companies.js';
import {
  category,
  clientId,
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

const pay = typedNumber(
  z
    .number()
    .max(LIMITS.pay)
    .refine(
      (amount) => amount > 0,
      problem({ zh: '薪资必须大于 0。', en: 'Pay must be above 0.' }),
    ),
);

const jobFields = z.object({
  title: text(LIMITS.title),
  category,
  payMin: pay,
  payMax: pay,
  payUnit: z.enum(PAY_UNITS),
  tags,
  description: text(LIMITS.description),
  requirements: optionalText(LIMITS.requirements),
  headcount: typedNumber(wholeNumber(1, LIMITS.headcount)),
  city: text(50),
  district: optionalText(LIMITS.district)
    .nullable()
    .overwrite((district) => district ?? ''),
  address: text(LIMITS.address),
  lat: latitude,
  lng: longitude,
  draft: z.boolean(),
});

export const jobChanges = jobFields.partial();

export const jobInput = jobFields
  .partial({ tags: true, requirements: true, district: true, draft: true })
  .extend({ clientId, unlessPosted: z.boolean().optional() })
  .refine(({ payMin, payMax }) => payMin <= payMax, {
    ...problem(
      { zh: '最高薪资不能低于最低薪资。', en: 'The maximum cannot be below the minimum.' },
      'payMax',
    ),
    // Also while other fields are wrong, so that a form shows every fault at once.
    when: ({ value }) => Number.isFinite(value?.payMin) && Number.isFinite(value?.payMax),
  });

export const ownJobsQuery = pageQuery.extend({ status: z.enum(JOB_STATUSES).optional() });

export const reviewedTextView = z.object({
  title: z.string(),
  category: z.string(),
  payMin: z.number(),
  payMax: z.number(),
  payUnit: z.string(),
  description: z.string(),
  requirements: z.string(),
  city: z.string(),
  district: z.string(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
});

export const jobTermsView = reviewedTextView.extend({
  tags: z.array(z.string()),
  headcount: z.int(),
});

export const nearStationView = z.object({
  id: z.string(),
  name: z.string(),
  nameEn: z.string().nullable(),
  distanceKm: z.number(),
});

const jobView = jobTermsView.extend({
  id: z.string(),
  companyId: z.string(),
  company: publicCompanyView,
  status: z.enum(JOB_STATUSES),
  nearStationIds: z.array(z.string()),
  applied: z.boolean(),
  saved: z.boolean(),
  createdAt: time,
  publishedAt: time.nullable(),
  updatedAt: time,
});

/** The last approved text, and how the job stands for this seeker. */
export const seekerJobView = jobView.extend({
  state: z.enum(SEEKER_JOB_STATES),
  nearStations: z.array(nearStationView),
  applicationId: z.string().nullable(),
  conversationId: z.string().nullable(),
});

/** The current text, for the job's owner and for reviewers. */
export const ownJobView = jobView.extend({
  revision: z.int(),
  rejectReason: z.string().nullable(),
  submittedAt: time.nullable(),
  applicantCount: z.int(),
  newApplicantCount: z.int(),
});

/** `GET /jobs/:id` answers with either view, by who asks. */
export const anyJobView = z.object({
  ...seekerJobView.partial().shape,
  ...ownJobView.partial().shape,
  ...jobView.shape,
});

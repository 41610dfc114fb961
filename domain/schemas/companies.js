import * as z from 'zod';
import { COMPANY_STATUSES } from '../companyStatus.js';
import { normaliseCreditCode } from '../creditCode.js';
import { LIMITS } from '../limits.js';
import { latitude, longitude, text, time } from './fields.js';
import { problem } from './problems.js';

export const creditCode = text(100)
  .overwrite(normaliseCreditCode)
  .refine(
    (code) => code.length === LIMITS.creditCode && /^[0-9A-Z]+$/.test(code),
    problem({
      zh: `统一社会信用代码应为 ${LIMITS.creditCode} 位字母或数字。`,
      en: `The credit code must be ${LIMITS.creditCode} letters or digits.`,
    }),
  );

export const companyInput = z.object({
  name: text(LIMITS.companyName),
  creditCode,
  licenceImageUrl: text(100),
  address: text(LIMITS.address),
  contactRole: text(LIMITS.contactRole),
  lat: latitude,
  lng: longitude,
});

export const companyChanges = companyInput.partial();

export const companyDetailsView = z.object({
  name: z.string(),
  creditCode: z.string(),
  licenceImageUrl: z.string(),
  address: z.string(),
  contactRole: z.string(),
  lat: z.number(),
  lng: z.number(),
});

/** For its owner and for reviewers. */
export const companyView = companyDetailsView.extend({
  id: z.string(),
  ownerUserId: z.string(),
  status: z.enum(COMPANY_STATUSES),
  revision: z.int(),
  rejectReason: z.string().nullable(),
  suspendReason: z.string().nullable(),
  reviewedBy: z.string().nullable(),
  reviewedAt: time.nullable(),
  verifiedAt: time.nullable(),
  submittedAt: time,
  createdAt: time,
});

/** For seekers: only details that a reviewer approved. */
export const publicCompanyView = z.object({
  id: z.string(),
  name: z.string(),
  verified: z.boolean(),
  verifiedAt: time.nullable(),
  address: z.string(),
  contactRole: z.string(),
});

export const licenceUploadView = z.object({ licenceImageUrl: z.string() });

import * as z from 'zod';
import { COMPANY_STATUSES } from '../companyStatus.js';
import { LIMITS } from '../limits.js';
import { REPORT_REASONS, REPORT_STATUSES } from '../vocabulary.js';
import { companyDetailsView, companyView } from './companies.js';
import { id, optionalText, pageQuery, text, time, wholeNumber } from './fields.js';
import { jobTermsView, ownJobView, reviewedTextView } from './jobs.js';

export const reasonInput = z.object({ reason: text(LIMITS.note) });
export const optionalReasonInput = z.object({ reason: optionalText(LIMITS.note).optional() });
export const approvalInput = z.object({ revision: wholeNumber(0, 2 ** 31 - 1) });
export const rejectionInput = approvalInput.extend(reasonInput.shape);

export const queueQuery = pageQuery.extend({ flagged: z.stringbool().optional() });

export const directoryQuery = pageQuery.extend({
  q: optionalText(LIMITS.keyword).optional(),
  status: z.enum(COMPANY_STATUSES).optional(),
});

export const reportInput = z.object({
  jobId: id,
  reason: z.enum(REPORT_REASONS),
  note: optionalText(LIMITS.note).optional(),
  conversationId: id.optional(),
});

export const flagView = z.object({
  kind: z.string(),
  text: z.string(),
  field: z.string().optional(),
  start: z.int().optional(),
  end: z.int().optional(),
});

export const reviewCompanyView = companyView.extend({
  flags: z.array(flagView),
  approved: companyDetailsView.nullable(),
  holdsCreditCode: z.boolean(),
  sameCodeCompanies: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      status: z.enum(COMPANY_STATUSES),
      holdsCreditCode: z.boolean(),
    }),
  ),
});

export const reviewJobView = ownJobView.extend({
  flags: z.array(flagView),
  approved: reviewedTextView.nullable(),
  companyStatus: z.enum(COMPANY_STATUSES),
});

export const queueCountsView = z.object({
  companies: z.int(),
  flaggedCompanies: z.int(),
  jobs: z.int(),
  flaggedJobs: z.int(),
  reports: z.int(),
});

export const auditEntryView = z.object({
  id: z.string(),
  reviewerId: z.string(),
  action: z.string(),
  jobId: z.string().nullable(),
  jobTitle: z.string().nullable(),
  reportId: z.string().nullable(),
  reason: z.string().nullable(),
  at: time,
});

export const reportView = z.object({
  id: z.string(),
  jobId: z.string(),
  reporterId: z.string(),
  reason: z.enum(REPORT_REASONS),
  note: z.string(),
  status: z.enum(REPORT_STATUSES),
  createdAt: time,
});

export const reviewReportView = reportView.extend({
  jobSnapshot: jobTermsView,
  jobStatus: z.string(),
  company: z.object({ id: z.string(), name: z.string() }),
  openReportCount: z.int(),
  messages: z.array(
    z.object({ seq: z.int(), fromReporter: z.boolean(), text: z.string(), sentAt: time }),
  ),
});

import * as z from 'zod';
import { APPLICATION_STATUSES } from '../applicationStatus.js';
import { SEEKER_JOB_STATES } from '../jobStatus.js';
import { publicCompanyView } from './companies.js';
import { id, pageQuery, time } from './fields.js';
import { jobTermsView } from './jobs.js';
import { sharedResumeView } from './resume.js';

const status = z.enum(APPLICATION_STATUSES);

export const applicationChange = z.object({ status });
export const applicationsQuery = pageQuery.extend({ status: status.optional() });
export const applicantsQuery = applicationsQuery.extend({ jobId: id.optional() });

export const applicationView = z.object({
  id: z.string(),
  jobId: z.string(),
  seekerId: z.string(),
  companyId: z.string(),
  status,
  sentAt: time,
  updatedAt: time,
  timeline: z.array(z.object({ status, at: time })),
  resumeSnapshot: sharedResumeView.nullable(),
  resumeHiddenBecause: z.string().nullable(),
  jobSnapshot: jobTermsView,
  /** The last approved text, and the fields in which it differs from `jobSnapshot`. */
  job: jobTermsView.extend({
    id: z.string(),
    state: z.enum(SEEKER_JOB_STATES),
    company: publicCompanyView,
  }),
  changedTerms: z.array(z.string()),
  conversationId: z.string().nullable(),
});

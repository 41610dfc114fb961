import { pickFields } from './records.js';
import { secondsUntil, shanghaiYear } from './shanghaiTime.js';

export const GENDERS = ['male', 'female', 'other'];

export const RESUME_LIMITS = {
  name: 50,
  categories: 5,
  experiences: 20,
  workYears: 60,
  youngestAge: 16,
  earliestBirthYear: 1900,
  refreshHours: 24,
};

/** All that a company ever gets of a résumé. The phone number and the home are not among them. */
export const SHARED_RESUME_FIELDS = [
  'name',
  'gender',
  'birthYear',
  'city',
  'categories',
  'payMin',
  'needsHousing',
  'experience',
  'summary',
];

export const toSharedResume = (resume) => pickFields(resume, SHARED_RESUME_FIELDS);

/** Whether the seeker has given this field a value. */
export const isFilled = (value) => (Array.isArray(value) ? value.length > 0 : Boolean(value));

const unfilled = (fields) => (resume) => fields.filter((field) => !isFilled(resume[field]));

/** What has to be filled in before the résumé can be sent. */
export const missingResumeFields = unfilled(['name', 'city', 'categories']);

export const hasSubscription = (resume) => unfilled(['city', 'categories'])(resume).length === 0;

/** The age that the seeker reaches this year. */
export const ageOf = (birthYear, now) => shanghaiYear(now) - birthYear;

/** 0 once a refresh is allowed, as the first one always is. */
export function secondsUntilRefresh(refreshedAt, now) {
  if (!refreshedAt) return 0;
  return secondsUntil(refreshedAt.getTime() + RESUME_LIMITS.refreshHours * 3_600_000, now);
}

import { CITIES } from '@domain/cities/index.js';
import { JOB_FIELDS } from '@domain/jobStatus.js';
import { pickFields } from '@domain/records.js';
import { nearestCity } from '@/components/places';

// Number fields hold text, so that retyping a value does not count as a change.
export const valuesOfJob = (job) => ({
  ...pickFields(job, JOB_FIELDS),
  payMin: String(job.payMin),
  payMax: String(job.payMax),
  headcount: String(job.headcount),
});

/** Most jobs are at the company's own address, so that part starts filled in. */
export function valuesOfNewJob({ address, lat, lng }) {
  // Without 市, a street named after a city (南京东路) would match.
  const named = CITIES.find(({ name }) => address.includes(`${name}市`));
  const city = named ?? nearestCity({ lat, lng });
  return {
    title: '',
    category: null,
    payMin: '',
    payMax: '',
    payUnit: 'month',
    tags: [],
    headcount: '1',
    description: '',
    requirements: '',
    city: city.name,
    district: city.districts.find((district) => address.includes(district)) ?? '',
    address,
    lat,
    lng,
  };
}

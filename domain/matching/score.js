import { distanceKm } from '../distance.js';
import { monthlyPay } from '../pay.js';
import { seekerFeatures, similarity } from './similarity.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const REACH_KM = 20;
const FRESH_DAYS = 30;

const clamp = (value) => Math.min(1, Math.max(0, value));

/**
 * Returns a function that scores jobs for one seeker, from 0 to 1.
 *
 * seeker: `{categories, payMin, summary, experience, origin}`, where `origin` is the `{lat, lng}`
 * of home, else of the station, else null.
 * job: `{features, category, payMax, payUnit, lat, lng, publishedAt}`, where `features` comes from
 * `jobFeatures` and `publishedAt` is the first publication.
 */
export function createScorer(seeker, now) {
  const features = seekerFeatures(seeker);
  return (job) => {
    const inCategory = seeker.categories.includes(job.category) ? 1 : 0;
    const payFit = monthlyPay(job.payMax, job.payUnit) >= (seeker.payMin ?? 0) ? 1 : 0;
    const nearness = seeker.origin ? clamp(1 - distanceKm(seeker.origin, job) / REACH_KM) : 0;
    const freshness = clamp(1 - (now - new Date(job.publishedAt)) / DAY_MS / FRESH_DAYS);
    return (
      0.4 * similarity(features, job.features) +
      0.2 * inCategory +
      0.2 * payFit +
      0.1 * nearness +
      0.1 * freshness
    );
  };
}

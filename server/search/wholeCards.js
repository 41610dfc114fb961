import { distanceKm } from '../../domain/distance.js';
import { toSeekerJob } from '../jobs/visibility.js';

/** A row of `selectSeekerJobs` as a `wholeCardView`, measured from `origin` if there is one. */
export function toWholeCard(row, origin) {
  const job = toSeekerJob(row);
  const station = job.nearStations[0] ?? null;
  return { ...job, station, distanceKm: origin ? distanceKm(origin, job) : null };
}

import { createScorer } from '../../domain/matching/score.js';
import { listOf } from '../../domain/schemas/fields.js';
import { pickView } from '../../domain/schemas/search.js';
import { ApiError } from '../http/errors.js';
import { findable, selectSeekerJobs } from '../jobs/visibility.js';
import { createRunner } from '../search/statements.js';
import { toWholeCard } from '../search/wholeCards.js';
import { selectCandidates, selectNewestInCity } from './candidates.js';

const MOST_PICKS = 20;

const WISHES = `
  select user_id as "userId", profile.city, categories, pay_min as "payMin", summary, experience,
    needs_housing as "needsHousing", personalised_picks as personalised,
    coalesce(home_lat, stations.lat) as lat, coalesce(home_lng, stations.lng) as lng
  from seeker_profiles profile left join stations on stations.id = profile.station_id
  where user_id = $1`;

export default async function pickRoutes(app) {
  const { db, clock, prepare } = app.context;
  const run = createRunner(prepare);
  const findWishes = prepare(WISHES);

  async function loadSeeker(userId) {
    const [wishes] = await findWishes([userId]);
    if (!wishes?.city || wishes.categories.length === 0) {
      throw new ApiError('subscription_required');
    }
    const { lat, lng } = wishes;
    return { ...wishes, origin: lat === null ? null : { lat, lng } };
  }

  async function choosePicks(seeker) {
    if (!seeker.personalised) {
      const newest = await run(selectNewestInCity(seeker, MOST_PICKS));
      return newest.map((row) => ({ id: row.job_id, score: 0 }));
    }
    const scoreOf = createScorer(seeker, clock.now());
    return (await run(selectCandidates(seeker)))
      .map((row) => ({ id: row.job_id, score: scoreOf(JSON.parse(row.scoring)) }))
      .sort((a, b) => b.score - a.score || (a.id < b.id ? -1 : 1))
      .slice(0, MOST_PICKS);
  }

  app.get(
    '/jobs/picks',
    { config: { access: ['seeker'] }, schema: { response: { 200: listOf(pickView) } } },
    async ({ user }) => {
      const seeker = await loadSeeker(user.id);
      const picks = await choosePicks(seeker);
      const rows = await selectSeekerJobs(db, user.id)
        .where((eb) => eb('jobs.id', '=', eb.fn.any(eb.val(picks.map(({ id }) => id)))))
        .where(findable)
        .execute();
      const items = picks.flatMap(({ id, score }) => {
        const row = rows.find(({ jobId }) => jobId === id);
        return row ? { ...toWholeCard(row, seeker.origin), score } : [];
      });
      return { items, nextCursor: null };
    },
  );
}

import { listOf } from '../../domain/schemas/fields.js';
import { jobCardView, searchQuery } from '../../domain/schemas/search.js';
import { createSearch } from './searchJobs.js';

export default async function searchRoutes(app) {
  const searchJobs = createSearch(app.context);

  app.get(
    '/jobs/search',
    {
      config: { rechecksSession: true },
      schema: { querystring: searchQuery, response: { 200: listOf(jobCardView) } },
    },
    async (request, reply) => {
      const json = await searchJobs(request.user, request.query, () => app.recheckSession(request));
      return reply.type('application/json').send(json);
    },
  );
}

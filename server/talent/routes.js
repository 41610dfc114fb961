import { listOf } from '../../domain/schemas/fields.js';
import {
  talentCardView,
  talentParams,
  talentProfileView,
  talentQuery,
} from '../../domain/schemas/resume.js';
import { listTalent, openTalentProfile } from './talent.js';

const config = { access: ['employer'] };

export default async function talentRoutes(app) {
  const { db, write } = app.context;

  app.get(
    '/talent',
    { config, schema: { querystring: talentQuery, response: { 200: listOf(talentCardView) } } },
    ({ user, query }) => listTalent(db, user.id, query),
  );

  app.get(
    '/talent/:userId',
    { config, schema: { params: talentParams, response: { 200: talentProfileView } } },
    ({ user, params }) => write(openTalentProfile, user.id, params.userId),
  );
}

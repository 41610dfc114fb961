import { hasSubscription, secondsUntilRefresh } from '../../domain/resume.js';
import {
  digestInput,
  ownResumeView,
  resumeChanges,
  subscriptionInput,
  subscriptionView,
} from '../../domain/schemas/resume.js';
import { notFound } from '../http/errors.js';
import { loadProfile, refreshProfile, saveProfile } from './profiles.js';

const config = { access: ['seeker'] };
const asResume = (body) => ({ config, schema: { ...body, response: { 200: ownResumeView } } });
const asSubscription = (body) => ({
  config,
  schema: { ...body, response: { 200: subscriptionView } },
});

const toSubscription = (profile) => ({ ...profile, lat: profile.homeLat, lng: profile.homeLng });

export default async function profileRoutes(app) {
  const { db, write, clock } = app.context;

  const toResume = (profile) => ({
    ...profile,
    refreshAfterSeconds: secondsUntilRefresh(profile.refreshedAt, clock.now()),
  });

  async function loadSubscription(userId) {
    const profile = await loadProfile(db, userId);
    if (!hasSubscription(profile)) throw notFound();
    return toSubscription(profile);
  }

  app.get('/resume', asResume(), ({ user }) => loadProfile(db, user.id).then(toResume));

  app.patch('/resume', asResume({ body: resumeChanges(clock.now) }), ({ user, body }) =>
    write(saveProfile, user.id, body).then(toResume),
  );

  app.post('/resume/refresh', asResume(), ({ user }) =>
    write(refreshProfile, user.id).then(toResume),
  );

  app.get('/subscription', asSubscription(), ({ user }) => loadSubscription(user.id));

  app.put('/subscription', asSubscription({ body: subscriptionInput }), ({ user, body }) => {
    const { lat: homeLat, lng: homeLng, ...wishes } = body;
    return write(saveProfile, user.id, { ...wishes, homeLat, homeLng }).then(toSubscription);
  });

  app.post(
    '/subscription/digest',
    asSubscription({ body: digestInput }),
    async ({ user, body }) => {
      await loadSubscription(user.id);
      return toSubscription(await write(saveProfile, user.id, { lastDigestAt: body.at }));
    },
  );
}

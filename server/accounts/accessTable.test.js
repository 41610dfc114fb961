import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEMO_CODE } from '../../domain/schemas/accounts.js';
import {
  companyDetails,
  jobDetails,
  newPhone,
  photoForm,
  plainPhoto,
} from '../testing/fixtures.js';
import { setScene } from '../testing/scene.js';
import { serverForFile } from '../testing/serverForFile.js';
import { openSocket } from '../testing/socket.js';

const server = await serverForFile();
const scene = await setScene(server);
const { seeker, employer: owner, reviewer } = scene;
const otherEmployer = await server.verifiedEmployer();
const otherSeeker = await server.seeker();
const people = { guest: server.guest, otherSeeker, seeker, otherEmployer, owner, reviewer };

// What each of `people` gets, in that order. The records belong to `seeker` and `owner`.
const PUBLIC = [200, 200, 200, 200, 200, 200];
const SIGNED_IN = [401, 200, 200, 200, 200, 200];
const SEEKERS = [401, 200, 200, 403, 403, 403];
const EMPLOYERS = [401, 403, 403, 200, 200, 403];
const BOTH_ROLES = [401, 200, 200, 200, 200, 403];
const OWNER = [401, 403, 403, 404, 200, 403];
const THE_TWO = [401, 404, 200, 404, 200, 403];
const REVIEWER = [401, 403, 403, 403, 403, 200];

const { version } = await server.guest.get('/privacy');
const jpeg = await plainPhoto().toBuffer();
const draft = await owner.post('/jobs', jobDetails({ draft: true }));
const toReject = await owner.post('/jobs', jobDetails());
const [applicant, rejected] = [await server.pendingEmployer(), await server.pendingEmployer()];
const secondReport = await seeker.post('/reports', { jobId: scene.secondJob.id, reason: 'fake' });
const job = scene.job.id;
const chat = scene.conversation.id;
const decision = { revision: 1, reason: '经核实' };

// Rows run in order, and those that end something come last.
const TABLE = [
  ['GET /health', PUBLIC],
  ['GET /openapi.json', PUBLIC],
  ['GET /privacy', PUBLIC],
  ['POST /auth/code', PUBLIC, { body: { phone: newPhone() } }],
  ['POST /auth/verify', PUBLIC, { body: { phone: newPhone(), code: DEMO_CODE } }],
  ['POST /auth/refresh', PUBLIC, { body: { refreshToken: seeker.refreshToken } }],
  ['POST /privacy/accept', SIGNED_IN, { body: { version } }],
  ['GET /me', SIGNED_IN],
  ['PUT /me/role', [401, 200, 200, 409, 409, 403], { body: { role: 'seeker' } }],
  ['GET /me/data/:key', SIGNED_IN, { id: 'account' }],
  ['GET /me/disclosures', SIGNED_IN],
  ['GET /me/export', SIGNED_IN],

  ['GET /cities', SIGNED_IN],
  ['GET /lines', SIGNED_IN, { query: 'city=上海' }],
  ['GET /stations', SIGNED_IN, { query: 'city=上海' }],
  ['GET /landmarks', SIGNED_IN, { query: 'city=上海' }],
  ['GET /map', SIGNED_IN, { query: 'lat=31.2&lng=121.4' }],
  ['GET /jobs/search', SIGNED_IN],
  ['GET /jobs/:id', SIGNED_IN, { id: job }],
  ['GET /jobs/:id', [401, 404, 404, 404, 200, 200], { id: scene.pendingJob.id }],
  ['GET /companies/:id/profile', SIGNED_IN, { id: owner.company.id }],
  ['GET /companies/:id/profile', [401, 404, 404, 404, 404, 404], { id: applicant.company.id }],
  ['GET /companies/:id/jobs', SIGNED_IN, { id: owner.company.id }],

  ['GET /resume', SEEKERS],
  ['PATCH /resume', SEEKERS, { body: { summary: '踏实肯干' } }],
  ['POST /resume/refresh', SEEKERS],
  ['GET /subscription', SEEKERS],
  ['PUT /subscription', SEEKERS, { body: { city: '上海', categories: ['hotel'] } }],
  ['POST /subscription/digest', SEEKERS, { body: { at: server.clock.now() } }],
  ['GET /jobs/picks', SEEKERS],
  ['PUT /jobs/:id/save', SEEKERS, { id: job }],
  ['DELETE /jobs/:id/save', SEEKERS, { id: job }],
  ['GET /saved-jobs', SEEKERS],
  ['POST /jobs/:id/apply', SEEKERS, { id: scene.secondJob.id }],
  ['GET /applications', SEEKERS],
  ['POST /reports', [401, 200, 409, 403, 403, 403], { body: { jobId: job, reason: 'fake' } }],

  ['GET /applications/:id', THE_TWO, { id: scene.application.id }],
  [
    'PATCH /applications/:id',
    [401, 404, 403, 404, 200, 403],
    { id: scene.application.id, body: { status: 'interview' } },
  ],
  [
    'POST /conversations',
    [401, 200, 200, 404, 200, 403],
    { body: { jobId: job, seekerId: seeker.id } },
  ],
  ['GET /conversations', BOTH_ROLES],
  ['GET /conversations/unread', BOTH_ROLES],
  ['GET /conversations/:id', THE_TWO, { id: chat }],
  ['GET /conversations/:id/messages', THE_TWO, { id: chat }],
  ['POST /conversations/:id/share-phone', [401, 404, 200, 403, 403, 403], { id: chat }],
  ['POST /conversations/:id/block', THE_TWO, { id: chat }],
  ['POST /conversations/:id/unblock', THE_TWO, { id: chat }],
  ['GET /ws', SIGNED_IN, { call: connect }],

  ['POST /uploads/licence', EMPLOYERS, { body: photoForm(jpeg) }],
  [
    'GET /uploads/licence/:id',
    [401, 404, 404, 404, 200, 200],
    { id: owner.company.licenceImageUrl.split('/').at(-1) },
  ],
  ['POST /companies', [401, 403, 403, 400, 409, 403], { body: companyDetails(owner.company) }],
  ['PATCH /companies/:id', OWNER, { id: owner.company.id, body: {} }],
  ['GET /companies/mine', EMPLOYERS],
  ['GET /companies/mine/jobs', EMPLOYERS],
  ['GET /companies/mine/applications', EMPLOYERS],
  ['GET /jobs/:id/applications', OWNER, { id: job }],
  ['GET /talent', EMPLOYERS],
  ['GET /talent/:userId', EMPLOYERS, { id: seeker.id }],
  ['GET /talent/:userId', [401, 403, 403, 404, 404, 403], { id: otherSeeker.id }],
  ['POST /jobs', EMPLOYERS, { body: jobDetails() }],
  ['PATCH /jobs/:id', OWNER, { id: job, body: { headcount: 2 } }],
  ['POST /jobs/:id/submit', OWNER, { id: draft.id }],
  ['POST /jobs/:id/pause', OWNER, { id: job }],
  ['POST /jobs/:id/resume', OWNER, { id: job }],
  ['POST /jobs/:id/close', OWNER, { id: draft.id }],

  ['GET /review/counts', REVIEWER],
  ['GET /review/directory', REVIEWER],
  ['GET /review/companies', REVIEWER],
  ['GET /review/companies/:id', REVIEWER, { id: owner.company.id }],
  ['GET /review/companies/:id/history', REVIEWER, { id: owner.company.id }],
  ['POST /review/companies/:id/reject', REVIEWER, { id: rejected.company.id, body: decision }],
  ...['approve', 'suspend', 'reinstate', 'release'].map((action) => [
    `POST /review/companies/:id/${action}`,
    REVIEWER,
    { id: applicant.company.id, body: decision },
  ]),
  ['GET /review/jobs', REVIEWER],
  ['GET /review/jobs/:id', REVIEWER, { id: job }],
  ['POST /review/jobs/:id/approve', REVIEWER, { id: scene.pendingJob.id, body: decision }],
  ['POST /review/jobs/:id/reject', REVIEWER, { id: toReject.id, body: decision }],
  ['GET /review/reports', REVIEWER],
  ['GET /review/reports/:id', REVIEWER, { id: scene.report.id }],
  ['POST /review/reports/:id/dismiss', REVIEWER, { id: scene.report.id }],
  ['POST /review/reports/:id/takedown', REVIEWER, { id: secondReport.id }],

  ['POST /auth/logout', SIGNED_IN, { thenSignIn: true }],
  ['DELETE /me', SIGNED_IN, { thenSignIn: true }],
  ['POST /me/restore', SIGNED_IN],
];

async function connect(person) {
  if (!person.accessToken) return person.call('GET', '/ws');
  (await openSocket(person)).close();
  return { status: 200 };
}

async function signInAgain(person) {
  const { phone } = person;
  if (phone) Object.assign(person, await person.post('/auth/verify', { phone, code: DEMO_CODE }));
}

test('the table holds every route of the API', () => {
  const routes = server.app.routeTable
    .filter(({ url }) => !/^\/(app(\/\*)?)?$/.test(url))
    .map(({ method, url }) => `${method} ${url}`);
  assert.deepEqual(new Set(TABLE.map(([route]) => route)), new Set(routes));
});

for (const [route, expected, { id, query = '', body, call, thenSignIn } = {}] of TABLE) {
  test(`who may ${route}`, async () => {
    const [method, pattern] = route.split(' ');
    const path = `${pattern.replace(/:\w+/, id)}?${query}`;
    const statuses = {};
    for (const [name, person] of Object.entries(people)) {
      statuses[name] = (await (call?.(person) ?? person.call(method, path, body))).status;
      if (thenSignIn) await signInAgain(person);
    }
    const names = Object.keys(people);
    assert.deepEqual(statuses, Object.fromEntries(names.map((name, at) => [name, expected[at]])));
  });
}

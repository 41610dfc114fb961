import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { jobDetails, PEOPLES_SQUARE } from '../testing/fixtures.js';
import { serverForFile } from '../testing/serverForFile.js';

const ACTIONS = 2000;
const server = await serverForFile();
const reviewer = await server.reviewer();

// Every text that an employer writes carries a new mark, so any answer can be searched for marks
// that no reviewer approved. The model below keeps its own account of what should be findable.
let marks = 0;
const newMark = () => `MARK${++marks}X`;
const marksIn = (value) => JSON.stringify(value).match(/MARK\d+X/g) ?? [];
const approvedMarks = new Set();
const TEXT_FIELDS = ['title', 'description', 'requirements', 'district', 'address'];
const COMPANY_TEXT_FIELDS = ['name', 'address', 'contactRole'];
const marked = (fields) => Object.fromEntries(fields.map((field) => [field, newMark()]));
const pick = (list, choice) => list[choice % list.length];

/** Makes a call, which must succeed exactly when the model allows it. */
async function attempt(allowed, person, method, path, body) {
  const answer = await person.call(method, path, body);
  const outcome = `${method} ${path} gave ${answer.status} ${answer.body.reason}`;
  assert.ok(allowed ? answer.status === 200 : [403, 409].includes(answer.status), outcome);
  return allowed && answer.body;
}

async function approve(allowed, kind, record, revision = record.revision) {
  const path = `/review/${kind}/${record.id}/approve`;
  const fresh = revision === record.revision;
  if (!(await attempt(allowed && fresh, reviewer, 'POST', path, { revision }))) return false;
  marksIn(record.text).forEach((mark) => approvedMarks.add(mark));
  return true;
}

async function edit(allowed, { employer }, kind, record, field) {
  const changes = marked([field]);
  if (!(await attempt(allowed, employer, 'PATCH', `/${kind}/${record.id}`, changes))) return;
  Object.assign(record, { status: 'pending', revision: record.revision + 1 });
  Object.assign(record.text, changes);
}

async function reject(kind, record) {
  const body = { revision: record.revision, reason: '不符' };
  const path = `/review/${kind}/${record.id}/reject`;
  if (await attempt(record.status === 'pending', reviewer, 'POST', path, body)) {
    record.status = 'rejected';
  }
}

const move = (name, isAllowed, to) => async (company, job) => {
  const path = `/jobs/${job.id}/${name}`;
  if (await attempt(isAllowed(company, job), company.employer, 'POST', path)) job.status = to;
};
const active = (company) => company.status !== 'suspended';
const verified = (company) => company.status === 'verified';
const ended = (job) => ['closed', 'removed'].includes(job.status);

const PLAYS = {
  async create(company, _job, choice) {
    const [text, draft] = [marked(TEXT_FIELDS), choice % 3 === 0];
    const body = jobDetails({ ...text, draft });
    const job = await attempt(active(company), company.employer, 'POST', '/jobs', body);
    if (job) company.jobs.push({ id: job.id, text, revision: 1, status: job.status });
  },
  edit: (company, job, choice) =>
    edit(active(company) && !ended(job), company, 'jobs', job, pick(TEXT_FIELDS, choice)),
  submit: move(
    'submit',
    (company, job) => active(company) && ['draft', 'rejected'].includes(job.status),
    'pending',
  ),
  pause: move('pause', (_company, job) => job.status === 'live', 'paused'),
  resume: move('resume', (company, job) => verified(company) && job.status === 'paused', 'live'),
  close: move('close', (_company, job) => job.status !== 'closed', 'closed'),
  async approve(company, job, choice) {
    const revision = choice % 5 === 0 ? job.revision - 1 : job.revision;
    const allowed = verified(company) && job.status === 'pending';
    if (await approve(allowed, 'jobs', job, revision)) job.status = 'live';
  },
  reject: (_company, job) => reject('jobs', job),
  editCompany: (company, _job, choice) =>
    edit(active(company), company, 'companies', company, pick(COMPANY_TEXT_FIELDS, choice)),
  async approveCompany(company) {
    if (await approve(company.status === 'pending', 'companies', company)) {
      company.status = 'verified';
    }
  },
  rejectCompany: (company) => reject('companies', company),
  async suspend(company) {
    const path = `/review/companies/${company.id}/suspend`;
    if (!(await attempt(active(company), reviewer, 'POST', path, { reason: '违规' }))) return;
    Object.assign(company, { status: 'suspended', before: company.status });
    for (const job of company.jobs) {
      if (['live', 'paused'].includes(job.status)) job.status = 'removed';
    }
  },
  async reinstate(company) {
    const path = `/review/companies/${company.id}/reinstate`;
    if (await attempt(!active(company), reviewer, 'POST', path)) company.status = company.before;
  },
};
const HOW_OFTEN = { approve: 9, approveCompany: 6, reinstate: 5, edit: 4, create: 3, resume: 3 };

async function newCompany() {
  const text = marked(COMPANY_TEXT_FIELDS);
  const employer = await server.pendingEmployer(text);
  const company = { id: employer.company.id, employer, text, revision: 1, status: 'pending' };
  await PLAYS.create(Object.assign(company, { jobs: [] }), undefined, 1);
  return company;
}

/** What a seeker can read; a job that became findable is saved, applied to and chatted about. */
async function readAsSeeker(seeker, job, isFindable) {
  if (isFindable && !job.conversationId) {
    await seeker.put(`/jobs/${job.id}/save`);
    job.applicationId = (await seeker.post(`/jobs/${job.id}/apply`)).id;
    job.conversationId = (await seeker.post('/conversations', { jobId: job.id })).id;
    await seeker.post(`/conversations/${job.conversationId}/share-phone`);
  }
  const paths = [
    '/saved-jobs',
    '/applications',
    '/conversations',
    '/me/disclosures',
    '/jobs/picks',
  ];
  if (job.applicationId) paths.push(`/applications/${job.applicationId}`);
  const detail = await seeker.call('GET', `/jobs/${job.id}`);
  assert.equal(detail.status, job.conversationId ? 200 : 404);
  return [detail.body, ...(await Promise.all(paths.map((path) => seeker.get(path))))];
}

async function playRound(steps) {
  const seeker = await server.seeker();
  const companies = [await newCompany(), await newCompany()];
  const { lat, lng } = PEOPLES_SQUARE;
  let everFindable = 0;

  for (const [name, companyChoice, jobChoice, choice] of steps) {
    const company = pick(companies, companyChoice);
    const job = pick(company.jobs.slice(-3), jobChoice);
    await PLAYS[name](company, job, choice);

    const findable = companies
      .filter(verified)
      .flatMap(({ jobs }) => jobs.filter(({ status }) => status === 'live'));
    const cards = await seeker.all(`/jobs/search?lat=${lat}&lng=${lng}&radiusKm=1&limit=100`);
    assert.deepEqual(
      cards.map((card) => [card.id, card.title, card.company.verified]).sort(),
      findable.map(({ id, text }) => [id, text.title, true]).sort(),
    );
    const seen = marksIn([cards, await readAsSeeker(seeker, job, findable.includes(job))]);
    assert.deepEqual(
      seen.filter((mark) => !approvedMarks.has(mark)),
      [],
    );
    everFindable += Math.sign(findable.length);
  }

  const everything = marksIn(await seeker.get('/me/export'));
  assert.ok(everything.every((mark) => approvedMarks.has(mark)));
  for (const company of companies) await PLAYS.suspend(company);
  return everFindable;
}

test(`over ${ACTIONS} random actions a seeker sees only approved text of verified companies`, async () => {
  const names = Object.keys(PLAYS).flatMap((name) => Array(HOW_OFTEN[name] ?? 1).fill(name));
  const step = fc.tuple(fc.constantFrom(...names), fc.nat(), fc.nat(), fc.nat());
  const steps = fc.sample(step, { seed: 3, numRuns: ACTIONS, unbiased: true });
  const STEPS_PER_ROUND = 100;
  let stepsWithFindableJobs = 0;
  while (steps.length > 0)
    stepsWithFindableJobs += await playRound(steps.splice(0, STEPS_PER_ROUND));
  assert.ok(
    stepsWithFindableJobs > ACTIONS / 5,
    `only ${stepsWithFindableJobs} steps had a live job`,
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { DAY, MINUTE } from '../clock.js';
import { serverForFile } from '../testing/serverForFile.js';
import { BUILT_IN_LISTS } from './builtIn/index.js';
import { purgeDueAccounts } from './purge.js';
import { markedPeople } from './testing/markedPeople.js';

const server = await serverForFile();

async function everyTableAsText() {
  const tables = await server.db.introspection.getTables();
  const dumps = tables.map(async ({ name }) => {
    const query = sql`select whole::text as line from ${sql.table(name)} as whole`;
    return (await query.execute(server.db)).rows.map(({ line }) => line);
  });
  return (await Promise.all(dumps)).flat().join('\n');
}

const marksIn = (text, { marks }) => marks.filter((mark) => text.includes(mark));
const exportOf = async (person) => JSON.stringify(await person.get('/me/export'));

async function purgeAfter(time) {
  server.clock.advance(time);
  await purgeDueAccounts(server.context);
}

async function assertOpens(person, paths) {
  await person.refresh();
  for (const path of paths) assert.equal((await person.call('GET', path)).status, 200, path);
}

async function assertErasedOnDay15(person) {
  await person.delete('/me');
  await purgeAfter(15 * DAY - MINUTE);
  assert.deepEqual(marksIn(await everyTableAsText(), person), person.marks);
  await purgeAfter(MINUTE);
  assert.deepEqual(marksIn(await everyTableAsText(), person), []);
}

const people = await markedPeople(server);

test('an export holds all of its own marks, and no secret of anyone else', async () => {
  const { seeker, employer, report } = people;
  const [ofSeeker, ofEmployer] = [await exportOf(seeker), await exportOf(employer)];
  assert.deepEqual(marksIn(ofSeeker, seeker), seeker.marks);
  assert.deepEqual(marksIn(ofEmployer, employer), employer.marks);

  assert.deepEqual(marksIn(ofEmployer, seeker), []);
  for (const clue of [seeker.id, report.id, 'report_dismiss', 'refreshHash']) {
    assert.ok(!ofEmployer.includes(clue), clue);
  }
  for (const secret of [employer.phone, employer.company.creditCode, 'hrmarkothertitle']) {
    assert.ok(!ofSeeker.includes(secret), secret);
  }

  const [{ jpeg }] = JSON.parse(ofEmployer).data.licencePhotos;
  assert.deepEqual(
    Buffer.from(jpeg, 'base64'),
    await employer.get(employer.company.licenceImageUrl),
  );
});

test('My data answers for every row, and says what is not collected or not stored', async () => {
  const { seeker, employer } = people;
  const heldOn = async (person) => {
    const rows = BUILT_IN_LISTS.collected.map(({ key }) => person.get(`/me/data/${key}`));
    return (await Promise.all(rows))
      .filter(({ groups }) => groups.length > 0)
      .map(({ key }) => key);
  };
  const common = ['account', 'sign_in', 'consent', 'messages'];
  assert.deepEqual(await heldOn(employer), [...common, 'company', 'licence', 'jobs']);
  assert.deepEqual(await heldOn(seeker), [
    ...common,
    ...['wishes', 'resume', 'home', 'applications', 'saved_jobs', 'reports', 'disclosures'],
  ]);
  assert.deepEqual((await seeker.get('/me/data/home')).groups, [
    { name: 'home', records: [{ homeLat: 31.197531, homeLng: 121.397531 }], more: false },
  ]);
  assert.equal((await seeker.get('/me/data/position')).stored, false);
  assert.equal((await seeker.get('/me/data/notifications')).stored, true);
  assert.equal(await seeker.refusal('GET', '/me/data/phone'), '404 not_found');
});

test('disclosures name the approved company, what it got, and nothing unreviewed', async () => {
  const employer = await server.verifiedEmployer({ name: '审核过的名字' });
  const job = await server.liveJob(employer);
  const seeker = await server.seeker();
  await seeker.post(`/jobs/${job.id}/apply`);
  await employer.patch(`/companies/${employer.company.id}`, { name: '没审核的名字' });

  const [{ company, data }] = await seeker.all('/me/disclosures');
  assert.deepEqual([company, data], [{ id: employer.company.id, name: '审核过的名字' }, 'resume']);
  assert.ok(!(await exportOf(seeker)).includes('没审核的名字'));

  const all = await people.seeker.all('/me/disclosures?limit=1');
  assert.deepEqual(all.map(({ occasion }) => occasion).toSorted(), [
    'application',
    'first_message',
    'shared_phone',
    'talent_profile',
  ]);
});

test('a long history is exported whole, and My data shows a part of it', async () => {
  const seeker = await server.seeker();
  const { id } = await seeker.post('/conversations', { jobId: people.jobId });
  await sql`
    insert into messages (id, conversation_id, seq, sender_id, text, sent_at)
    select 'long' || n, ${id}, n, ${seeker.id}, n::text, ${server.clock.now()}
    from generate_series(1, 2500) as n`.execute(server.db);

  const { messages } = (await seeker.get('/me/export')).data;
  assert.deepEqual(
    messages.map(({ seq }) => seq),
    Array.from({ length: 2500 }, (_, index) => index + 1),
  );
  const [{ records, more }] = (await seeker.get('/me/data/messages')).groups;
  assert.deepEqual([records.length, more], [20, true]);
});

test("a seeker's marks are all there on day 14 and gone on day 15", async () => {
  const { seeker, employer, jobId, application, chat, report } = people;
  await assertErasedOnDay15(seeker);
  assert.deepEqual(marksIn(await everyTableAsText(), employer), employer.marks);
  await assertOpens(employer, [
    `/jobs/${jobId}/applications`,
    `/applications/${application.id}`,
    '/conversations',
    `/conversations/${chat.id}`,
    `/conversations/${chat.id}/messages`,
    '/talent',
  ]);
  await assertOpens(await server.reviewer(), [`/review/reports/${report.id}`]);
});

test("an employer's marks are all there on day 14 and gone on day 15", async () => {
  const { employer, jobId, report } = people;
  const seeker = await server.seeker();
  await seeker.put(`/jobs/${jobId}/save`);
  const application = await seeker.post(`/jobs/${jobId}/apply`);
  const chat = await seeker.post('/conversations', { jobId });

  await assertErasedOnDay15(employer);
  await assertOpens(seeker, [
    '/applications',
    `/applications/${application.id}`,
    `/jobs/${jobId}`,
    '/saved-jobs',
    '/conversations',
    `/conversations/${chat.id}`,
    '/me/disclosures',
  ]);
  await assertOpens(await server.reviewer(), [
    `/review/reports/${report.id}`,
    `/review/companies/${employer.company.id}`,
  ]);
  const photos = server.db.selectFrom('licencePhotos').where('ownerUserId', '=', employer.id);
  assert.deepEqual(await photos.select('id').execute(), []);
});

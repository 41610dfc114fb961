import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { pickFields } from '../../domain/records.js';
import { shanghaiYear } from '../../domain/shanghaiTime.js';
import { DAY, HOUR } from '../clock.js';
import { serverForFile } from '../testing/serverForFile.js';

const server = await serverForFile();
const HOME = { homeLat: 31.22, homeLng: 121.45 };

const assertHas = (record, expected) =>
  assert.deepEqual(pickFields(record, Object.keys(expected)), expected);

async function pass(milliseconds, ...people) {
  server.clock.advance(milliseconds);
  for (const person of people) await person.refresh();
}

describe('the résumé', () => {
  test('starts empty and hidden, and reading it stores nothing', async () => {
    const seeker = await server.seeker(null);
    assertHas(await seeker.get('/resume'), { name: null, visibleToEmployers: false });
    assert.equal(await seeker.refusal('GET', '/subscription'), '404 not_found');
    assert.equal((await seeker.put('/me/role', { role: 'employer' })).role, 'employer');
  });

  test('takes input as people type it, and keeps what a change leaves out', async () => {
    const seeker = await server.seeker({
      name: ' 李娜 ',
      city: 'Shanghai',
      payMin: '５,０００ 元',
      birthYear: '1990',
      categories: ['hotel', 'sales', 'hotel'],
      experience: [{ title: '前台', years: '0.5' }],
    });
    assertHas(await seeker.patch('/resume', { summary: '<b>能上夜班</b>' }), {
      name: '李娜',
      city: '上海',
      payMin: 5000,
      birthYear: 1990,
      categories: ['hotel', 'sales'],
      experience: [{ title: '前台', company: '', years: 0.5 }],
      summary: '<b>能上夜班</b>',
    });
  });

  test('null clears a field, and a name that cannot be seen is no name', async () => {
    const seeker = await server.seeker({ gender: 'female', birthYear: 1990, payMin: 1, ...HOME });
    const cleared = { gender: null, birthYear: null, payMin: null, homeLat: null, homeLng: null };
    const resume = await seeker.patch('/resume', { ...cleared, name: '\u200b ' });
    assertHas(resume, { ...cleared, name: null });
  });

  test('a bad value is refused by name, and nothing of that change is stored', async () => {
    const seeker = await server.seeker();
    const before = await seeker.get('/resume');
    const faults = [
      ['birthYear', shanghaiYear(server.clock.now()) - 15],
      ['birthYear', 90],
      ['homeLat', 31.2],
      ['city', '不存在市'],
      ['stationId', 'nowhere'],
      ['categories', ['sales', 'hotel', 'beauty', 'fitness', 'courier', 'security']],
      ['summary', '好'.repeat(501)],
      ['payMin', -1],
      ['name', 'a\0b'],
    ];
    for (const [field, value] of faults) {
      const change = { needsHousing: true, [field]: value };
      const { status, body } = await seeker.call('PATCH', '/resume', change);
      assert.deepEqual([status, Object.keys(body.fields)], [400, [field]]);
    }
    assert.deepEqual(await seeker.get('/resume'), before);
  });

  test('shares its wishes with the subscription, which a PUT replaces whole', async () => {
    const seeker = await server.seeker({ payMin: 6000, ...HOME });
    assertHas(await seeker.get('/subscription'), { payMin: 6000, lat: 31.22, lng: 121.45 });
    await seeker.put('/subscription', { categories: ['security'], city: '北京市' });
    assertHas(await seeker.get('/resume'), {
      name: '王小明',
      categories: ['security'],
      city: '北京',
      payMin: null,
      homeLat: null,
    });
    const none = { categories: [], city: '北京' };
    assert.equal(await seeker.refusal('PUT', '/subscription', none), '400 invalid_input');
  });

  test('the subscription records the last digest', async () => {
    const seeker = await server.seeker();
    const at = '2027-01-07T01:00:00.000Z';
    await seeker.post('/subscription/digest', { at });
    assert.equal((await seeker.get('/subscription')).lastDigestAt, at);
  });
});

describe('refreshing', () => {
  test('is allowed once in any 24 hours, and a refusal carries the time left', async () => {
    const seeker = await server.seeker();
    const { refreshedAt } = await seeker.post('/resume/refresh');
    await pass(2 * HOUR, seeker);
    const { status, body } = await seeker.call('POST', '/resume/refresh');
    assert.deepEqual([status, Math.round(body.retryAfterSeconds / 3600)], [429, 22]);

    const edited = await seeker.patch('/resume', { summary: '改', refreshedAt: null });
    assert.equal(edited.refreshedAt, refreshedAt);
    await pass(body.retryAfterSeconds * 1000, seeker);
    assert.ok((await seeker.post('/resume/refresh')).refreshedAt > refreshedAt);
  });

  test('of 20 parallel refreshes, one succeeds', async () => {
    const seeker = await server.seeker(null);
    const answers = await Promise.all(
      Array.from({ length: 20 }, () => seeker.call('POST', '/resume/refresh')),
    );
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, ...Array(19).fill(429)]);
  });
});

describe('talent search', () => {
  const visible = (resume) => server.seeker({ visibleToEmployers: true, ...resume });
  const idsAt = async (employer, path) => (await employer.all(path)).map(({ userId }) => userId);
  const disclosuresOf = ({ id }) =>
    server.db.selectFrom('disclosures').select('occasion').where('seekerId', '=', id).execute();

  test('lists visible seekers by last refresh, with filters and paging', async () => {
    const employer = await server.verifiedEmployer();
    const first = await visible({ city: '成都', categories: ['hotel'] });
    const second = await visible({ city: '成都' });
    const third = await visible({ city: '成都' });
    await server.seeker({ city: '成都' });
    await visible({ city: '武汉' });
    await first.post('/resume/refresh');
    await second.patch('/resume', { summary: '修改不算刷新' });

    const inOrder = [first.id, third.id, second.id];
    assert.deepEqual(await idsAt(employer, '/talent?city=Chengdu&limit=1'), inOrder);
    assert.deepEqual(await idsAt(employer, '/talent?city=成都&category=hotel'), [first.id]);
  });

  test('the list names nobody, and a profile is disclosed once a day', async () => {
    const employer = await server.verifiedEmployer();
    const seeker = await visible({ city: '西安', ...HOME });
    const [card] = await employer.all('/talent?city=西安');
    const cardFields = ['categories', 'city', 'payMin', 'refreshedAt', 'userId'];
    assert.deepEqual(Object.keys(card).sort(), cardFields);
    assert.deepEqual(await disclosuresOf(seeker), []);

    const open = () => employer.get(`/talent/${seeker.id}`);
    const [profile] = await Promise.all([open(), open(), open()]);
    assert.equal(profile.name, '王小明');
    assert.doesNotMatch(JSON.stringify(profile), new RegExp(`home|station|${seeker.phone}`));
    assert.deepEqual(await disclosuresOf(seeker), [{ occasion: 'talent_profile' }]);

    await pass(DAY, employer);
    await open();
    assert.equal((await disclosuresOf(seeker)).length, 2);
  });

  test('a seeker who hides or leaves is gone at once', async () => {
    const employer = await server.verifiedEmployer();
    const [hiding, leaving] = [await visible({ city: '厦门' }), await visible({ city: '厦门' })];
    await hiding.patch('/resume', { visibleToEmployers: false });
    await leaving.delete('/me');
    assert.deepEqual(await idsAt(employer, '/talent?city=厦门'), []);
    for (const seeker of [hiding, leaving]) {
      assert.equal(await employer.refusal('GET', `/talent/${seeker.id}`), '404 not_found');
      assert.deepEqual(await disclosuresOf(seeker), []);
    }
  });

  test('is for verified companies only', async () => {
    const seeker = await visible();
    const suspended = await server.verifiedEmployer();
    const reviewer = await server.reviewer();
    await reviewer.post(`/review/companies/${suspended.company.id}/suspend`, { reason: '收费' });
    const refusals = [
      [seeker, '403 wrong_role'],
      [await server.signIn(undefined, { role: 'employer' }), '403 talent_needs_verification'],
      [await server.pendingEmployer(), '403 talent_needs_verification'],
      [suspended, '403 company_suspended'],
    ];
    for (const [person, refusal] of refusals) {
      assert.equal(await person.refusal('GET', '/talent'), refusal);
      assert.equal(await person.refusal('GET', `/talent/${seeker.id}`), refusal);
    }
  });
});

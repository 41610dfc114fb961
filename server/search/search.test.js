import assert from 'node:assert/strict';
import { test } from 'node:test';
import { jobCardView } from '../../domain/schemas/search.js';
import { encodeCursor } from '../db/paging.js';
import { categoryCode, tagBits } from '../listings/codes.js';
import { storePlaces } from '../places/importPlaces.js';
import { readPlaceFile } from '../places/readPlaceFile.js';
import { PEOPLES_SQUARE } from '../testing/fixtures.js';
import { pointAt } from '../testing/points.js';
import { serverForFile } from '../testing/serverForFile.js';

const server = await serverForFile();
const seeker = await server.seeker();
const employer = await server.verifiedEmployer();

const pathOf = (query) => `/jobs/search?${new URLSearchParams(query)}`;
const search = (query) => seeker.all(pathOf(query));
const titlesFor = async (query) => (await search(query)).map(({ title }) => title);

/** Each test posts in a city of its own, so that it finds only its own jobs. */
const postIn = (city, title, details) =>
  server.liveJob(employer, {
    city,
    title,
    category: 'general_worker',
    description: '详情面谈',
    ...details,
  });

test('a keyword finds longer words and synonyms, title hits first', async () => {
  await postIn('南京', '小区夜班保安员');
  await postIn('南京', '门卫');
  await postIn('南京', '物业专员', { description: '协助保安巡逻' });
  await postIn('南京', '保洁');
  for (const q of ['保安', '門衛', 'ＳＥＣＵＲＩＴＹ　Guard']) {
    assert.deepEqual(await titlesFor({ city: 'Nanjing', q }), [
      '门卫',
      '小区夜班保安员',
      '物业专员',
    ]);
  }
});

test('every term must occur, and within one field', async () => {
  await postIn('杭州', '仓库分拣员', { description: '白班' });
  await postIn('杭州', '快件分拣员', { description: '长期夜班', requirements: '次日休息' });
  assert.deepEqual(await titlesFor({ city: '杭州市', q: '分拣员 夜班' }), ['快件分拣员']);
  assert.deepEqual(await titlesFor({ city: '杭州', q: '夜班次日' }), []);
  assert.deepEqual(await titlesFor({ city: '杭州', q: '%' }), []);
  assert.deepEqual(await titlesFor({ city: '杭州', q: '仓_分' }), []);
});

test('¥200 a day passes a ¥4,300 minimum and fails ¥4,400', async () => {
  await postIn('武汉', '日结装卸', { payUnit: 'day', payMin: 180, payMax: 200 });
  assert.deepEqual(await titlesFor({ city: '武汉', payMin: 4300 }), ['日结装卸']);
  assert.deepEqual(await titlesFor({ city: '武汉', payMin: 4400 }), []);
});

test('a job exactly on the radius is inside it', async () => {
  const centre = { lat: 30.66, lng: 104.06 };
  for (const bearing of [0, 45, 90, 200]) await postIn('成都', '边上', pointAt(centre, 3, bearing));
  assert.equal((await search({ ...centre, radiusKm: 3 })).length, 4);
});

test('a card has its declared fields and no others, and knows of an application', async () => {
  const job = await postIn('苏州', '装配工');
  const [card] = await search({ city: '苏州' });
  assert.deepEqual(jobCardView.parse(card), card);
  assert.deepEqual(
    [card.station.name, card.company.verified, card.applied],
    ['人民广场', true, false],
  );
  await seeker.post(`/jobs/${job.id}/apply`);
  assert.equal((await search({ city: '苏州' }))[0].applied, true);
});

test('the next request reflects a tag edit, a pause and a company back in review', async () => {
  const owner = await server.verifiedEmployer();
  const job = await server.liveJob(owner, { city: '西安' });
  const count = async (query) => (await search({ city: '西安', ...query })).length;
  await owner.patch(`/jobs/${job.id}`, { tags: ['shuttle'] });
  assert.deepEqual([await count({ tags: 'shuttle' }), await count({ tags: 'meals' })], [1, 0]);
  await owner.post(`/jobs/${job.id}/pause`);
  assert.equal(await count(), 0);
  await owner.post(`/jobs/${job.id}/resume`);

  const page = `/companies/${owner.company.id}`;
  const renamed = await owner.patch(page, { name: '西安长风物流' });
  assert.equal(await count(), 0);
  const profile = await seeker.get(`${page}/profile`);
  assert.deepEqual(
    [profile.name, profile.verified, profile.openJobCount],
    [owner.company.name, false, 0],
  );
  assert.deepEqual(await seeker.all(`${page}/jobs`), []);

  await server.approve('companies', renamed);
  assert.equal(await count({ q: '长风' }), 1);
  assert.equal((await seeker.all(`${page}/jobs`))[0].id, job.id);
});

test('a company that was never approved has no page', async () => {
  const { company } = await server.pendingEmployer();
  for (const part of ['profile', 'jobs']) {
    assert.equal(await seeker.refusal('GET', `/companies/${company.id}/${part}`), '404 not_found');
  }
});

test('an import that moves a station to another line moves its jobs too', async () => {
  await postIn('拉萨', '站前店员', { lat: 29.65, lng: 91.1 });
  for (const [near, far] of [
    ['1号线', '2号线'],
    ['2号线', '1号线'],
  ]) {
    const csv = `city,line,seq,name,lat,lng\n拉萨,${near},1,近站,29.651,91.1\n拉萨,${far},1,远站,29.75,91.1`;
    await server.context.write((trx) => storePlaces(trx, readPlaceFile(Buffer.from(csv))));
    for (const { id, name } of await seeker.all('/lines?city=拉萨')) {
      const stations = (await search({ lineId: id })).map(({ station }) => station.name);
      assert.deepEqual(stations, name === near ? ['近站'] : []);
    }
  }
});

test('bad input is refused with its cause', async () => {
  const nearby = { ...PEOPLES_SQUARE, radiusKm: 3 };
  for (const [query, field, cause] of [
    [{ ...nearby, lat: nearby.lng, lng: nearby.lat }, 'lat', /swapped/],
    [{ ...nearby, lng: 181 }, 'lng', /outside China/],
    [{ ...nearby, radiusKm: 2 }, 'radiusKm', /1, 3, 5, 10/],
    [{ lat: 31.2, radiusKm: 3 }, 'lng', /together/],
    [{ ...nearby, stationId: 'x' }, 'stationId', /only one/],
    [{ q: 'a b c d e f g h i j k' }, 'q', /10 search words/],
    [{ tags: 'meals,gold' }, 'tags.1', /Choose/],
    [{ city: 'Atlantis' }, 'city', /not a city/],
  ]) {
    const { status, body } = await seeker.call('GET', pathOf(query));
    assert.equal(status, 400);
    assert.match(body.fields[field], cause);
  }
  for (const cursor of ['nonsense', encodeCursor([2, 5, 'of another order'])]) {
    assert.equal(await seeker.refusal('GET', pathOf({ ...nearby, cursor })), '400 invalid_cursor');
  }
  for (const place of ['stationId', 'lineId', 'landmarkId']) {
    assert.equal(await seeker.refusal('GET', pathOf({ [place]: 'none' })), '404 place_not_found');
  }
});

test('saved jobs come whole, newest first, and stay when they end', async () => {
  const [first, second] = [await postIn('青岛', '一'), await postIn('青岛', '二')];
  for (const { id } of [first, second, first]) await seeker.put(`/jobs/${id}/save`);
  await employer.post(`/jobs/${first.id}/close`);
  const saved = await seeker.all('/saved-jobs?limit=1');
  assert.deepEqual(
    saved.map(({ title, state, description }) => [title, state, description]),
    [
      ['二', 'open', '详情面谈'],
      ['一', 'closed', '详情面谈'],
    ],
  );
  await seeker.delete(`/jobs/${first.id}/save`);
  assert.equal((await seeker.all('/saved-jobs')).length, 1);
  assert.equal(await seeker.refusal('PUT', `/jobs/${first.id}/save`), '404 not_found');
});

test('the numbers that stored listings use for categories and tags never move', () => {
  const categories = `sales warehouse customer_service courier hotel beauty fitness
    mechanical_engineer skilled_worker general_worker housekeeping security`.split(/\s+/);
  const tags = `meals housing social_insurance housing_fund five_day_week shuttle no_experience
    daily_pay`.split(/\s+/);
  categories.forEach((category, at) => assert.equal(categoryCode(category), at));
  tags.forEach((tag, at) => assert.equal(tagBits([tag]), 2 ** at));
});

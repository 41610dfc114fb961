import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { serverForFile } from '../testing/serverForFile.js';
import { importPlaces } from './importPlaces.js';

const server = await serverForFile();
const seeker = await server.seeker(null);
const folder = await mkdtemp(join(tmpdir(), 'places-'));
after(() => rm(folder, { recursive: true }));

async function importRows(headings, rows) {
  const file = join(folder, 'places.csv');
  await writeFile(file, [headings, ...rows].join('\n'));
  return importPlaces(server.context, file);
}
const importStations = (...rows) => importRows('city,line,seq,name,lat,lng,branch', rows);
const namesOf = (items) => items.map(({ name }) => name);
const namesAt = async (path) => namesOf(await seeker.all(path));

test('cities are listed whole, found by pinyin, and say what places they have', async () => {
  assert.equal(new Set(await namesAt('/cities?limit=100')).size, 337);
  const [shanghai] = await seeker.all('/cities?q=shangh');
  assert.deepEqual([shanghai.name, shanghai.hasMetro, shanghai.hasLandmarks], ['上海', true, true]);
  assert.ok(shanghai.districts.includes('浦东新区'));
  assert.equal((await seeker.all('/cities?q=拉萨'))[0].hasMetro, false);
});

test('a line lists its stations in order, with their interchanges', async () => {
  const [line] = await seeker.all('/lines?city=Shanghai');
  const stations = await seeker.all(`/stations?lineId=${line.id}&limit=7`);
  assert.deepEqual(namesOf(stations).slice(0, 3), ['莘庄', '外环路', '莲花路']);
  assert.deepEqual(namesOf(stations.find(({ name }) => name === '人民广场').lines), [
    '1号线',
    '2号线',
    '8号线',
  ]);
});

test('stations and landmarks are found by Chinese, English, pinyin or initials', async () => {
  for (const q of ['民广', '人民廣場', "people's sq", 'Renmin Guangchang', 'ＲＭＧＣ']) {
    for (const list of ['stations', 'landmarks']) {
      assert.deepEqual(await namesAt(`/${list}?city=上海市&q=${q}`), ['人民广场'], q);
    }
  }
  assert.deepEqual(await namesAt('/stations?city=北京&q=东四'), ['东四', '东四十条']);
  assert.deepEqual(await namesAt('/stations?city=上海&q=%25'), []);
});

test('an unknown city or line, a broken cursor and a swapped point are refused', async () => {
  assert.equal(await seeker.refusal('GET', '/lines?city=Atlantis'), '400 invalid_input');
  assert.equal(await seeker.refusal('GET', '/stations?lineId=none'), '404 not_found');
  assert.equal(await seeker.refusal('GET', '/landmarks?cursor=x'), '400 invalid_cursor');
  assert.equal(await seeker.refusal('GET', '/map?lat=121&lng=31'), '400 invalid_input');
});

test('namesakes within 1 km are one station, and a branch is drawn apart', async () => {
  await importStations(
    '成都,甲线,2,中心,30.6,104.0,0',
    '成都,甲线,1,起点,30.58,104.0,0',
    '成都,甲线,3,支线站,30.6,104.05,1',
    '成都,乙线,1,中心,30.608,104.0,0',
    '成都,乙线,2,起点,30.7,104.0,0',
  );
  const stations = await seeker.all('/stations?city=成都');
  assert.deepEqual(
    stations.map(({ name, lines }) => `${name}${lines.length}`),
    ['起点1', '起点1', '支线站1', '中心2'],
  );
  const map = await seeker.get('/map?lat=30.6&lng=104');
  assert.deepEqual(map.lines[0].paths, [
    [
      [30.58, 104],
      [30.604, 104],
    ],
    [[30.6, 104.05]],
  ]);
  assert.equal(map.stations.length, 4);
  assert.ok(namesOf(map.towns).includes('成都'));
});

test('importing again keeps ids, and updates jobs and home stations', async () => {
  const kept = '武汉,1号线,1,留下,30.5,114.3,';
  await importStations(kept, '武汉,1号线,2,撤销,30.52,114.3,');
  const before = await seeker.all('/stations?city=武汉');
  const [gone, staying] = before;
  const lines = await seeker.all('/lines?city=武汉');
  const job = await server.liveJob(await server.verifiedEmployer(), {
    city: '武汉',
    lat: 30.511,
    lng: 114.3,
  });
  const nearJob = async () => namesOf((await seeker.get(`/jobs/${job.id}`)).nearStations);
  assert.deepEqual(await nearJob(), ['撤销', '留下']);
  await server.db
    .insertInto('seekerProfiles')
    .values({ userId: seeker.id, stationId: gone.id, createdAt: server.clock.now() })
    .execute();

  const summary = await importStations(kept, '武汉,1号线,2,新站,30.511,114.301,');
  assert.deepEqual([summary.added, summary.removed, summary.jobsUpdated], [1, 1, 1]);
  assert.deepEqual((await seeker.all('/stations?city=武汉'))[0], staying);
  assert.deepEqual(await seeker.all('/lines?city=武汉'), lines);
  assert.deepEqual(await nearJob(), ['新站', '留下']);
  assert.deepEqual(await server.db.selectFrom('seekerProfiles').select('stationId').execute(), [
    { stationId: null },
  ]);
  assert.equal((await namesAt('/lines?city=上海')).length, 5);
});

test('a file with one fault changes nothing', async () => {
  const before = await seeker.all('/stations?city=广州&limit=100');
  await assert.rejects(
    importStations(
      '潜江,1号线,1,甲,30.4,112.9,',
      '广州,1号线,1,甲,23.1,113.2,',
      '广州,1号线,1,乙,23.2,113.2,',
    ),
    /^Error: Row 4: seq 1 of 1号线 is already used by 甲/,
  );
  assert.deepEqual(await seeker.all('/stations?city=广州&limit=100'), before);
  assert.deepEqual(await namesAt('/cities?q=潜江'), []);
});

test('an unknown city is added, said so, and can then have jobs', async () => {
  const { message } = await importRows('city,name,kind,lat,lng', [
    '仙桃市,示例广场,mall,30.36,113.45',
  ]);
  assert.match(message, /not known: 仙桃\./);
  assert.deepEqual(await namesAt('/landmarks?city=Xiantao'), ['示例广场']);
  const job = await server.liveJob(await server.verifiedEmployer(), {
    city: '仙桃市',
    lat: 30.36,
    lng: 113.45,
  });
  assert.deepEqual([job.city, job.flags], ['仙桃', []]);
});

const reference = process.env.REFERENCE_DATA ?? '../shared/data';
const withReference = { skip: !existsSync(reference) && 'no reference data; set REFERENCE_DATA' };

test('the stations and landmarks of the whole country import', withReference, async (t) => {
  const stations = await importPlaces(server.context, join(reference, 'stations.csv'));
  const landmarks = await importPlaces(server.context, join(reference, 'landmarks.csv'));
  t.diagnostic(`${stations.message} ${landmarks.message}`);
  assert.deepEqual([stations.cities.length, stations.lines], [52, 345]);
  assert.ok(stations.count > 6600 && landmarks.count > 8300);
});

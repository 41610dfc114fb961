// A search reads the session with its page, so each way of losing access is tried after a search.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PEOPLES_SQUARE } from '../testing/fixtures.js';
import { publishVersion } from '../privacy/testing/publishing.js';
import { serverForFile } from '../testing/serverForFile.js';

const server = await serverForFile();
await server.liveJob(await server.verifiedEmployer(), { title: '保安', ...PEOPLES_SQUARE });
const guide = await server.seeker(null);
const [station] = await guide.all('/stations?city=上海&q=人民广场');

const PATHS = [
  {},
  { city: '上海', q: '保安' },
  { ...PEOPLES_SQUARE, radiusKm: 1 },
  { stationId: station.id, q: '保安' },
  { lineId: station.lines[0].id },
].map((query) => `/jobs/search?${new URLSearchParams(query)}`);

let versions = 0;
const LOSSES = {
  '401 not_signed_in': (seeker) => seeker.post('/auth/logout'),
  '403 privacy_acceptance_required': () => publishVersion(server, `v${(versions += 1)}`),
  '403 account_deleted': (seeker) =>
    server.db
      .updateTable('users')
      .set({ deletedAt: server.context.clock.now() })
      .where('id', '=', seeker.id)
      .execute(),
};

for (const [refusal, loseAccess] of Object.entries(LOSSES)) {
  test(`the very next search of any kind gets ${refusal}`, async () => {
    for (const path of PATHS) {
      const seeker = await server.seeker(null);
      assert.equal((await seeker.get(path)).items.length, 1, path);
      await loseAccess(seeker);
      assert.equal(await seeker.refusal('GET', path), refusal, path);
      assert.equal(await seeker.refusal('GET', '/jobs/search?limit=0'), refusal, path);
    }
  });
}

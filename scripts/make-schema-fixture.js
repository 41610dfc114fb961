// Writes a small database, with a row in every table, as the fixture of the newest migration. Run
// it for each release that adds a migration. The fixtures of earlier releases must never change.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { createRealCodes } from '../server/accounts/realCodes.js';
import { appliedMigrations } from '../server/db/migrate.js';
import { dumpDatabase } from '../server/operations/dump.js';
import { importPlaces } from '../server/places/importPlaces.js';
import { startGateway } from '../server/testing/gateway.js';
import { createTestServer } from '../server/testing/index.js';
import { temporaryFolder } from '../server/testing/processes.js';
import { setScene } from '../server/testing/scene.js';
import { at } from './lib/run.js';

const PLACE_FILES = [
  'city,line,seq,name,lat,lng\n上海,1号线,1,人民广场,31.2347,121.4707',
  'city,name,kind,lat,lng\n仙桃,沔阳公园,park,30.36,113.45',
];

const server = await createTestServer();
const { db, context } = server;

// The demo's hundreds of places make way for one of each kind.
for (const table of ['lines', 'stations', 'landmarks']) await db.deleteFrom(table).execute();
for (const content of PLACE_FILES) {
  const file = join(temporaryFolder(), 'places.csv');
  writeFileSync(file, content);
  await importPlaces(context, file);
}

await setScene(server);
await server.seeker().then((seeker) => seeker.delete('/me'));

const gateway = { url: (await startGateway()).env.CODE_WEBHOOK_URL };
const settings = { gateway, codesPerDay: { number: 1, address: 1 } };
const codes = await createRealCodes({ context: { ...context, settings }, schedule() {} });
await codes.send('+8613900000000', '203.0.113.1');

const file = `server/testing/schemas/${(await appliedMigrations(db)).at(-1)}.jsonl`;
mkdirSync(at(file, '..'), { recursive: true });
writeFileSync(at(file), await text(dumpDatabase(db)));
await server.close();
console.log(`Wrote ${file}.`);

import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { LIST_NAMES } from '../../../domain/privacy/lists.js';
import { serverForFile } from '../../testing/serverForFile.js';
import { BUILT_IN_LISTS } from '../builtIn/index.js';
import { shownFields } from '../myData.js';
import { CLASSIFIED_COLUMNS, HOLDINGS, NEEDED_ROWS } from './index.js';
import { PERMISSIONS } from './permissions.js';

const server = await serverForFile();
const inProject = (path) => fileURLToPath(new URL(`../../../${path}`, import.meta.url));
const camelCase = (name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

async function columnsInDatabase() {
  const { rows } = await sql`
    select table_name || '.' || column_name as name from information_schema.columns
    where table_schema = current_schema()`.execute(server.db);
  return rows.map(({ name }) => camelCase(name));
}
const unclassifiedColumns = async () =>
  (await columnsInDatabase()).filter((column) => !CLASSIFIED_COLUMNS.has(column));

test('every column is tied to a row or declared not personal', async () => {
  assert.deepEqual(await unclassifiedColumns(), [], 'Classify these in server/privacy/registry/');
});

test('the registry names no column that does not exist', async () => {
  const existing = await columnsInDatabase();
  assert.deepEqual(
    [...CLASSIFIED_COLUMNS].filter((column) => !existing.includes(column)),
    [],
  );
});

test('a column that a migration adds is noticed', async () => {
  await sql`alter table stations add column last_visitor text`.execute(server.db);
  const found = await unclassifiedColumns();
  await sql`alter table stations drop column last_visitor`.execute(server.db);
  assert.ok(found.includes('stations.lastVisitor'));
});

test('the built-in lists have exactly the rows that the registry needs', () => {
  for (const name of LIST_NAMES) {
    const keys = BUILT_IN_LISTS[name].map(({ key }) => key);
    assert.deepEqual(keys.toSorted(), NEEDED_ROWS[name].toSorted());
  }
});

test('the app has a name for everything that My data can show', async () => {
  // By its path, Node would read the app's file as CommonJS.
  const source = readFileSync(inProject('mobile/src/locales/en/privacy.js'), 'base64');
  const { groups, fields } = (await import(`data:text/javascript;base64,${source}`)).default;
  // Disclosures have a screen of their own.
  const listed = HOLDINGS.filter(
    (holding) => holding.group && holding.row !== 'disclosures' && shownFields(holding).length > 0,
  );
  const unnamed = [
    ...listed.map(({ group }) => group).filter((group) => !groups[group]),
    ...listed.flatMap(shownFields).filter((field) => !fields[field]),
  ];
  assert.deepEqual(unnamed, []);
});

/** What the app's libraries add to the Android manifest at build time. */
function permissionsOfLibraries() {
  const { dependencies } = JSON.parse(readFileSync(inProject('mobile/package.json')));
  return Object.keys(dependencies)
    .map((name) => inProject(`node_modules/${name}/android/src/main/AndroidManifest.xml`))
    .filter(existsSync)
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

async function permissionsOfApp() {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [inProject('node_modules/expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: inProject('mobile'), env: { ...process.env, EXPO_OFFLINE: 1, EXPO_NO_TELEMETRY: 1 } },
  );
  const { ios, android } = JSON.parse(stdout)._internal.modResults;
  const declared = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const nameOf = (entry) => entry['android:name'];
  const blocked = declared.filter((entry) => entry['tools:node'] === 'remove').map(nameOf);
  return [
    ...Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
    ...Object.keys(ios.entitlements),
    ...declared.map(nameOf),
    ...permissionsOfLibraries(),
  ].filter((name) => !blocked.includes(name));
}

test('every permission of the phone builds is tied to a row or declared not personal', async () => {
  const permissions = await permissionsOfApp();
  assert.ok(permissions.includes('android.permission.CAMERA'));
  assert.ok(permissions.includes('NSLocationWhenInUseUsageDescription'));
  assert.deepEqual(
    permissions.filter((name) => !(name in PERMISSIONS)),
    [],
    'Classify these in server/privacy/registry/permissions.js',
  );
});

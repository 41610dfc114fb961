import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DEMO_CODE } from '../../domain/schemas/accounts.js';
import { encodeCursor } from '../db/paging.js';
import { listTables } from '../operations/catalogue.js';
import { BAD_VALUES, exampleOf, jsonSchemaOf, spoil } from '../testing/badValues.js';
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

// Any insert, update or delete changes a table's count or the transactions that wrote its rows.
const tableStamps = (await listTables(server.db)).map(
  ({ table }) =>
    `(select count(*) || ':' || coalesce(sum(xmin::text::bigint), 0) from ${table}) as ${table}`,
);
const readStamps = server.context.prepare(`select ${tableStamps}`);

const anyText = fc.string({ unit: 'binary' });
const anyValue = fc.oneof(fc.constantFrom(...BAD_VALUES), anyText, fc.double(), fc.jsonValue());
const asText = (value) => (typeof value === 'string' ? value : (JSON.stringify(value) ?? ''));
const asParameter = (value) => [value].flat().map(asText).join();

/** The record that a route's parameter names, by the words in its address. */
function idFor(url, scene) {
  const { job, secondJob, pendingJob, employer, seeker, application, conversation, report } = scene;
  const candidates = [
    [/review\/jobs/, pendingJob.id],
    [/apply/, secondJob.id],
    [/jobs\/:/, job.id],
    [/companies/, employer.company.id],
    [/applications/, application.id],
    [/conversations/, conversation.id],
    [/reports/, report.id],
    [/talent/, seeker.id],
    [/licence/, employer.company.licenceImageUrl.split('/').at(-1)],
  ];
  return candidates.find(([words]) => words.test(url))?.[1] ?? 'phone';
}

/** Good values for the fields around the bad one, so that it gets as far as it can. */
function goodValues(url, { seeker, employer, job, secondJob }) {
  const { licenceImageUrl, revision } = employer.company;
  const common = { phone: newPhone(), code: DEMO_CODE, refreshToken: seeker.refreshToken };
  const { city, lat, lng } = job;
  if (/^\/jobs(\/:id)?$/.test(url)) return jobDetails();
  if (url.startsWith('/companies')) return companyDetails({ licenceImageUrl });
  if (/^\/(map|jobs\/search)$/.test(url)) return { lat, lng, radiusKm: 3, q: '仓库' };
  return { ...common, city, revision, jobId: secondJob.id, reason: '理由' };
}

/** The position in a real cursor of this list, with each of its values spoiled in turn. */
async function spoiledCursors(send, query) {
  const { body } = await send({ query: { ...query, limit: 1 } });
  if (!body.nextCursor) return [];
  const position = JSON.parse(Buffer.from(body.nextCursor, 'base64url'));
  const spoiled = Array.isArray(position)
    ? position.flatMap((_, index) => BAD_VALUES.map((bad) => position.with(index, bad)))
    : [];
  return [...spoiled, ...BAD_VALUES].map((values) => ({
    query: { ...query, cursor: encodeCursor(values ?? null) },
  }));
}

let scene;

async function tryBadInput({ method, url, config, schema }) {
  scene ??= await setScene(server);
  const known = goodValues(url, scene);
  let person = scene[Array.isArray(config.access) ? config.access[0] : 'seeker'];
  if (url === '/companies') {
    // An employer who has a company is refused before any field is used.
    person = await server.signIn(newPhone(), { role: 'employer' });
    const photo = photoForm(await plainPhoto().toBuffer());
    Object.assign(known, await person.post('/uploads/licence', photo));
  }
  const shapes = { query: jsonSchemaOf(schema.querystring), body: jsonSchemaOf(schema.body) };
  const good = {
    id: idFor(url, scene),
    query: exampleOf(shapes.query, known),
    body: exampleOf(shapes.body, known),
  };

  function send(changes) {
    const { id, query, body } = { ...good, ...changes };
    const path = url.replace(/:\w+|\*/g, () => encodeURIComponent(asText(id).toWellFormed()));
    const pairs = Object.entries(query ?? {}).filter(([, value]) => value !== undefined);
    const search = new URLSearchParams(pairs.map(([name, value]) => [name, asParameter(value)]));
    return person.call(method, `${path}?${search}`, method === 'GET' ? undefined : body);
  }

  const examples = url.includes(':') ? BAD_VALUES.map((id) => ({ id })) : [];
  const random = [fc.record({ id: anyText })];
  for (const part of method === 'GET' ? ['query'] : ['query', 'body']) {
    const fields = Object.keys(shapes[part].properties ?? {});
    if (fields.length === 0) continue;
    const spoiled = spoil(shapes[part], good[part]).slice(part === 'query' ? BAD_VALUES.length : 0);
    examples.push(...spoiled.map((value) => ({ [part]: value })));
    const some = fc.dictionary(fc.constantFrom(...fields), anyValue, { maxKeys: 3 });
    random.push(some.map((values) => ({ [part]: { ...good[part], ...values } })));
  }
  if (shapes.query.properties?.cursor) examples.push(...(await spoiledCursors(send, good.query)));

  let stored = await readStamps();
  const holds = async (changes) => {
    const { status, body } = await send(changes);
    assert.ok(status < 500, `answered ${status}`);
    const before = stored;
    stored = await readStamps();
    if (status < 400) return;
    assert.ok(body.reason && body.message, 'a refusal names its reason');
    assert.deepEqual(stored, before);
  };
  await fc.assert(fc.asyncProperty(fc.oneof(...random), holds), {
    seed: 8,
    examples: examples.map((example) => [example]),
    numRuns: examples.length + 10,
    endOnFailure: true,
  });

  // Such a call may have signed the person out, or blocked the chat.
  if (method !== 'GET' && (!url.includes(':') || schema.body)) scene = undefined;
}

for (const route of server.app.routeTable.filter(({ config }) => !config.tokenInQuery)) {
  test(`${route.method} ${route.url} meets bad input with no 500, and stores nothing it refuses`, () =>
    tryBadInput(route));
}

test('the socket answers every bad frame and stays open', async () => {
  const { seeker, conversation } = await setScene(server);
  const socket = await openSocket(seeker);
  const conversationId = conversation.id;
  for (const frame of [
    { type: 'message.send', conversationId, text: '你好', clientId: undefined },
    { type: 'message.read', conversationId, seq: 1 },
  ]) {
    for (const field of Object.keys(frame)) {
      for (const bad of BAD_VALUES) socket.send({ ...frame, [field]: bad });
    }
  }
  BAD_VALUES.forEach((bad) => socket.ws.send(asText(bad)));
  // Frames are handled in order, so this answer comes after all the others.
  await socket.say(conversationId, '还在吗');
  socket.close();

  const reasons = socket.frames.filter(({ type }) => type === 'error').map(({ reason }) => reason);
  assert.ok(reasons.length > 4 * BAD_VALUES.length);
  assert.ok(!reasons.includes('server_error'));
});

// `npm run screenshots` runs this file to redraw the README's pictures from the demo.
import { mkdirSync } from 'node:fs';
import sharp from 'sharp';
import { DEMO_PHONES } from '../domain/schemas/accounts.js';
import { openSocket } from '../server/testing/socket.js';
import { button, expect, tab, test } from './support/index.js';

const FOLDER = 'docs/screenshots';
const GAP = 32;
const SCALE = 1.5;
const SHARP_SCREEN = { deviceScaleFactor: SCALE };

test.use({ serverEnv: { DEMO_JOBS: 2000 } });

const first = (page, testId) => page.getByTestId(testId).filter({ visible: true }).first();

async function shoot(page, ready) {
  await expect(ready).toBeVisible();
  await page.waitForLoadState('networkidle');
  await page.mouse.move(0, 0);
  return page.screenshot();
}

async function saveSideBySide(name, shots) {
  mkdirSync(FOLDER, { recursive: true });
  await sharp(shots, { join: { across: shots.length, shim: GAP, background: '#d9d9d9' } })
    .png({ palette: true })
    .toFile(`${FOLDER}/${name}.png`);
}

test('the seeker, in Chinese', async ({ server, person }) => {
  const seeker = await server.signIn(DEMO_PHONES.seeker);
  const employer = await server.signIn(DEMO_PHONES.employer);
  const [job] = await employer.all('/companies/mine/jobs?status=live');
  const page = await person(seeker, '/home', { language: 'zh', ...SHARP_SCREEN });
  const shots = [await shoot(page, first(page, 'job-row'))];

  await page.open('/search');
  await tab(page, '地铁').click();
  await button(page.getByRole('dialog'), /人民广场/).click();
  await expect(first(page, 'job-row')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await button(page, '地图').click();
  shots.push(await shoot(page, first(page, 'place-map').getByRole('button').first()));

  await page.open(`/job/${job.id}`);
  shots.push(await shoot(page, page.getByRole('heading', { name: job.title })));

  await seeker.post(`/jobs/${job.id}/apply`);
  const chat = await seeker.post('/conversations', { jobId: job.id });
  const sockets = [await openSocket(seeker), await openSocket(employer)];
  const lines = [
    '你好，请问包住吗？',
    '包住，四人间，走路十分钟到。',
    '好的，什么时候可以面试？',
    '明天上午十点，带上身份证就行。',
  ];
  for (const [turn, line] of lines.entries()) await sockets[turn % 2].say(chat.id, line);
  sockets.forEach((socket) => socket.close());
  await page.open(`/chat/${chat.id}`);
  shots.push(await shoot(page, page.getByText(lines.at(-1))));

  const newcomer = await person(null, '', { language: 'zh', ...SHARP_SCREEN });
  shots.push(await shoot(newcomer, button(newcomer, '同意并继续')));
  await saveSideBySide('seeker', shots);
});

test('the employer and the reviewer, in English', async ({ server, person }) => {
  const employer = await server.signIn(DEMO_PHONES.employer);
  const [job] = await employer.all('/companies/mine/jobs?status=live');
  const hr = await person(employer, '/hr/jobs', SHARP_SCREEN);
  const shots = [await shoot(hr, first(hr, 'own-job'))];
  await hr.open(`/hr/job-form?id=${job.id}`);
  shots.push(await shoot(hr, hr.getByRole('textbox', { name: 'Job title' })));
  await hr.open('/hr/applicants');
  shots.push(await shoot(hr, first(hr, 'applicant-row')));

  const desk = await person('reviewer', '/review/queue', SHARP_SCREEN);
  shots.push(await shoot(desk, first(desk, 'review-row')));
  const waiting = await desk.account.all('/review/jobs');
  const fee = waiting.find(({ flags }) => flags[0]?.kind === 'fee');
  await desk.open(`/review/job/${fee.id}`);
  shots.push(await shoot(desk, first(desk, 'flagged-words')));
  await saveSideBySide('staff', shots);
});

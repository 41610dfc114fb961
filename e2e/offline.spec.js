import { button, checkScreen, expect, expectPath, shown, tab, test } from './support/index.js';

const banner = (page) => page.getByTestId('offline-banner');
const storedText = (page) => page.evaluate(() => JSON.stringify(localStorage));

async function seekerWithJobs(server) {
  const employer = await server.verifiedEmployer();
  const pick = await server.liveJob(employer, {
    title: '夜班分拣员',
    description: '夜间分拣包裹。',
  });
  const saved = await server.liveJob(employer, {
    title: '小区保安',
    category: 'security',
    description: '门岗值守。',
  });
  const seeker = await server.seeker();
  await seeker.put('/subscription', { categories: ['warehouse'], city: '上海' });
  await seeker.put(`/jobs/${saved.id}/save`);
  return { seeker, pick, saved };
}

test('Home, saved jobs and their details outlast a cold start without the API', async ({
  server,
  person,
}) => {
  const { seeker, pick, saved } = await seekerWithJobs(server);
  const page = await person(seeker, '/home');
  await expect(shown(page, pick.title)).toBeVisible();
  await expect.poll(() => storedText(page)).toContain(saved.id);

  page.network.cut();
  await page.reload();
  await expect(banner(page)).toBeVisible();
  await expect(shown(page, pick.title)).toBeVisible();
  await checkScreen(page, 'offline-home');

  await page.open('/saved');
  await shown(page, saved.title).click();
  await expect(shown(page, saved.description)).toBeVisible();

  await page.open(`/job/${pick.id}`);
  await expect(shown(page, pick.description)).toBeVisible();
  await expect(button(page, /Send résumé/)).toBeDisabled();
  await checkScreen(page, 'offline-job');

  page.network.restore();
  await expect(banner(page)).toBeHidden();
  await expect(button(page, /Send résumé/)).toBeEnabled();
});

test('a screen that failed offline loads by itself when the API is back', async ({
  server,
  person,
}) => {
  const { seeker, pick } = await seekerWithJobs(server);
  await seeker.post(`/jobs/${pick.id}/apply`);
  const page = await person(seeker, '/me');
  await button(page, 'Settings').waitFor();

  page.network.cut();
  await tab(page, 'Applications').click();
  await expect(button(page, 'Retry')).toBeVisible();
  page.network.restore();
  await expect(shown(page, pick.title)).toBeVisible();
});

test('a cache from another release is ignored, and signing out offline erases it', async ({
  server,
  person,
}) => {
  const { seeker, pick, saved } = await seekerWithJobs(server);
  const page = await person(seeker, '/home');
  await expect(shown(page, pick.title)).toBeVisible();
  await expect.poll(() => storedText(page)).toContain(saved.id);

  page.network.cut();
  await page.evaluate((key) => {
    localStorage[key] = JSON.stringify({ ...JSON.parse(localStorage[key]), version: 0 });
  }, `cityjobs:${seeker.id}:offlineCache`);
  await page.reload();
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(shown(page, pick.title)).toHaveCount(0);

  await page.open('/settings');
  await button(page, 'Sign out').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expectPath(page, '/welcome');
  await expect.poll(() => storedText(page)).not.toContain(pick.id);
});

test('on a small phone, Retry stays clear of the tab bar and the banner', async ({ person }) => {
  const page = await person('seeker', '/me', { width: 320, height: 640 });
  await button(page, 'Settings').waitFor();
  page.network.cut();
  await tab(page, 'Search').click();
  await expect(banner(page)).toBeVisible();
  await expect(button(page, 'Retry')).toBeInViewport({ ratio: 1 });
});

import { PEOPLES_SQUARE } from '../server/testing/fixtures.js';
import { pointAt } from '../server/testing/points.js';
import { standingAt } from './support/hiringSteps.js';
import { button, checkScreen, expect, expectPath, shown, tab, test } from './support/index.js';

const AT_THE_SQUARE = standingAt(PEOPLES_SQUARE);

const rows = (page) => page.getByTestId('job-row').filter({ visible: true });
const sheet = (page) => page.getByRole('dialog');

async function expectRows(page, texts) {
  await expect(rows(page)).toContainText(texts);
  await expect(rows(page)).toHaveCount(texts.length);
}

/** Posts a job for each `title: km` north of `centre`. */
async function postAround(server, centre, distances) {
  const employer = await server.verifiedEmployer();
  for (const [title, km] of Object.entries(distances)) {
    await server.liveJob(employer, { title, ...pointAt(centre, km) });
  }
}

test('Acceptance check 4: Nearby search', async ({ server, person }) => {
  await postAround(server, PEOPLES_SQUARE, { 理货员: 2.9, 分拣员: 0.4, 叉车工: 3.1, 打包员: 1.6 });
  const page = await person('seeker', '/search', AT_THE_SQUARE);
  await tab(page, 'Nearby').click();
  await expect(page.getByRole('radio', { name: '3 km' })).toBeChecked();
  await expectRows(page, [/分拣员.*400 m/, /打包员.*1\.6 km/, /理货员.*2\.9 km/]);
  await checkScreen(page, 'search-nearby');

  await page.getByRole('radio', { name: '5 km' }).click();
  await expect(rows(page)).toHaveCount(4);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('31.2347');

  await button(page, 'Map').click();
  await page
    .getByTestId('place-map')
    .getByRole('button', { name: /理货员/ })
    .click();
  await expectRows(page, ['理货员']);
  await button(page, 'Next job').click();
  await expectRows(page, ['叉车工']);
  await checkScreen(page, 'search-map');
});

test('Acceptance check 5: Metro search', async ({ server, person }) => {
  const seeker = await server.seeker();
  const [station] = await seeker.all('/stations?city=上海&q=莘庄');
  await postAround(server, station, { 站前保洁: -1.4, 远处保洁: -1.6 });
  await postAround(server, PEOPLES_SQUARE, { 广场店员: 0.1 });
  const page = await person(seeker, '/search');
  await tab(page, 'Metro').click();
  await sheet(page)
    .getByRole('button', { name: /Xinzhuang/ })
    .click();
  await expectRows(page, [/站前保洁.*1\.4 km/]);

  await expect(sheet(page)).toHaveCount(0);
  await button(page, 'Xinzhuang').click();
  await sheet(page).getByRole('button', { name: 'All of Line 1' }).click();
  await expectRows(page, ['广场店员', '站前保洁']);
  await expect(sheet(page)).toBeHidden();
  await checkScreen(page, 'search-line');
});

test('Acceptance check 6: Benefit filter', async ({ server, person }) => {
  const employer = await server.verifiedEmployer();
  await server.liveJob(employer, { title: '分拣员', tags: ['meals', 'shuttle'] });
  await server.liveJob(employer, { title: '保安员', tags: ['meals'] });
  await server.liveJob(employer, { title: '叉车工', tags: ['shuttle'] });
  const page = await person('seeker', '/search');
  await expect(rows(page)).toHaveCount(3);

  await button(page, 'Filters').click();
  await sheet(page).getByRole('checkbox', { name: 'Shuttle' }).click();
  await checkScreen(page, 'search-filters');
  await button(page, 'Show jobs').click();
  await expectRows(page, [/叉车工.*Shuttle/, /分拣员.*Shuttle/]);

  await page.getByRole('searchbox', { name: 'Job or company' }).fill('保安');
  await expect(shown(page, 'No jobs found')).toBeVisible();
  await checkScreen(page, 'search-none');
  await button(page, 'Search without “Shuttle”').click();
  await expectRows(page, ['保安员']);
});

test('with location refused, Nearby works from home or from the map', async ({
  server,
  person,
}) => {
  const home = pointAt(PEOPLES_SQUARE, 30);
  await postAround(server, home, { 家门口保安: 0.5 });
  await postAround(server, PEOPLES_SQUARE, { 广场店员: 0.1 });
  const seeker = await server.seeker({ homeLat: home.lat, homeLng: home.lng });
  const page = await person(seeker, '/search');
  await tab(page, 'Nearby').click();
  await button(page, 'Not now').click();
  await expect(shown(page, 'Location is not allowed')).toBeVisible();
  await checkScreen(page, 'search-refused');

  await button(page, 'Pick a point on the map').click();
  await sheet(page).getByTestId('place-map').click();
  await button(page, 'Use this point').click();
  await expectRows(page, ['广场店员']);

  await button(page, 'Point on the map').click();
  await button(page, 'Use my home').click();
  await expectRows(page, [/家门口保安.*500 m/]);
});

test('with no city yet, Landmark asks for one first', async ({ server, person }) => {
  const seeker = await server.seeker(null);
  const [landmark] = await seeker.all('/landmarks?city=上海&q=外滩');
  await postAround(server, landmark, { 江边保安: 2.9, 远处保安: 3.1 });
  const page = await person(seeker, '/search', { language: 'zh' });
  await expect(rows(page)).toHaveCount(2);
  await tab(page, '地标').click();
  await sheet(page).getByText('上海', { exact: true }).first().click();
  await sheet(page).getByText(landmark.name, { exact: true }).click();
  await expectRows(page, ['江边保安']);
});

test('a city with no metro or landmarks says so, and leads to Nearby', async ({
  server,
  person,
}) => {
  await postAround(server, PEOPLES_SQUARE, { 广场店员: 0.1 });
  const page = await person(await server.seeker({ city: '拉萨' }), '/search', AT_THE_SQUARE);
  await expect(button(page, 'Search all cities')).toBeVisible();
  await tab(page, 'Landmark').click();
  await expect(sheet(page)).toContainText('No landmarks are listed for this city');
  await page.keyboard.press('Escape');
  await expect(sheet(page)).toHaveCount(0);

  await tab(page, 'Metro').click();
  await expect(sheet(page)).toContainText('No metro stations are listed for this city');
  await checkScreen(page, 'search-no-metro');
  await button(page, 'Search nearby').click();
  await expectRows(page, ['广场店员']);
});

test('a search made offline says so, and finishes when the line is back', async ({
  server,
  person,
}) => {
  await postAround(server, PEOPLES_SQUARE, { 保安员: 1, 叉车工: 2 });
  const page = await person('seeker', '/search');
  await expect(rows(page)).toHaveCount(2);
  page.network.cut();
  await page.getByRole('searchbox').fill('保安');
  await expect(button(page, 'Retry')).toBeVisible();
  await checkScreen(page, 'search-offline');
  page.network.restore();
  await expectRows(page, ['保安员']);
});

test('scrolling reaches every result, a page at a time', async ({ server, person }) => {
  const titles = Array.from({ length: 45 }, (_, at) => `分拣员${at + 10}号`);
  await postAround(
    server,
    PEOPLES_SQUARE,
    Object.fromEntries(titles.map((title, at) => [title, at / 20])),
  );
  const page = await person('seeker', '/search', AT_THE_SQUARE);
  await expect(rows(page).first()).toBeVisible();
  await tab(page, 'Nearby').click();
  await expect(shown(page, titles[0])).toBeInViewport();
  const searches = () => page.network.calls.filter((call) => call === 'GET /jobs/search').length;
  const last = shown(page, titles.at(-1));

  await page.mouse.move(150, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(last).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [100] });
  // One page of the city's newest jobs, then three of those nearby.
  expect(searches()).toBe(4);

  await last.click();
  await expect(shown(page, 'Where you would work')).toBeVisible();
  await button(page, 'Back').click();
  await expect(last).toBeInViewport();
  expect(searches()).toBe(4);
});

test('a late answer never replaces a newer one', async ({ server, person }) => {
  await postAround(server, PEOPLES_SQUARE, { 保安员: 1, 叉车工: 2 });
  const page = await person('seeker', '/search');
  const box = page.getByRole('searchbox');
  let hold;
  const held = new Promise((resolve) => (hold = resolve));
  await page.route((url) => url.searchParams.get('q') === '保安', hold);
  await box.fill('保安');
  const slow = await held;
  await box.fill('叉车');
  await expectRows(page, ['叉车工']);
  await slow.continue();
  await (await slow.request().response()).finished();
  await expectRows(page, ['叉车工']);
});

test.describe('with many jobs', () => {
  test.use({ serverEnv: { DEMO_JOBS: 1500 } });

  test('the keyword and the scroll position survive opening a job', async ({ person }) => {
    const page = await person('seeker', '/search', { language: 'zh' });
    await page.getByRole('searchbox').fill('保安');
    await expect(shown(page, '职位名称匹配的排在前面')).toBeVisible();
    await checkScreen(page, 'search-zh');

    const nextPage = page.waitForResponse(/jobs\/search.*cursor=/);
    await rows(page).first().hover();
    await page.mouse.wheel(0, 2400);
    await nextPage;
    const textInTheMiddle = () =>
      page.evaluate(
        () => document.elementFromPoint(150, 500).closest('[data-testid=job-row]')?.textContent,
      );
    await expect
      .poll(async () => (await textInTheMiddle()) ?? page.mouse.wheel(0, 30))
      .toBeTruthy();
    const before = await textInTheMiddle();

    await page.mouse.click(150, 500);
    await expect(shown(page, '工作地点')).toBeVisible();
    await checkScreen(page, 'job-zh');
    await page.goBack();
    await expectPath(page, '/search');
    await expect(page.getByRole('searchbox')).toHaveValue('保安');
    await expect.poll(textInTheMiddle).toBe(before);

    await page.reload();
    await expect(button(page, '保安')).toBeVisible();
    await checkScreen(page, 'search-recent-zh');
    await page.open('/home');
    await expect(shown(page, '为你推荐 20 个职位')).toBeVisible();
    await checkScreen(page, 'home-zh');
  });
});

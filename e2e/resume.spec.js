import { HOUR } from '../server/clock.js';
import { button, checkScreen, expect, expectPath, shown, test } from './support/index.js';

const box = (page, name) => page.getByRole('textbox', { name, exact: true });

test('Acceptance check 9: Résumé refresh limit', async ({ server, person }) => {
  const seeker = await server.seeker();
  const { refreshedAt } = await seeker.post('/resume/refresh');
  server.clock.advance(2 * HOUR);
  const page = await person(await seeker.refresh(), '/resume');

  await button(page, 'Refresh').click();
  await expect(shown(page, /once every 24 hours\. Try again in 2[12] hours/)).toBeVisible();
  await expect(shown(page, /Next refresh in 2[12] hours/)).toBeVisible();
  expect((await seeker.get('/resume')).refreshedAt).toBe(refreshedAt);
});

test('a seeker edits, refreshes and previews the résumé', async ({ server, person }) => {
  const page = await person(await server.seeker({ homeLat: 31.2, homeLng: 121.4 }), '/resume');
  const sheet = page.getByRole('dialog');
  await expect(box(page, 'Name')).toHaveValue('王小明');
  await checkScreen(page, 'resume');

  await box(page, 'Birth year').fill(String(new Date().getFullYear() - 10));
  await button(page, 'Save').click();
  await expect(shown(page, 'You have to be 16 or older')).toBeVisible();
  await box(page, 'Birth year').fill('１９９０');
  await button(page, 'Refresh').click();
  await expect(shown(page, 'Refreshed just now')).toBeVisible();

  for (const title of ['Picker', 'Guard']) {
    await button(page, 'Add experience').click();
    await box(sheet, 'Job').fill(title);
    await box(sheet, 'Years').fill('1');
    await button(sheet, 'Done').click();
    await expect(sheet).toHaveCount(0);
  }
  await button(page, 'Edit Guard').click();
  await box(sheet, 'Years').fill('2.5');
  await checkScreen(page, 'experience');
  await button(sheet, 'Done').click();
  await button(page, 'Remove Picker').click();
  await button(page.getByRole('alertdialog'), 'Remove').click();
  await box(page, 'Introduction').fill('<b>Can work nights</b>');
  await page.getByRole('switch', { name: 'Let employers find me' }).click();
  await checkScreen(page, 'resume-end');

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await page.account.patch('/resume', { payMin: 6000 });
  await button(page, 'Save and preview').click();
  await expectPath(page, '/resume-preview');
  await expect(page.getByTestId('shared-resume')).toContainText('<b>Can work nights</b>');
  await checkScreen(page, 'resume-preview');
  expect(await page.account.get('/resume')).toMatchObject({
    birthYear: 1990,
    payMin: 6000,
    homeLat: 31.2,
    visibleToEmployers: true,
    experience: [{ title: 'Guard', company: '', years: 2.5 }],
  });
});

test('quick registration saves the subscription, and can be edited', async ({ server, person }) => {
  const page = await person(await server.seeker(null), '/register', { language: 'zh' });
  const sheet = page.getByRole('dialog');
  await button(page, '保存并查看推荐').click();
  await expect(shown(page, '请至少选择 1 项')).toBeVisible();

  await page.getByRole('checkbox', { name: '仓储' }).click();
  await button(page, /^工作城市/).click();
  await button(sheet, '上海').click();
  await expect(sheet).toHaveCount(0);
  await box(page, '期望最低月薪').fill('5,000');
  await page.getByRole('switch', { name: '需要包住' }).click();
  await checkScreen(page, 'register');
  await button(page, '地铁站').click();
  await button(sheet, /^人民广场/).click();
  await button(page, '保存并查看推荐').click();
  await expectPath(page, '/home');
  expect(await page.account.get('/subscription')).toMatchObject({
    categories: ['warehouse'],
    city: '上海',
    payMin: 5000,
    needsHousing: true,
    stationId: expect.any(String),
  });

  await page.open('/register');
  await expect(shown(page, '地铁站：人民广场')).toBeVisible();
  await button(page, /^工作城市/).click();
  await button(sheet, '北京').click();
  await button(page, '保存').click();
  await expectPath(page, '/home');
  const moved = { city: '北京', payMin: 5000, stationId: null, lat: null };
  expect(await page.account.get('/subscription')).toMatchObject(moved);
});

import { button, checkScreen, expect, expectPath, shown, tab, test } from './support/index.js';

test('the chosen language applies at once and outlasts a reload', async ({ person }) => {
  const page = await person('seeker', '/me');
  await button(page, 'Settings').waitFor();
  await checkScreen(page, 'me-seeker');
  await button(page, 'Settings').click();
  await checkScreen(page, 'settings');

  await page.getByRole('radio', { name: '简体中文' }).click();
  await expect(page.getByRole('heading', { name: '设置' })).toBeVisible();
  await button(page, '返回').click();
  await expect(tab(page, '首页')).toBeVisible();

  await page.reload();
  await expect(tab(page, '首页')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'zh-CN');
  await checkScreen(page, 'me-seeker-zh');
});

test('a browser cannot send daily picks and says so; message alerts can be switched', async ({
  person,
}) => {
  const page = await person('seeker', '/settings');
  const dailyPicks = page.getByRole('switch', { name: 'Daily picks' });
  await expect(dailyPicks).toContainText('Only the phone app can send these');
  await expect(dailyPicks).not.toBeChecked();

  const alerts = page.getByRole('switch', { name: 'New messages' });
  await expect(alerts).toBeChecked();
  await alerts.click();
  await page.reload();
  await expect(alerts).not.toBeChecked();
});

test('signing out ends the session and leaves nothing of the account on the device', async ({
  person,
}) => {
  const page = await person('seeker', '/settings');
  await button(page, 'Sign out').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expectPath(page, '/welcome');

  const stored = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  expect(stored).not.toContain(page.account.id);
  expect((await page.account.call('GET', '/me')).status).toBe(401);

  await page.goBack();
  await expect(shown(page, 'Delete account')).toHaveCount(0);
});

for (const [role, path] of [
  ['employer', '/hr/me'],
  ['reviewer', '/review/me'],
]) {
  test(`the ${role} reaches Settings from Me`, async ({ person }) => {
    const page = await person(role, path);
    await button(page, 'Settings').waitFor();
    await checkScreen(page, `me-${role}`);
    await button(page, 'Settings').click();
    await expect(button(page, 'Sign out')).toBeVisible();
    await expect(page.getByRole('switch', { name: 'Daily picks' })).toHaveCount(0);
  });
}

test('an employer sees the company’s initial that seekers see', async ({ server, person }) => {
  const page = await person(await server.verifiedEmployer({ name: '上海青禾仓储' }), '/hr/me');
  await expect(shown(page, '青', { exact: true })).toBeVisible();
});

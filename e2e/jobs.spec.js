import {
  button,
  checkScreen,
  expect,
  expectPath,
  screenshot,
  shown,
  test,
} from './support/index.js';

test('Acceptance check 1: Empty install', async ({ server, person }) => {
  const page = await person(await server.seeker(null), '/home');
  await expect(shown(page, 'What work are you looking for?')).toBeVisible();
  await checkScreen(page, 'home-new');
  await button(page, 'Quick registration').click();
  await page.getByRole('checkbox', { name: 'Warehouse' }).click();
  await button(page, /^City/).click();
  await page.getByRole('dialog').getByText('Shanghai', { exact: true }).first().click();
  await button(page, 'Save and see my picks').click();
  await expectPath(page, '/home');
  await expect(shown(page, 'No new picks today; widen categories or pay.')).toBeVisible();
  await checkScreen(page, 'home-empty');

  await server.liveJob(await server.verifiedEmployer());
  await button(page, 'Refresh').click();
  await expect(page.getByTestId('job-row')).toContainText(
    /仓库分拣员.*¥5,000–7,000.*黄浦区.*Meals/,
  );
});

test('a job shows its terms and company, and can be saved and reported', async ({
  server,
  person,
}) => {
  const employer = await server.verifiedEmployer();
  const job = await server.liveJob(employer, { payUnit: 'day', payMin: 200, payMax: 240 });
  await server.liveJob(employer, { title: '叉车司机' });
  const page = await person('seeker', `/job/${job.id}`);
  await expect(shown(page, 'About ¥4,350–5,220/mo')).toBeVisible();
  await expect(shown(page, /People's Square station/)).toBeVisible();
  await checkScreen(page, 'job');

  await button(page, 'Report').click();
  await button(page, 'Send report').click();
  await expect(shown(page, 'Choose one of the options.')).toBeVisible();
  await page.getByRole('radio', { name: 'Asked for a fee' }).click();
  await page.getByRole('textbox', { name: /What happened/ }).fill('要交 300 元押金');
  await checkScreen(page, 'report');
  await button(page, 'Send report').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  const [report] = await (await server.reviewer()).all('/review/reports');
  expect(report).toMatchObject({ jobId: job.id, reason: 'fee_charged', note: '要交 300 元押金' });

  await button(page, 'Save').click();
  await expect(shown(page, 'Saved. Find it')).toBeVisible();
  await button(page, 'Tell us').scrollIntoViewIfNeeded();
  await screenshot(page, 'job-lower');
  await button(page, 'See all its jobs').click();
  await expect(shown(page, '2 open jobs')).toBeVisible();
  await expect(shown(page, '叉车司机')).toBeVisible();
  await checkScreen(page, 'company');

  await employer.post(`/jobs/${job.id}/close`);
  await page.open('/saved');
  await expect(page.getByTestId('job-row')).toContainText('Closed');
  await checkScreen(page, 'saved');
  await shown(page, job.title).click();
  await expect(shown(page, 'This job has ended.')).toBeVisible();
  await expect(button(page, 'Send résumé')).toBeDisabled();
  await button(page, 'Remove from saved').click();
  await button(page, 'Back').click();
  await expect(shown(page, 'No saved jobs yet')).toBeVisible();

  await page.open(`/job/${job.id}`);
  await expect(shown(page, 'This job is no longer open')).toBeVisible();
});

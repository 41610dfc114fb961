import { LIMITS } from '../domain/limits.js';
import { shanghaiDay } from '../domain/shanghaiTime.js';
import { HOUR } from '../server/clock.js';
import { button, checkScreen, expect, expectPath, shown, tab, test } from './support/index.js';

const FULL_RESUME = {
  name: '李娜',
  gender: 'female',
  birthYear: 1994,
  categories: ['warehouse', 'general_worker'],
  payMin: 5500,
  needsHousing: true,
  experience: [
    { title: '仓库拣货员', company: '苏州远帆物流', years: 2 },
    { title: '超市理货员', years: 0.5 },
  ],
  summary: '有叉车证，能上夜班，随时可以到岗。',
};

const inDialog = (page, name) => button(page.getByRole('dialog'), name);
const confirm = (page, name) => button(page.getByRole('alertdialog'), name).click();

async function openJob(server, resume) {
  const employer = await server.verifiedEmployer();
  return { employer, job: await server.liveJob(employer), seeker: await server.seeker(resume) };
}

test('Acceptance check 7: Incomplete résumé', async ({ server, person }) => {
  const { job, seeker } = await openJob(server, { name: null });
  const page = await person(seeker, `/job/${job.id}`);
  await expect(shown(page, '上海青禾仓储有限公司 gets these details')).toBeVisible();
  await button(page, 'Send résumé').click();

  await expectPath(page, '/resume');
  const name = page.getByRole('textbox', { name: 'Name' });
  await expect(name).toHaveAttribute('aria-invalid', 'true');
  await expect(shown(page, 'Still missing: name.')).toBeInViewport();
  await checkScreen(page, 'resume-incomplete');
  expect(await seeker.all('/applications')).toEqual([]);

  await name.fill('王小明');
  await button(page, 'Save').click();
  await expectPath(page, `/job/${job.id}`);
  expect(await seeker.all('/applications')).toEqual([]);
  await button(page, 'Send résumé').click();
  await expect(button(page, 'Sent')).toBeVisible();
});

test('Acceptance check 8: Duplicate application', async ({ server, person }) => {
  const { job, seeker } = await openJob(server);
  const page = await person(seeker, `/job/${job.id}`);
  const otherPhone = await person(seeker, `/job/${job.id}`);
  await expect(button(otherPhone, 'Send résumé')).toBeVisible();

  await button(page, 'Send résumé').click();
  await button(page, 'Sent').click();
  await expect(shown(page, 'You have already applied')).toBeVisible();
  await button(otherPhone, /^(Send résumé|Sent)$/).click();
  await expect(button(otherPhone, 'Sent')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Sent')).toBeVisible();
  expect(await seeker.all('/applications')).toHaveLength(1);
});

test('a send from a result row shows on the job too, with no new search', async ({
  server,
  person,
}) => {
  const { job, seeker } = await openJob(server);
  const page = await person(seeker, '/search');
  const row = page.getByTestId('job-row').filter({ visible: true });
  await expect(row).toHaveCount(1);
  const searches = [];
  page.on('request', (request) => request.url().includes('/jobs/search') && searches.push(request));
  await button(row, 'Send résumé').click();
  await expect(button(row, 'Sent')).toBeVisible();
  await row.getByText(job.title).click();
  await expectPath(page, `/job/${job.id}`);
  await expect(button(page, 'Sent')).toBeVisible();
  expect(searches).toEqual([]);
});

test('at the daily limit, sending shows the time left', async ({ server, person }) => {
  const inThreeHours = server.clock.after(3 * HOUR);
  server.clock.advance(shanghaiDay(inThreeHours).end - inThreeHours);
  const { employer, job, seeker } = await openJob(server);
  for (let sent = 0; sent < LIMITS.applicationsPerDay; sent++) {
    await seeker.post(`/jobs/${(await server.liveJob(employer)).id}/apply`);
  }
  const page = await person(seeker, `/job/${job.id}`);
  await button(page, 'Send résumé').click();
  await expect(shown(page, /50 applications\. Try again in [23] hours/)).toBeVisible();
});

test('an employer moves an applicant on, and the seeker sees it live', async ({
  server,
  person,
}) => {
  const { employer, job, seeker } = await openJob(server, FULL_RESUME);
  const otherJob = await server.liveJob(employer, { title: '夜班叉车司机' });
  await (await server.seeker()).post(`/jobs/${otherJob.id}/apply`);
  const hr = await person(employer, '/hr/applicants');
  const rows = hr.getByTestId('applicant-row');
  await expect(rows).toHaveCount(1);
  await seeker.post(`/jobs/${job.id}/apply`);
  const page = await person(seeker, '/sent');
  const mine = page.getByTestId('application-row');
  await expect(rows.filter({ hasText: '李娜' })).toContainText('New');
  await checkScreen(hr, 'applicants');

  await button(hr, 'All jobs').click();
  await inDialog(hr, new RegExp(job.title)).click();
  await expect(rows).toHaveCount(1);
  await rows.click();
  await expect(shown(hr, FULL_RESUME.summary)).toBeVisible();
  await expect(mine).toContainText('Viewed');
  await checkScreen(hr, 'applicant');

  await button(hr, 'Change status').click();
  await inDialog(hr, /Invite to interview/).click();
  await expect(mine).toContainText('Interview');
  await button(hr, 'Change status').click();
  await inDialog(hr, /^Hire/).click();
  await confirm(hr, 'Hire');
  await expect(mine).toContainText('Hired');
  await expect(button(hr, 'Change status')).toHaveCount(0);

  await page.getByRole('radio', { name: 'Declined' }).click();
  await button(page, 'Show all').click();
  await button(mine, 'Chat with HR').click();
  await expect(page).toHaveURL(/\/chat\//);
});

test('a seeker sees changed terms and withdraws, which hides the résumé', async ({
  server,
  person,
}) => {
  const { employer, job, seeker } = await openJob(server, FULL_RESUME);
  const { id } = await seeker.post(`/jobs/${job.id}/apply`);
  await server.approve('jobs', await employer.patch(`/jobs/${job.id}`, { payMax: 6000 }));
  const hr = await person(employer, `/hr/applicant/${id}`, { language: 'zh' });
  await expect(shown(hr, '李娜')).toBeVisible();

  const page = await person(seeker, '/sent', { language: 'zh' });
  await expect(shown(page, '条件有变')).toBeVisible();
  await checkScreen(page, 'applications');
  await shown(page, job.title).click();
  await expect(shown(page, '¥5,000–7,000/月')).toBeVisible();
  await checkScreen(page, 'application');
  await button(page, '撤回投递').click();
  await confirm(page, '撤回投递');
  await expect(shown(page, '投递已撤回')).toBeVisible();
  await expect(shown(hr, '简历已隐藏')).toBeVisible();
  await expect(shown(hr, '李娜')).toHaveCount(0);

  await page.reload();
  await expect(shown(page, '投递已撤回')).toBeVisible();
  await button(page, '返回').click();
  await expectPath(page, '/sent');
});

test('an employer finds a visible seeker and starts a chat', async ({ server, person }) => {
  const { employer, job, seeker } = await openJob(server, {
    ...FULL_RESUME,
    visibleToEmployers: true,
  });
  await server.seeker({ city: '北京', categories: ['security'], visibleToEmployers: true });
  await server.seeker({ categories: ['sales'], visibleToEmployers: true });
  await server.seeker();
  const hr = await person(employer, '/hr/talent');
  const rows = hr.getByTestId('talent-row');
  await expect(rows).toHaveCount(3);
  await expect(shown(hr, '李娜')).toHaveCount(0);
  await checkScreen(hr, 'talent');

  await button(hr, 'All cities').click();
  await inDialog(hr, 'Shanghai').click();
  await expect(rows).toHaveCount(2);
  await hr.getByRole('radio', { name: 'Warehouse' }).click();
  await expect(rows).toHaveCount(1);
  await rows.click();
  await expect(shown(hr, '李娜')).toBeVisible();
  await checkScreen(hr, 'candidate');
  expect(await seeker.all('/me/disclosures')).toHaveLength(1);

  await button(hr, 'Start a chat').click();
  await inDialog(hr, new RegExp(job.title)).click();
  await expect(hr).toHaveURL(/\/chat\//);
});

test('a company that awaits review is told why it cannot search', async ({ server, person }) => {
  const hr = await person(await server.pendingEmployer(), '/hr/applicants');
  await expect(shown(hr, 'No applicants yet')).toBeVisible();
  await tab(hr, 'Talent').click();
  await expect(shown(hr, 'Only a verified company can search for talent.')).toBeVisible();
  await checkScreen(hr, 'talent-unverified');
});

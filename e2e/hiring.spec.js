import { jobDetails } from '../server/testing/fixtures.js';
import { fillJobForm, input } from './support/hiringSteps.js';
import { button, checkScreen, expect, expectPath, shown, test } from './support/index.js';

const jobRows = (page) => page.getByTestId('own-job');

async function chooseFromMenu(page, action) {
  await button(page, /^More actions/)
    .first()
    .click();
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}

async function rejectedJob(server, employer, details) {
  const { id, revision } = await employer.post('/jobs', jobDetails(details));
  const reviewer = await server.reviewer();
  return reviewer.post(`/review/jobs/${id}/reject`, { revision, reason: '请写明工作时间' });
}

test('a job survives bad input, a failed save and a reload', async ({ person }) => {
  const job = jobDetails({ description: '入职需交培训费 300 元。', payMin: '８,000' });
  const page = await person('employer', '/hr/job-form');
  await fillJobForm(page, job);
  await expect(shown(page, 'reads as a charge to job seekers')).toBeVisible();
  await button(page, 'Save draft').click();
  await expect(shown(page, 'The maximum cannot be below the minimum.')).toBeVisible();
  await checkScreen(page, 'job-form-error');
  await input(page, 'Lowest pay').fill('６,000');
  await expect(shown(page, 'The maximum cannot be below the minimum.')).toHaveCount(0);
  await expect(page.getByTestId('job-row')).toContainText('6,000–7,000');
  await page.getByTestId('job-row').scrollIntoViewIfNeeded();
  await checkScreen(page, 'job-form-preview');

  await page.route('**/jobs', (route) => route.abort(), { times: 1 });
  await Promise.all([page.waitForEvent('requestfailed'), button(page, 'Save draft').click()]);
  await page.open('/hr/jobs');
  await button(page, 'Finish it').click();
  await expect(input(page, 'Duties')).toHaveValue(job.description);
  await checkScreen(page, 'job-form');
  await button(page, 'Save draft').click();
  await expect(jobRows(page)).toContainText(['Draft']);
  await expect(button(page, 'Finish it')).toHaveCount(0);

  await button(page, 'Send for review').click();
  await expect(jobRows(page)).toContainText(['In review']);
});

test('only a change to reviewed text takes a live job back to review', async ({
  server,
  person,
}) => {
  const employer = await server.verifiedEmployer();
  const job = await server.liveJob(employer);
  const page = await person(employer, `/hr/job/${job.id}`);
  await button(page, 'Edit').click();
  await input(page, 'Headcount').fill('9');
  await button(page, 'Save').click();
  await expect(shown(page, 'Hiring 9')).toBeVisible();
  await expect(shown(page, 'Live', { exact: true })).toBeVisible();

  await button(page, 'Edit').click();
  await input(page, 'Highest pay').fill('7500');
  await expect(shown(page, 'sends the job back to review')).toBeVisible();
  await button(page, 'Send for review').click();
  await expect(shown(page, 'In review')).toBeVisible();
  expect(await employer.get(`/jobs/${job.id}`)).toMatchObject({ payMax: 7500, headcount: 9 });
});

async function postAndLoseAnswer(page) {
  await fillJobForm(page, jobDetails());
  const loseAnswer = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route((url) => url.pathname === '/jobs', loseAnswer, { times: 1 });
  const lost = page.waitForEvent('requestfailed', (request) => request.method() === 'POST');
  await button(page, 'Send for review').click();
  await lost;
}

test('a post whose answer was lost is not doubled by the retry', async ({ server, person }) => {
  const page = await person(await server.verifiedEmployer(), '/hr/job-form');
  await postAndLoseAnswer(page);
  await button(page, 'Send for review').click();
  await expect(jobRows(page)).toContainText(['In review']);
  await expect(jobRows(page)).toHaveCount(1);
});

test('a post whose answer was lost is not doubled after a restart', async ({ server, person }) => {
  const employer = await server.verifiedEmployer();
  const page = await person(employer, '/hr/job-form');
  await postAndLoseAnswer(page);
  await page.open('/hr/jobs');
  await button(page, 'Finish it').click();
  await button(page, 'Send for review').click();
  await expectPath(page, '/hr/jobs');
  await expect(button(page, 'Finish it')).toHaveCount(0);
  expect(await employer.all('/companies/mine/jobs')).toMatchObject([{ status: 'pending' }]);
});

test('a rejected job shows its reason and can be resent', async ({ server, person }) => {
  const employer = await server.verifiedEmployer();
  await rejectedJob(server, employer);
  const page = await person(employer, '/hr/jobs');
  await expect(jobRows(page)).toContainText(['请写明工作时间']);
  await button(page, 'Correct and resend').click();
  await input(page, 'Headcount').fill('2');
  await button(page, 'Send for review').click();
  await expect(jobRows(page)).toContainText(['In review']);
});

test('a job is paused, resumed, closed and duplicated', async ({ server, person }) => {
  const employer = await server.verifiedEmployer();
  const job = await server.liveJob(employer);
  await (await server.seeker()).post(`/jobs/${job.id}/apply`);
  const page = await person(employer, '/hr/jobs');

  await chooseFromMenu(page, 'Pause');
  await expect(jobRows(page)).toContainText(['Paused']);
  await button(page, 'Resume').click();
  await expect(jobRows(page)).toContainText(['Live']);

  await chooseFromMenu(page, 'Close job');
  const question = page.getByRole('alertdialog');
  await expect(question).toContainText('chats become read-only');
  await button(question, 'Close job').click();
  await expect(jobRows(page)).toContainText(['Closed']);

  await button(page, 'Duplicate').click();
  await expect(input(page, 'Job title')).toHaveValue(job.title);
  await button(page, 'Send for review').click();
  await expect(jobRows(page)).toHaveCount(2);
  await expect(jobRows(page).filter({ hasText: 'In review' })).toHaveCount(1);

  await button(page, '1 applicant').click();
  await expectPath(page, '/hr/applicants');
  expect(page.url()).toContain(`jobId=${job.id}`);
});

for (const language of ['en', 'zh']) {
  test(`the employer’s screens are accessible and fit in ${language}`, async ({
    server,
    person,
  }) => {
    const employer = await server.verifiedEmployer();
    await employer.post('/jobs', jobDetails({ title: '夜班理货员', draft: true }));
    await rejectedJob(server, employer, { title: '叉车司机' });
    const job = await server.liveJob(employer);
    await (await server.seeker()).post(`/jobs/${job.id}/apply`);
    const page = await person(employer, '/hr/jobs', { language });
    await expect(jobRows(page)).toHaveCount(3);
    await checkScreen(page, `own-jobs-${language}`);

    for (const [name, path, text] of [
      ['own-job', `/hr/job/${job.id}`, job.title],
      ['job-edit', `/hr/job-form?id=${job.id}`, job.title],
      ['company', '/hr/company', employer.company.name],
      ['company-edit', '/hr/company-form', '18/18'],
    ]) {
      await page.open(path);
      await expect(shown(page, text)).toBeVisible();
      await checkScreen(page, `${name}-${language}`);
    }
  });
}

import { jobDetails, plainPhoto } from '../server/testing/fixtures.js';
import { fillJobForm, input, uploadLicence } from './support/hiringSteps.js';
import { button, checkScreen, expect, expectPath, shown, tab, test } from './support/index.js';

const LONG_NAME =
  '上海青禾国际供应链管理与冷链仓储配送服务（集团）股份有限公司浦东新区第十二分公司';
const TITLES = ['仓库分拣员', '叉车司机', '冷链仓库夜班理货员（包吃包住，可预支工资，就近安排）'];
const APPLICANTS = 20;

test('an HR corrects the licence, posts three jobs and handles twenty applicants', async ({
  server,
  person,
}) => {
  test.slow();
  const employer = await server.pendingEmployer({ name: LONG_NAME });
  const { id, revision } = employer.company;
  const reviewer = await server.reviewer();
  await reviewer.post(`/review/companies/${id}/reject`, { revision, reason: '执照照片模糊' });
  const page = await person(employer, '/hr/company');
  const jobRows = page.getByTestId('own-job').filter({ visible: true });
  const applicantRows = page.getByTestId('applicant-row').filter({ visible: true });

  await button(page, 'Correct and resend').click();
  await uploadLicence(page, plainPhoto(900, 640));
  await checkScreen(page, 'journey-licence');
  await button(page, 'Send for review').click();
  await expect(shown(page, 'Company in review')).toBeVisible();
  await checkScreen(page, 'journey-waiting');
  await server.approve('companies', await employer.get('/companies/mine'));
  await expect(shown(page, 'Company verified')).toBeVisible();

  for (const title of TITLES) {
    await button(page, 'Post a job').first().click();
    await fillJobForm(page, jobDetails({ title }));
    await button(page, 'Send for review').click();
    await expect(jobRows.filter({ hasText: title })).toContainText('In review');
  }
  const jobs = await employer.all('/companies/mine/jobs');
  for (const job of jobs) await server.approve('jobs', job);
  const newest = jobRows.filter({ hasText: TITLES.at(-1) });
  await expect(newest).toContainText('Live');

  await button(newest, 'Edit').click();
  await input(page, 'Highest pay').fill('8000');
  await button(page, 'Send for review').click();
  await expect(newest).toContainText('In review');
  await server.approve('jobs', await employer.get(`/jobs/${jobs[0].id}`));

  for (let number = 1; number <= APPLICANTS; number++) {
    const seeker = await server.seeker({ name: `阿卜杜热合曼·买买提明 ${number}` });
    await seeker.post(`/jobs/${jobs[0].id}/apply`);
  }
  await expect(button(newest, `${APPLICANTS} applicants`)).toBeVisible();
  await checkScreen(page, 'journey-jobs');
  await button(newest, `${APPLICANTS} applicants`).click();
  await page.getByRole('radio', { name: 'New' }).click();
  await expect(applicantRows.first()).toBeVisible();
  await checkScreen(page, 'journey-applicants');

  // Each applicant who was handled leaves the New list, so the next is at the top.
  for (let number = APPLICANTS; number >= 1; number--) {
    await applicantRows.getByText(`阿卜杜热合曼·买买提明 ${number}`, { exact: true }).click();
    await button(page, 'Change status').click();
    await button(page.getByRole('dialog'), /Invite to interview/).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await button(page, 'Back').click();
  }
  await expect(applicantRows).toHaveCount(0);
  const invited = () => employer.all(`/jobs/${jobs[0].id}/applications?status=interview`);
  await expect.poll(invited).toHaveLength(APPLICANTS);

  await tab(page, /^Jobs/).click();
  await expectPath(page, '/hr/jobs');
  await button(newest, /^More actions/).click();
  await button(page.getByRole('dialog'), /Close job/).click();
  await button(page.getByRole('alertdialog'), 'Close job').click();
  await expect(newest).toContainText('Closed');
});

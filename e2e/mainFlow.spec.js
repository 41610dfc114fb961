import { companyDetails, jobDetails, PEOPLES_SQUARE } from '../server/testing/fixtures.js';
import { pointAt } from '../server/testing/points.js';
import { fillCompanyForm, fillJobForm, input, standingAt } from './support/hiringSteps.js';
import { acceptLists, button, expect, shown, signIn, tab, test } from './support/index.js';

const onTop = (page, testId) => page.getByTestId(testId).filter({ visible: true });

async function say(page, text) {
  await input(page, 'Message').fill(text);
  await button(page, 'Send').click();
}

test('a verified company’s job is found, applied to and discussed', async ({ person }) => {
  test.slow();
  const [company, job] = [companyDetails(), jobDetails()];
  async function firstLaunch(phone, position) {
    const page = await person(null, '', position && standingAt(position));
    await acceptLists(page);
    await signIn(page, phone);
    return page;
  }

  const hr = await firstLaunch('137 0000 0011', PEOPLES_SQUARE);
  await test.step('the employer submits a company and a job', async () => {
    await button(hr, /I want to hire/).click();
    await fillCompanyForm(hr, company);
    await button(hr, 'Send for review').click();
    await expect(shown(hr, 'Company in review')).toBeVisible();
    await button(hr, 'Post a job').click();
    await fillJobForm(hr, job);
    await button(hr, 'Send for review').click();
    await expect(onTop(hr, 'own-job')).toContainText('In review');
  });

  const reviewer = await firstLaunch('138 0000 0003');
  await test.step('the reviewer approves both', async () => {
    await onTop(reviewer, 'review-row').filter({ hasText: company.name }).click();
    await expect(reviewer.getByRole('img', { name: 'Business licence' })).toBeVisible();
    await button(reviewer, 'Approve').click();
    await onTop(reviewer, 'review-row').filter({ hasText: job.title }).click();
    await button(reviewer, 'Approve').click();
    await expect(onTop(hr, 'own-job')).toContainText('Live');
  });

  const seeker = await firstLaunch('137 0000 0012', pointAt(PEOPLES_SQUARE, 2));
  await test.step('the seeker registers and finds the job within 3 km', async () => {
    await button(seeker, /I want a job/).click();
    await seeker.getByRole('checkbox', { name: 'Warehouse' }).click();
    await button(seeker, /^City/).click();
    await seeker.getByRole('dialog').getByText('Shanghai', { exact: true }).first().click();
    await button(seeker, 'Save and see my picks').click();
    await tab(seeker, 'Search').click();
    await tab(seeker, 'Nearby').click();
    await expect(seeker.getByRole('radio', { name: '3 km' })).toBeChecked();
    const found = onTop(seeker, 'job-row').filter({ hasText: /Verified.*2(\.0)? km/ });
    await found.getByText(job.title).click();
  });

  await test.step('the seeker sends a résumé and asks a question', async () => {
    await button(seeker, 'Send résumé').click();
    await seeker.getByRole('textbox', { name: 'Name' }).fill('李娜');
    await button(seeker, 'Save').click();
    await button(seeker, 'Send résumé').click();
    await expect(button(seeker, 'Sent')).toBeVisible();
    await button(seeker, /^Chat/).click();
    await say(seeker, 'Is housing provided?');
  });

  await test.step('the employer sees the applicant and the message, and answers', async () => {
    await expect(tab(hr, /Messages.*1/)).toBeVisible();
    await tab(hr, /^Applicants/).click();
    await expect(onTop(hr, 'applicant-row')).toContainText('李娜');
    await tab(hr, /^Messages/).click();
    await onTop(hr, 'conversation-row').filter({ hasText: 'Is housing provided?' }).click();
    await say(hr, 'Yes, four to a room.');
    await expect(onTop(seeker, 'message-text').getByText('Yes, four to a room.')).toBeVisible();
  });
});

import { jobDetails, photoForm, plainPhoto } from '../server/testing/fixtures.js';
import { openSocket } from '../server/testing/socket.js';
import {
  button,
  checkScreen,
  expect,
  expectPath,
  screenshot,
  shown,
  tab,
  test,
} from './support/index.js';

const rows = (page) => page.getByTestId('review-row').filter({ visible: true });
const sheet = (page) => page.getByRole('dialog');
const licence = (page, name = 'Business licence') => page.getByRole('img', { name });
const post = (employer, details) => employer.post('/jobs', jobDetails(details));
const statusOf = async (employer, job) => (await employer.get(`/jobs/${job.id}`)).status;

async function giveReason(page, commonReason, action) {
  await sheet(page).getByRole('checkbox', { name: commonReason }).click();
  await button(sheet(page), action).click();
  await expect(sheet(page)).toBeHidden();
}

async function reportWithChat(server, employer, job) {
  const seeker = await server.seeker();
  const { id: conversationId } = await seeker.post('/conversations', { jobId: job.id });
  await (await openSocket(seeker)).say(conversationId, '请问包住吗？');
  await (await openSocket(employer)).say(conversationId, '包住，先交 300 元押金');
  const note = '还没面试就要我转账';
  return seeker.post('/reports', { jobId: job.id, reason: 'fee_charged', note, conversationId });
}

test('Acceptance check 3: Company approval', async ({ server, person }) => {
  const employer = await server.pendingEmployer();
  const job = await post(employer);
  const page = await person('reviewer', '/review/queue');
  await expect(tab(page, /^Queue, 2/)).toBeVisible();

  await rows(page).click();
  await button(page, 'Approve').click();
  await expect(tab(page, 'Jobs 1')).toHaveAttribute('aria-selected', 'true');
  expect(await statusOf(employer, job)).toBe('pending');

  await rows(page).filter({ hasText: job.title }).click();
  await button(page, 'Approve').click();
  await expect(shown(page, 'No companies are waiting')).toBeVisible();

  const seeker = await person('seeker', '/search');
  await expect(seeker.getByTestId('job-row').filter({ visible: true })).toContainText([
    new RegExp(`${job.title}.*Verified`),
  ]);
});

test('Acceptance check 11: Fee flag', async ({ server, person }) => {
  const employer = await server.verifiedEmployer();
  await post(employer, { title: '理货员' });
  await post(employer, { title: '美容学徒', description: '入职需缴纳培训费 500 元，包教会。' });
  const page = await person('reviewer', '/review/queue');
  await expect(rows(page)).toContainText(['理货员', /美容学徒.*Fee/]);

  await page.getByRole('checkbox', { name: 'Flagged 1' }).click();
  await expect(rows(page)).toHaveCount(1);
  await rows(page).click();
  await expect(page.getByTestId('flagged-words')).toContainText(['培训费']);
  await expect(shown(page, 'The text seems to charge the worker')).toBeVisible();
});

test('a rejection needs a reason, which the employer gets', async ({ server, person }) => {
  const employer = await server.verifiedEmployer();
  const [job, next] = [await post(employer), await post(employer, { title: '理货员' })];
  const page = await person('reviewer', `/review/job/${job.id}`);
  await button(page, 'Reject').click();
  await button(sheet(page), 'Reject').click();
  await expect(page.getByRole('textbox', { name: 'Reason' })).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  await checkScreen(page, 'review-reject');

  await giveReason(page, 'Too vague', 'Reject');
  await expectPath(page, `/review/job/${next.id}`);
  expect(await employer.get(`/jobs/${job.id}`)).toMatchObject({
    status: 'rejected',
    rejectReason: 'Say what the work is and what the hours are.',
  });
});

test('a stale decision reloads the job and says why', async ({ server, person }) => {
  const employer = await server.verifiedEmployer();
  const job = await post(employer);
  const page = await person('reviewer', `/review/job/${job.id}`);
  await expect(button(page, 'Approve')).toBeEnabled();
  await employer.patch(`/jobs/${job.id}`, { title: '夜班分拣员' });

  await button(page, 'Approve').click();
  await expect(shown(page, 'The employer edited this after you opened it')).toBeVisible();
  await expect(page.getByRole('heading', { name: '夜班分拣员' })).toBeVisible();
  expect(await statusOf(employer, job)).toBe('pending');
  await checkScreen(page, 'review-stale');

  await button(page, 'I have checked the new version').click();
  await button(page, 'Approve').click();
  await expectPath(page, '/review/queue');
  expect(await statusOf(employer, job)).toBe('live');
});

test('a job waits for its company, and a refetch approves no unseen edit', async ({
  server,
  person,
}) => {
  const employer = await server.pendingEmployer();
  const job = await post(employer);
  const page = await person('reviewer', `/review/job/${job.id}`);
  await expect(button(page, 'Reject')).toBeEnabled();
  await expect(button(page, 'Approve')).toBeDisabled();

  await button(page, 'Open the company').click();
  await employer.patch(`/jobs/${job.id}`, { payMax: 9000 });
  await expect(licence(page)).toBeVisible();
  await button(page, 'Approve').click();
  await expectPath(page, `/review/job/${job.id}`);
  await expect(shown(page, 'Changed since you opened it')).toBeVisible();
  await expect(button(page, 'Approve')).toBeHidden();
});

test('the slower of two reviewers is told, and goes on', async ({ server, person }) => {
  const employer = await server.verifiedEmployer();
  const [job, next] = [await post(employer), await post(employer)];
  const page = await person('reviewer', `/review/job/${job.id}`);
  await button(page, 'Reject').click();
  await server.approve('jobs', job);

  await giveReason(page, 'Too vague', 'Reject');
  await expect(shown(page, 'This job has already been decided')).toBeVisible();
  await expect(shown(page, 'Live', { exact: true })).toBeVisible();
  await button(page, 'Next item').click();
  await expectPath(page, `/review/job/${next.id}`);
});

test('a tap that lands on the next item as it opens decides nothing', async ({
  server,
  person,
}) => {
  const employer = await server.verifiedEmployer();
  const [job, next] = [await post(employer), await post(employer, { title: '理货员' })];
  const page = await person('reviewer', `/review/job/${job.id}`);
  await expect(button(page, 'Approve')).toBeEnabled();
  // From inside the page, so that the tap comes at the first moment however slow the machine is.
  await page.evaluate(() => {
    const observer = new MutationObserver(() => {
      if (![...document.querySelectorAll('h2')].some((h) => h.textContent === '理货员')) return;
      observer.disconnect();
      document.querySelectorAll('[aria-label=Approve]').forEach((approve) => approve.click());
    });
    observer.observe(document.body, { childList: true, subtree: true });
  });

  await button(page, 'Approve').dblclick();
  await expectPath(page, `/review/job/${next.id}`);
  await expect(button(page, 'Approve')).toBeEnabled();
  expect(page.network.calls.filter((call) => call.endsWith('/approve'))).toEqual([
    `POST /review/jobs/${job.id}/approve`,
  ]);
});

test('a held credit code is released, then its owner approved', async ({ server, person }) => {
  const { company: holder } = await server.verifiedEmployer({ name: '上海抢注商贸有限公司' });
  const { company } = await server.pendingEmployer({ creditCode: holder.creditCode });
  const page = await person('reviewer', `/review/company/${company.id}`);
  await expect(button(page, /抢注商贸.*holds the code/)).toBeVisible();
  await expect(button(page, 'Reject')).toBeEnabled();
  await expect(button(page, 'Approve')).toBeDisabled();
  await checkScreen(page, 'review-duplicate');

  await button(page, 'Release the credit code').click();
  await giveReason(page, 'Not its licence', 'Release');
  await button(page, 'Approve').click();
  await expectPath(page, '/review/queue');
  const companies = await page.account.all('/review/directory');
  expect(companies.map(({ id, status }) => [id, status])).toEqual([
    [company.id, 'verified'],
    [holder.id, 'rejected'],
  ]);
});

test('a changed company shows both licences, which zoom beside its details', async ({
  server,
  person,
}) => {
  const employer = await server.verifiedEmployer();
  const { id, creditCode } = employer.company;
  const photo = await employer.post('/uploads/licence', photoForm(await plainPhoto().toBuffer()));
  await employer.patch(`/companies/${id}`, { ...photo, name: '上海青禾物流有限公司' });
  const page = await person('reviewer', `/review/company/${id}`, { width: 1280 });
  await expect(licence(page, 'Last approved licence')).toBeVisible();
  await expect(shown(page, '上海青禾仓储有限公司')).toBeVisible();

  const before = await licence(page).boundingBox();
  expect((await shown(page, creditCode).boundingBox()).x).toBeGreaterThan(before.x + before.width);
  await button(page, 'Zoom in').first().click();
  await expect.poll(async () => (await licence(page).boundingBox()).width).toBe(before.width * 2);

  const zoomed = await licence(page).boundingBox();
  await page.getByTestId('licence-frame').first().hover();
  await page.mouse.down();
  await page.mouse.move(before.x + 50, before.y + 50, { steps: 10 });
  await page.mouse.up();
  await expect.poll(async () => (await licence(page).boundingBox()).x).toBeLessThan(zoomed.x);
  await screenshot(page, 'review-changed-company');
});

test('a company is found, suspended and reinstated', async ({ server, person }) => {
  await server.verifiedEmployer();
  const employer = await server.verifiedEmployer({ name: '上海远帆酒店有限公司' });
  const job = await server.liveJob(employer);
  const page = await person('reviewer', '/review/companies');
  await page.getByRole('searchbox').fill('远帆');
  await expect(rows(page)).toHaveCount(1);
  await rows(page).click();
  await button(page, 'Suspend company').click();
  await giveReason(page, 'Fake jobs', 'Suspend');
  await expect(shown(page, 'Suspended by a reviewer')).toBeVisible();
  await checkScreen(page, 'review-suspended');

  await button(page, 'Back').click();
  await expect(rows(page)).toContainText(['Suspended']);
  await page.getByRole('radio', { name: 'Verified' }).click();
  await button(page, 'Show all').click();
  await rows(page).filter({ hasText: '远帆' }).click();
  await button(page, 'Reinstate company').click();
  await button(sheet(page), 'Reinstate').click();
  await expect(shown(page, 'Reinstated', { exact: true })).toBeVisible();
  await expect(shown(page, 'Verified', { exact: true })).toBeVisible();
  expect(await statusOf(employer, job)).toBe('removed');
});

test('one report takes its job down and the next is dismissed', async ({ server, person }) => {
  const employer = await server.verifiedEmployer();
  const [job, honest] = [await server.liveJob(employer), await server.liveJob(employer)];
  await reportWithChat(server, employer, job);
  const next = await (await server.seeker()).post('/reports', { jobId: honest.id, reason: 'fake' });
  await employer.patch(`/jobs/${job.id}`, { title: '改过的标题' });
  const page = await person('reviewer', '/review/reports');
  await expect(tab(page, /^Reports, 2/)).toBeVisible();

  await rows(page).first().click();
  await expect(page.getByRole('heading', { name: job.title })).toBeVisible();
  await expect(shown(page, '先交 300 元押金')).toBeVisible();
  await button(page, 'Take down').click();
  await button(page.getByRole('alertdialog'), 'Take down').click();
  await expectPath(page, `/review/report/${next.id}`);
  await expect(shown(page, 'The seeker left no note.')).toBeVisible();
  await button(page, 'Dismiss').click();
  await expect(shown(page, 'No open reports')).toBeVisible();
  expect([await statusOf(employer, job), await statusOf(employer, honest)]).toEqual([
    'removed',
    'live',
  ]);
});

test('a queue of fifty is paged oldest first and worked in order', async ({ server, person }) => {
  const employer = await server.verifiedEmployer();
  const jobs = [];
  for (let number = 1; number <= 50; number++) {
    jobs.push(await post(employer, { title: `分拣员 ${number} 号` }));
  }
  const page = await person('reviewer', '/review/queue');
  await expect(tab(page, 'Jobs 50')).toBeVisible();
  await expect(rows(page).first()).toContainText('分拣员 1 号');
  await rows(page).first().hover();
  const last = rows(page).filter({ hasText: '分拣员 50 号' });
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(last).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });

  await rows(page).filter({ hasText: '分拣员 49 号' }).click();
  await button(page, 'Skip').click();
  await expect(page.getByRole('heading', { name: '分拣员 50 号' })).toBeVisible();
  await button(page, 'Approve').click();
  await expectPath(page, `/review/job/${jobs[0].id}`);
  await button(page, 'Back').click();
  await expect(tab(page, 'Jobs 49')).toBeVisible();
});

for (const language of ['zh', 'en']) {
  test(`every review screen fits a phone and a desk in ${language}`, async ({ server, person }) => {
    test.slow();
    const employer = await server.verifiedEmployer();
    const job = await server.liveJob(employer);
    const report = await reportWithChat(server, employer, job);
    const description = '按订单分拣货物，限男性。入职交押金 300 元，加微信 abc12345 详谈。';
    await employer.patch(`/jobs/${job.id}`, { description });
    const agency = await server.pendingEmployer({
      name: '上海众诚劳务派遣服务有限公司浦东第二分公司',
    });
    await post(agency, { title: '小区保安', payMax: 20000 });
    const page = await person('reviewer', '/review/queue', { language });

    const map = page.getByTestId('place-map');
    const screens = [
      ['queue', rows(page)],
      ['reports', rows(page)],
      ['companies', rows(page)],
      [`company/${agency.company.id}`, map],
      [`job/${job.id}`, map],
      [`report/${report.id}`, map],
    ];
    for (const [path, content] of screens) {
      const name = `review-${path.split('/')[0]}-${language}`;
      await page.setViewportSize({ width: 390, height: 844 });
      await page.open(`/review/${path}`);
      await expect(content.first()).toBeVisible();
      if (content === map)
        await expect(button(page, /^(Reject|Dismiss|驳回|忽略举报)$/)).toBeEnabled();
      await checkScreen(page, name);
      await page.setViewportSize({ width: 1280, height: 800 });
      await screenshot(page, `${name}-1280`);
    }
  });
}

test('a backlog past 99 shows whole on the tab', async ({ server, person }) => {
  const employer = await server.verifiedEmployer();
  for (let posted = 0; posted < 100; posted++) await employer.post('/jobs', jobDetails());
  const badge = shown(await person('reviewer', '/review/queue'), '99+', { exact: true });
  await expect(badge).toBeVisible();
  // Less than a pixel too little already brings an ellipsis, and `scrollWidth` is rounded.
  const missingWidth = (text) => {
    const { width } = text.getBoundingClientRect();
    Object.assign(text.style, { width: 'max-content', maxWidth: 'none' });
    return text.getBoundingClientRect().width - width;
  };
  await screenshot(badge.page(), 'review-backlog');
  expect(await badge.evaluate(missingWidth)).toBeCloseTo(0);
});

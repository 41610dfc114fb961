import {
  acceptLists,
  button,
  expect,
  expectPath,
  shown,
  signIn,
  tab,
  test,
} from './support/index.js';

test('a link to a job opens that job after sign-in, with Home behind it', async ({
  server,
  person,
}) => {
  const job = await server.liveJob(await server.verifiedEmployer());
  const seeker = await server.seeker(null);
  const page = await person(null, `/job/${job.id}`);
  await acceptLists(page);
  await signIn(page, seeker.phone);
  await expectPath(page, `/job/${job.id}`);

  await page.goBack();
  await expectPath(page, '/home');
});

test('a new user keeps the link through the choice of role', async ({ server, person }) => {
  const job = await server.liveJob(await server.verifiedEmployer());
  const page = await person(null, `/job/${job.id}`);
  await acceptLists(page);
  await signIn(page, '13912345678');
  await button(page, /I want a job/).click();
  await expectPath(page, `/job/${job.id}`);
});

test('a link to a tab keeps its query through sign-in and a reload', async ({ server, person }) => {
  const employer = await server.verifiedEmployer();
  const job = await server.liveJob(employer);
  const page = await person(null, `/hr/applicants?jobId=${job.id}`);
  await acceptLists(page);
  await signIn(page, employer.phone);

  const linked = `${page.network.url}/app/hr/applicants?jobId=${job.id}`;
  await expect(page).toHaveURL(linked);
  await page.reload();
  await expect(tab(page, /^Applicants$/)).toHaveAttribute('aria-selected', 'true');
  await expect(page).toHaveURL(linked);
});

for (const [role, home, foreignPaths] of [
  ['seeker', '/home', ['/hr/jobs', '/review/queue', '/sign-in', '/restore', '/no/such/page']],
  ['employer', '/hr/jobs', ['/search', '/review/job/1', '/role']],
  ['reviewer', '/review/queue', ['/job/1', '/hr/talent', '/chat/1']],
]) {
  test(`a route that is not the ${role}’s leads to ${home}`, async ({ person }) => {
    const page = await person(role);
    await expectPath(page, home);
    for (const path of foreignPaths) {
      await page.open(path);
      await expectPath(page, home);
    }
  });
}

test('a link to a chat or to Applications opens it after sign-in and after a reload', async ({
  server,
  person,
}) => {
  const job = await server.liveJob(await server.verifiedEmployer());
  const seeker = await server.seeker();
  const conversation = await seeker.post('/conversations', { jobId: job.id });

  for (const path of [`/chat/${conversation.id}`, '/sent']) {
    const page = await person(null, path);
    await acceptLists(page);
    await signIn(page, seeker.phone);
    await expectPath(page, path);
    await page.reload();
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await expectPath(page, path);
  }
});

test('a link to something that does not exist says so, and offers no retry', async ({ person }) => {
  const page = await person('seeker', '/my-data/phone');
  await expect(shown(page, 'This does not exist, or is not yours to see.')).toBeVisible();
  await expect(button(page, 'Retry')).toHaveCount(0);
  await button(page, 'Back').click();
  await expectPath(page, '/privacy');
});

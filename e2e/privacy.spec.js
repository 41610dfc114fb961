import { readFile } from 'node:fs/promises';
import { extraRow, publishVersion } from '../server/privacy/testing/publishing.js';
import { newPhone } from '../server/testing/fixtures.js';
import { button, checkScreen, expect, expectPath, shown, signIn, test } from './support/index.js';

test.use({ serverEnv: { OPERATOR_NAME: '青禾就业服务中心', OPERATOR_CONTACT: '021-5555 0100' } });

const AGREE = 'Agree and continue';
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const confirmButton = (page, name) => page.getByRole('alertdialog').getByRole('button', { name });

async function exportData(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, /^Export my data/).click(),
  ]);
  return JSON.parse(await readFile(await download.path(), 'utf8'));
}

/** Runs in the page: notes each use of a browser feature that would ask for a permission. */
function watchPermissions() {
  window.asked = [];
  navigator.geolocation.getCurrentPosition = () => window.asked.push('position');
  navigator.geolocation.watchPosition = () => window.asked.push('position');
  Notification.requestPermission = () => window.asked.push('notifications');
}

test('Acceptance check 12: Privacy lists', async ({ server, person }) => {
  const lists = await server.guest.get('/privacy');
  const page = await person('seeker', '/settings');
  await button(page, /^Privacy/).click();

  await expect(heading(page, 'Personal information we collect')).toBeVisible();
  await expect(heading(page, 'Information shared with third parties')).toBeVisible();
  await expect(shown(page, `${lists.version} · `)).toBeVisible();
  await expect(shown(page, '青禾就业服务中心')).toBeVisible();
  await expect(shown(page, 'You accepted', { exact: true })).toBeVisible();
  const text = await page.locator('body').innerText();
  const expected = [
    ...lists.collected.flatMap((row) => [row.item, row.purpose, row.trigger, row.retention]),
    ...lists.shared.flatMap((row) => [row.recipient, row.data, row.purpose, row.how, row.when]),
  ];
  expect(expected.filter((sentence) => !text.includes(sentence))).toEqual([]);
  await checkScreen(page, 'privacy');

  await button(page, /Recipients/).click();
  await expect(heading(page, 'Information shared with third parties')).toBeInViewport();

  page.network.cut();
  await page.reload();
  await expect(shown(page, lists.shared[0].recipient)).toBeVisible();
});

test('the first launch asks only for the lists, and may be declined', async ({
  server,
  person,
}) => {
  const page = await person(null);
  await page.addInitScript(watchPermissions);
  await page.reload();
  await expect(button(page, AGREE)).toBeEnabled();
  await checkScreen(page, 'consent');
  await button(page, '简体中文').click();
  await expect(shown(page, '手机号和身份')).toBeVisible();
  await checkScreen(page, 'consent-zh');
  await button(page, 'English').click();

  await button(page, 'Decline').click();
  await expect(shown(page, 'Nothing has been collected')).toBeVisible();
  await checkScreen(page, 'declined');
  await button(page, 'Read the lists again').click();
  expect([...new Set(page.network.calls)]).toEqual(['GET /privacy']);
  expect(await page.evaluate(() => window.asked)).toEqual([]);

  await button(page, AGREE).click();
  const phone = newPhone();
  await signIn(page, phone);
  await expect(shown(page, 'What brings you here?')).toBeVisible();
  const account = await server.signIn(phone, { accept: false });
  expect(account.user.privacyAcceptedVersion).toBe('1.0');
});

test('a first launch with no network offers Retry and nothing to accept', async ({ person }) => {
  const page = await person(null);
  await expect(button(page, AGREE)).toBeEnabled();
  await page.evaluate(() => localStorage.clear());
  page.network.cut();
  await page.reload();
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(button(page, AGREE)).toBeDisabled();
  page.network.restore();
  await button(page, 'Retry').click();
  await expect(button(page, AGREE)).toBeEnabled();
  expect([...new Set(page.network.calls)]).toEqual(['GET /privacy']);
});

test('a version published between accepting and signing in is shown first', async ({
  server,
  person,
}) => {
  const page = await person(null);
  await button(page, AGREE).click();
  await publishVersion(server, '2.0', (lists) => lists.collected.push(extraRow('poll', 'Polls')));
  const phone = newPhone();
  await signIn(page, phone);

  await expect(page.getByTestId('list-changes')).toContainText('Polls');
  const account = await server.signIn(phone, { accept: false });
  expect(account.user.privacyAcceptedVersion).toBeNull();
  await button(page, AGREE).click();
  await expect(shown(page, 'What brings you here?')).toBeVisible();
  expect((await account.get('/me')).privacyAcceptedVersion).toBe('2.0');
});

test('someone who declines a new version can export, sign out and delete', async ({
  server,
  person,
}) => {
  const [leaving, deleting] = [await server.seeker({ name: '林小雨' }), await server.seeker()];
  await publishVersion(server, '2.0');

  const page = await person(leaving, '/home');
  await button(page, 'Decline').click();
  await checkScreen(page, 'declined-account');
  expect((await exportData(page)).data.resume[0].name).toBe('林小雨');
  await button(page, 'Sign out').click();
  await confirmButton(page, 'Sign out').click();
  await expect.poll(() => leaving.refusal('GET', '/me')).toBe('401 not_signed_in');

  const other = await person(deleting, '/home');
  await button(other, 'Decline').click();
  await button(other, 'Delete account').click();
  await button(other, 'Delete my account').click();
  await confirmButton(other, 'Delete').click();
  await expect(button(other, AGREE)).toBeVisible();
  const { user } = await server.signIn(deleting.phone, { accept: false });
  expect(user).toMatchObject({ deleted: true, privacyAcceptedVersion: '1.0' });
});

test('My data shows what is held and who got it, and the choices change it', async ({
  server,
  person,
}) => {
  const job = await server.liveJob(await server.verifiedEmployer());
  const experience = [{ title: '分拣员', company: '城东仓', years: 2 }];
  const seeker = await server.seeker({ homeLat: 31.2011, homeLng: 121.4322, experience });
  await seeker.post(`/jobs/${job.id}/apply`);
  const page = await person(seeker, '/privacy');

  await expect(shown(page, '上海青禾仓储有限公司')).toBeVisible();
  await expect(shown(page, 'Your résumé, when you applied')).toBeVisible();
  const findMe = page.getByRole('switch', { name: 'Let employers find me' });
  const personalised = page.getByRole('switch', { name: 'Personalised picks' });
  await expect(findMe).not.toBeChecked();
  await findMe.click();
  await expect(findMe).toBeChecked();
  await personalised.click();
  await expect(personalised).not.toBeChecked();

  await button(page, /^Applications, with/).click();
  await expect(shown(page, 'Experience: 分拣员 · 城东仓 · 2 years')).toBeVisible();
  await checkScreen(page, 'my-data-applications');
  await button(page, 'Back').click();

  await button(page, /^Home location and metro station/).click();
  await expect(shown(page, '31.2011')).toBeVisible();
  await checkScreen(page, 'my-data-home');
  await button(page, 'Clear home and station').click();
  await confirmButton(page, 'Clear').click();
  await expect(shown(page, 'Not collected')).toBeVisible();
  expect(await seeker.get('/resume')).toMatchObject({
    homeLat: null,
    visibleToEmployers: true,
    personalisedPicks: false,
  });

  await page.open('/my-data/disclosures');
  await expect(shown(page, '上海青禾仓储有限公司')).toBeVisible();
  await checkScreen(page, 'disclosures');
});

test('a deleted account is restored by signing in again', async ({ person }) => {
  const page = await person('employer', '/settings');
  await button(page, 'Delete account').click();
  await expect(shown(page, 'After 15 days', { exact: true })).toBeVisible();
  await checkScreen(page, 'delete-account');
  await button(page, 'Delete my account').click();
  await confirmButton(page, 'Delete').click();
  await expectPath(page, '/welcome');

  await signIn(page, page.account.phone);
  await expectPath(page, '/restore');
  await checkScreen(page, 'restore');
  expect((await exportData(page)).data.company[0].name).toBe('上海青禾仓储有限公司');
  await button(page, 'Restore my account').click();
  await expectPath(page, '/hr/jobs');
});

test('a new version in the middle of a chat marks its changes and loses nothing', async ({
  server,
  person,
}) => {
  await publishVersion(server, '2.0', (lists) => lists.collected.push(extraRow('poll', 'Polls')));
  const employer = await server.verifiedEmployer();
  const job = await server.liveJob(employer);
  const seeker = await server.seeker();
  const chat = await seeker.post('/conversations', { jobId: job.id });
  const page = await person(seeker, `/chat/${chat.id}`);
  const composer = page.getByRole('textbox');
  const storedTexts = async () =>
    (await server.db.selectFrom('messages').select('text').orderBy('seq').execute()).map(
      ({ text }) => text,
    );
  async function say(text) {
    await composer.fill(text);
    await button(page, 'Send').click();
  }

  await say('Is housing provided?');
  await expect.poll(storedTexts).toHaveLength(1);
  page.network.cut();
  await say('And meals?');
  await composer.fill('When can I st');
  await publishVersion(server, '3.0', (lists) => {
    lists.collected = [...lists.collected.slice(0, -1), extraRow('rating', 'Ratings you give')];
    lists.shared[0].purpose = 'To consider you for any of its jobs';
  });
  page.network.restore();

  const changes = page.getByTestId('list-changes');
  await expect(changes).toContainText('Ratings you giveAdded', { timeout: 20_000 });
  await expect(changes).toContainText('PollsRemoved');
  await expect(changes).toContainText('Employers that you apply toChanged');
  await expect(changes).toContainText('To consider you for any of its jobs');
  await checkScreen(page, 'new-version');
  expect(await storedTexts()).toHaveLength(1);
  await button(page, AGREE).click();

  await expectPath(page, `/chat/${chat.id}`);
  await expect(composer).toHaveValue('When can I st');
  await expect.poll(storedTexts).toEqual(['Is housing provided?', 'And meals?']);

  // With the line open, the socket's closing is what brings the lists up.
  await publishVersion(server, '4.0');
  await button(page, AGREE).click();
  await expect(composer).toHaveValue('When can I st');

  await page.open('/privacy');
  await button(page, /^Version 2\.0/).click();
  await expect(shown(page, 'This is an earlier version')).toBeVisible();
  await expect(shown(page, 'Polls')).toBeVisible();
});

import { MINUTE } from '../server/clock.js';
import { fillThread, ongoingChat } from '../server/testing/chat.js';
import { button, checkScreen, expect, expectPath, shown, tab, test } from './support/index.js';

const composer = (page) => page.getByRole('textbox', { name: 'Message' });
const bubbles = (page) => page.getByTestId('message-text');
const rows = (page) => page.getByTestId('conversation-row');
const marks = (page, mark) => page.getByTestId('message').getByText(mark, { exact: true });

/** The list recycles its rows, so their order in the page says nothing. */
const textsFromTop = (page) =>
  bubbles(page).evaluateAll((elements) =>
    elements
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((element) => element.textContent),
  );

async function write(page, text) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

test('Acceptance check 10: Chat', async ({ server, person }) => {
  const employer = await server.verifiedEmployer();
  const job = await server.liveJob(employer);
  const hr = await person(employer, '/hr/messages');
  await expect(shown(hr, 'No messages yet')).toBeVisible();
  await checkScreen(hr, 'messages-empty');

  const seeker = await person('seeker', `/job/${job.id}`);
  await button(seeker, /^Chat/).click();
  await expect(shown(seeker, 'Start the chat')).toBeVisible();
  await checkScreen(seeker, 'chat-empty');
  await write(seeker, 'Is housing provided?');
  await expect(hr.getByRole('alert')).toHaveText('New message: Is housing provided?');
  await expect(marks(seeker, 'Sent')).toBeVisible();

  await expect(tab(hr, /Messages.*1/)).toBeVisible();
  await expect(rows(hr)).toContainText(['王小明']);
  await expect(rows(hr)).toContainText(['Is housing provided?']);
  await checkScreen(hr, 'messages');
  expect(hr.network.calls.filter((call) => /^GET \/conversations\/(?!unread)/.test(call))).toEqual(
    [],
  );

  await rows(hr).click();
  await expect(marks(seeker, 'Read')).toBeVisible();
  await button(hr, 'We are still hiring.').click();
  await write(hr, 'Yes, four to a room.');
  await expect
    .poll(() => textsFromTop(seeker))
    .toEqual(['Is housing provided?', 'We are still hiring.', 'Yes, four to a room.']);
  await checkScreen(hr, 'chat-employer');
  await button(hr, 'Back').click();
  await expect(tab(hr, 'Messages')).toHaveAccessibleName('Messages');
});

test('messages written on a cut line survive a reload and arrive once', async ({
  server,
  person,
}) => {
  const { seeker, employer, id, path, employerSocket } = await ongoingChat(server);
  const page = await person(seeker, `/chat/${id}`);
  const hr = await person(employer, `/chat/${id}`);
  await expect(marks(page, 'Read')).toBeVisible();

  page.network.cut();
  for (const text of ['One', 'Two', 'Three']) await write(page, text);
  await composer(page).fill('Half a thought');
  await expect(marks(page, 'Pending')).toHaveCount(3);
  for (const text of ['Meanwhile', 'And again']) await employerSocket.say(id, text);

  await page.reload();
  await expect(marks(page, 'Pending')).toHaveCount(3);
  await expect(composer(page)).toHaveValue('Half a thought');
  await checkScreen(page, 'chat-offline');
  page.network.restore();

  const all = ['你好', 'Meanwhile', 'And again', 'One', 'Two', 'Three'];
  for (const side of [page, hr]) await expect.poll(() => textsFromTop(side)).toEqual(all);
  await expect(marks(page, 'Pending')).toHaveCount(0);
  expect((await employer.all(`${path}/messages`)).map(({ text }) => text)).toEqual(all);
});

test('a reconnection renews the token and learns what it missed', async ({ server, person }) => {
  const { seeker, employer, job, id, employerSocket } = await ongoingChat(server);
  const page = await person(seeker, `/chat/${id}`);
  await expect(marks(page, 'Sent')).toBeVisible();
  page.network.cut();
  await write(page, 'Too late');
  employerSocket.send({ type: 'message.read', conversationId: id, seq: 1 });
  await employerSocket.say(id, 'The job is filled.');
  await employer.post(`/jobs/${job.id}/close`);
  server.clock.advance(20 * MINUTE);
  page.network.restore();

  await expect(shown(page, 'The job has been closed.')).toBeVisible({ timeout: 20_000 });
  await expect(shown(page, 'The job is filled.')).toBeVisible();
  await expect(marks(page, 'Read')).toBeVisible();
  await expect(marks(page, 'Not sent')).toBeVisible();
  await expect(composer(page)).toHaveCount(0);
  await checkScreen(page, 'chat-read-only');
  await button(page, 'Delete').click();
  await expect(bubbles(page)).toHaveCount(2);
});

test('a 5,000-message thread opens with one page, and scrolls into older ones', async ({
  server,
  person,
}) => {
  const { seeker, employer, id, employerSocket } = await ongoingChat(server);
  await fillThread(server, id, employer.id, 4999);
  const page = await person(seeker, '/messages');
  await expect(rows(page)).toContainText(['Message 5000']);
  await rows(page).click();
  const bubble = (text) => bubbles(page).getByText(text, { exact: true });
  await expect(bubble('Message 5000')).toBeInViewport();
  await employerSocket.say(id, 'Newest');
  await expect(bubble('Newest')).toBeInViewport();
  expect(page.network.calls.filter((call) => call.endsWith('/messages'))).toHaveLength(1);

  await bubble('Newest').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -400);
    await expect(bubble('Message 4950')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  expect(page.network.calls.filter((call) => call.endsWith('/messages'))).toHaveLength(2);
  await employerSocket.say(id, 'While reading back');
  await expect(button(page, 'Go to the latest message')).toBeVisible();
  await write(page, 'Back to the end');
  await expect(bubble('Back to the end')).toBeInViewport();
});

test('the composer keeps pinyin, markup and over-long text as typed', async ({
  server,
  person,
}) => {
  const { seeker, id, employerSocket } = await ongoingChat(server);
  const page = await person(seeker, `/chat/${id}`);
  await composer(page).fill('nihao');
  await composer(page).dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  await composer(page).dispatchEvent('keydown', { key: 'Enter', keyCode: 229 });
  await expect(composer(page)).toHaveValue('nihao');

  await composer(page).fill('字'.repeat(2001));
  await composer(page).press('Enter');
  await expect(page.getByRole('alert')).toContainText('2001/2000');
  await checkScreen(page, 'chat-too-long');

  const markup = '<img src=x onerror=alert(1)> <b>%{text}</b>';
  await composer(page).fill(markup);
  await composer(page).press('Enter');
  expect((await employerSocket.next('message.new')).message.text).toBe(markup);
  await expect.poll(() => textsFromTop(page)).toEqual(['你好', markup]);
  await expect(composer(page)).toBeFocused();
});

test('a seeker shares a number, is warned of a fee, reports and blocks', async ({
  server,
  person,
}) => {
  const { seeker, employer, job, id, employerSocket } = await ongoingChat(server);
  const application = await seeker.post(`/jobs/${job.id}/apply`);
  const page = await person(seeker, `/chat/${id}`, { language: 'zh' });
  const hr = await person(employer, `/chat/${id}`, { language: 'zh' });
  await button(page, '发送手机号').click();
  await button(page, '确认发送').click();
  await expect(shown(hr, seeker.phone)).toBeVisible();

  await employerSocket.say(id, '明天来上班，入职前先交 500 元押金。');
  await expect(shown(page, '这条消息可能在向你收费')).toBeVisible();
  await expect(shown(hr, '这条消息可能在向你收费')).toHaveCount(0);
  await checkScreen(page, 'chat-fee');
  await checkScreen(hr, 'chat-phone');
  await button(page, '举报').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /提交|举报/ })
    .click();
  const reviewer = await server.reviewer();
  await expect
    .poll(async () => (await reviewer.get('/review/reports')).items)
    .toMatchObject([
      { reason: 'fee_charged', messages: [{}, {}, { text: expect.stringContaining('押金') }] },
    ]);

  await button(page, '聊天选项').click();
  await expect(button(page, '屏蔽')).toBeInViewport({ ratio: 1 });
  await checkScreen(page, 'chat-options');
  await button(page, '屏蔽').click();
  await page.getByRole('alertdialog').getByRole('button', { name: '屏蔽' }).click();
  await expect(shown(hr, '对方屏蔽了这个对话。')).toBeVisible();
  await button(page, '解除屏蔽').click();
  await expect(hr.getByRole('textbox')).toBeVisible();

  await page.getByRole('link', { name: '已投递' }).click();
  await expectPath(page, `/sent-resume/${application.id}`);
});

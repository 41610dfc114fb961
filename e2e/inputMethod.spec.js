import { ongoingChat } from '../server/testing/chat.js';
import { expect, test } from './support/index.js';

/** Types through Chromium's own input method interface, as a pinyin keyboard does. */
async function pinyinKeyboard(page) {
  const browser = await page.context().newCDPSession(page);
  return {
    async spell(pinyin) {
      for (let end = 1; end <= pinyin.length; end += 1) {
        const text = pinyin.slice(0, end);
        await browser.send('Input.imeSetComposition', {
          text,
          selectionStart: end,
          selectionEnd: end,
        });
      }
    },
    pressEnter: () =>
      browser.send('Input.dispatchKeyEvent', {
        type: 'rawKeyDown',
        key: 'Enter',
        windowsVirtualKeyCode: 229,
      }),
    choose: (text) => browser.send('Input.insertText', { text }),
  };
}

test('search waits for the characters, and never looks for their pinyin', async ({
  server,
  person,
}) => {
  const employer = await server.verifiedEmployer();
  for (const title of ['夜班保安', '叉车工']) await server.liveJob(employer, { title });
  const page = await person('seeker', '/search', { language: 'zh' });
  const rows = page.getByTestId('job-row');
  await expect(rows).toHaveCount(2);
  const keywords = [];
  page.on('request', (request) => keywords.push(new URL(request.url()).searchParams.get('q')));

  await page.clock.install();
  const keyboard = await pinyinKeyboard(page);
  await page.getByRole('searchbox').focus();
  await keyboard.spell("bao'an");
  await keyboard.pressEnter();
  await page.clock.runFor(1000);
  await expect(page.getByRole('searchbox')).toHaveValue("bao'an");

  await keyboard.choose('保安');
  await expect(rows).toHaveText([/夜班保安/]);
  await expect(page.getByRole('searchbox')).toHaveValue('保安');
  expect(keywords.filter(Boolean)).toEqual(['保安']);
});

test('the composer keeps pinyin through Enter and an arriving message', async ({
  server,
  person,
}) => {
  const { seeker, id, employerSocket } = await ongoingChat(server);
  const page = await person(seeker, `/chat/${id}`, { language: 'zh' });
  const composer = page.getByRole('textbox', { name: '消息' });
  const bubbles = page.getByTestId('message-text');
  await expect(bubbles).toHaveCount(1);

  const keyboard = await pinyinKeyboard(page);
  await composer.focus();
  await keyboard.spell('qingwen');
  await keyboard.pressEnter();
  await keyboard.choose('请问');
  await keyboard.spell('baozhuma');
  await employerSocket.say(id, '你好，还在招人');
  await expect(bubbles).toHaveCount(2);
  await keyboard.choose('包住吗');
  await expect(composer).toHaveValue('请问包住吗');

  await composer.press('Enter');
  await expect(bubbles.filter({ hasText: '请问包住吗' })).toBeVisible();
  await expect(composer).toHaveValue('');
});

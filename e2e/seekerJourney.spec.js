import { newPhone } from '../server/testing/fixtures.js';
import { pointAt } from '../server/testing/points.js';
import { button, checkScreen, expect, expectPath, shown, tab, test } from './support/index.js';

test.use({ serverEnv: { DEMO_JOBS: 2000 } });

const COMPANY = '上海市闵行区莘庄青禾冷链仓储物流供应链管理服务有限公司';
const [LONG_TITLE, PACKER, DRIVER] = [
  '冷链仓库夜班分拣打包员（长期稳定，地铁口，可预支）',
  '莘庄电商仓打包员',
  '莘庄电商仓叉车工',
];

/** Three jobs that suit, at the door of a station on Line 1, and one there without housing. */
async function postJobs(server) {
  const employer = await server.verifiedEmployer({ name: COMPANY });
  const [station] = await employer.all('/stations?city=上海&q=莘庄');
  const post = (title, km, tags) =>
    server.liveJob(employer, { title, tags, category: 'warehouse', ...pointAt(station, km) });
  await post('莘庄电商仓理货员', 0, ['meals']);
  for (const [at, title] of [LONG_TITLE, PACKER, DRIVER].entries()) {
    await post(title, at / 200, ['housing', 'meals']);
  }
  return employer;
}

for (const [language, width, height] of [
  ['zh', 320, 640],
  ['en', 390, 844],
]) {
  test(`a seeker finds warehouse work with housing along a line (${language})`, async ({
    server,
    person,
  }) => {
    test.slow();
    const employer = await postJobs(server);
    const phone = newPhone();
    const page = await person(null, '', { language, width, height });

    const say = (en, zh) => ({ en, zh })[language];
    const tap = (en, zh) => button(page, say(en, zh)).click();
    const box = (en, zh) => page.getByRole('textbox', { name: say(en, zh) });
    const see = (en, zh) => expect(shown(page, say(en, zh)).first()).toBeVisible();
    const confirm = (en, zh) => button(page.getByRole('alertdialog'), say(en, zh)).click();
    const check = (name) => checkScreen(page, `journey-${language}-${name}`);
    const sheet = page.getByRole('dialog');
    const row = (kind, text) => page.getByTestId(kind).filter({ visible: true, hasText: text });
    const send = (place) => button(place, say('Send résumé', '投递简历')).click();

    async function signIn() {
      await tap('Continue with phone number', '手机号登录 / 注册');
      await box('Phone number', '手机号').fill(phone);
      await tap('Get code', '获取验证码');
      const hint = await shown(page, say(/The code is/, /验证码是/)).innerText();
      await box('Code', '验证码').fill(hint.match(/\d{6}/)[0]);
    }

    await test.step('signs up', async () => {
      await tap('Agree and continue', '同意并继续');
      await signIn();
      await tap(/^I want a job/, /^我要找工作/);
      await page.getByRole('checkbox', { name: say('Warehouse', '仓储') }).click();
      await tap(/^City/, /^工作城市/);
      await button(sheet, say('Shanghai', '上海')).click();
      await page.getByRole('switch', { name: say('I need housing', '需要包住') }).click();
      await check('register');
      await tap('Save and see my picks', '保存并查看推荐');
      await see(/picks for you/, /为你推荐 \d+ 个职位/);
      await check('home');
    });

    await test.step('refuses location and searches along Line 1', async () => {
      await tab(page, say('Search', '找工作')).click();
      await tab(page, say('Nearby', '附近')).click();
      await tap('Not now', '暂不');
      await see('Location is not allowed', '没有定位权限');
      await check('refused');

      await tab(page, say('Metro', '地铁')).click();
      await expect(button(sheet, say(/Xinzhuang/, /莘庄/))).toBeVisible();
      await check('stations');
      await tap('All of Line 1', '1号线全线');
      await expect(sheet).toHaveCount(0);
      await expect(row('job-row', '莘庄电商仓理货员')).toBeVisible();
      await tap('Filters', '筛选');
      await sheet.getByRole('checkbox', { name: say('Housing', '包住'), exact: true }).click();
      await sheet.getByRole('radio', { name: say('Warehouse', '仓储') }).click();
      await check('filters');
      await tap('Show jobs', '查看职位');
      await expect(sheet).toHaveCount(0);
      await expect(row('job-row', LONG_TITLE)).toBeVisible();
      await expect(row('job-row', '莘庄电商仓理货员')).toHaveCount(0);
      await see('Filters · 2', '筛选 · 2');
      await check('results');

      await tap('Map', '地图');
      await see(/GeoNames[^]*OpenStreetMap/, /GeoNames[^]*OpenStreetMap/);
      await check('map');
      await tap('List', '列表');
    });

    await test.step('gives a name once and applies to three', async () => {
      await send(row('job-row', PACKER));
      await box('Name', '姓名').fill('欧阳明月');
      await see('That is all it needs', '必填项已填好');
      await check('resume');
      await tap('Save', '保存');
      await expectPath(page, '/search');
      for (const title of [PACKER, DRIVER]) {
        await send(row('job-row', title));
        await expect(row('job-row', title)).toContainText(say('Sent', '已投递'));
      }
      await shown(page, LONG_TITLE).click();
      await see('Where you would work', '工作地点');
      await send(page);
      await see('View my application', '查看我的投递');
      await check('job');
    });

    await test.step('chats from the job', async () => {
      await tap('Chat with HR', '和 HR 聊聊');
      await see('Start the chat', '开始聊聊吧');
      await check('chat-empty');
      const hr = await person(employer, '/hr/messages', { language });
      await tap('Is housing provided?', '请问包住吗？');
      await hr.getByTestId('conversation-row').click();
      await hr.getByRole('textbox').fill('包住，四人间，走路五分钟到仓库。');
      await button(hr, say('Send', '发送')).click();
      await see('四人间', '四人间');
      await check('chat');
      await tap('Back', '返回');
    });

    await test.step('withdraws one', async () => {
      await tap('View my application', '查看我的投递');
      await tap('Withdraw', '撤回投递');
      await confirm('Withdraw', '撤回投递');
      await see('can no longer read this résumé', '企业已看不到这份简历');
      await check('withdrawn');
      await tap('Back', '返回');
      await expect(page).toHaveURL(/\/job\//);
      await see('can no longer read this résumé', '企业已看不到这份简历');
      await check('job-withdrawn');
      await tap('Back', '返回');
      await tab(page, say('Applications', '投递')).click();
      await expect(row('application-row', LONG_TITLE)).toContainText(say('Withdrawn', '已撤回'));
      await expect(row('application-row', say(/Sent(?! on)/, /已投递/))).toHaveCount(2);
      await check('applications');
      await tab(page, say('Messages', '消息')).click();
      await expect(row('conversation-row', '四人间')).toBeVisible();
      await check('messages');
    });

    await test.step('deletes the account and restores it', async () => {
      await tab(page, say('Me', '我的')).last().click();
      await see('欧阳明月', '欧阳明月');
      await check('me');
      await tap(/^Settings/, /^设置/);
      await tap('Delete account', '注销账号');
      await tap('Delete my account', '注销我的账号');
      await confirm('Delete', '注销');
      await signIn();
      await see('This account is deleted', '这个账号已注销');
      await check('restore');
      await tap('Restore my account', '恢复我的账号');
      await expectPath(page, '/home');
      await tab(page, say('Applications', '投递')).click();
      await expect(row('application-row', say('Withdrawn', '已撤回'))).toHaveCount(3);
    });
  });
}

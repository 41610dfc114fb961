import { MINUTE } from '../server/clock.js';
import {
  acceptLists,
  askForCode,
  button,
  checkScreen,
  enterCode,
  expect,
  expectPath,
  shown,
  signIn,
  tab,
  test,
} from './support/index.js';

const countOf = (page, call) => page.network.calls.filter((made) => made === call).length;

async function atWelcome(person) {
  const page = await person(null);
  await acceptLists(page);
  return page;
}

test('a new number signs in, chooses a role and can change it before onboarding', async ({
  person,
}) => {
  const page = await atWelcome(person);
  await expect(shown(page, 'Demo', { exact: true })).toBeVisible();
  await checkScreen(page, 'welcome');

  await askForCode(page, '+86 １３９-1234-5678');
  await expect(shown(page, '139 1234 5678')).toBeVisible();
  await enterCode(page, '123456');
  await expect(page.getByRole('alert')).toHaveText(
    'That code is not right. Check it and try again.',
  );
  await checkScreen(page, 'code');

  await enterCode(page, '[City Jobs] Your code is 000000, for 5 minutes');
  await expectPath(page, '/role');
  await checkScreen(page, 'role');
  await button(page, /I want a job/).click();
  await expectPath(page, '/register');

  await button(page, 'Back').click();
  await expectPath(page, '/home');
  await tab(page, /^Me$/).click();
  await button(page, 'Change role').click();
  await button(page, /I want to hire/).click();
  await expectPath(page, '/hr/company-form');
});

test('a wrong number is explained at its field, stays as typed and is not sent', async ({
  person,
}) => {
  const page = await atWelcome(person);
  await askForCode(page, '139 ab');
  await expect(shown(page, 'Enter a valid phone number.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Phone number' })).toHaveValue('139 ab');
  expect(countOf(page, 'POST /auth/code')).toBe(0);
  await checkScreen(page, 'sign-in');
});

test('with the API unreachable, sign-in offers a retry and sends nothing twice', async ({
  person,
}) => {
  const page = await atWelcome(person);
  page.network.cut();
  await askForCode(page, '13912345678');
  await expect(shown(page, 'The service cannot be reached')).toBeVisible();
  await checkScreen(page, 'sign-in-unreachable');

  page.network.restore();
  await expect(page.getByTestId('offline-banner')).toBeHidden();
  expect(countOf(page, 'POST /auth/code')).toBe(1);

  await button(page, 'Retry').click();
  await expectPath(page, '/code');
  await button(page, 'Back').click();
  await button(page, 'Get code').click();
  await expectPath(page, '/code');
  expect(countOf(page, 'POST /auth/code')).toBe(2);
});

test('a slow answer times out into a retry, and taps meanwhile send nothing', async ({
  person,
}) => {
  const page = await atWelcome(person);
  await askForCode(page, '13912345678');
  let sent = 0;
  await page.route('**/auth/verify', () => (sent += 1));
  await enterCode(page);
  await page.keyboard.press('Enter');

  await expect(button(page, 'Retry')).toBeVisible({ timeout: 60_000 });
  expect(sent).toBe(1);
  await page.unroute('**/auth/verify');
  await button(page, 'Retry').click();
  await expectPath(page, '/role');
});

test('the demo offers a ready reviewer', async ({ person }) => {
  const page = await atWelcome(person);
  await button(page, 'Continue with phone number').click();
  await button(page, 'Demo reviewer').click();
  await expectPath(page, '/review/queue');
});

test('an expired token is renewed once, unnoticed; an ended session leads to sign-in', async ({
  server,
  person,
}) => {
  const seeker = await server.seeker(null);
  const page = await person(seeker, '/me');
  await button(page, 'Settings').waitFor();

  await page.goto('about:blank');
  server.clock.advance(20 * MINUTE);
  const renewed = page.waitForResponse('**/auth/refresh');
  await page.open('/me');
  const { accessToken } = await (await renewed).json();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').waitFor();
  expect(countOf(page, 'POST /auth/refresh')).toBe(1);

  await Object.assign(seeker, { accessToken }).post('/auth/logout');
  await page.reload();
  await expectPath(page, '/welcome');
  await signIn(page, seeker.phone);
  await expectPath(page, '/home');
});

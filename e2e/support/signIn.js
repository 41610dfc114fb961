import { DEMO_CODE } from '../../domain/schemas/accounts.js';
import { button } from './screens.js';

/** From the first launch's lists to the welcome screen, in English. */
export async function acceptLists(page) {
  await button(page, 'Agree and continue').click();
  await button(page, 'Continue with phone number').waitFor();
}

export async function askForCode(page, phone) {
  await button(page, 'Continue with phone number').click();
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone);
  await button(page, 'Get code').click();
}

export const enterCode = (page, code = DEMO_CODE) =>
  page.getByRole('textbox', { name: 'Code' }).fill(code);

/** From the welcome screen, in English. */
export async function signIn(page, phone) {
  await askForCode(page, phone);
  await enterCode(page);
}

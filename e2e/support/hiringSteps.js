import { expect } from '@playwright/test';
import { CATEGORY_NAMES, TAG_NAMES } from '../../domain/vocabulary.js';
import { plainPhoto } from '../../server/testing/fixtures.js';
import { button } from './screens.js';

export const input = (page, name) => page.getByRole('textbox', { name, exact: true });

/** Options for `person` that let "My location" place a pin at `point`. */
export const standingAt = ({ lat, lng }) => ({
  geolocation: { latitude: lat, longitude: lng },
  permissions: ['geolocation'],
});

export async function chooseLicenceFile(page, buffer, mimeType = 'image/jpeg') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Gallery').click();
  await (await chooser).setFiles({ name: 'licence.jpg', mimeType, buffer });
}

export async function uploadLicence(page, photo = plainPhoto()) {
  const answer = page.waitForResponse((response) => response.url().endsWith('/uploads/licence'));
  await chooseLicenceFile(page, await photo.toBuffer());
  expect((await answer).ok()).toBe(true);
}

export async function fillCompanyIdentity(page, { name, creditCode, contactRole }) {
  await input(page, 'Company name').fill(name);
  await input(page, 'Credit code').fill(creditCode);
  await input(page, 'Your role').fill(contactRole);
}

export async function fillCompanyAddress(page, { address }) {
  await input(page, 'Company address').fill(address);
  await button(page, 'My location').click();
  await expect(button(page, 'Move the pin')).toBeVisible();
}

/** Fills all three steps, in English, up to "Send for review". Open the page with `standingAt`. */
export async function fillCompanyForm(page, company) {
  await fillCompanyIdentity(page, company);
  await button(page, 'Next').click();
  await uploadLicence(page);
  await button(page, 'Next').click();
  await fillCompanyAddress(page, company);
}

/** Fills a new job, in English, up to "Send for review". The place stays the company's own. */
export async function fillJobForm(page, job) {
  await input(page, 'Job title').fill(job.title);
  await page
    .getByRole('combobox', { name: 'Category' })
    .selectOption({ label: CATEGORY_NAMES[job.category].en });
  await input(page, 'Headcount').fill(String(job.headcount));
  await input(page, 'Duties').fill(job.description);
  await input(page, 'Lowest pay').fill(String(job.payMin));
  await input(page, 'Highest pay').fill(String(job.payMax));
  for (const tag of job.tags) {
    await page.getByRole('checkbox', { name: TAG_NAMES[tag].en, exact: true }).click();
  }
}

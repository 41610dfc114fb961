import {
  companyDetails,
  jobDetails,
  PEOPLES_SQUARE,
  plainPhoto,
} from '../server/testing/fixtures.js';
import {
  chooseLicenceFile,
  fillCompanyAddress,
  fillCompanyForm,
  fillCompanyIdentity,
  fillJobForm,
  input,
  standingAt,
  uploadLicence,
} from './support/hiringSteps.js';
import { button, checkScreen, expect, expectPath, shown, test } from './support/index.js';

const HERE = standingAt(PEOPLES_SQUARE);
const newEmployer = (server) => server.signIn(undefined, { role: 'employer' });

test('Acceptance check 2: Company gate', async ({ server, person }) => {
  const page = await person(await newEmployer(server), '/hr/jobs', HERE);
  await button(page, 'Set up your company').click();
  await fillCompanyForm(page, companyDetails());
  await button(page, 'Send for review').click();
  await expectPath(page, '/hr/company');
  await expect(shown(page, 'Company in review')).toBeVisible();

  const job = jobDetails();
  await button(page, 'Post a job').click();
  await fillJobForm(page, job);
  await button(page, 'Send for review').click();
  await expectPath(page, '/hr/jobs');
  await expect(page.getByTestId('own-job')).toContainText('In review');
  await expect(shown(page, 'until your company is verified')).toBeVisible();
  const { items } = await page.account.get('/companies/mine/jobs');
  expect(items).toMatchObject([{ ...job, requirements: '', status: 'pending' }]);

  const approved = await server.liveJob(await server.verifiedEmployer(), { title: '仓库打包员' });
  const seeker = await person('seeker', '/search');
  await expect(seeker.getByTestId('job-row')).toContainText([approved.title]);
  await expect(shown(seeker, job.title)).toHaveCount(0);
});

test('a refused file, a failed upload and a reload lose nothing', async ({ server, person }) => {
  const company = companyDetails({ creditCode: '91310000MA1234567X' });
  const page = await person(await newEmployer(server), '/hr/company-form', HERE);
  await button(page, 'Next').click();
  await expect(input(page, 'Company name')).toHaveAttribute('aria-invalid', 'true');
  await fillCompanyIdentity(page, company);
  await expect(input(page, 'Company name')).toHaveAttribute('aria-invalid', 'false');
  await expect(shown(page, 'may have a typing mistake')).toBeVisible();
  await checkScreen(page, 'company-identity');
  await button(page, 'Next').click();

  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  const whole = await plainPhoto()
    .composite([{ input: { create: { width: 640, height: 480, channels: 3, noise } } }])
    .toBuffer();
  for (const [bytes, type] of [
    [Buffer.from('not a photo'), 'text/plain'],
    [Buffer.from('not a photo'), 'image/jpeg'],
    [whole.subarray(0, whole.length / 2), 'image/jpeg'],
  ]) {
    await page.reload();
    await expect(input(page, 'Company name')).toHaveValue(company.name);
    await button(page, 'Next').click();
    await chooseLicenceFile(page, bytes, type);
    await expect(shown(page, 'cannot be read as a photo')).toBeVisible();
  }

  await page.route('**/uploads/licence', (route) => route.abort(), { times: 1 });
  await chooseLicenceFile(
    page,
    await plainPhoto(4000, 3000).withMetadata({ orientation: 6 }).toBuffer(),
  );
  await button(page, 'Retry').click();
  await expect(button(page, 'Gallery')).toBeVisible();
  const photo = page.getByRole('img', { name: 'Business licence' }).last();
  await expect
    .poll(() => photo.evaluate((image) => [image.naturalWidth, image.naturalHeight]))
    .toEqual([1500, 2000]);
  await checkScreen(page, 'company-licence');

  await page.reload();
  await expect(input(page, 'Credit code')).toHaveValue(company.creditCode);
  await button(page, 'Next').click();
  await button(page, 'Next').click();
  await fillCompanyAddress(page, company);
  await checkScreen(page, 'company-address');
  await button(page, 'Send for review').click();
  await expect(shown(page, 'Company in review')).toBeVisible();
  await checkScreen(page, 'company-pending');
  expect(await page.account.get('/companies/mine')).toMatchObject(company);
});

test('the server’s refusal of an expired photo shows at its field', async ({ server, person }) => {
  const company = companyDetails();
  const page = await person(await newEmployer(server), '/hr/company-form', HERE);
  await fillCompanyForm(page, company);
  await server.db.deleteFrom('licencePhotos').execute();
  await button(page, 'Send for review').click();
  await expect(page.getByRole('img', { name: 'Step 2 of 3' })).toBeVisible();
  await expect(shown(page, 'Upload the licence again').first()).toBeVisible();

  await uploadLicence(page);
  await button(page, 'Next').click();
  await expect(input(page, 'Company address')).toHaveValue(company.address);
  await button(page, 'Send for review').click();
  await expect(shown(page, 'Company in review')).toBeVisible();
});

test('the status follows rejection, correction, approval and suspension', async ({
  server,
  person,
}) => {
  const employer = await server.pendingEmployer();
  const { id, revision } = employer.company;
  const reviewer = await server.reviewer();
  const page = await person(employer, '/hr/company');
  await expect(shown(page, 'Company in review')).toBeVisible();

  await reviewer.post(`/review/companies/${id}/reject`, { revision, reason: '名称与执照不一致' });
  await expect(shown(page, '名称与执照不一致')).toBeVisible();
  await checkScreen(page, 'company-rejected');
  await button(page, 'Correct and resend').click();
  await button(page, 'Send for review').click();
  await expect(shown(page, 'Nothing has changed')).toBeVisible();
  await input(page, 'Company name').fill('上海青禾物流有限公司');
  await button(page, 'Send for review').click();
  await expect(shown(page, 'Company in review')).toBeVisible();

  await server.approve('companies', await employer.get('/companies/mine'));
  await expect(shown(page, 'Company verified')).toBeVisible();
  await button(page, 'Edit').click();
  await input(page, 'Your role').fill('店长');
  await button(page, 'Send for review').click();
  await expect(page.getByRole('alertdialog')).toContainText('hidden from search');
  await button(page, 'Cancel').click();
  expect((await employer.get('/companies/mine')).status).toBe('verified');

  await reviewer.post(`/review/companies/${id}/suspend`, { reason: '多次被举报收费' });
  await expectPath(page, '/hr/company');
  await expect(shown(page, '多次被举报收费')).toBeVisible();
  await expect(button(page, 'Post a job')).toHaveCount(0);
});

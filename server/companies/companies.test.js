import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { LIMITS } from '../../domain/limits.js';
import { HOUR } from '../clock.js';
import { companyDetails, newPhone, photoForm, plainPhoto } from '../testing/fixtures.js';
import { serverForFile } from '../testing/serverForFile.js';
import { removeUnusedPhotos } from './licencePhotos.js';

const server = await serverForFile();
const newEmployer = () => server.signIn(newPhone(), { role: 'employer' });
const upload = async (employer, bytes) =>
  employer.post('/uploads/licence', photoForm(bytes ?? (await plainPhoto().toBuffer())));
const flagsOf = async ({ company }) => {
  const { flags } = await (await server.reviewer()).get(`/review/companies/${company.id}`);
  return flags.map(({ kind }) => kind);
};

test('a credit code is stored in one form however it is typed', async () => {
  const { company } = await server.pendingEmployer({
    creditCode: ' ９１３１ 0000 ma1k\u200e3yjd 0x',
  });
  assert.equal(company.creditCode, '91310000MA1K3YJD0X');
  assert.equal(company.status, 'pending');
});

test('bad details are refused by field, and the server owns the status', async () => {
  const employer = await newEmployer();
  const photo = await upload(employer);
  const bad = companyDetails({ ...photo, name: ' ', creditCode: '9131', lat: 121.4, lng: 31.2 });
  const { status, body } = await employer.call('POST', '/companies', bad);
  assert.equal(status, 400);
  assert.deepEqual(Object.keys(body.fields), ['name', 'creditCode', 'lat', 'lng']);

  const details = companyDetails({ ...photo, status: 'verified' });
  assert.equal((await employer.post('/companies', details)).status, 'pending');
  assert.equal(await employer.refusal('POST', '/companies', details), '409 company_exists');
});

test('a wrong check digit and an agency name are flagged but not refused', async () => {
  const employer = await server.pendingEmployer({ name: '上海云帆劳务派遣有限公司' });
  const { id, creditCode } = employer.company;
  await employer.patch(`/companies/${id}`, {
    creditCode: creditCode.slice(0, -1) + (creditCode.endsWith('1') ? '2' : '1'),
  });
  assert.deepEqual(await flagsOf(employer), ['agency', 'credit_code_checksum']);
});

test('a rejected company reads the reason, corrects it and waits again', async () => {
  const employer = await server.pendingEmployer();
  const { id, revision } = employer.company;
  const reviewer = await server.reviewer();
  const path = `/review/companies/${id}/reject`;
  assert.equal(await reviewer.refusal('POST', path, { revision }), '400 invalid_input');
  await reviewer.post(path, { revision, reason: '照片模糊' });
  assert.equal((await employer.get('/companies/mine')).rejectReason, '照片模糊');

  const corrected = await employer.patch(`/companies/${id}`, await upload(employer));
  assert.deepEqual(
    [corrected.status, corrected.revision, corrected.rejectReason],
    ['pending', revision + 1, null],
  );
});

test('saving a verified company unchanged keeps it verified', async () => {
  const employer = await server.verifiedEmployer();
  const saved = await employer.patch(`/companies/${employer.company.id}`, employer.company);
  assert.deepEqual([saved.status, saved.revision], ['verified', 1]);
});

test('a sideways 12-megapixel photo is stored upright, smaller and without EXIF', async () => {
  const employer = await newEmployer();
  const sideways = await plainPhoto(4000, 3000)
    .withExif({ IFD0: { Make: 'Camera' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const { licenceImageUrl } = await upload(employer, sideways);
  const { width, height, exif, orientation } = await sharp(
    await employer.get(licenceImageUrl),
  ).metadata();
  assert.deepEqual([width, height, exif, orientation], [1800, 2400, undefined, undefined]);
});

test('a file that is no photo, is cut short or is too large is refused', async () => {
  const employer = await newEmployer();
  const refusal = (bytes) => employer.refusal('POST', '/uploads/licence', photoForm(bytes));
  const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const format of ['jpeg', 'png', 'webp']) {
    const whole = await plainPhoto(2000, 1500).toFormat(format).toBuffer();
    await upload(employer, whole);
    assert.equal(
      await refusal(whole.subarray(0, whole.length / 2)),
      '400 photo_unreadable',
      format,
    );
  }
  for (const bytes of ['', 'not a photo', drawing, await plainPhoto().gif().toBuffer()]) {
    assert.equal(await refusal(bytes), '400 photo_unreadable');
  }
  assert.equal(await refusal(Buffer.alloc(LIMITS.photoBytes + 1)), '413 photo_too_large');

  const vast = await plainPhoto(8, 8).toBuffer();
  const frameHeader = vast.indexOf(Buffer.from([0xff, 0xc0]));
  vast.writeUInt16BE(11_000, frameHeader + 5);
  vast.writeUInt16BE(11_000, frameHeader + 7);
  assert.equal(await refusal(vast), '413 photo_too_large');
  assert.equal(await employer.refusal('POST', '/uploads/licence', {}), '400 photo_missing');
});

test("a company cannot name another person's upload", async () => {
  const { licenceImageUrl } = await upload(await newEmployer());
  const { body } = await (
    await newEmployer()
  ).call('POST', '/companies', companyDetails({ licenceImageUrl }));
  assert.deepEqual(Object.keys(body.fields), ['licenceImageUrl']);
});

test('unused uploads go after 24 hours; the current and the approved photo stay', async () => {
  const employer = await server.verifiedEmployer();
  const [current, unused] = [await upload(employer), await upload(employer)];
  await employer.patch(`/companies/${employer.company.id}`, current);
  const statusesAfter = async (hours) => {
    server.clock.advance(hours * HOUR);
    await removeUnusedPhotos(server.db, server.clock);
    await employer.refresh();
    const read = async (photo) => (await employer.call('GET', photo.licenceImageUrl)).status;
    return Promise.all([employer.company, current, unused].map(read));
  };
  assert.deepEqual(await statusesAfter(23), [200, 200, 200]);
  assert.deepEqual(await statusesAfter(2), [200, 200, 404]);
});

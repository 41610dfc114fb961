import sharp from 'sharp';
import { hasValidCheckDigit } from '../../domain/creditCode.js';
import { DEMO_CODE, DEMO_PHONES } from '../../domain/schemas/accounts.js';
import { createClient } from './client.js';

export const PEOPLES_SQUARE = { lat: 31.2347, lng: 121.4707 };

let serial = 0;
export const newPhone = () => String(139_0000_0000 + ++serial);

export function newCreditCode() {
  const stem = `91310000MA${String(++serial).padStart(7, '0')}`;
  return [...'0123456789ABCDEFGHJKLMNPQRTUWXY'].map((last) => stem + last).find(hasValidCheckDigit);
}

export const plainPhoto = (width = 640, height = 480) =>
  sharp({ create: { width, height, channels: 3, background: '#e8e0cc' } }).jpeg();

export function photoForm(bytes) {
  const form = new FormData();
  form.set('file', new Blob([bytes], { type: 'image/jpeg' }), 'licence.jpg');
  return form;
}

export const companyDetails = (overrides) => ({
  name: '上海青禾仓储有限公司',
  creditCode: newCreditCode(),
  address: '黄浦区示例路 1 号',
  contactRole: '人事经理',
  ...PEOPLES_SQUARE,
  ...overrides,
});

export const jobDetails = (overrides) => ({
  title: '仓库分拣员',
  category: 'warehouse',
  payMin: 5000,
  payMax: 7000,
  payUnit: 'month',
  tags: ['meals', 'housing'],
  description: '按订单分拣和打包货物，白班。',
  requirements: '身体健康，能适应站立工作。',
  headcount: 5,
  city: '上海',
  district: '黄浦区',
  address: '黄浦区示例路 1 号',
  ...PEOPLES_SQUARE,
  ...overrides,
});

/** People and records made through the API of the demo-mode server at `url`. */
export function createFixtures(url) {
  async function signIn(phone = newPhone(), { role, accept = true } = {}) {
    const person = createClient(url);
    Object.assign(person, { phone }, await person.post('/auth/verify', { phone, code: DEMO_CODE }));
    if (accept) {
      const { version } = await person.get('/privacy');
      await person.post('/privacy/accept', { version });
    }
    if (role) await person.put('/me/role', { role });
    person.user = await person.get('/me');
    person.id = person.user.id;
    return person;
  }

  const reviewer = () => signIn(DEMO_PHONES.reviewer);

  async function approve(kind, { id, revision }) {
    return (await reviewer()).post(`/review/${kind}/${id}/approve`, { revision });
  }

  async function pendingEmployer(details) {
    const employer = await signIn(newPhone(), { role: 'employer' });
    const photo = await employer.post('/uploads/licence', photoForm(await plainPhoto().toBuffer()));
    employer.company = await employer.post('/companies', companyDetails({ ...photo, ...details }));
    return employer;
  }

  return {
    guest: createClient(url),
    signIn,
    reviewer,
    approve,
    pendingEmployer,

    /** With a complete résumé; `null` gives a seeker who has none. */
    async seeker(resume = {}) {
      const seeker = await signIn(newPhone(), { role: 'seeker' });
      const complete = { name: '王小明', city: '上海', categories: ['warehouse'] };
      if (resume) await seeker.patch('/resume', { ...complete, ...resume });
      return seeker;
    },

    async verifiedEmployer(details) {
      const employer = await pendingEmployer(details);
      employer.company = await approve('companies', employer.company);
      return employer;
    },

    liveJob: async (employer, details) =>
      approve('jobs', await employer.post('/jobs', jobDetails(details))),
  };
}

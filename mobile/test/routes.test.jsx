import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ActivityIndicator } from 'react-native';
import { translate } from '@/locales';
import { currentPath, renderApp, routeFiles } from './support/app';
import { bareText } from './support/bareText';
import { ignoredClasses, loadNativeStyles } from './support/nativeStyles';
import { serverForFile } from './support/server';

const server = serverForFile();

const ONLY_REDIRECT = ['/index', '/+not-found'];
const REACHED_BY_TAPS = ['/welcome', '/sign-in', '/code', '/role'];

/** Every route file as a path, such as "/hr/job/[id]". A new file joins the test by itself. */
const routes = routeFiles()
  .map((file) => file.replace(/^\.|\/\(\w+\)|\.jsx?$/g, ''))
  .filter((route) => !route.endsWith('_layout'))
  .filter((route) => ![...ONLY_REDIRECT, ...REACHED_BY_TAPS, '/restore'].includes(route));

let people;
let parameters;

beforeAll(loadNativeStyles);

beforeAll(async () => {
  const [seeker, employer, reviewer] = [
    await server.seeker({ visibleToEmployers: true }),
    await server.verifiedEmployer(),
    await server.reviewer(),
  ];
  people = { seeker, hr: employer, review: reviewer };

  const job = await server.liveJob(employer);
  await server.liveJob(employer, { title: '仓库打包员' });
  const { company: pendingCompany } = await server.pendingEmployer();
  await seeker.put('/subscription', { categories: ['warehouse'], city: '上海' });
  await seeker.put(`/jobs/${job.id}/save`);
  const application = await seeker.post(`/jobs/${job.id}/apply`);
  const conversation = await seeker.post('/conversations', { jobId: job.id });
  const report = await seeker.post('/reports', { jobId: job.id, reason: 'fee_charged' });
  const { collected } = await seeker.get('/privacy');

  parameters = {
    '/job/[id]': job.id,
    '/company/[id]': employer.company.id,
    '/sent-resume/[id]': application.id,
    '/chat/[id]': conversation.id,
    '/my-data/[key]': collected[0].key,
    '/hr/job/[id]': job.id,
    '/hr/applicant/[id]': application.id,
    '/hr/candidate/[userId]': seeker.id,
    '/review/job/[id]': job.id,
    '/review/company/[id]': pendingCompany.id,
    '/review/report/[id]': report.id,
  };
});

async function expectLoaded(path) {
  await waitFor(() => {
    expect(currentPath()).toBe(path);
    expect(screen.getAllByRole('heading').length).toBeGreaterThan(0);
    expect(screen.UNSAFE_queryAllByType(ActivityIndicator).length).toBe(0);
  });
  expect(screen.queryByText(translate('kit.loadFailed'))).toBeNull();
  expect(screen.queryByText(translate('common.crash.title'))).toBeNull();
  expect(screen.queryByText(/\[missing "/)).toBeNull();
  expect(bareText()).toEqual([]);
  expect(ignoredClasses()).toEqual([]);
}

test.each(routes)('%s renders for its role', async (route) => {
  const path = route.replace(/\[\w+\]/, parameters[route]);
  await renderApp(people[route.split('/')[1]] ?? people.seeker, path);
  await expectLoaded(path);
});

test('/restore renders for a deleted account', async () => {
  const seeker = await server.seeker();
  await seeker.delete('/me');
  await renderApp(await server.signIn(seeker.phone, { accept: false }), '/home');
  await expectLoaded('/restore');
});

test(`${REACHED_BY_TAPS.join(', ')} lead a new user to quick registration`, async () => {
  await renderApp(null);
  await screen.findByText('Items collected');
  fireEvent.press(screen.getByText('Agree and continue'));
  fireEvent.press(await screen.findByText('Continue with phone number'));
  fireEvent.changeText(await screen.findByLabelText('Phone number'), '137 0000 0001');
  fireEvent.press(screen.getByText('Get code'));
  fireEvent.changeText(await screen.findByLabelText('Code'), '000000');
  fireEvent.press(await screen.findByText('I want a job'));
  await expectLoaded('/register');
});

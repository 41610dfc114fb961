import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { currentPath, renderApp } from './support/app';
import { phone } from './support/phoneNotifications';
import { serverForFile } from './support/server';

const server = serverForFile();

const dailyPicksSwitch = () => screen.getByRole('switch', { name: /Daily picks/ });
const expectScheduled = (count) => waitFor(() => expect(phone.scheduled.size).toBe(count));

async function subscribedSeeker() {
  const seeker = await server.seeker();
  await seeker.put('/subscription', { categories: ['warehouse'], city: '上海' });
  return seeker;
}

beforeAll(async () => server.liveJob(await server.verifiedEmployer(), { title: '仓库分拣员' }));

describe('the daily digest', () => {
  test('is planned from the API’s picks, follows its switch, and opens Home on a tap', async () => {
    phone.permission = 'granted';
    await renderApp(await subscribedSeeker(), '/settings');
    await expectScheduled(3);
    const [[firstId, { content }]] = phone.scheduled;
    expect(content.body).toBe('A job for you: 仓库分拣员');

    await waitFor(() => expect(dailyPicksSwitch()).toBeChecked());
    fireEvent.press(dailyPicksSwitch());
    await expectScheduled(0);
    fireEvent.press(dailyPicksSwitch());
    await expectScheduled(3);

    act(() => phone.tap(firstId));
    await waitFor(() => expect(currentPath()).toBe('/home'));
  });

  test('records a morning that has passed on the server', async () => {
    const seeker = await subscribedSeeker();
    const at = new Date(Date.now() - 3_600_000).toISOString();
    await AsyncStorage.setItem(
      'cityjobs:digest',
      JSON.stringify({ planned: [{ at, day: 'past' }] }),
    );
    await renderApp(seeker, '/settings');
    await expectScheduled(3);
    expect((await seeker.get('/subscription')).lastDigestAt).toBe(at);
  });

  test('shows as off, and says why, when the permission is refused', async () => {
    phone.permission = 'denied';
    await renderApp(await subscribedSeeker(), '/settings');
    await screen.findByText(/Notifications for this app are off/);
    expect(dailyPicksSwitch()).not.toBeChecked();
    expect(phone.scheduled.size).toBe(0);
  });
});

test('a session outlasts a restart without the API; signing out leaves nothing behind', async () => {
  const seeker = await subscribedSeeker();
  const firstRun = await renderApp(seeker, '/settings');
  await expectScheduled(3);
  firstRun.unmount();

  await server.cut();
  await renderApp(null, '/settings');
  await screen.findByTestId('offline-banner');
  fireEvent.press(screen.getByText('Sign out'));
  await screen.findByText('Sign out?');
  fireEvent.press(screen.getAllByText('Sign out').at(-1));

  await waitFor(() => expect(currentPath()).toBe('/welcome'));
  await expectScheduled(0);
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain(seeker.id);
});

test('a crash in one screen shows a way to try again and a way back', async () => {
  console.error.mockImplementation(() => {});
  let broken = true;
  function FragileScreen() {
    if (broken) throw new Error('A deliberate crash');
    return <Text>Mended</Text>;
  }
  await renderApp(await subscribedSeeker(), '/me', { './settings.jsx': FragileScreen });

  fireEvent.press(await screen.findByText('Settings'));
  fireEvent.press(await screen.findByText('Go to the start'));
  await waitFor(() => expect(currentPath()).toBe('/home'));

  fireEvent.press(await screen.findByLabelText('Me'));
  fireEvent.press(await screen.findByText('Settings'));
  await screen.findByText('This screen ran into a problem');
  broken = false;
  fireEvent.press(screen.getByText('Open it again'));
  await screen.findByText('Mended');
});

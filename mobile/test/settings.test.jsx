import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { currentPath, renderApp } from './support/app';
import { serverForFile } from './support/server';

const server = serverForFile();

test('a session outlasts a restart, and signing out ends it', async () => {
  const seeker = await server.seeker(null);
  const firstRun = await renderApp(seeker, '/settings');
  await screen.findByText('Sign out');
  firstRun.unmount();

  await renderApp(null, '/settings');
  fireEvent.press(await screen.findByText('Sign out'));
  await screen.findByText('Sign out?');
  fireEvent.press(screen.getAllByText('Sign out').at(-1));
  await waitFor(async () => expect((await seeker.call('GET', '/me')).status).toBe(401));
  await waitFor(() => expect(currentPath()).not.toBe('/settings'));
});

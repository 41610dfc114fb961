import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { BackHandler } from 'react-native';
import { renderApp } from './support/app';
import { serverForFile } from './support/server';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const server = serverForFile();

test('the export is written to a file and handed to the share sheet', async () => {
  const write = jest.spyOn(File.prototype, 'write');
  await renderApp(await server.seeker({ name: '林小雨' }), '/delete-account');
  fireEvent.press(await screen.findByText('Export my data'));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());

  expect(JSON.parse(write.mock.lastCall[0]).data.resume[0].name).toBe('林小雨');
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/exports\/city-jobs-my-data\.json$/),
    expect.objectContaining({ mimeType: 'application/json' }),
  );
});

test("Android's back button leaves the declined page, then the app, but never the lists", async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  await renderApp(null, '/');
  await screen.findByText('Phone number and role');
  const pressBack = () =>
    fireEvent(screen.getByRole('button', { name: /again|Decline/ }), 'requestClose');

  fireEvent.press(screen.getByText('Decline'));
  expect(screen.getByText('You have not agreed')).toBeTruthy();
  pressBack();
  expect(exitApp).not.toHaveBeenCalled();
  pressBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
  fireEvent.press(screen.getByText('Agree and continue'));
  expect(await screen.findByText('Continue with phone number')).toBeTruthy();
});

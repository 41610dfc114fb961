import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { removeSharedFiles, shareJsonFile } from '@/services/shareFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('the share sheet gets the newest export, which is removed at sign-out', async () => {
  await shareJsonFile('data.json', '{"name":"旧"}');
  await shareJsonFile('data.json', '{"name":"王小明"}');

  const [uri, options] = shareAsync.mock.lastCall;
  expect(options.mimeType).toBe('application/json');
  expect(await new File(uri).text()).toBe('{"name":"王小明"}');

  removeSharedFiles();
  expect(new File(uri).exists).toBe(false);
});

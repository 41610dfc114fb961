import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import format1 from './storedFormats/1.json';
import { renderApp } from './support/app';
import { serverForFile } from './support/server';

const server = serverForFile();

// A released format's file never changes. A later release adds its own and must still open these.
describe.each([[1, format1]])('what format %i left on the device', (_version, stored) => {
  async function putOnDevice(ids) {
    const filledIn = JSON.stringify(stored).replace(/\$(\w+)/g, (name, key) => ids[key] ?? name);
    for (const [key, value] of Object.entries(JSON.parse(filledIn))) {
      await AsyncStorage.setItem(key, JSON.stringify(value));
    }
  }

  test('still sends the outbox and shows the unsent draft', async () => {
    const seeker = await server.seeker();
    const job = await server.liveJob(await server.verifiedEmployer());
    const chat = await seeker.post('/conversations', { jobId: job.id });
    await putOnDevice({ seeker: seeker.id, chat: chat.id });
    await renderApp(seeker, `/chat/${chat.id}`);

    await screen.findByDisplayValue('还想问一下');
    await waitFor(async () => {
      const { items } = await seeker.get(`/conversations/${chat.id}/messages`);
      expect(items.map(({ text }) => text)).toEqual(['请问包住吗？']);
    });
  });

  test('still restores a job that was half written', async () => {
    const employer = await server.verifiedEmployer();
    await putOnDevice({ employer: employer.id });
    await renderApp(employer, '/hr/job-form');
    expect(await screen.findByDisplayValue('夜班理货员')).toBeOnTheScreen();
  });

  test('still shows a saved job without the API', async () => {
    const seeker = await server.seeker();
    await putOnDevice({ seeker: seeker.id });
    (await renderApp(seeker, '/settings')).unmount();
    await server.cut();
    await renderApp(null, '/job/savedjob00000001');
    expect(await screen.findByText('整理客房，更换布草。')).toBeOnTheScreen();
  });
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from './support/app';
import { serverForFile } from './support/server';

const server = serverForFile();

test("the keyboard's Send key sends the message over the real socket", async () => {
  const seeker = await server.seeker();
  const job = await server.liveJob(await server.verifiedEmployer());
  const { id } = await seeker.post('/conversations', { jobId: job.id });
  await renderApp(seeker, `/chat/${id}`);
  await screen.findByText('Start the chat');

  fireEvent.changeText(screen.getByLabelText('Message'), ' 包住吗？ ');
  fireEvent(screen.getByLabelText('Message'), 'submitEditing');

  await screen.findByText('Sent');
  await waitFor(() => expect(screen.getByLabelText('Message').props.value).toBe(''));
  const { items } = await seeker.get(`/conversations/${id}/messages`);
  expect(items.map(({ text }) => text)).toEqual(['包住吗？']);
});

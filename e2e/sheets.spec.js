import { ongoingChat } from '../server/testing/chat.js';
import { button, expect, expectPath, test } from './support/index.js';

const sheet = (page) => page.getByRole('dialog');

/** Runs in the page. Closed before it has quite come to rest, a sheet goes without a slide. */
async function comeToRest(panel) {
  for (let stillFrames = 0; stillFrames < 10;) {
    const { top } = panel.getBoundingClientRect();
    await new Promise(requestAnimationFrame);
    stillFrames = panel.getBoundingClientRect().top === top ? stillFrames + 1 : 0;
  }
}

async function openJobMenu(person, employer) {
  const page = await person(employer, '/hr/jobs');
  await button(page, /^More actions/).click();
  await button(sheet(page), 'Pause').click({ trial: true });
  await sheet(page).evaluate(comeToRest);
  return page;
}

/** Runs in the page, where no moment of the slide can be missed. */
const closeAndSeeIfReachable = (panel) =>
  new Promise((resolve) => {
    const isShutOff = () => Boolean(panel.closest('[inert][aria-hidden=true]'));
    new MutationObserver(() => {
      if (!panel.isConnected) resolve('reachable to the end');
      else if (isShutOff()) resolve('shut off');
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
    panel.querySelector('[aria-label=Close]').click();
  });

test('a sheet takes no taps and is not read out while it slides away', async ({
  server,
  person,
}) => {
  const employer = await server.verifiedEmployer();
  await server.liveJob(employer);
  const page = await openJobMenu(person, employer);
  expect(await sheet(page).evaluate(closeAndSeeIfReachable)).toBe('shut off');

  await button(page, /^More actions/).click();
  await button(sheet(page), 'Pause').click();
  await expect(page.getByTestId('own-job')).toContainText('Paused');
});

test('a sheet closes when an alert opens another screen', async ({ server, person }) => {
  const { employer, seekerSocket, id } = await ongoingChat(server);
  const page = await openJobMenu(person, employer);
  await seekerSocket.say(id, '在吗');
  await page.getByRole('alert').click();
  await expectPath(page, `/chat/${id}`);
  await expect(sheet(page)).toHaveCount(0);
});

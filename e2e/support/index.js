import { test as base, expect } from '@playwright/test';
import { createTestServer } from '../../server/testing/index.js';
import { startProxy } from './proxy.js';

export { expect };
export * from './screens.js';
export * from './signIn.js';

const LOCALES = { en: 'en-US', zh: 'zh-CN' };

// Chromium logs every refusal and failed connection, which the app is expected to meet and handle.
const EXPECTED_LOG =
  /^Failed to load resource: .*(status of 4\d\d|net::ERR_)|^WebSocket connection to/;

function watchForProblems(page, origin, problems) {
  page.on('pageerror', (error) => problems.push(`Uncaught: ${error.stack}`));
  page.on('console', (message) => {
    if (message.type() === 'error' && !EXPECTED_LOG.test(message.text())) {
      problems.push(`Console: ${message.text()} ${message.location().url}`);
    }
  });
  return page.context().route(
    (url) => url.origin !== origin,
    (route) => {
      problems.push(`Request to another origin: ${route.request().url()}`);
      return route.abort();
    },
  );
}

/** Runs in the page before the app, once, so that a sign-out or a refresh survives a reload. */
function seedSession(session) {
  if (!location.protocol.startsWith('http') || sessionStorage.seeded) return;
  sessionStorage.seeded = true;
  sessionStorage['cityjobs.session'] = JSON.stringify({ ...session, issuedAt: Date.now() });
}

export const test = base.extend({
  /** Settings for the test's server, e.g. `test.use({ serverEnv: { DEMO_JOBS: 300 } })`. */
  serverEnv: [{}, { option: true }],

  server: async ({ serverEnv }, use) => {
    const server = await createTestServer(serverEnv);
    await use(server);
    await server.close();
  },

  /**
   * `person(who, path, options)` opens the app in a browser of that person's own and gives the page.
   * `who` is an account from `server`, a role, or null for a first launch.
   */
  person: async ({ browser, server }, use) => {
    const problems = [];
    const opened = [];
    const accounts = {
      seeker: server.seeker,
      employer: server.verifiedEmployer,
      reviewer: server.reviewer,
    };

    await use(
      async (
        who,
        path = '',
        { language = 'en', width = 390, height = 844, ...contextOptions } = {},
      ) => {
        const account = typeof who === 'string' ? await accounts[who]() : who;
        const network = await startProxy(server.url);
        const context = await browser.newContext({
          locale: LOCALES[language],
          viewport: { width, height },
          ...contextOptions,
        });
        opened.push(context, network);

        const page = await context.newPage();
        await watchForProblems(page, network.url, problems);
        if (account) {
          const { accessToken, refreshToken } = account;
          await page.addInitScript(seedSession, {
            accessToken,
            refreshToken,
            user: await account.get('/me'),
          });
        }
        const open = (appPath) => page.goto(`${network.url}/app${appPath}`);
        await open(path);
        return Object.assign(page, { account, network, open });
      },
    );

    const found = [...problems];
    for (const resource of opened) await resource.close();
    expect(found).toEqual([]);
  },
});

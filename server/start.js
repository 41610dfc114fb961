import { buildApp } from './app.js';
import { openContext } from './context.js';
import { seedDemo } from './demo/seedDemo.js';

/** Listens only once migrations, sample data and each feature's start-up work are done. */
export async function startServer(settings, options) {
  const context = await openContext(settings, options);
  const app = buildApp(context);
  const close = async () => {
    await app.close();
    await context.close();
  };
  try {
    await app.ready();
    if (settings.mode === 'demo') await seedDemo(context, { jobs: settings.demoJobs });
    const url = await app.listen({ port: settings.port, host: settings.host });
    return { url, app, context, close };
  } catch (error) {
    await close();
    throw error;
  }
}

import { at, runNode } from './lib/run.js';
import { buildWebIfStale } from './lib/webBuild.js';

await buildWebIfStale();
process.exitCode = await runNode([at('node_modules/@playwright/test/cli.js'), 'test'], {
  env: { E2E_FILES: '*.shots.js' },
});

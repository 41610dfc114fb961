import { installIfMissing } from './lib/install.js';
import { at, runNode } from './lib/run.js';
import { buildWebIfStale } from './lib/webBuild.js';

await installIfMissing();
await buildWebIfStale();
process.exitCode = await runNode([at('bin/city-jobs.js'), 'demo']);

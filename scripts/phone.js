import { installIfMissing } from './lib/install.js';
import { at, runExpo, runNode } from './lib/run.js';

await installIfMissing();

const port = process.env.PORT || '3000';
console.log(`The demo API will listen on port ${port}. Anyone on this network can sign in to it.`);

// Neither is of use without the other, so the first to end stops the second.
const together = new AbortController();
const { signal } = together;
const processes = [
  runNode([at('bin/city-jobs.js'), 'demo'], {
    env: { HOST: process.env.HOST || '0.0.0.0', PORT: port },
    signal,
  }),
  runExpo(['start', '--go', ...process.argv.slice(2)], {
    env: { EXPO_PUBLIC_API_PORT: port },
    signal,
  }),
];
process.exitCode = await Promise.race(processes);
together.abort();

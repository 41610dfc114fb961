import { buildWeb } from './lib/webBuild.js';

await buildWeb();

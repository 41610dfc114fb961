// npm runs this before packing and when installing from git, which need the web app. It also runs
// it after "npm ci" or "npm install" in the checkout, which must stay quick.
import { realpathSync } from 'node:fs';
import { installIfMissing } from './lib/install.js';
import { ROOT } from './lib/run.js';
import { buildWebIfStale } from './lib/webBuild.js';

const { npm_command: command, npm_config_local_prefix: project } = process.env;
const forAnotherProject = realpathSync(project) !== realpathSync(ROOT);

if (forAnotherProject || ['pack', 'publish'].includes(command)) {
  // Otherwise "npm pack --dry-run" would also make the install below a dry run.
  delete process.env.npm_config_dry_run;
  await installIfMissing();
  await buildWebIfStale();
}

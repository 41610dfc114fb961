#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { program } from 'commander';
import { fail } from '../server/cli/fail.js';

const { version } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8'));

/** A command's code is loaded only when it runs, so that help and mistakes answer at once. */
const from =
  (file) =>
  (name) =>
  async (...args) =>
    (await import(file))[name](...args);
const server = from('../server/cli/servers.js');
const command = from('../server/cli/commands.js');

program
  .name('city-jobs')
  .description('The City Jobs server, and the commands that look after its database.')
  .version(version)
  .configureOutput({ outputError: (message) => fail(message.trim()) })
  .addHelpText(
    'after',
    `
Settings come from the environment. The commands after "serve" work on the
database that DATABASE_URL or DATA_DIR names, and otherwise on ./data, as "serve"
does. Stop the server first if that is the embedded database.`,
  );

program
  .command('demo')
  .description('run with sample data; any number signs in with 000000')
  .action(server('demo'));
program
  .command('serve')
  .description('run for real; needs OPERATOR_NAME, OPERATOR_CONTACT and CODE_WEBHOOK_URL')
  .action(server('serve'));

const reviewer = program.command('reviewer').description('add or remove a reviewer');
reviewer
  .command('add <phone...>')
  .description('give a phone number the reviewer role')
  .action(command('reviewerAdd'));
reviewer
  .command('remove <phone...>')
  .description('end its reviewer role')
  .action(command('reviewerRemove'));

program
  .command('places')
  .description('import metro stations or landmarks')
  .command('import <file>')
  .description('replace the stations or the landmarks of the cities in a file')
  .option('--datum <datum>', 'the file’s coordinates: wgs84, gcj02 or bd09', 'wgs84')
  .action(command('placesImport'));

program
  .command('privacy')
  .description('publish new personal-information lists')
  .command('publish <file>')
  .description('make the lists in a JSON file the current ones')
  .action(command('privacyPublish'));

program
  .command('backup <file>')
  .description('write the whole database to a file')
  .action(command('backup'));
program
  .command('restore <file>')
  .description('fill a new database, embedded or PostgreSQL, from a backup')
  .action(command('restore'));

// Without this, "city-jobs reviewer" would fail with a page of help in place of its cause.
for (const group of program.commands.filter(({ commands }) => commands.length > 0)) {
  const names = group.commands.map((known) => known.name()).join(' or ');
  group.allowExcessArguments().action(() => fail(`Follow "${group.name()}" with ${names}.`));
}

await program.parseAsync().catch(fail);

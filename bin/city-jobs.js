#!/usr/bin/env node
import { program } from 'commander';
import { readSettings } from '../server/settings.js';
import { startServer } from '../server/start.js';

program.command('demo').action(async () => {
  const server = await startServer(readSettings('demo'));
  console.log(`City Jobs is running at ${server.url}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.close);
});

await program.parseAsync();

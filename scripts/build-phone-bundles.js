// Catches imports that only the web accepts. Hermes's compiler has no build for Arm Linux.
import { runExpo } from './lib/run.js';

const platforms = ['--platform', 'android', '--platform', 'ios'];
process.exitCode = await runExpo(['export', ...platforms, '--no-bytecode', '--output-dir', 'dist']);

import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const at = (path) => fileURLToPath(new URL(path, import.meta.url));
const { status } = spawnSync(
  process.execPath,
  [at('../node_modules/expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', '../web'],
  {
    cwd: at('../mobile'),
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', WEB_BASE_URL: '/app' },
  },
);
process.exit(status);

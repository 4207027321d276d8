/** Runs the Expo CLI in App with the given arguments, without contacting Expo's servers. */
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { APP_DIRECTORY } from '../App/content/paths.js';

const OFFLINE_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
const { status } = spawnSync(process.execPath, [cliPath, ...process.argv.slice(2)], {
  cwd: APP_DIRECTORY,
  env: { ...OFFLINE_ENVIRONMENT, ...process.env },
  stdio: 'inherit',
});
process.exitCode = status ?? 1;

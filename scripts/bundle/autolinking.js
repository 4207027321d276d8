import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { APP_DIRECTORY } from '../../App/content/paths.js';

const CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/autolinking');

function runAutolinking(command, platform) {
  const cliArguments = [CLI_PATH, command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, cliArguments, { cwd: APP_DIRECTORY }));
}

/** Returns the names of the packages that Gradle or CocoaPods links, by running the same commands. */
export function getLinkedPackageNames(platform) {
  const { modules } = runAutolinking('resolve', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = runAutolinking('react-native-config', platform);
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

const API_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const ENTRY_POINTS = { production: 'src/start.js', development: 'dev/start.js' };
const LISTENING_PATTERN = /Server listening at (http:[^"]+)/;
const POLL_INTERVAL_MS = 20;
const WAIT_TIMEOUT_MS = 45_000;

/** Resolves with the first truthy result of `getResult`. */
export async function waitUntil(getResult) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const result = await getResult();
    if (result) return result;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`The condition was not met within ${WAIT_TIMEOUT_MS} ms: ${getResult}`);
}

/** Runs the API as a child process on a free loopback port. `exited` resolves with its exit code. */
export function spawnApi(databaseUrl, { mode = 'production', environment } = {}) {
  const child = spawn(process.execPath, [ENTRY_POINTS[mode]], {
    cwd: API_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      ...environment,
    },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const exited = once(child, 'close').then(([exitCode]) => exitCode);

  return {
    exited,
    getOutput: () => output,
    hasExited: () => child.exitCode !== null,
    stop() {
      child.kill('SIGTERM');
      return exited;
    },
  };
}

/** Like `spawnApi`, but resolves once the API is listening, and adds its `url`. */
export async function startApi(databaseUrl, options) {
  const api = spawnApi(databaseUrl, options);
  const [, url] = await waitUntil(() => {
    if (api.hasExited()) throw new Error(`The API exited before listening: ${api.getOutput()}`);
    return LISTENING_PATTERN.exec(api.getOutput());
  });
  return { ...api, url };
}

import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const SCRIPT_PATH = fileURLToPath(new URL('./checkApiUrl.js', import.meta.url));

function runCheck(apiUrl) {
  const env = { ...process.env, EXPO_PUBLIC_API_URL: apiUrl };
  return spawnSync(process.execPath, [SCRIPT_PATH], { env, encoding: 'utf8' });
}

test.each(['https://example.com', 'https://example.com:8443/api/'])('accepts %s', (apiUrl) => {
  expect(runCheck(apiUrl)).toMatchObject({ status: 0, stderr: '' });
});

test.each([undefined, 'http://example.com', 'example.com', 'https://', 'https://example.com:x'])(
  'rejects %s and names the variable',
  (apiUrl) => {
    expect(runCheck(apiUrl)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('EXPO_PUBLIC_API_URL'),
    });
  },
);

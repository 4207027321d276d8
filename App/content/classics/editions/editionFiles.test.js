import { createHash } from 'node:crypto';
import fs from 'node:fs';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { provideEditionFiles } from './editionFiles.js';
import { resolveEditionSource } from './editionSource.js';

const CONTENT = 'invented text';
const MANIFEST = {
  sample: {
    repository: 'owner/name',
    commit: 'abc',
    files: [
      {
        fileName: 'sample.md',
        path: 'docs/卷 一.md',
        sha256: createHash('sha256').update(CONTENT).digest('hex'),
      },
    ],
  },
};

let directory;
let server;

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'editions-'));
});

afterEach(() => {
  fs.rmSync(directory, { recursive: true });
  server?.closeAllConnections();
  server?.close();
  server = undefined;
});

async function startServer({ status = 200, body = CONTENT } = {}) {
  const requestedUrls = [];
  server = http.createServer((request, response) => {
    requestedUrls.push(request.url);
    response.writeHead(status).end(body);
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return { baseUrl: `http://127.0.0.1:${server.address().port}`, requestedUrls };
}

describe('provideEditionFiles', () => {
  test('downloads a missing file once, from its pinned and encoded address', async () => {
    const { baseUrl, requestedUrls } = await startServer();

    await provideEditionFiles(MANIFEST, { directory, baseUrl });
    const status = await provideEditionFiles(MANIFEST, { directory, baseUrl });

    expect(status).toEqual({ isAvailable: true });
    expect(requestedUrls).toEqual(['/owner/name/abc/docs/%E5%8D%B7%20%E4%B8%80.md']);
  });

  test('does not cache a download with the wrong checksum', async () => {
    const { baseUrl } = await startServer({ body: 'altered text' });

    const { reason } = await provideEditionFiles(MANIFEST, { directory, baseUrl });

    expect(reason).toMatch(/sample\.md has SHA-256/);
    expect(fs.readdirSync(directory)).toEqual([]);
  });

  test('reports the status of a refused download', async () => {
    const { baseUrl } = await startServer({ status: 404 });

    const { reason } = await provideEditionFiles(MANIFEST, { directory, baseUrl });

    expect(reason).toMatch(/sample\.md .* HTTP 404/);
  });

  test('rejects a local file with the wrong checksum', async () => {
    fs.writeFileSync(path.join(directory, 'sample.md'), 'altered text');

    const status = await provideEditionFiles(MANIFEST, { directory, baseUrl: null });

    expect(status).toEqual({ isAvailable: false, reason: expect.stringMatching(/SHA-256/) });
  });

  test('names the file that a configured directory lacks', async () => {
    const { reason } = await provideEditionFiles(MANIFEST, { directory, baseUrl: null });

    expect(reason).toBe(`sample.md is missing from ${directory}`);
  });
});

describe('resolveEditionSource', () => {
  test('prefers the configured directory, and has no download address', () => {
    expect(resolveEditionSource(directory, os.tmpdir())).toEqual({ directory, baseUrl: null });
  });

  test('has neither a directory nor a download address for an empty setting', () => {
    expect(resolveEditionSource('', directory)).toEqual({ directory: null, baseUrl: null });
  });

  test('uses the default directory where it exists', () => {
    expect(resolveEditionSource(undefined, directory)).toEqual({ directory, baseUrl: null });
  });

  test('selects the cache and a download address only with no directory at all', () => {
    expect(resolveEditionSource(undefined, path.join(directory, 'absent'))).toEqual({
      directory: expect.stringContaining('.cache'),
      baseUrl: expect.stringMatching(/^https:/),
    });
  });
});

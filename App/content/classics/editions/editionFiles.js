import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

const DOWNLOAD_TIMEOUT_MS = 20000;

function verifyChecksum(bytes, file) {
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  if (sha256 !== file.sha256) {
    throw new Error(`${file.fileName} has SHA-256 ${sha256}, expected ${file.sha256}`);
  }
}

/** Returns the bytes of the manifest entry `file`. Throws if it is missing or altered. */
export function readEditionFile(directory, file) {
  const filePath = path.join(directory, file.fileName);
  if (!fs.existsSync(filePath)) throw new Error(`${file.fileName} is missing from ${directory}`);
  const bytes = fs.readFileSync(filePath);
  verifyChecksum(bytes, file);
  return bytes;
}

async function downloadEditionFile({ directory, baseUrl }, edition, file) {
  const encodedPath = file.path.split('/').map(encodeURIComponent).join('/');
  const url = `${baseUrl}/${edition.repository}/${edition.commit}/${encodedPath}`;
  let bytes;
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    bytes = Buffer.from(await response.arrayBuffer());
  } catch (error) {
    const reason = error.cause?.code ?? error.message;
    throw new Error(`download of ${file.fileName} from ${baseUrl} failed: ${reason}`, {
      cause: error,
    });
  }
  verifyChecksum(bytes, file);
  // The rename keeps an interrupted write from leaving a truncated file under the final name.
  const filePath = path.join(directory, file.fileName);
  fs.mkdirSync(directory, { recursive: true });
  fs.writeFileSync(`${filePath}.partial`, bytes);
  fs.renameSync(`${filePath}.partial`, filePath);
}

/**
 * Verifies every file of `manifest` in `source.directory`, after downloading the missing ones if
 * `source.baseUrl` is set. Resolves to `{ isAvailable: true }` or `{ isAvailable: false, reason }`.
 */
export async function provideEditionFiles(manifest, source) {
  if (!source.directory) return { isAvailable: false, reason: 'CLASSICS_DIRECTORY is empty' };
  try {
    for (const edition of Object.values(manifest)) {
      for (const file of edition.files) {
        const isMissing = !fs.existsSync(path.join(source.directory, file.fileName));
        if (isMissing && source.baseUrl) await downloadEditionFile(source, edition, file);
        readEditionFile(source.directory, file);
      }
    }
    return { isAvailable: true };
  } catch (error) {
    return { isAvailable: false, reason: error.message };
  }
}

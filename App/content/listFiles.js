import fs from 'node:fs';
import path from 'node:path';

/** Returns the sorted paths of the files at or below `rootPath`, without tests. */
export function listFiles(rootPath) {
  const stats = fs.statSync(rootPath, { throwIfNoEntry: false });
  if (!stats) return [];
  if (stats.isFile()) return [rootPath];
  return fs
    .readdirSync(rootPath, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && !entry.name.endsWith('.test.js'))
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}

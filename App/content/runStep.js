import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { listFiles } from './listFiles.js';

function hashFiles(rootPaths) {
  const hash = createHash('sha256');
  for (const filePath of rootPaths.flatMap(listFiles)) {
    hash.update(filePath).update(fs.readFileSync(filePath));
  }
  return hash.digest('hex');
}

/**
 * Runs `step` unless its outputs exist and `stampPath` holds the hash of its present inputs.
 * Returns whether it ran.
 */
export async function runStep(step, stampPath) {
  const inputHash = hashFiles(step.inputPaths);
  const isUpToDate =
    [stampPath, ...step.outputPaths].every((filePath) => fs.existsSync(filePath)) &&
    fs.readFileSync(stampPath, 'utf8') === inputHash;
  if (isUpToDate) return false;

  // A step that fails halfway must not leave partial outputs that look up to date.
  fs.rmSync(stampPath, { force: true });
  await step.run();
  fs.mkdirSync(path.dirname(stampPath), { recursive: true });
  fs.writeFileSync(stampPath, inputHash);
  return true;
}

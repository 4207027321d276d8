import fs from 'node:fs';
import path from 'node:path';
import { REPOSITORY_DIRECTORY } from '../../content/paths';

export const SHARED_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '..', 'shared');

export function readReference(fileName) {
  return JSON.parse(fs.readFileSync(path.join(SHARED_DIRECTORY, 'reference', fileName), 'utf8'));
}

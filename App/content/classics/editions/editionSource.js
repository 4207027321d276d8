import fs from 'node:fs';
import path from 'node:path';
import { CACHE_DIRECTORY, REPOSITORY_DIRECTORY } from '../../paths.js';
import { EDITION_MANIFEST } from './manifest.js';

const DOWNLOAD_BASE_URL = 'https://raw.githubusercontent.com';
const DEFAULT_DIRECTORY = path.resolve(REPOSITORY_DIRECTORY, '..', 'shared', 'classics');
const DOWNLOAD_DIRECTORY = path.join(CACHE_DIRECTORY, 'classics');

/**
 * Returns `{ directory, baseUrl }`, the source of the edition files. `baseUrl` is null, so that no
 * host is contacted, unless `configuredDirectory` is undefined and `defaultDirectory` is absent.
 */
export function resolveEditionSource(configuredDirectory, defaultDirectory) {
  if (configuredDirectory === '') return { directory: null, baseUrl: null };
  if (configuredDirectory) return { directory: path.resolve(configuredDirectory), baseUrl: null };
  if (fs.existsSync(defaultDirectory)) return { directory: defaultDirectory, baseUrl: null };
  return { directory: DOWNLOAD_DIRECTORY, baseUrl: DOWNLOAD_BASE_URL };
}

export const EDITION_SOURCE = resolveEditionSource(
  process.env.CLASSICS_DIRECTORY,
  DEFAULT_DIRECTORY,
);

/**
 * The edition files, for the `inputPaths` and `outputPaths` of a build step. As outputs they make
 * the step run again, and report the cause again, for as long as one of them is missing.
 */
export const EDITION_FILE_PATHS = Object.values(EDITION_MANIFEST).flatMap((edition) =>
  edition.files.map((file) =>
    path.join(EDITION_SOURCE.directory ?? path.join(CACHE_DIRECTORY, 'no-editions'), file.fileName),
  ),
);

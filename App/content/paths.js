import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const CONTENT_DIRECTORY = path.dirname(fileURLToPath(import.meta.url));
export const APP_DIRECTORY = path.dirname(CONTENT_DIRECTORY);
export const REPOSITORY_DIRECTORY = path.dirname(APP_DIRECTORY);
export const SOURCE_DIRECTORY = path.join(APP_DIRECTORY, 'src');
export const GENERATED_DIRECTORY = path.join(APP_DIRECTORY, 'generated');
export const CACHE_DIRECTORY = path.join(APP_DIRECTORY, '.cache');

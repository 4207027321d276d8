import http from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { APP_DIRECTORY } from '../../content/paths.js';

/** Returns an HTTP server for the output of `npm run export:preview`. */
export function createPreviewServer() {
  return http.createServer(sirv(path.join(APP_DIRECTORY, 'dist', 'preview'), { single: true }));
}

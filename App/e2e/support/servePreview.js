/** Serves the output of `npm run export:preview` on the loopback port given as the argument. */
import http from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { APP_DIRECTORY } from '../../content/paths.js';

const serveFiles = sirv(path.join(APP_DIRECTORY, 'dist', 'preview'), { single: true });
http.createServer(serveFiles).listen(Number(process.argv[2]), 'localhost');

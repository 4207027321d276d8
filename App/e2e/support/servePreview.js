/** Serves the exported preview on the loopback port given as the argument. */
import { createPreviewServer } from './createPreviewServer.js';

createPreviewServer().listen(Number(process.argv[2]), 'localhost');

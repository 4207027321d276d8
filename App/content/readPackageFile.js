import fs from 'node:fs';
import { createRequire } from 'node:module';

/** Returns the bytes of the installed file that `specifier` names, such as `package/font.ttf`. */
export function readPackageFile(specifier) {
  return fs.readFileSync(createRequire(import.meta.url).resolve(specifier));
}

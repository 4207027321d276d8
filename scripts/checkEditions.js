/** Fails a release build whose content was generated without the text of the classics. */
import { readGeneratedJson } from '../App/content/generatedFiles.js';

if (!readGeneratedJson('classics/status.json').hasText) {
  console.error(
    'A release requires the editions of the classics: set CLASSICS_DIRECTORY to them, or unset it to download them (docs/classics.md).',
  );
  process.exitCode = 1;
}

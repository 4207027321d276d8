import fs from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';
import { APP_DIRECTORY, SOURCE_DIRECTORY } from '../../content/paths.js';
import { test as base } from '../support/fixtures.js';

export { expect } from '../support/fixtures.js';

/** Longer than any panel, dialog or camera transition. */
const SETTLE_DURATION_MS = 900;

/** A software-rendered 3D frame can take seconds, and holds up every animation meanwhile. */
function waitForFrames(page) {
  return page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame += 1) await new Promise(requestAnimationFrame);
  });
}

function readNamespaces(language) {
  const directory = path.join(SOURCE_DIRECTORY, 'i18n', 'locales', language);
  const fileNames = fs.readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  return Object.fromEntries(
    fileNames.map((fileName) => [
      path.basename(fileName, '.json'),
      JSON.parse(fs.readFileSync(path.join(directory, fileName), 'utf8')),
    ]),
  );
}

export const test = base.extend({
  /** `t('namespace:key')` in the project's language, for finding controls by name. */
  t: async ({ locale }, use) => {
    const language = locale.slice(0, 2);
    const resources = { [language]: readNamespaces(language) };
    const interpolation = { escapeValue: false };
    await use(
      await createInstance().init({ lng: language, resources, defaultNS: 'common', interpolation }),
    );
  },

  /** `capture(name)` writes App/screenshots/<project>/<name>.png. */
  capture: async ({ page }, use, testInfo) => {
    await use(async (name) => {
      await waitForFrames(page);
      await page.waitForTimeout(SETTLE_DURATION_MS);
      await waitForFrames(page);
      const directory = path.join(APP_DIRECTORY, 'screenshots', testInfo.project.name);
      await page.screenshot({ path: path.join(directory, `${name}.png`) });
    });
  },
});

import path from 'node:path';
import { CACHE_DIRECTORY } from './paths.js';
import { runStep } from './runStep.js';
import { STEP_NAMES } from './steps.js';

const requestedNames = process.argv.slice(2);

for (const name of requestedNames.length > 0 ? requestedNames : STEP_NAMES) {
  const startTime = performance.now();
  const { step } = await import(`./${name}/step.js`);
  const hasRun = await runStep(step, path.join(CACHE_DIRECTORY, 'stamps', name));
  const elapsedSeconds = ((performance.now() - startTime) / 1000).toFixed(1);
  console.log(`content: ${name} ${hasRun ? `built in ${elapsedSeconds} s` : 'is up to date'}`);
}

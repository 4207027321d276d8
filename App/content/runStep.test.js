import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { runStep } from './runStep';

let directory, inputPath, outputPath, stampPath, step;

beforeEach(async () => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'mingtang-step-'));
  [inputPath, outputPath, stampPath] = ['input', 'output', 'stamp'].map((name) =>
    path.join(directory, name),
  );
  fs.writeFileSync(inputPath, 'first');
  step = {
    inputPaths: [inputPath],
    outputPaths: [outputPath],
    run: () => fs.copyFileSync(inputPath, outputPath),
  };
  await runStep(step, stampPath);
});

afterEach(() => fs.rmSync(directory, { recursive: true }));

test('skips a step whose inputs are unchanged', async () => {
  expect(await runStep(step, stampPath)).toBe(false);
});

test('reruns a step whose input changed', async () => {
  fs.writeFileSync(inputPath, 'second');

  await runStep(step, stampPath);

  expect(fs.readFileSync(outputPath, 'utf8')).toBe('second');
});

test('reruns a step whose output is missing', async () => {
  fs.rmSync(outputPath);

  expect(await runStep(step, stampPath)).toBe(true);
});

/** Checks the Android and iOS bundles that `npm run bundle` exported, and prints their sizes. */
import fs from 'node:fs';
import path from 'node:path';
import { APP_DIRECTORY, REPOSITORY_DIRECTORY } from '../../App/content/paths.js';
import { getLinkedPackageNames } from './autolinking.js';
import {
  BYTES_PER_MB,
  findBundleProblems,
  getPackage,
  MAX_BYTECODE_BYTES,
  MAX_TOTAL_BYTES,
} from './findBundleProblems.js';

const EXPORT_DIRECTORY = path.join(APP_DIRECTORY, 'dist', 'native');

const readJson = (...segments) => JSON.parse(fs.readFileSync(path.join(...segments), 'utf8'));
const getExportedSize = (filePath) => fs.statSync(path.join(EXPORT_DIRECTORY, filePath)).size;
const formatSize = (byteCount) => `${(byteCount / BYTES_PER_MB).toFixed(2)} MB`;

function getDevelopmentPackageNames() {
  return Object.keys({
    ...readJson(REPOSITORY_DIRECTORY, 'package.json').devDependencies,
    ...readJson(APP_DIRECTORY, 'package.json').devDependencies,
    ...readJson(REPOSITORY_DIRECTORY, 'api', 'package.json').dependencies,
  });
}

function getNativePackageNames(sourcePaths, platform) {
  const nativePackages = sourcePaths
    .map(getPackage)
    .filter(Boolean)
    .filter(({ directory }) => fs.existsSync(path.join(REPOSITORY_DIRECTORY, directory, platform)));
  return [...new Set(nativePackages.map(({ name }) => name))];
}

function readBundle(platform) {
  const { bundle, assets } = readJson(EXPORT_DIRECTORY, 'metadata.json').fileMetadata[platform];
  const sourcePaths = readJson(EXPORT_DIRECTORY, `${bundle}.map`).sources.map((source) =>
    source.replaceAll('\\', '/'),
  );
  return {
    sourcePaths,
    developmentPackageNames: getDevelopmentPackageNames(),
    nativePackageNames: getNativePackageNames(sourcePaths, platform),
    linkedPackageNames: getLinkedPackageNames(platform),
    bytecodeBytes: getExportedSize(bundle),
    assetBytes: assets.reduce((sum, asset) => sum + getExportedSize(asset.path), 0),
  };
}

for (const platform of ['android', 'ios']) {
  const bundle = readBundle(platform);
  const { bytecodeBytes, assetBytes, nativePackageNames } = bundle;
  console.log(
    `${platform}: bytecode ${formatSize(bytecodeBytes)} of ${formatSize(MAX_BYTECODE_BYTES)}, ` +
      `with assets ${formatSize(bytecodeBytes + assetBytes)} of ${formatSize(MAX_TOTAL_BYTES)}, ` +
      `${nativePackageNames.length} native packages`,
  );
  for (const problem of findBundleProblems(bundle)) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}

export const BYTES_PER_MB = 1_000_000;
export const MAX_BYTECODE_BYTES = 10 * BYTES_PER_MB;
export const MAX_TOTAL_BYTES = 25 * BYTES_PER_MB;

const DEVELOPMENT_SOURCE = /^\/(App\/(benchmarks|content|dev|e2e|test)|api|scripts)\/|\.test\.js$/;
/** Each of these files holds a complete copy of the core classes of three. */
const THREE_CORE_SOURCE = /\/node_modules\/three\/(build\/three\.(cjs|core)|src\/constants\.js)/;

/** Returns `{ name, directory }` of the innermost package that contains `sourcePath`, or null. */
export function getPackage(sourcePath) {
  const match = /^.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(sourcePath);
  return match && { name: match[1], directory: match[0] };
}

function findThreeProblems(sourcePaths) {
  const copyPaths = sourcePaths.filter((sourcePath) => THREE_CORE_SOURCE.test(sourcePath));
  if (copyPaths.length === 1) return [];
  return [`expected 1 copy of three, found ${copyPaths.length}: ${copyPaths.join(', ')}`];
}

function findDevelopmentCode(sourcePaths, developmentPackageNames) {
  const packageNames = new Set(sourcePaths.map((sourcePath) => getPackage(sourcePath)?.name));
  return [
    ...sourcePaths.filter((path) => !getPackage(path) && DEVELOPMENT_SOURCE.test(path)),
    ...developmentPackageNames.filter((name) => packageNames.has(name)),
  ].map((name) => `${name} is for development only`);
}

function findUnlinkedPackages(nativePackageNames, linkedPackageNames) {
  return nativePackageNames
    .filter((name) => !linkedPackageNames.includes(name))
    .map((name) => `${name} has native code but is not autolinked`);
}

function findSizeProblems(name, byteCount, maxByteCount) {
  return byteCount > maxByteCount ? [`${name} is ${byteCount} bytes, over ${maxByteCount}`] : [];
}

/**
 * Returns one message for each release rule that a platform's bundle breaks. `sourcePaths` are
 * relative to the repository and start with a slash.
 */
export function findBundleProblems({
  sourcePaths,
  developmentPackageNames,
  nativePackageNames,
  linkedPackageNames,
  bytecodeBytes,
  assetBytes,
}) {
  return [
    ...findThreeProblems(sourcePaths),
    ...findDevelopmentCode(sourcePaths, developmentPackageNames),
    ...findUnlinkedPackages(nativePackageNames, linkedPackageNames),
    ...findSizeProblems('bytecode', bytecodeBytes, MAX_BYTECODE_BYTES),
    ...findSizeProblems('bytecode with assets', bytecodeBytes + assetBytes, MAX_TOTAL_BYTES),
  ];
}

/** Turns a binary asset into its file path, which the fake `loadAssetBytes` reads. */
module.exports = {
  process: (_source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }),
};

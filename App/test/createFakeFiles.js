/** An in-memory file service. `sourceUriByName` records what each stored file was copied from. */
export function createFakeFiles() {
  const sourceUriByName = new Map();
  return {
    sourceUriByName,
    copyFrom: async (sourceUri, fileName) => void sourceUriByName.set(fileName, sourceUri),
    getUri: async (fileName) => (sourceUriByName.has(fileName) ? `file:///${fileName}` : null),
    remove: async (fileName) => void sourceUriByName.delete(fileName),
  };
}

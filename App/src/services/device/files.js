import { File, Paths } from 'expo-file-system';

/** The iOS container path changes on update, so callers keep only the relative `fileName`. */
const getFile = (fileName) => new File(Paths.document, fileName);

export const files = {
  async copyFrom(sourceUri, fileName) {
    await new File(sourceUri).copy(getFile(fileName));
  },

  /** Resolves to null if the file does not exist. */
  async getUri(fileName) {
    const file = getFile(fileName);
    return file.exists ? file.uri : null;
  },

  async remove(fileName) {
    getFile(fileName).delete();
  },
};

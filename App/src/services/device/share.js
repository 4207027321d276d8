import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

/** Saving to Photos needs a permission that the app does not declare, so iOS would terminate it. */
const EXCLUDED_ACTIVITY_TYPES = ['com.apple.UIKit.activity.SaveToCameraRoll'];

export const share = {
  /** Opens the system share sheet for the JPEG at `uri`. Cancelling the sheet is not an error. */
  async shareImage({ uri, fileName }) {
    // On Android, react-native-share can read only the cache directory.
    const cachedFile = new File(Paths.cache, fileName);
    await new File(uri).copy(cachedFile, { overwrite: true });
    await Share.open({
      url: cachedFile.uri,
      type: 'image/jpeg',
      failOnCancel: false,
      excludedActivityTypes: EXCLUDED_ACTIVITY_TYPES,
    });
  },
};

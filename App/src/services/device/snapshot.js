import { GLView } from 'expo-gl';
import { captureRef } from 'react-native-view-shot';

/** Each function resolves to the URI of an image file in the cache directory. */
export const snapshot = {
  async captureFramebuffer(context, { framebuffer, width, height }) {
    const rect = { x: 0, y: 0, width, height };
    const { uri } = await GLView.takeSnapshotAsync(context, { framebuffer, rect, format: 'png' });
    return uri;
  },

  captureView(view) {
    return captureRef(view, { format: 'jpg', quality: 0.92, result: 'tmpfile' });
  },
};

import { captureRef } from 'react-native-view-shot';

function readFramebuffer(context, framebuffer, width, height) {
  const pixels = new Uint8ClampedArray(width * height * 4);
  context.bindFramebuffer(context.READ_FRAMEBUFFER, framebuffer);
  context.readPixels(0, 0, width, height, context.RGBA, context.UNSIGNED_BYTE, pixels);
  context.bindFramebuffer(context.READ_FRAMEBUFFER, null);
  return new ImageData(pixels, width, height);
}

/** The browser build of expo-gl ignores `framebuffer`, and has no files. These give data URIs. */
export const snapshot = {
  async captureFramebuffer(context, { framebuffer, width, height }) {
    const bottomUpImage = readFramebuffer(context, framebuffer, width, height);
    const bitmap = await createImageBitmap(bottomUpImage, { imageOrientation: 'flipY' });
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    canvas.getContext('2d').drawImage(bitmap, 0, 0);
    return canvas.toDataURL();
  },

  captureView(view) {
    return captureRef(view, { format: 'jpg', quality: 0.92, result: 'data-uri' });
  },
};

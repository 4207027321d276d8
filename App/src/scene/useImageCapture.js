import { useEffect, useState } from 'react';
import { Vector2, WebGLRenderTarget } from 'three';
import { useServices } from '../services/ServicesContext';

/** The default framebuffer cannot be read on iOS, and expo-gl has no multisampled targets. */
async function captureFrame({ gl: renderer, scene, camera }, snapshot) {
  const { x: width, y: height } = renderer.getDrawingBufferSize(new Vector2());
  const target = new WebGLRenderTarget(width, height);
  try {
    renderer.setRenderTarget(target);
    renderer.render(scene, camera);
    renderer.setRenderTarget(null);
    // Each render presents the default framebuffer, which must not be left undrawn.
    renderer.render(scene, camera);
    const framebuffer = renderer.properties.get(target).__webglFramebuffer;
    return await snapshot.captureFramebuffer(renderer.getContext(), { framebuffer, width, height });
  } finally {
    target.dispose();
  }
}

/**
 * Implements `controller.captureImage()`. A view capture may miss GL content, so the frame is shown
 * as an image first. Returns the props of that Image while one is needed under the labels, or null.
 */
export function useImageCapture(controller, canvasStateRef, containerRef) {
  const { snapshot } = useServices();
  const [imageProps, setImageProps] = useState(null);

  useEffect(() => {
    const showImage = (uri) =>
      new Promise((resolve, reject) => {
        const onError = () => reject(new Error('The captured frame could not be displayed'));
        setImageProps({ source: { uri }, onLoad: resolve, onError });
      });

    async function captureImage() {
      await controller.scene.rig.waitUntilAtRest();
      try {
        await showImage(await captureFrame(canvasStateRef.current, snapshot));
        return await snapshot.captureView(containerRef.current);
      } finally {
        setImageProps(null);
      }
    }

    // There is one Image, so captures run one after another.
    let previousCapture = Promise.resolve();
    controller.scene.setImageCapturer(() => {
      previousCapture = previousCapture.then(captureImage, captureImage);
      return previousCapture;
    });
    return () => controller.scene.setImageCapturer(null);
  }, [controller, snapshot, canvasStateRef, containerRef]);

  return imageProps;
}

import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { applyView } from './camera/view';
import { useFrame, useThree } from './fiber';

/** A positive priority makes Fiber leave rendering to the callback. */
const RENDER_PRIORITY = 1;

/** The GL surface is resized, and so cleared, some time after the layout changes. */
const RESIZE_REDRAW_DELAY_MS = 250;

/** Reading the GL error state waits for the GPU, so it is done only after uploads. */
function throwIfOutOfMemory(context) {
  if (context.getError() === context.OUT_OF_MEMORY) {
    throw new Error('GL_OUT_OF_MEMORY after uploading the scene geometry');
  }
}

/** Renders a frame whenever the camera changes, and reports what goes wrong in doing so. */
export function FrameRenderer({ controller, onFirstFrame, onError }) {
  const { rig } = controller.scene;
  const invalidate = useThree((state) => state.invalidate);
  const { width, height } = useThree((state) => state.size);
  const uploadedGeometryCountRef = useRef(0);

  useEffect(() => {
    const requestFrame = () => invalidate();
    const unsubscribe = rig.changed.subscribe(requestFrame);
    const appStateSubscription = AppState.addEventListener('change', requestFrame);
    requestFrame();
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [rig, invalidate]);

  useEffect(() => {
    const timeoutId = setTimeout(() => invalidate(), RESIZE_REDRAW_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [width, height, invalidate]);

  useFrame(({ gl: renderer, scene, camera }) => {
    rig.advance();
    applyView(rig.getView(), camera);
    try {
      renderer.render(scene, camera);
      const geometryCount = renderer.info.memory.geometries;
      if (geometryCount > uploadedGeometryCountRef.current) {
        throwIfOutOfMemory(renderer.getContext());
        if (uploadedGeometryCountRef.current === 0) onFirstFrame();
      }
      uploadedGeometryCountRef.current = geometryCount;
    } catch (error) {
      // A lost context is not a failure: the Canvas is replaced when a new one arrives.
      if (!renderer.getContext().isContextLost()) onError(error);
    }
  }, RENDER_PRIORITY);

  return null;
}

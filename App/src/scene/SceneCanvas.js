import { memo, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Canvas } from './fiber';
import { FrameRenderer } from './FrameRenderer';

/** `manual` stops Fiber from overwriting the projection that FrameRenderer sets. */
const CAMERA_OPTIONS = { manual: true };

/** Every mesh is modelled in world coordinates, so no object's matrix changes between frames. */
const SCENE_OPTIONS = { matrixWorldAutoUpdate: false };

function throwShaderError(context, program) {
  throw new Error(`Shader program failed to link: ${context.getProgramInfoLog(program)}`);
}

/** The GL view. `stateRef` receives Fiber's root state. It takes no touches. */
export const SceneCanvas = memo(function SceneCanvas({ stateRef, children, ...rendererProps }) {
  const [canvasKey, setCanvasKey] = useState(0);
  const createdKeyRef = useRef(null);

  // Android replaces the context after navigation. Only a new Canvas uploads everything again.
  const handleCreated = useCallback(
    (state) => {
      if (createdKeyRef.current === canvasKey) setCanvasKey(canvasKey + 1);
      createdKeyRef.current = canvasKey;
      state.gl.debug.onShaderError = throwShaderError;
      stateRef.current = state;
    },
    [canvasKey, stateRef],
  );

  return (
    <View style={styles.canvas}>
      <Canvas
        key={canvasKey}
        frameloop="demand"
        camera={CAMERA_OPTIONS}
        scene={SCENE_OPTIONS}
        onCreated={handleCreated}
      >
        <FrameRenderer {...rendererProps} />
        {children}
      </Canvas>
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});

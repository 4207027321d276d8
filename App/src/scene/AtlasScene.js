import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '../components';
import { useIsMotionReduced, VIEWPORT_COLORS } from '../theme';
import { NO_INSETS } from './camera/view';
import { LoadedScene } from './LoadedScene';
import { useSceneModel } from './model/useSceneModel';
import { SceneError, SceneLoading } from './SceneStatus';

/** What a failure at each detail level leads to. */
const FALLBACKS = { full: 'low', low: 'failed' };

/** Turns an error that ErrorBoundary has caught, and React has logged, into a callback. */
function FailureReport({ onFailure }) {
  useEffect(() => onFailure(), [onFailure]);
  return null;
}

/** One attempt to show the scene at `detailLevel`. Any error in it calls `onFailure()`. */
function SceneAttempt({
  detailLevel,
  viewport,
  insets,
  onFailure,
  onLowDetailFallback,
  ...sceneProps
}) {
  const [hasRendered, setHasRendered] = useState(false);
  const handleFirstFrame = useCallback(() => setHasRendered(true), []);
  const handleError = useCallback(
    (error) => {
      console.warn(`The 3D scene failed at ${detailLevel} detail`, error);
      onFailure();
    },
    [detailLevel, onFailure],
  );
  const model = useSceneModel(detailLevel, handleError);

  const reportFallback = useEffectEvent(() => onLowDetailFallback?.());
  useEffect(() => {
    if (hasRendered && detailLevel === 'low') reportFallback();
  }, [hasRendered, detailLevel]);

  return (
    <ErrorBoundary renderFallback={() => <FailureReport onFailure={onFailure} />}>
      {model && viewport && (
        <LoadedScene
          {...sceneProps}
          model={model}
          viewport={viewport}
          onFirstFrame={handleFirstFrame}
          onError={handleError}
        />
      )}
      {!hasRendered && <SceneLoading insets={insets} />}
    </ErrorBoundary>
  );
}

/**
 * The 3D atlas. It fills its parent, and `children` render inside its Canvas. docs/rendering.md
 * lists the props. A GPU or memory failure switches to the low-detail meshes and calls
 * `onLowDetailFallback()` once they show; a second failure gives an error with a retry button.
 */
export function AtlasScene({ controller, insets = NO_INSETS, ...sceneProps }) {
  const [size, setSize] = useState(null);
  const [stage, setStage] = useState('full');
  const isMotionReduced = useIsMotionReduced();

  const { width, height } = size ?? {};
  const { top, right, bottom, left } = insets;
  const viewport = useMemo(
    () => width && { width, height, insets: { top, right, bottom, left } },
    [width, height, top, right, bottom, left],
  );

  const handleFailure = useCallback(() => setStage(FALLBACKS[stage]), [stage]);

  useEffect(() => {
    if (stage !== 'full') return undefined;
    const subscription = AppState.addEventListener('memoryWarning', handleFailure);
    // A platform that has no such event returns no subscription.
    return () => subscription?.remove();
  }, [stage, handleFailure]);

  useEffect(
    () => controller.scene.rig.setIsMotionReduced(isMotionReduced),
    [controller, isMotionReduced],
  );

  function handleLayout({ nativeEvent: { layout } }) {
    // A tab that is out of sight may be laid out with no area.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return (
    <View testID="atlas-scene" style={styles.container} onLayout={handleLayout}>
      {stage === 'failed' ? (
        <SceneError insets={insets} onRetry={() => setStage('full')} />
      ) : (
        <SceneAttempt
          {...sceneProps}
          key={stage}
          controller={controller}
          detailLevel={stage}
          viewport={viewport}
          insets={insets}
          onFailure={handleFailure}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', backgroundColor: VIEWPORT_COLORS.backgroundEdge },
});

import { memo, useEffect, useRef, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Badge, FloatingBar, PointName, Touchable } from '../../components';
import { getPoint, getPointCategoryTypes } from '../../domain/atlas';
import { createStyles, TOUCH_TARGET_SIZE } from '../../theme';

// The strip refreshes while the camera moves, and most of its hints stay the same.
const Hint = memo(function Hint({ point, onSelectPoint }) {
  const styles = useStyles();
  const { t } = useTranslation('atlas');
  return (
    <FloatingBar>
      <Touchable onPress={() => onSelectPoint(point.code)} style={styles.hint}>
        <PointName point={point} />
        {getPointCategoryTypes(point).map((type) => (
          <Badge key={type} label={t(`category.${type}`)} />
        ))}
      </Touchable>
    </FloatingBar>
  );
});

/** Subscribes below the ScrollView, so that a refresh does not render the ScrollView again. */
function HintList({ hintStore, onSelectPoint }) {
  const pointCodes = useSyncExternalStore(hintStore.subscribe, hintStore.getPointCodes);
  return pointCodes.map((code) => (
    <Hint key={code} point={getPoint(code)} onSelectPoint={onSelectPoint} />
  ));
}

/** The nearest points. The strip scrolls through the `gutter` (dp) on each side of its parent. */
export function HintStrip({ hintStore, gutter, onSelectPoint }) {
  const styles = useStyles();
  const { t } = useTranslation('viewer');
  const scrollViewRef = useRef(null);
  const isScrolledRef = useRef(false);

  // Scrolling costs as much as the rest of a refresh, so it is skipped at the start of the strip.
  useEffect(
    () =>
      hintStore.subscribe(() => {
        if (isScrolledRef.current) scrollViewRef.current.scrollTo({ x: 0, animated: false });
      }),
    [hintStore],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="toolbar"
      aria-label={t('hints.label')}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (isScrolledRef.current = nativeEvent.contentOffset.x > 0)}
      style={[styles.strip, { marginHorizontal: -gutter }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
    >
      <HintList hintStore={hintStore} onSelectPoint={onSelectPoint} />
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  strip: { flexGrow: 0, minHeight: TOUCH_TARGET_SIZE + 2 },
  content: { gap: spacing.sm },
  hint: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
}));

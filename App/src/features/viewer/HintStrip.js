import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Badge, FloatingBar, PointName, Touchable } from '../../components';
import { getPoint, getPointCategoryTypes } from '../../domain/atlas';
import { createStyles, TOUCH_TARGET_SIZE } from '../../theme';

function Hint({ point, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation('atlas');
  return (
    <FloatingBar>
      <Touchable onPress={onPress} style={styles.hint}>
        <PointName point={point} />
        {getPointCategoryTypes(point).map((type) => (
          <Badge key={type} label={t(`category.${type}`)} />
        ))}
      </Touchable>
    </FloatingBar>
  );
}

export function HintStrip({ hintStore, onSelectPoint }) {
  const styles = useStyles();
  const { t } = useTranslation('viewer');
  const pointCodes = useSyncExternalStore(hintStore.subscribe, hintStore.getPointCodes);
  return (
    <ScrollView
      // A new nearest point scrolls the strip back to its start.
      key={pointCodes[0]}
      horizontal
      role="toolbar"
      aria-label={t('hints.label')}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {pointCodes.map((code) => (
        <Hint key={code} point={getPoint(code)} onPress={() => onSelectPoint(code)} />
      ))}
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

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconButton, Text, Touchable } from '../../components';
import { getAdjacentPoints } from '../../domain/atlas';
import { createStyles, TOUCH_TARGET_SIZE } from '../../theme';

const ICONS = { previous: ChevronLeft, next: ChevronRight };

/** Returns the previous and next controls of `point`; past an end, `target` is undefined. */
function useAdjacentPointControls(point, onSelectPoint) {
  const { t } = useTranslation('pointDetail');
  return Object.entries(getAdjacentPoints(point)).map(([direction, target]) => ({
    direction,
    target,
    label: target
      ? t(`${direction}.label`, { code: target.code, name: target.nameZh })
      : t(`${direction}.none`),
    onPress: () => onSelectPoint(target.code),
  }));
}

export function AdjacentPointArrows({ point, onSelectPoint }) {
  return useAdjacentPointControls(point, onSelectPoint).map(
    ({ direction, target, label, onPress }) => (
      <IconButton
        key={direction}
        icon={ICONS[direction]}
        label={label}
        isDisabled={!target}
        onPress={onPress}
      />
    ),
  );
}

function PointNames({ point }) {
  return (
    <>
      <Text variant="serifSmall" numberOfLines={1}>
        {point.nameZh}{' '}
        <Text variant="footnote" color="textSecondary">
          {point.code}
        </Text>
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {point.pinyin}
      </Text>
    </>
  );
}

export function AdjacentPointButtons({ point, onSelectPoint }) {
  const styles = useStyles();
  const controls = useAdjacentPointControls(point, onSelectPoint);
  return (
    <View style={styles.footer}>
      {controls.map(({ direction, target, label, onPress }) => (
        <Touchable
          key={direction}
          aria-label={label}
          isDisabled={!target}
          onPress={onPress}
          style={[styles.button, styles[direction]]}
        >
          <Icon icon={ICONS[direction]} size="sm" />
          <View style={styles.names}>
            {target ? <PointNames point={target} /> : <Text variant="footnote">{label}</Text>}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  footer: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  button: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceVariant,
  },
  previous: { flexDirection: 'row' },
  next: { flexDirection: 'row-reverse' },
  names: { flex: 1, alignItems: 'center' },
}));

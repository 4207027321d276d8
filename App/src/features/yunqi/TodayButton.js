import { View } from 'react-native';
import { Button, Text, Touchable } from '../../components';
import { getDateParts } from '../../domain/calendar';
import { createStyles, ICON_SIZES, TOUCH_TARGET_SIZE } from '../../theme';
import { useYunqiText } from './useYunqiText';

/** With `isCompact` it shows the day of the month of `today` on a calendar page, not a word. */
export function TodayButton({ today, isCompact, onPress }) {
  const styles = useStyles();
  const { t } = useYunqiText();
  if (!isCompact) return <Button label={t('today')} onPress={onPress} />;

  return (
    <Touchable aria-label={t('today')} onPress={onPress} style={styles.button}>
      <View style={styles.page}>
        <Text variant="caption" allowFontScaling={false}>
          {getDateParts(today).day}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  page: {
    width: ICON_SIZES.lg - spacing.xxs,
    height: ICON_SIZES.lg - spacing.xxs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderTopWidth: spacing.xs,
    borderRadius: radii.sm / 2,
    borderColor: colors.textPrimary,
  },
}));

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, TOUCH_TARGET_SIZE } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The title of a calendar page, followed by its paging buttons as `children`. */
export function PickerHeader({ title, onTitlePress, children }) {
  const styles = useStyles();
  const { t } = useTranslation('dateField');
  const titleText = (
    <Text variant="bodyStrong" style={styles.titleText}>
      {title}
    </Text>
  );
  return (
    <View style={styles.header}>
      {onTitlePress ? (
        <Touchable
          aria-label={t('chooseYear', { title })}
          onPress={onTitlePress}
          style={styles.title}
        >
          {titleText}
          <Icon icon={ChevronDown} size="sm" color="accent" />
        </Touchable>
      ) : (
        <View style={styles.title}>{titleText}</View>
      )}
      {children}
    </View>
  );
}

/** Each of `cells` is `{ text, label?, isSelected, isToday?, onPress }`, or null for a gap. */
export function PickerGrid({ columnCount, cells }) {
  const styles = useStyles();
  const rows = Array.from({ length: cells.length / columnCount }, (_, rowIndex) =>
    cells.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  return (
    <View>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((cell, columnIndex) =>
            cell ? (
              <PickerCell key={columnIndex} {...cell} />
            ) : (
              <View key={columnIndex} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

function PickerCell({ text, label = text, isSelected, isToday, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.cell, isToday && styles.today, isSelected && styles.selected]}
    >
      <Text
        variant={isSelected ? 'bodyStrong' : 'body'}
        color={isSelected ? 'onAccent' : 'textPrimary'}
      >
        {text}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
  },
  titleText: { flexShrink: 1 },
  row: { flexDirection: 'row' },
  cell: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  today: { borderColor: colors.accent },
  selected: { backgroundColor: colors.accent },
}));

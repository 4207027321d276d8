import { ScrollView, View } from 'react-native';
import { Chip, ChipGroup, Text } from '../../../components';
import { ELEMENTS, FILTER_LABELS, QI_ELEMENTS, QI_IDS, STRENGTHS } from '../../../domain/yunqi';
import { createStyles, ICON_SIZES, useIsWideLayout, useTheme } from '../../../theme';
import { getQiKey, getTermKey, useYunqiText } from '../useYunqiText';

const GROUP_LABEL_WIDTH = 132;

const FILTER_GROUPS = {
  annualMovement: [
    ...ELEMENTS.map((value) => ({
      name: 'element',
      value,
      labelKey: `element.${value}`,
      element: value,
    })),
    ...STRENGTHS.map((value) => ({ name: 'strength', value, labelKey: `strength.${value}` })),
  ],
  sitian: QI_IDS.map((value) => ({
    name: 'sitian',
    value,
    labelKey: getQiKey(value),
    element: QI_ELEMENTS[value],
  })),
  labels: FILTER_LABELS.map((value) => ({ name: 'label', value, labelKey: getTermKey(value) })),
};

/** `filters` holds at most one value for each name; pressing the selected chip removes it. */
export function CycleFilters({ filters, onChange }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useYunqiText();
  const isWide = useIsWideLayout();

  function renderChip({ name, value, labelKey, element }) {
    const isSelected = filters[name] === value;
    return (
      <Chip
        key={value}
        label={t(labelKey)}
        leading={element && <View style={[styles.swatch, { backgroundColor: colors[element] }]} />}
        isSelected={isSelected}
        onPress={() => onChange({ ...filters, [name]: isSelected ? undefined : value })}
      />
    );
  }

  return Object.entries(FILTER_GROUPS).map(([termId, chips]) => (
    <View
      key={termId}
      role="group"
      aria-label={t(`sixtyYears.filter.${termId}`)}
      style={isWide && styles.row}
    >
      <Text variant="label" color="textSecondary" style={isWide && styles.label}>
        {t(`sixtyYears.filter.${termId}`)}
      </Text>
      {isWide ? (
        <ChipGroup style={styles.chips}>{chips.map(renderChip)}</ChipGroup>
      ) : (
        <ScrollView
          horizontal
          persistentScrollbar
          style={styles.scroller}
          contentContainerStyle={styles.scrollerContent}
        >
          {chips.map(renderChip)}
        </ScrollView>
      )}
    </View>
  ));
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  label: { width: GROUP_LABEL_WIDTH, paddingVertical: spacing.md },
  chips: { flex: 1 },
  scroller: { marginHorizontal: -spacing.lg },
  scrollerContent: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  swatch: {
    width: ICON_SIZES.sm,
    height: ICON_SIZES.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));

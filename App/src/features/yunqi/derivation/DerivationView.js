import { View } from 'react-native';
import { Card, Text } from '../../../components';
import { createStyles, ICON_SIZES, useIsWideLayout, useTheme } from '../../../theme';
import { TermList } from '../glossary/Term';
import { useYunqiText } from '../useYunqiText';
import { createDerivationSteps } from './derivationSteps';

/** The columns of a row on a narrow window, by its cell count. */
const NARROW_COLUMN_COUNTS = { 4: 2, 5: 3, 6: 3, 10: 5, 12: 6 };

function CellRow({ cells }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isChinese } = useYunqiText();
  const columnCount = useIsWideLayout() ? cells.length : NARROW_COLUMN_COUNTS[cells.length];
  return (
    <View style={styles.cellRow}>
      {cells.map(({ heading, label, detail, element = 'surfaceSunken', isActive }) => (
        <View key={heading} style={[styles.cellSlot, { width: `${100 / columnCount}%` }]}>
          <View
            accessible
            style={[
              styles.cell,
              isActive && styles.activeCell,
              { backgroundColor: colors[element] },
            ]}
          >
            <Text variant="caption" style={styles.cellText}>
              {heading}
            </Text>
            <Text variant={isChinese ? 'serifStrong' : 'labelStrong'} style={styles.cellText}>
              {label}
            </Text>
            {detail && (
              <Text variant="caption" style={styles.cellText}>
                {detail}
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

function DerivationStep({ step, number }) {
  const styles = useStyles();
  const { t } = useYunqiText();
  const isWide = useIsWideLayout();
  const termList = <TermList termIds={step.termIds} />;
  return (
    <Card style={[styles.card, isWide && styles.wideCard]}>
      <View style={[styles.stack, isWide && styles.textColumn]}>
        <View style={styles.header}>
          <View style={styles.number}>
            <Text variant="labelStrong" color="accent">
              {number}
            </Text>
          </View>
          <Text role="heading" variant="heading" style={styles.title}>
            {t(`derivation.${step.id}.title`)}
          </Text>
        </View>
        <Text>{step.text}</Text>
        {isWide && termList}
      </View>
      {step.rows.length > 0 && (
        <View style={[styles.stack, isWide && styles.cellColumn]}>
          {step.rows.map((cells) => (
            <CellRow key={cells.length} cells={cells} />
          ))}
        </View>
      )}
      {!isWide && termList}
    </Card>
  );
}

/** The working from the year's stem and branch to each result, as a student would do it. */
export function DerivationView({ result, options }) {
  const yunqiText = useYunqiText();
  return (
    <>
      <Text role="heading" variant="serifHeading">
        {yunqiText.t('derivation.heading', { year: result.year })}
      </Text>
      {createDerivationSteps(result, yunqiText, options).map((step, index) => (
        <DerivationStep key={step.id} step={step} number={index + 1} />
      ))}
    </>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  card: { gap: spacing.sm, paddingBottom: spacing.xs },
  wideCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxl },
  stack: { gap: spacing.sm },
  textColumn: { flex: 2 },
  cellColumn: { flex: 3, paddingBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  number: {
    minWidth: ICON_SIZES.xl,
    minHeight: ICON_SIZES.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentContainer,
  },
  title: { flex: 1 },
  cellRow: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xxs },
  cellSlot: { padding: spacing.xxs },
  cell: {
    flexGrow: 1,
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.sm,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  activeCell: { borderColor: colors.accent },
  cellText: { textAlign: 'center' },
}));

import { View } from 'react-native';
import { Card, Text } from '../../../components';
import { createStyles, ICON_SIZES, useTheme } from '../../../theme';
import { TermList } from '../glossary/Term';
import { useScaledWindowWidth } from '../useScaledWindowWidth';
import { useYunqiText } from '../useYunqiText';
import { createDerivationSteps } from './derivationSteps';

const THREE_COLUMN_MIN_WIDTH = 320;
const ONE_ROW_MIN_WIDTH = 680;
const SIDE_BY_SIDE_MIN_WIDTH = 1180;

/** The columns of a row that is too long for a phone, by its cell count. */
const PHONE_COLUMN_COUNTS = { 4: 2, 5: 3, 6: 3, 10: 5, 12: 6 };

function getColumnCount(cellCount, windowWidth) {
  if (windowWidth >= ONE_ROW_MIN_WIDTH) return cellCount;
  const columnCount = PHONE_COLUMN_COUNTS[cellCount];
  return windowWidth >= THREE_COLUMN_MIN_WIDTH ? columnCount : Math.ceil((columnCount * 2) / 3);
}

function CellRow({ cells }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isChinese } = useYunqiText();
  const columnCount = getColumnCount(cells.length, useScaledWindowWidth());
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
  const isSideBySide = useScaledWindowWidth() >= SIDE_BY_SIDE_MIN_WIDTH;
  const termList = <TermList termIds={step.termIds} />;
  return (
    <Card style={[styles.card, isSideBySide && styles.sideBySideCard]}>
      <View style={[styles.stack, isSideBySide && styles.textColumn]}>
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
        {isSideBySide && termList}
      </View>
      {step.rows.length > 0 && (
        <View style={[styles.stack, isSideBySide && styles.cellColumn]}>
          {step.rows.map((cells) => (
            <CellRow key={cells.length} cells={cells} />
          ))}
        </View>
      )}
      {!isSideBySide && termList}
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
  sideBySideCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxl },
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

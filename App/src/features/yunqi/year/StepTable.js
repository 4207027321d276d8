import { useWindowDimensions, View } from 'react-native';
import { Text, Touchable } from '../../../components';
import { createStyles, TOUCH_TARGET_SIZE } from '../../../theme';
import { MovementChip, QiChip } from '../ElementChip';
import { formatMovementStart } from '../formatMovementStart';
import { Term } from '../glossary/Term';
import { useMeasuredWidth } from '../useMeasuredWidth';
import { useScaledWindowWidth } from '../useScaledWindowWidth';
import { getMovementKey, getQiKey, useYunqiText } from '../useYunqiText';

/** Below this table width, at a font scale of 1, the note of a row moves under its chips. */
const NOTE_COLUMN_MIN_WIDTH = 480;
/** Below this, the name of a step moves above its chips. */
const STEP_COLUMN_MIN_WINDOW_WIDTH = 320;
const CURRENT_DOT_SIZE = 6;

const COLUMNS = {
  qi: { host: 'hostQi', guest: 'guestQi', note: 'relation', noteLabelKey: 'table.relation' },
  movement: {
    host: 'hostMovement',
    guest: 'guestMovement',
    note: 'solarTerm',
    noteLabelKey: 'table.starts',
  },
};

function createQiRows({ sixSteps }, t) {
  return sixSteps.map((step) => ({
    start: step.start,
    hostName: t(getQiKey(step.hostQi)),
    guestName: t(getQiKey(step.qi)),
    hostChip: <QiChip qi={step.hostQi} isStacked />,
    guestChip: <QiChip qi={step.qi} isStacked />,
    notes: [t(`relation.${step.relation}.name`), t(`role.${step.role}`)],
  }));
}

function createMovementRows({ movementPeriods, hostSteps, guestSteps }, t, movementStartRule) {
  return movementPeriods.map(({ start }, index) => ({
    start,
    hostName: t(getMovementKey('tone', hostSteps[index])),
    guestName: t(getMovementKey('tone', guestSteps[index])),
    hostChip: <MovementChip movement={hostSteps[index]} isStacked />,
    guestChip: <MovementChip movement={guestSteps[index]} isStacked />,
    notes: [formatMovementStart(t, movementStartRule, index)],
  }));
}

function StepRow({ row, stepType, stepIndex, layout, isCurrent, isSelected, onPress }) {
  const styles = useStyles();
  const { t, isChinese, formatDay } = useYunqiText();
  const { hasStepColumn, hasNoteColumn } = layout;
  const date = formatDay(row.start, 'monthDay');
  const label = t('table.rowLabel', {
    step: t(`stepName.${stepType}.${stepIndex}`),
    date,
    host: row.hostName,
    guest: row.guestName,
    note: [...row.notes, ...(isCurrent ? [t('table.current')] : [])].join(t('listSeparator')),
  });

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.row,
        styles.bodyRow,
        !hasStepColumn && styles.wrappedRow,
        isSelected && styles.selectedRow,
      ]}
    >
      <View style={hasStepColumn ? styles.stepColumn : styles.stepLine}>
        <View style={styles.stepName}>
          <Text variant={isChinese ? 'serifSmall' : 'labelStrong'}>
            {t(`ordinal.${stepType}.${stepIndex}`)}
          </Text>
          {isCurrent && <View style={styles.currentDot} />}
        </View>
        <Text variant="footnote" color="textSecondary">
          {date}
        </Text>
      </View>
      <View style={styles.chipColumns}>
        <View style={styles.chips}>
          <View style={styles.column}>{row.hostChip}</View>
          <View style={styles.column}>{row.guestChip}</View>
        </View>
        {!hasNoteColumn && (
          <Text variant="caption" color="textSecondary">
            {row.notes.join(' · ')}
          </Text>
        )}
      </View>
      {hasNoteColumn && (
        <View style={styles.noteColumn}>
          {row.notes.map((note, index) => (
            <Text
              key={note}
              variant="footnote"
              color={index === 0 ? 'textPrimary' : 'textSecondary'}
            >
              {note}
            </Text>
          ))}
        </View>
      )}
    </Touchable>
  );
}

/** The six qi steps or the five movement steps, as `stepType` says. */
export function StepTable({ result, options, stepType, currentIndex, selectedIndex, onSelect }) {
  const styles = useStyles();
  const { t } = useYunqiText();
  const [width, handleLayout] = useMeasuredWidth();
  const { fontScale } = useWindowDimensions();
  const hasNoteColumn = width >= NOTE_COLUMN_MIN_WIDTH * fontScale;
  const hasStepColumn = useScaledWindowWidth() >= STEP_COLUMN_MIN_WINDOW_WIDTH;
  const columns = COLUMNS[stepType];
  const rows =
    stepType === 'qi'
      ? createQiRows(result, t)
      : createMovementRows(result, t, options.movementStartRule);

  return (
    <View style={styles.table} onLayout={handleLayout}>
      <View style={styles.row}>
        {hasStepColumn && (
          <Text variant="label" color="textSecondary" style={styles.stepColumn}>
            {t('table.step')}
          </Text>
        )}
        <View style={styles.chipColumns}>
          <View style={styles.chips}>
            <Term termId={columns.host} label={t(`table.host.${stepType}`)} style={styles.column} />
            <Term
              termId={columns.guest}
              label={t(`table.guest.${stepType}`)}
              style={styles.column}
            />
          </View>
        </View>
        {hasNoteColumn && (
          <Term termId={columns.note} label={t(columns.noteLabelKey)} style={styles.noteColumn} />
        )}
      </View>
      <View role="radiogroup" aria-label={t(`tab.${stepType}`)} style={styles.body}>
        {rows.map((row, index) => (
          <StepRow
            key={row.start}
            row={row}
            stepType={stepType}
            stepIndex={index}
            layout={{ hasStepColumn, hasNoteColumn }}
            isCurrent={index === currentIndex}
            isSelected={index === selectedIndex}
            onPress={() => onSelect(index)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  body: { flexGrow: 1 },
  table: { flexGrow: 1, marginHorizontal: -spacing.sm, marginBottom: -spacing.sm },
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  bodyRow: {
    flexGrow: 1,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  selectedRow: { borderColor: colors.accent, backgroundColor: colors.surfaceSunken },
  wrappedRow: { flexWrap: 'wrap', rowGap: spacing.xxs },
  stepLine: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stepColumn: { flex: 1 },
  stepName: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  currentDot: {
    width: CURRENT_DOT_SIZE,
    height: CURRENT_DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  chipColumns: { flex: 3.3, gap: spacing.xxs },
  chips: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
  noteColumn: { flex: 2.1, paddingLeft: spacing.sm },
}));

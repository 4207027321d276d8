import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Badge, Card, SegmentedControl, Text, Touchable } from '../../components';
import { METHOD_IDS } from '../../domain/timing';
import { createStyles, TOUCH_TARGET_SIZE } from '../../theme';
import { PointLink } from './PointButtons';
import { useTermNames } from './useTermNames';

const NAJIA_ROLES = ['open', 'source', 'pairedDay', 'supplement'];

/** A column shows the points of `methodId` that have one of `roles`. */
const ALL_METHOD_COLUMNS = [
  { methodId: 'linggui', roles: ['open'], titleKey: 'shortMethod.linggui' },
  { methodId: 'feiteng', roles: ['open'], titleKey: 'shortMethod.feiteng' },
  { methodId: 'najia', roles: NAJIA_ROLES, titleKey: 'shortMethod.najia', flex: 1.9 },
  { methodId: 'nazi', roles: ['reduce'], titleKey: 'table.reduce' },
  { methodId: 'nazi', roles: ['tonify'], titleKey: 'table.tonify' },
];
const SINGLE_METHOD_ROLES = {
  linggui: [['open'], ['coupled']],
  feiteng: [['open'], ['coupled']],
  najia: [NAJIA_ROLES],
  nazi: [['reduce'], ['tonify']],
};

function getSingleMethodColumns(methodId) {
  const columnRoles = SINGLE_METHOD_ROLES[methodId];
  const flex = 2 / columnRoles.length;
  return columnRoles.map((roles) => ({ methodId, roles, titleKey: `role.${roles[0]}`, flex }));
}

function PointCell({ column, hour, onSelectPoint }) {
  const styles = useStyles();
  const { t } = useTranslation('timing');
  const points = hour.methods[column.methodId].points.filter(({ role }) =>
    column.roles.includes(role),
  );
  const lastRole = points.at(-1).role;
  return (
    <View style={[styles.cell, { flex: column.flex ?? 1 }]}>
      {points.map(({ code }) => (
        <PointLink key={code} code={code} onPress={onSelectPoint} />
      ))}
      {lastRole !== column.roles[0] && <Badge label={t(`role.${lastRole}`)} />}
    </View>
  );
}

function HourRow({ hour, columns, isHourStacked, isSelected, onSelect, onSelectPoint }) {
  const styles = useStyles();
  const { t } = useTranslation('timing');
  const { hasPinyin, getPinyin, getPairedName } = useTermNames();
  // The whole row takes a tap, but screen readers get the hour and each point as separate controls.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      testID={`hour-${hour.hourIndex}`}
      onPress={onSelect}
      style={({ pressed }) => [
        styles.row,
        styles.hourRow,
        pressed && styles.pressed,
        isSelected && styles.selected,
      ]}
    >
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={t('table.rowLabel', { hour: getPairedName(hour.hourPillar), span: hour.span })}
        onPress={onSelect}
        style={[styles.hourCell, isHourStacked ? styles.stackedHour : styles.inlineHour]}
      >
        <View style={[styles.hourNames, !isHourStacked && styles.half]}>
          <Text variant="serifSmall" color={isSelected ? 'accent' : 'textPrimary'}>
            {hour.hourPillar}
          </Text>
          {hasPinyin && (
            <Text variant="caption" color="textSecondary">
              {getPinyin(hour.hourPillar)}
            </Text>
          )}
        </View>
        <Text
          variant={isSelected ? 'labelStrong' : 'footnote'}
          color={isSelected ? 'accent' : 'textSecondary'}
          style={[styles.span, !isHourStacked && styles.half]}
        >
          {hour.span}
        </Text>
      </Touchable>
      {columns.map((column) => (
        <PointCell key={column.titleKey} {...{ column, hour, onSelectPoint }} />
      ))}
    </Pressable>
  );
}

/** The twelve `hours`, each with its clock `span`. `layout` comes from useTimingLayout. */
export function DayTable({ hours, selectedHourIndex, layout, onSelectHour, onSelectPoint }) {
  const styles = useStyles();
  const { t } = useTranslation('timing');
  const [methodId, setMethodId] = useState(METHOD_IDS[0]);
  const { hasSingleMethodTable, isHourStacked } = layout;
  const columns = hasSingleMethodTable ? getSingleMethodColumns(methodId) : ALL_METHOD_COLUMNS;

  function renderTitle(titleKey, style) {
    return (
      <Text key={titleKey} variant="labelStrong" color="textSecondary" style={style}>
        {t(titleKey)}
      </Text>
    );
  }

  return (
    <Card style={styles.card}>
      {hasSingleMethodTable && (
        <View style={styles.methodPicker}>
          <Text role="heading" variant="heading">
            {t('table.title')}
          </Text>
          <SegmentedControl
            label={t('table.method')}
            options={METHOD_IDS.map((id) => ({ value: id, label: t(`shortMethod.${id}`) }))}
            value={methodId}
            onChange={setMethodId}
          />
        </View>
      )}
      <View style={[styles.row, styles.titleRow]}>
        {isHourStacked ? (
          renderTitle('table.hour', styles.stackedHour)
        ) : (
          <View style={styles.inlineHour}>
            {renderTitle('table.hour', styles.half)}
            {renderTitle('table.clockTime', styles.half)}
          </View>
        )}
        {columns.map(({ titleKey, flex = 1 }) => renderTitle(titleKey, { flex }))}
      </View>
      {hours.map((hour) => (
        <HourRow
          key={hour.hourIndex}
          {...{ hour, columns, isHourStacked, onSelectPoint }}
          isSelected={hour.hourIndex === selectedHourIndex}
          onSelect={() => onSelectHour(hour)}
        />
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { padding: spacing.sm },
  methodPicker: { gap: spacing.md, padding: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  titleRow: { paddingVertical: spacing.sm },
  hourRow: { borderTopWidth: 1, borderColor: colors.border },
  pressed: { backgroundColor: colors.surfaceVariant },
  selected: { backgroundColor: colors.accentContainer },
  hourCell: { minHeight: TOUCH_TARGET_SIZE },
  stackedHour: { flex: 1, justifyContent: 'center', paddingVertical: spacing.xs },
  inlineHour: { flex: 1.8, flexDirection: 'row', alignItems: 'center' },
  half: { flex: 1 },
  hourNames: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  span: { fontVariant: ['tabular-nums'] },
  cell: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));

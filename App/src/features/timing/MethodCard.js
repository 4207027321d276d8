import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Text } from '../../components';
import { createStyles } from '../../theme';
import { describeDerivation } from './describeDerivation';
import { PointLink, PointRow } from './PointButtons';
import { useTermNames } from './useTermNames';

/** Nazi's horary and source points follow its reducing and tonifying points, as links. */
const NAZI_ROW_COUNT = 2;

/** One method's points and derivation. `nextOpening` is optional: `{ pointCode, instant }`. */
export function MethodCard({
  methodId,
  method,
  nextOpening,
  formatClockTime,
  onSelectPoint,
  style,
}) {
  const styles = useStyles();
  const { t } = useTranslation('timing');
  const { hasPinyin, getPairedName } = useTermNames();
  const rowCount = methodId === 'nazi' ? NAZI_ROW_COUNT : method.points.length;

  return (
    <Card testID={`method-${methodId}`} style={[styles.card, style]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="bodyStrong">
            {t(`method.${methodId}`)}
          </Text>
          {hasPinyin && (
            <Text variant="footnote" color="textSecondary">
              {t(`method.${methodId}`, { lng: 'zh' })}
            </Text>
          )}
        </View>
        <Badge label={t('common:forReference')} />
      </View>
      {method.points.slice(0, rowCount).map(({ code, role }) => (
        <PointRow key={code} code={code} role={role} onPress={onSelectPoint} />
      ))}
      <Text variant="footnote" color="textSecondary">
        {describeDerivation(methodId, method, { t, getPairedName })}
      </Text>
      <View style={styles.links}>
        {method.points.slice(rowCount).map(({ code, role }) => (
          <PointLink key={role} code={code} caption={t(`role.${role}`)} onPress={onSelectPoint} />
        ))}
        {nextOpening && (
          <PointLink
            code={nextOpening.pointCode}
            caption={t('nextOpening', { time: formatClockTime(nextOpening.instant) })}
            onPress={onSelectPoint}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xxl,
    marginTop: 'auto',
    marginBottom: -spacing.sm,
  },
}));

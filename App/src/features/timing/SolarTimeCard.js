import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Notice, Text } from '../../components';
import {
  formatDate,
  formatSignedInteger,
  formatTime,
  formatUtcOffset,
} from '../../domain/calendar';
import { createStyles } from '../../theme';
import { useTermNames } from './useTermNames';

const PILLAR_NAMES = ['year', 'month', 'day', 'hour'];
const MIN_SECTION_WIDTH = 300;
/** The four pillars stay in one row at 360 dp. */
const PILLAR_MAX_FONT_SCALE = 1.25;

function useNotes(timing, clockOccurrenceCount) {
  const { t } = useTranslation('timing');
  const { getPairedName } = useTermNames();
  const { countsAsNextDay, isNearHourBoundary, uncertainTerm, dayPillar } = timing;
  const utcOffset = formatUtcOffset(timing.utcOffsetMinutes);
  return [
    clockOccurrenceCount === 0 && t('note.skippedClockTime', { utcOffset }),
    clockOccurrenceCount === 2 && t('note.repeatedClockTime', { utcOffset }),
    countsAsNextDay && t('note.nextDay', { dayPillar: getPairedName(dayPillar) }),
    isNearHourBoundary && t('note.hourBoundary'),
    uncertainTerm &&
      t('note.uncertainTerm', {
        term: t(`calendar:solarTerm.${uncertainTerm.name}`),
        minutes: uncertainTerm.uncertaintyMinutes,
      }),
  ].filter(Boolean);
}

export function SolarTimeCard({ timing, isEstimate, clockOccurrenceCount }) {
  const styles = useStyles();
  const { t, i18n } = useTranslation('timing');
  const { hasPinyin, getPinyin } = useTermNames();
  const notes = useNotes(timing, clockOccurrenceCount);
  const { trueSolarTime, localDateTime } = timing;
  const solarDateText = formatDate(trueSolarTime, i18n.language);
  const isOnClockDate = solarDateText === formatDate(localDateTime, i18n.language);
  // Rounding 23:59:45 would show 00:00 beside the date that is about to end.
  const hasSeconds = timing.isNearHourBoundary || trueSolarTime.includes('T23:59');

  return (
    <Card style={styles.card}>
      <View style={styles.sections}>
        <View style={styles.section}>
          <View style={styles.line}>
            <Text role="heading" variant="footnote" color="textSecondary">
              {t('solar.title')}
            </Text>
            {isEstimate && <Badge label={t('solar.estimate')} tone="accent" />}
          </View>
          <View style={styles.line}>
            <Text variant="display" testID="true-solar-time">
              {formatTime(trueSolarTime, { hasSeconds })}
            </Text>
            {!isOnClockDate && <Text variant="bodyMedium">{solarDateText}</Text>}
          </View>
          <Text variant="footnote" color="textSecondary">
            {t('solar.corrections', {
              clockTime: formatTime(localDateTime, { hasSeconds: !localDateTime.endsWith(':00') }),
              longitudeMinutes: formatSignedInteger(timing.longitudeCorrectionMinutes),
              equationMinutes: formatSignedInteger(timing.equationOfTimeMinutes),
            })}
          </Text>
        </View>
        <View style={[styles.section, styles.pillarSection]}>
          <View style={styles.pillars}>
            {PILLAR_NAMES.map((name) => (
              <View key={name} accessible style={styles.pillar}>
                <Text variant="footnote" color="textSecondary">
                  {t(`pillar.${name}`)}
                </Text>
                <Text
                  variant="title"
                  maxFontSizeMultiplier={PILLAR_MAX_FONT_SCALE}
                  testID={`${name}-pillar`}
                >
                  {timing[`${name}Pillar`]}
                </Text>
                {hasPinyin && (
                  <Text
                    variant="caption"
                    color="textSecondary"
                    maxFontSizeMultiplier={PILLAR_MAX_FONT_SCALE}
                  >
                    {getPinyin(timing[`${name}Pillar`])}
                  </Text>
                )}
              </View>
            ))}
          </View>
          <Text variant="caption" color="textSecondary" style={styles.yearNote}>
            {t('note.yearStart')}
          </Text>
        </View>
      </View>
      {notes.length > 0 && <Notice message={notes.join('\n')} />}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  sections: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  section: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_SECTION_WIDTH },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  pillarSection: { gap: spacing.sm },
  pillars: { flexDirection: 'row' },
  pillar: { flex: 1, alignItems: 'center' },
  yearNote: { textAlign: 'center' },
}));

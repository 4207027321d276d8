import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, Text, Touchable } from '../../components';
import { CompactField, DateField } from '../../components/DateField';
import { formatLongitude, formatUtcOffset } from '../../domain/calendar';
import { CITIES } from '../../domain/timing';
import { createStyles, TOUCH_TARGET_SIZE } from '../../theme';
import { useTermNames } from './useTermNames';

const TIME_TEXT_WIDTH = 76;

function useLocationSummary({ location, locationFields, dateTimeFields, input }) {
  const { t, i18n } = useTranslation('timing');
  const { getCityName } = useTermNames();
  if (!location.isValid || location.longitude === null) return t('location.unset');

  const city = CITIES.find(({ nameEn }) => nameEn === locationFields.cityName);
  const name = city ? getCityName(city) : formatLongitude(location.longitude, i18n.language);
  const utcOffsetMinutes =
    input?.utcOffsetMinutes ?? location.getUtcOffsetMinutes(dateTimeFields.date ?? Date.now());
  return `${name} · ${formatUtcOffset(utcOffsetMinutes)}`;
}

/** The date, time and location controls. With `isStacked` they fill the width in two rows. */
export function TimingInputs({ form, isStacked, isLocationOpen, onToggleLocation }) {
  const styles = useStyles();
  const { t } = useTranslation('timing');
  const summary = useLocationSummary(form);
  const growStyle = isStacked && styles.grow;

  return (
    <View style={isStacked ? styles.stack : styles.row}>
      <View style={styles.row}>
        <DateField value={form.dateTimeFields.date} onChange={form.setDate} style={growStyle} />
        <CompactField
          label={t('time.label')}
          placeholder={t('time.placeholder')}
          value={form.dateTimeFields.timeText}
          error={form.timeErrorCode && t(`time.error.${form.timeErrorCode}`)}
          onChangeText={form.setTimeText}
          textWidth={TIME_TEXT_WIDTH}
          controlsWidth={TOUCH_TARGET_SIZE}
          leading={
            <View style={styles.timeIcon}>
              <Icon icon={Clock} />
            </View>
          }
          style={growStyle}
        />
      </View>
      <View style={styles.buttons}>
        <Touchable
          aria-label={t('location.buttonLabel', { summary })}
          aria-expanded={isLocationOpen}
          onPress={onToggleLocation}
          style={[styles.location, isLocationOpen && styles.locationOpen, growStyle]}
        >
          <Icon icon={MapPin} />
          <Text variant="bodyMedium" style={styles.summary}>
            {summary}
          </Text>
        </Touchable>
        <Button label={t('now')} isDisabled={form.isFollowingClock} onPress={form.followClock} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  stack: { width: '100%', gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  grow: { flexGrow: 1 },
  timeIcon: { width: TOUCH_TARGET_SIZE, alignItems: 'center' },
  location: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md - 1,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  locationOpen: { borderColor: colors.textPrimary },
  summary: { flexShrink: 1 },
}));

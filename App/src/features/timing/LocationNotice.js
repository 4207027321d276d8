import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Notice } from '../../components';
import { formatLongitude, formatUtcOffset } from '../../domain/calendar';
import { isLongitudePlausible } from '../../domain/timing';
import { SPACING } from '../../theme';

/** Says that the longitude is an estimate, or that it does not fit the UTC offset. */
export function LocationNotice({ form, isLocationOpen, onOpenLocation }) {
  const { t, i18n } = useTranslation('timing');
  const { longitude, utcOffsetMinutes } = form.input;

  if (form.location.longitude === null) {
    return (
      <Notice
        title={t('location.estimateTitle')}
        message={t('location.estimateMessage', {
          longitude: formatLongitude(longitude, i18n.language),
        })}
      >
        {!isLocationOpen && (
          <NoticeButton label={t('location.enterLongitude')} onPress={onOpenLocation} />
        )}
      </Notice>
    );
  }

  if (isLongitudePlausible(longitude, utcOffsetMinutes)) return null;
  const swappedText = formatLongitude(-longitude, i18n.language);
  return (
    <Notice
      tone="warning"
      title={t('location.mismatchTitle')}
      message={t('location.mismatchMessage', {
        longitude: formatLongitude(longitude, i18n.language),
        utcOffset: formatUtcOffset(utcOffsetMinutes),
      })}
    >
      {isLongitudePlausible(-longitude, utcOffsetMinutes) && (
        <NoticeButton
          label={t('location.useLongitude', { longitude: swappedText })}
          onPress={() => form.setLongitudeText(swappedText)}
        />
      )}
    </Notice>
  );
}

function NoticeButton(props) {
  return <Button variant="text" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginLeft: -SPACING.sm, marginVertical: -SPACING.md },
});

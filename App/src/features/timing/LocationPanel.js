import Building2 from 'lucide-react-native/icons/building-2';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, EntranceView, Notice, SwitchRow, Text, TextField } from '../../components';
import { NUMERIC_TEXT_PROPS } from '../../components/TextField';
import { formatLongitude, formatUtcOffset } from '../../domain/calendar';
import { isLongitudePlausible } from '../../domain/timing';
import { createStyles } from '../../theme';
import { CityDialog } from './CityDialog';

const MIN_FIELD_WIDTH = 220;
const MAX_BUTTON_WIDTH = 400;

export function LocationPanel({ form, onClose }) {
  const styles = useStyles();
  const { t, i18n } = useTranslation('timing');
  const [isCityDialogVisible, setIsCityDialogVisible] = useState(false);
  const { input, location, locationFields, deviceLocation } = form;
  const { longitudeText: longitudeErrorCode, utcOffsetText: offsetErrorCode } = location.errorCodes;
  const hasTypedOffset = location.standardUtcOffsetMinutes !== null;

  function getLongitudeHint() {
    if (location.longitude === null) return t('longitude.hint');
    const longitude = formatLongitude(location.longitude, i18n.language);
    // On a phone, LocationNotice is below the fold while this field is being edited.
    if (input && !isLongitudePlausible(input.longitude, input.utcOffsetMinutes)) {
      return `${longitude} · ${t('location.mismatchTitle')}`;
    }
    return locationFields.isFromDevice ? t('longitude.fromDevice', { longitude }) : longitude;
  }

  function selectCity(city) {
    form.setCity(city);
    setIsCityDialogVisible(false);
  }

  return (
    <EntranceView>
      <Card style={styles.card}>
        <View style={styles.header}>
          <Text role="heading" variant="heading">
            {t('location.title')}
          </Text>
          <Button
            label={t('common:done')}
            variant="text"
            isDisabled={!location.isValid}
            onPress={onClose}
          />
        </View>
        <View style={styles.buttons}>
          <Button
            label={t('location.useDevice')}
            icon={LocateFixed}
            isBusy={deviceLocation.status === 'locating'}
            isDisabled={deviceLocation.status === 'disabled'}
            onPress={deviceLocation.request}
            style={styles.button}
          />
          <Button
            label={t('location.chooseCity')}
            icon={Building2}
            onPress={() => setIsCityDialogVisible(true)}
            style={styles.button}
          />
        </View>
        {deviceLocation.status && (
          <View role="alert">
            <Notice message={t(`location.status.${deviceLocation.status}`)} />
          </View>
        )}
        <View style={styles.fields}>
          <TextField
            {...NUMERIC_TEXT_PROPS}
            label={t('longitude.label')}
            placeholder={t('longitude.placeholder')}
            hint={getLongitudeHint()}
            error={longitudeErrorCode && t(`longitude.error.${longitudeErrorCode}`)}
            value={locationFields.longitudeText}
            onChangeText={form.setLongitudeText}
            style={styles.field}
          />
          <TextField
            {...NUMERIC_TEXT_PROPS}
            label={t('utcOffset.label')}
            placeholder={t('utcOffset.placeholder')}
            hint={
              hasTypedOffset
                ? formatUtcOffset(location.standardUtcOffsetMinutes)
                : t('utcOffset.hint')
            }
            error={offsetErrorCode && t(`utcOffset.error.${offsetErrorCode}`)}
            value={locationFields.utcOffsetText}
            onChangeText={form.setUtcOffsetText}
            style={styles.field}
          />
          <SwitchRow
            label={t('location.daylightSaving')}
            description={t(
              hasTypedOffset ? 'location.daylightSavingHint' : 'location.daylightSavingAutomatic',
            )}
            value={hasTypedOffset && locationFields.isDaylightSaving}
            isDisabled={!hasTypedOffset}
            onChange={form.setDaylightSaving}
            style={styles.field}
          />
        </View>
      </Card>
      <CityDialog
        isVisible={isCityDialogVisible}
        onSelect={selectCity}
        onClose={() => setIsCityDialogVisible(false)}
      />
    </EntranceView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.md, paddingTop: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: MAX_BUTTON_WIDTH },
  fields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xxl, rowGap: spacing.md },
  field: { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH },
}));

import PersonStanding from 'lucide-react-native/icons/person-standing';
import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Icon, SectionHeader, Switch, Text, Touchable } from '../../components';
import { measurementToggled } from '../../store/viewerSlice';
import { createStyles, TOUCH_TARGET_SIZE } from '../../theme';

function MeasurementSwitch() {
  const styles = useStyles();
  const { t } = useTranslation('pointDetail');
  const dispatch = useDispatch();
  const isMeasurementVisible = useSelector((state) => state.viewer.isMeasurementVisible);
  return (
    <Touchable
      role="switch"
      aria-label={t('showMeasurement')}
      aria-checked={isMeasurementVisible}
      onPress={() => dispatch(measurementToggled())}
      style={styles.switch}
    >
      <Icon icon={Ruler} size="sm" />
      <Text variant="label">{t('showMeasurement')}</Text>
      <Switch value={isMeasurementVisible} />
    </Touchable>
  );
}

/** With `onShowOnBody`, it offers that action instead of the measurement switch. */
export function LocationSection({ location, note, onShowOnBody }) {
  const styles = useStyles();
  const { t, i18n } = useTranslation('pointDetail');

  return (
    <View role="group" aria-label={t('location')}>
      <SectionHeader
        title={t('location')}
        trailing={!onShowOnBody && <MeasurementSwitch />}
        style={styles.header}
      />
      <Text selectable>{location[i18n.language]}</Text>
      {note && (
        <Text variant="footnote" color="textSecondary" selectable style={styles.note}>
          {note[i18n.language]}
        </Text>
      )}
      {onShowOnBody && (
        <Button
          icon={PersonStanding}
          label={t('showOnBody')}
          onPress={onShowOnBody}
          style={styles.button}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { minHeight: TOUCH_TARGET_SIZE },
  switch: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  note: { marginTop: spacing.xs },
  button: { marginTop: spacing.md },
}));

import PersonStanding from 'lucide-react-native/icons/person-standing';
import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button, SwitchRow, Text } from '../../components';
import { measurementToggled } from '../../store/viewerSlice';
import { createStyles } from '../../theme';

export function LocationSection({ location, note, onShowOnBody }) {
  const styles = useStyles();
  const { t, i18n } = useTranslation('pointDetail');
  const dispatch = useDispatch();
  const isMeasurementVisible = useSelector((state) => state.viewer.isMeasurementVisible);

  return (
    <>
      <Text selectable>{location[i18n.language]}</Text>
      {note && (
        <Text variant="footnote" color="textSecondary" selectable>
          {note[i18n.language]}
        </Text>
      )}
      {onShowOnBody ? (
        <Button
          icon={PersonStanding}
          label={t('showOnBody')}
          onPress={onShowOnBody}
          style={styles.button}
        />
      ) : (
        <SwitchRow
          icon={Ruler}
          label={t('showMeasurement')}
          value={isMeasurementVisible}
          onChange={() => dispatch(measurementToggled())}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({ button: { marginTop: spacing.sm } }));

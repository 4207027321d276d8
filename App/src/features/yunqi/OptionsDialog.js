import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Dialog, SegmentedControl, Text } from '../../components';
import { YUNQI_OPTION_VALUES, yunqiOptionsChanged } from '../../store/yunqiSlice';
import { createStyles } from '../../theme';
import { useYunqiText } from './useYunqiText';

export function OptionsDialog({ isVisible, onClose }) {
  const styles = useStyles();
  const { t } = useYunqiText();
  const dispatch = useDispatch();
  const selectedValues = useSelector((state) => state.yunqi);

  return (
    <Dialog isVisible={isVisible} title={t('options.title')} onClose={onClose}>
      {Object.entries(YUNQI_OPTION_VALUES).map(([name, values]) => (
        <View key={name} style={styles.option}>
          <Text variant="bodyMedium">{t(`options.${name}.label`)}</Text>
          <SegmentedControl
            label={t(`options.${name}.label`)}
            options={values.map((value) => ({ value, label: t(`options.${name}.${value}.label`) }))}
            value={selectedValues[name]}
            onChange={(value) => dispatch(yunqiOptionsChanged({ [name]: value }))}
          />
          <Text variant="footnote" color="textSecondary">
            {t(`options.${name}.${selectedValues[name]}.explanation`)}
          </Text>
        </View>
      ))}
    </Dialog>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  option: { gap: spacing.sm, paddingBottom: spacing.xs },
}));

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, ListRow, SegmentedControl, Slider, Text } from '../../components';
import { createStyles } from '../../theme';

/** A choice among `values`, named by the translations `<name>.label` and `<name>.<value>`. */
export function ChoiceRow({ name, values, value, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation('settings');
  const label = t(`${name}.label`);
  const options = values.map((option) => ({ value: option, label: t(`${name}.${option}`) }));
  return (
    <View style={styles.choice}>
      <Text>{label}</Text>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </View>
  );
}

export function SliderRow({ description, ...sliderProps }) {
  const styles = useStyles();
  return (
    <View style={styles.slider}>
      <Slider {...sliderProps} />
      <Text variant="footnote" color="textSecondary">
        {description}
      </Text>
    </View>
  );
}

/** A row that opens another screen. */
export function LinkRow({ badge, ...rowProps }) {
  const trailing = (
    <>
      {badge}
      <Icon icon={ChevronRight} color="textSecondary" />
    </>
  );
  return <ListRow trailing={trailing} {...rowProps} />;
}

const useStyles = createStyles(({ spacing }) => ({
  choice: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
  slider: { paddingTop: spacing.sm, paddingBottom: spacing.md },
}));

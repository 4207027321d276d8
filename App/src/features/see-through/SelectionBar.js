import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '../../components';
import { createStyles } from '../../theme';

/** Counts the visible items of a list. `onSwitchAll` receives whether all are to be visible. */
export function SelectionBar({ visibleCount, totalCount, onSwitchAll }) {
  const styles = useStyles();
  const { t } = useTranslation('seeThrough');
  return (
    <View style={styles.bar}>
      <Text variant="label" color="textSecondary" style={styles.count}>
        {t('visibleCount', { visibleCount, totalCount })}
      </Text>
      <Button
        variant="text"
        label={t('showAll')}
        isDisabled={visibleCount === totalCount}
        onPress={() => onSwitchAll(true)}
      />
      <Button
        variant="text"
        label={t('hideAll')}
        isDisabled={visibleCount === 0}
        onPress={() => onSwitchAll(false)}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginRight: -spacing.sm },
  count: { flexGrow: 1 },
}));

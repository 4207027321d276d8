import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The title row of a dialog or panel. `children` sit between the title and the close button. */
export function PanelHeader({ title, onClose, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {children}
      <IconButton icon={X} label={t('close')} color="textSecondary" onPress={onClose} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
}));

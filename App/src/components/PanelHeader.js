import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The title row of a dialog or panel. `children` follow the title, below it if they do not fit. */
export function PanelHeader({ title, onClose, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.content}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
      <IconButton icon={X} label={t('close')} color="textSecondary" onPress={onClose} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm + spacing.xxs },
  actions: { flexDirection: 'row' },
}));

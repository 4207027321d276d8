import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { createStyles } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** An inline message. `tone` is 'info' or 'warning'; `children` follow the text. */
export function Notice({ tone = 'info', title, message, style, children }) {
  const styles = useStyles();
  const isWarning = tone === 'warning';
  return (
    <View style={[styles.notice, styles[tone], style]}>
      <Icon
        icon={isWarning ? TriangleAlert : Info}
        color={isWarning ? 'accent' : 'textSecondary'}
      />
      <View style={styles.body}>
        <Text variant="footnote">
          {title && <Text variant="labelStrong">{title} </Text>}
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  notice: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, borderRadius: radii.md },
  info: { backgroundColor: colors.surfaceVariant },
  warning: { backgroundColor: colors.accentContainer },
  body: { flex: 1, justifyContent: 'center', gap: spacing.sm },
}));

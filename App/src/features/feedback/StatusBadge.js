import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '../../components';
import { createStyles, useTheme } from '../../theme';

const APPEARANCES = {
  queued: { icon: Clock, background: 'earth', color: 'textPrimary' },
  sending: { icon: Send, background: 'water', color: 'textPrimary' },
  sent: { icon: CircleCheck, background: 'wood', color: 'textPrimary' },
  failed: { icon: CircleAlert, background: 'accentContainer', color: 'accent' },
};

export function StatusBadge({ status }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('feedback');
  const { icon, background, color } = APPEARANCES[status];
  return (
    <View aria-live="polite" style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size="sm" color={color} />
      <Text variant="label" color={color}>
        {t(`status.${status}`)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
}));

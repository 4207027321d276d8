import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../components';
import { createStyles } from '../../theme';
import { OrganThumbnail } from './OrganThumbnail';

export function OrganTile({ organId, width, isVisible, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation('seeThrough');
  const name = t(`organ.${organId}`);

  return (
    <Touchable
      role="switch"
      aria-label={name}
      aria-checked={isVisible}
      onPress={onPress}
      style={[styles.cell, { width }]}
    >
      <View style={[styles.tile, isVisible && styles.visibleTile]}>
        <OrganThumbnail organId={organId} style={!isVisible && styles.hiddenThumbnail} />
        <Text
          variant="caption"
          color={isVisible ? 'textPrimary' : 'textSecondary'}
          style={styles.name}
        >
          {name}
        </Text>
        {isVisible && (
          <View style={styles.checkMark}>
            <Icon icon={Check} size="sm" />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  cell: { padding: spacing.xxs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.border,
  },
  visibleTile: { borderColor: colors.textPrimary, backgroundColor: colors.surfaceVariant },
  hiddenThumbnail: { opacity: 0.3 },
  name: { textAlign: 'center' },
  checkMark: { position: 'absolute', top: spacing.xxs, right: spacing.xxs },
}));

import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The `pinyin` and `nameEn` of a point or meridian. */
export function DetailSubtitle({ record, style }) {
  const { t } = useTranslation('atlas');
  return (
    <Text color="textSecondary" selectable style={style}>
      {t('subtitle', { pinyin: record.pinyin, nameEn: record.nameEn })}
    </Text>
  );
}

/** The `nameZh` and `code` of a point or meridian. `actions` precede the close button. */
export function DetailHeader({ record, code, titleVariant, actions, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View
        role="heading"
        aria-label={[record.nameZh, code].join(' ').trim()}
        accessible
        style={styles.title}
      >
        <Text variant={titleVariant}>{record.nameZh}</Text>
        <Text variant="heading" color="accent">
          {code}
        </Text>
      </View>
      {actions}
      <IconButton icon={X} label={t('close')} color="textSecondary" onPress={onClose} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    flexDirection: 'row',
    alignItems: 'flex-start',
  },
  title: {
    flex: 1,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
}));

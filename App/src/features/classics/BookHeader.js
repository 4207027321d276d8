import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Icon, Text, Touchable } from '../../components';
import { createStyles, TOUCH_TARGET_SIZE } from '../../theme';

export function BookHeader({ book, excerptCount, isOpen, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation('classics');
  return (
    <Touchable
      aria-label={t('book.label', { name: t('citation.book', book), count: excerptCount })}
      aria-expanded={isOpen}
      onPress={onPress}
      style={[styles.header, !isOpen && styles.closed]}
    >
      <View style={styles.titles}>
        <Text variant="serifStrong">{book.title}</Text>
        <Text variant="footnote" color="textSecondary">
          {t(`book.subtitle.${book.id}`)}
        </Text>
      </View>
      <Badge label={String(excerptCount)} />
      <Icon icon={isOpen ? ChevronUp : ChevronDown} size="sm" color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  header: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  closed: { borderBottomWidth: 1, borderColor: colors.border },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
}));

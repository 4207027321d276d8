import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconButton, Menu, Text, Touchable } from '../../components';
import { createStyles, TOUCH_TARGET_SIZE } from '../../theme';
import { Thumbnail } from './Thumbnail';
import { useViewDate } from './useViewDate';

export function SavedViewCard({ view, width, onOpen, onRename, onDuplicate, onShare, onDelete }) {
  const styles = useStyles();
  const { t } = useTranslation('savedViews');
  const formatViewDate = useViewDate();
  const menuItems = [
    { label: t('rename'), icon: Pencil, onPress: () => onRename(view) },
    { label: t('duplicate'), icon: Copy, onPress: () => onDuplicate(view) },
    { label: t('share'), icon: Share, onPress: () => onShare(view) },
    { label: t('common:delete'), icon: Trash, isDestructive: true, onPress: () => onDelete(view) },
  ];

  return (
    <Card style={[styles.card, { width }]}>
      <Touchable aria-label={t('open', { title: view.title })} onPress={() => onOpen(view)}>
        <Thumbnail thumbnailPath={view.thumbnailPath} />
        <View style={styles.caption}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {view.title}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {t(`kind.${view.kind}`)} · {formatViewDate(view)}
          </Text>
        </View>
      </Touchable>
      <View style={[styles.menu, { top: width }]}>
        <Menu
          items={menuItems}
          renderTrigger={(openMenu) => (
            <IconButton
              icon={EllipsisVertical}
              label={t('actions', { title: view.title })}
              color="textSecondary"
              onPress={openMenu}
            />
          )}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { padding: 0, overflow: 'hidden' },
  caption: { gap: spacing.xxs, padding: spacing.md },
  title: { marginRight: TOUCH_TARGET_SIZE - spacing.lg },
  menu: { position: 'absolute', right: 0 },
}));

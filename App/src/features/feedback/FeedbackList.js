import Inbox from 'lucide-react-native/icons/inbox';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Card, ConfirmDialog, EmptyState, SectionHeader } from '../../components';
import { itemDeleted, selectStoredItems } from '../../store/feedbackSlice';
import { createStyles } from '../../theme';
import { DeliveryNotice } from './DeliveryNotice';
import { FeedbackItem } from './FeedbackItem';

export function FeedbackList() {
  const styles = useStyles();
  const { t } = useTranslation('feedback');
  const dispatch = useDispatch();
  const items = useSelector(selectStoredItems);
  // Kept after the dialog closes, because it confirms only once it has left the screen.
  const [itemToDelete, setItemToDelete] = useState(null);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  const confirmDeletion = useCallback((item) => {
    setItemToDelete(item);
    setIsDialogVisible(true);
  }, []);

  return (
    <View style={styles.stack}>
      <SectionHeader title={t('list.title')} />
      <DeliveryNotice />
      {items.length === 0 ? (
        <Card>
          <EmptyState icon={Inbox} title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
        </Card>
      ) : (
        <View role="list" style={styles.stack}>
          {[...items].reverse().map((item) => (
            <FeedbackItem key={item.id} item={item} onDelete={confirmDeletion} />
          ))}
        </View>
      )}
      <ConfirmDialog
        isVisible={isDialogVisible}
        title={t('deletion.title')}
        message={t(itemToDelete?.status === 'sent' ? 'deletion.sent' : 'deletion.unsent')}
        confirmLabel={t('common:delete')}
        onConfirm={() => dispatch(itemDeleted(itemToDelete.id))}
        onClose={() => setIsDialogVisible(false)}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ stack: { gap: spacing.sm } }));

import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Notice } from '../../components';
import { backoffEnded, selectItemCount } from '../../store/feedbackSlice';
import { createStyles } from '../../theme';

/** Says why queued items are waiting, if they are. */
export function DeliveryNotice() {
  const styles = useStyles();
  const { t } = useTranslation('feedback');
  const dispatch = useDispatch();
  const { isOnline, isBackingOff, failureCount } = useSelector((state) => state.feedback);
  const queuedCount = useSelector((state) => selectItemCount(state, 'queued'));

  if (!isOnline) return <Notice title={t('offline.title')} message={t('offline.message')} />;
  if (queuedCount === 0 || failureCount === 0) return null;
  return (
    <Notice title={t('unreachable.title')} message={t('unreachable.message')}>
      <Button
        variant="text"
        label={t('retryNow')}
        isDisabled={!isBackingOff}
        onPress={() => dispatch(backoffEnded())}
        style={styles.retryButton}
      />
    </Notice>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  retryButton: { alignSelf: 'flex-start', marginLeft: -spacing.sm, marginVertical: -spacing.sm },
}));

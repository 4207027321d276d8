import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import moment from 'moment';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Card, IconButton, PointName, Text } from '../../components';
import { getPoint } from '../../domain/atlas';
import { formatDateTime } from '../../domain/calendar';
import { feedbackDraftChanged } from '../../store/feedbackSlice';
import { createStyles } from '../../theme';
import { FeedbackForm } from './FeedbackForm';
import { StatusBadge } from './StatusBadge';

const COLLAPSED_LINE_COUNT = 4;
const LONG_MESSAGE_LENGTH = 240;

function MessageText({ message }) {
  const styles = useStyles();
  const { t } = useTranslation('feedback');
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    message.length > LONG_MESSAGE_LENGTH || message.split('\n').length > COLLAPSED_LINE_COUNT;

  return (
    <View>
      <Text selectable numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
        {message}
      </Text>
      {isLong && (
        <Button
          variant="text"
          label={t(isExpanded ? 'showLess' : 'showMore')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.expandButton}
        />
      )}
    </View>
  );
}

function ItemContent({ item, onEdit }) {
  const styles = useStyles();
  const { t } = useTranslation('feedback');
  const point = getPoint(item.pointCode);
  return (
    <>
      {point && <PointName point={point} />}
      <MessageText message={item.message} />
      {item.status === 'failed' && (
        <>
          <Text variant="footnote" color="accent">
            {t('refused', { httpStatus: item.httpStatus })}
          </Text>
          <Button icon={Pencil} label={t('edit')} onPress={onEdit} style={styles.editButton} />
        </>
      )}
    </>
  );
}

export const FeedbackItem = memo(function FeedbackItem({ item, onDelete }) {
  const styles = useStyles();
  const { t, i18n } = useTranslation('feedback');
  const dispatch = useDispatch();
  const isSending = useSelector((state) => state.feedback.sendingItemId === item.id);
  const localCreatedAt = moment(item.createdAt).format(moment.HTML5_FMT.DATETIME_LOCAL);
  const setDraft = (draft) => dispatch(feedbackDraftChanged({ itemId: item.id, draft }));

  return (
    <Card role="listitem" testID="feedback-item" style={styles.card}>
      <View style={styles.header}>
        <StatusBadge status={isSending ? 'sending' : item.status} />
        <Text variant="footnote" color="textSecondary" style={styles.date}>
          {formatDateTime(localCreatedAt, i18n.language)}
        </Text>
        <IconButton
          icon={Trash2}
          label={t('common:delete')}
          color="textSecondary"
          isDisabled={isSending}
          onPress={() => onDelete(item)}
        />
      </View>
      {item.draft ? (
        <FeedbackForm itemId={item.id} initialDraft={item.draft} onCancel={() => setDraft(null)} />
      ) : (
        <ItemContent
          item={item}
          onEdit={() => setDraft({ message: item.message, pointCode: item.pointCode })}
        />
      )}
    </Card>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm, paddingTop: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginRight: -spacing.sm },
  date: { flex: 1 },
  expandButton: { alignSelf: 'flex-start', marginLeft: -spacing.sm, marginBottom: -spacing.sm },
  editButton: { alignSelf: 'flex-start' },
}));

import { useNavigation } from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Badge } from '../../components';
import { selectItemCount } from '../../store/feedbackSlice';
import { LinkRow } from './rows';
import { SettingsSection } from './SettingsSection';

function UnsentBadge() {
  const { t } = useTranslation('settings');
  const failedCount = useSelector((state) => selectItemCount(state, 'failed'));
  const queuedCount = useSelector((state) => selectItemCount(state, 'queued'));

  if (failedCount > 0) return <Badge tone="accent" label={t('feedback.failed', { failedCount })} />;
  return queuedCount > 0 ? <Badge label={t('feedback.queued', { queuedCount })} /> : null;
}

export function FeedbackSection() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <SettingsSection title={t('section.feedback')}>
      <LinkRow
        icon={MessageSquareText}
        label={t('feedback.label')}
        description={t('feedback.description')}
        badge={<UnsentBadge />}
        onPress={() => navigation.navigate('Feedback')}
      />
    </SettingsSection>
  );
}

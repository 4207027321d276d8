import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card, Screen, SectionHeader, Text } from '../../components';
import { TwoColumns } from '../../components/TwoColumns';
import { createStyles } from '../../theme';
import { FeedbackForm } from './FeedbackForm';
import { FeedbackList } from './FeedbackList';

const MAX_WIDTH = 1120;

/** `suggestedPointCode` replaces the point of the stored draft, and leaves its message. */
function NewFeedback({ suggestedPointCode }) {
  const styles = useStyles();
  const { t } = useTranslation('feedback');
  const draft = useSelector((state) => state.feedback.draft);
  return (
    <View style={styles.section}>
      <SectionHeader title={t('form.title')} />
      <Card style={styles.card}>
        <Text>{t('form.invitation')}</Text>
        <FeedbackForm
          key={suggestedPointCode}
          initialDraft={{ ...draft, pointCode: suggestedPointCode ?? draft.pointCode }}
        />
        <Text variant="footnote" color="textSecondary">
          {t('form.privacy')}
        </Text>
      </Card>
    </View>
  );
}

export function FeedbackScreen({ route }) {
  const { t } = useTranslation('feedback');
  const navigation = useNavigation();
  return (
    <Screen title={t('title')} onBack={() => navigation.goBack()} maxWidth={MAX_WIDTH}>
      <TwoColumns
        left={<NewFeedback suggestedPointCode={route.params?.pointCode} />}
        right={<FeedbackList />}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.sm },
  card: { gap: spacing.lg },
}));

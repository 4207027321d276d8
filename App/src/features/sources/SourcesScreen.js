import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Notice, Screen, SectionHeader, Text } from '../../components';
import { BOOKS, SUWEN } from '../../domain/classics';
import { useServices } from '../../services/ServicesContext';
import { createStyles } from '../../theme';
import { BookCard } from './BookCard';
import { CREDIT_SECTIONS } from './credits';
import { LinkList } from './LinkList';

const MAX_WIDTH = 1040;
const MIN_CARD_WIDTH = 380;

export function SourcesScreen() {
  const styles = useStyles();
  const { t } = useTranslation('sources');
  const navigation = useNavigation();
  const { classicsLibrary } = useServices();

  return (
    <Screen title={t('title')} onBack={() => navigation.goBack()} maxWidth={MAX_WIDTH}>
      <SectionHeader title={t('section.books')} />
      <Notice message={t('booksNote')} />
      {!classicsLibrary.hasText() && <Notice tone="warning" message={t('classics:noText.title')} />}
      <View style={styles.grid}>
        {[...BOOKS, SUWEN].map((book) => (
          <BookCard key={book.id} book={book} style={styles.cell} />
        ))}
      </View>
      {CREDIT_SECTIONS.map((section) => (
        <View key={section.id} style={styles.section}>
          <SectionHeader title={t(`section.${section.id}`)} />
          <View style={styles.grid}>
            {section.credits.map(({ id, links }) => (
              <Card key={id} style={[styles.cell, styles.credit]}>
                <Text role="heading" variant="heading">
                  {t(`credits.${id}.title`)}
                </Text>
                <Text variant="footnote" color="textSecondary" selectable>
                  {t(`credits.${id}.text`)}
                </Text>
                <LinkList links={links} />
              </Card>
            ))}
          </View>
        </View>
      ))}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.lg, paddingTop: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_CARD_WIDTH },
  credit: { gap: spacing.sm },
}));

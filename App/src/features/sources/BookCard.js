import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Divider, Text } from '../../components';
import { createStyles } from '../../theme';
import { TRANSCRIPTION_IDS_BY_BOOK, TRANSCRIPTION_LINKS } from './credits';
import { LinkList } from './LinkList';

function Field({ label, text }) {
  return (
    <View>
      <Text variant="labelStrong">{label}</Text>
      <Text variant="footnote" color="textSecondary" selectable>
        {text}
      </Text>
    </View>
  );
}

export function BookCard({ book, style }) {
  const styles = useStyles();
  const { t } = useTranslation('sources');
  const transcriptionIds = TRANSCRIPTION_IDS_BY_BOOK[book.id];
  return (
    <Card testID={`book-${book.id}`} style={[styles.card, style]}>
      <View>
        <View style={styles.titles}>
          <Text role="heading" variant="serifHeading">
            {book.title}
          </Text>
          <Text color="textSecondary">{book.pinyin}</Text>
        </View>
        <Text variant="label" color="accent">
          {t(`books.${book.id}.author`)} · {t(`books.${book.id}.date`)}
        </Text>
      </View>
      <Text>{t(`books.${book.id}.about`)}</Text>
      <Divider />
      <Field label={t('field.edition')} text={t(`books.${book.id}.edition`)} />
      <Field label={t('field.defects')} text={t(`books.${book.id}.defects`)} />
      <Field
        label={t('field.credit')}
        text={transcriptionIds.map((id) => t(`transcriptions.${id}`)).join('\n')}
      />
      <LinkList links={transcriptionIds.flatMap((id) => TRANSCRIPTION_LINKS[id])} />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  titles: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
}));

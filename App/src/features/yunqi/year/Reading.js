import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Text } from '../../../components';
import { Excerpt } from '../../../components/Excerpt';
import { createStyles } from '../../../theme';
import { useYunqiText } from '../useYunqiText';

/** A 素问 passage with its summary, or the summary alone in a build without the editions. */
export function Reading({ reading, title }) {
  const styles = useStyles();
  const { t, language } = useYunqiText();
  const script = useSelector((state) => state.classics.script);
  const { chapterNumber, summary, passage } = reading;
  const citation = t('reading.citation', {
    number: chapterNumber,
    title: t(`reading.chapter.${chapterNumber}`),
  });
  const forReference = t('common:forReference');

  return (
    <View style={styles.reading}>
      {title && <Text variant="labelStrong">{title}</Text>}
      {passage ? (
        <Excerpt {...passage[script]} citation={`${citation} · ${forReference}`}>
          <Text>{summary[language]}</Text>
        </Excerpt>
      ) : (
        <View style={styles.summary}>
          <Text>{summary[language]}</Text>
          <Text variant="footnote" color="textSecondary">
            {`${t('reading.summaryOf', { citation })} · ${forReference}`}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  reading: { gap: spacing.sm },
  summary: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceSunken,
  },
}));

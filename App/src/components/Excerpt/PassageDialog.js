import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { Dialog } from '../Dialog';
import { Text } from '../Text';
import { HighlightedText } from './HighlightedText';

const MAX_WIDTH = 600;

/** The whole passage of an Excerpt, with the `segments` that it omits marked. */
export function PassageDialog({ segments, highlights, citation, ...dialogProps }) {
  const styles = useStyles();
  const { t } = useTranslation('classics');
  return (
    <Dialog title={t('passage.title')} maxWidth={MAX_WIDTH} {...dialogProps}>
      <Text variant="label" color="textSecondary" selectable>
        {citation}
      </Text>
      <Text variant="classical" selectable>
        {segments.map(({ text, token }, index) => (
          <Text
            key={index}
            variant="classical"
            testID={token && 'omitted-text'}
            style={token && styles.omitted}
          >
            <HighlightedText text={text} highlights={highlights} />
          </Text>
        ))}
      </Text>
      <View style={styles.legend}>
        <View style={styles.swatch} />
        <Text variant="footnote" color="textSecondary" style={styles.legendText}>
          {t('passage.legend')}
        </Text>
      </View>
      {segments.some(({ text }) => text.includes('□')) && (
        <Text variant="footnote" color="textSecondary">
          {t('passage.lostCharacter')}
        </Text>
      )}
    </Dialog>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  omitted: {
    backgroundColor: colors.accentContainer,
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: colors.accent,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legendText: { flex: 1 },
  swatch: {
    width: spacing.xl,
    height: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentContainer,
  },
}));

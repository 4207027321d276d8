import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { splitPassage } from '../../domain/classics';
import { createStyles } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { HighlightedText } from './HighlightedText';
import { PassageDialog } from './PassageDialog';

const NO_BREAK_SPACE = '\u00A0';

/**
 * A classical passage. `text` holds the token of each of `expansions`, `[{ token, detail }]`, in
 * order; a token opens the whole passage. `highlights` are strings to emphasise, and `children` go
 * between the text and the `citation`. The dialog cites `fullCitation` where that is given.
 */
export function Excerpt({
  text,
  expansions = [],
  highlights = [],
  citation,
  fullCitation = citation,
  style,
  children,
}) {
  const styles = useStyles();
  const { t } = useTranslation('classics');
  // The dialog is mounted on demand, because a list holds many excerpts.
  const [dialogState, setDialogState] = useState('unmounted');
  const openDialog = () => setDialogState('open');
  const segments = splitPassage(text, expansions);

  return (
    <View testID="excerpt" style={[styles.card, style]}>
      {segments.length > 0 && (
        <Text variant="classical" selectable>
          {segments.map((segment, index) =>
            segment.token ? (
              <Text key={index} variant="classical">
                {' '}
                <Text
                  role="button"
                  aria-label={t('passage.showOmitted')}
                  variant="bodyStrong"
                  color="accent"
                  onPress={openDialog}
                  style={styles.token}
                >
                  {NO_BREAK_SPACE + segment.token + NO_BREAK_SPACE}
                </Text>{' '}
              </Text>
            ) : (
              <HighlightedText key={index} text={segment.text} highlights={highlights} />
            ),
          )}
        </Text>
      )}
      {children}
      <View style={styles.footer}>
        <Text variant="footnote" color="textSecondary" selectable style={styles.citation}>
          {citation}
        </Text>
        {/* An inline token cannot be a full-size touch target, so this button does the same. */}
        {expansions.length > 0 && (
          <IconButton
            icon={Maximize2}
            label={t('passage.showWhole')}
            color="textSecondary"
            onPress={openDialog}
            style={styles.expandButton}
          />
        )}
      </View>
      {dialogState !== 'unmounted' && (
        <PassageDialog
          isVisible={dialogState === 'open'}
          segments={segments}
          highlights={highlights}
          citation={fullCitation}
          onClose={() => setDialogState('closed')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, typography }) => ({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceSunken,
  },
  token: {
    lineHeight: typography.classical.lineHeight,
    borderRadius: radii.sm,
    backgroundColor: colors.accentContainer,
  },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  citation: { flex: 1 },
  expandButton: { marginVertical: -spacing.md, marginRight: -spacing.md },
}));

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Touchable } from '../../components';
import { Excerpt } from '../../components/Excerpt';
import { getBook } from '../../domain/classics';
import { createStyles, TOUCH_TARGET_SIZE } from '../../theme';
import { useIndicationName } from './useIndicationName';

const MAX_COLLAPSED_BADGE_COUNT = 8;

function formatLocation(t, { volume, chapterNumber, chapter }) {
  return [
    volume && t('citation.volume', { number: volume }),
    chapterNumber && t('citation.chapter', { number: chapterNumber }),
    chapter,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** An excerpt with its indications. `selectedIndicationId` is emphasised and listed first. */
export function PointExcerpt({ excerpt, selectedIndicationId, isBookCited = false, style }) {
  const styles = useStyles();
  const { t } = useTranslation('classics');
  const getIndicationName = useIndicationName();
  const [isExpanded, setIsExpanded] = useState(false);

  const location = formatLocation(t, excerpt);
  const fullCitation = `${t('citation.book', getBook(excerpt.bookId))} · ${location}`;
  const indicationIds = [...excerpt.indicationIds].sort(
    (a, b) => (b === selectedIndicationId) - (a === selectedIndicationId),
  );
  const visibleIds = isExpanded ? indicationIds : indicationIds.slice(0, MAX_COLLAPSED_BADGE_COUNT);
  const hiddenCount = indicationIds.length - visibleIds.length;

  return (
    <Excerpt
      text={excerpt.text}
      expansions={excerpt.expansions}
      highlights={excerpt.highlights}
      citation={isBookCited ? fullCitation : location}
      fullCitation={fullCitation}
      style={style}
    >
      <View style={styles.badges}>
        {visibleIds.map((id) => (
          <Badge
            key={id}
            label={getIndicationName(id)}
            tone={id === selectedIndicationId ? 'accent' : 'neutral'}
          />
        ))}
        {indicationIds.length === 0 && <Badge label={t(`kind.${excerpt.kind}`)} />}
        {hiddenCount > 0 && (
          <Touchable
            aria-label={t('indications.showMore', { count: hiddenCount })}
            onPress={() => setIsExpanded(true)}
            style={styles.moreButton}
          >
            <Badge label={t('indications.more', { count: hiddenCount })} tone="accent" />
          </Touchable>
        )}
      </View>
    </Excerpt>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  moreButton: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    marginVertical: -spacing.md,
  },
}));

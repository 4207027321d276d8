import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, Chip, ChipGroup, SectionHeader, Text } from '../../components';
import { summarizeIndications } from '../../domain/classics';
import { createStyles, useIsShortWindow, useIsWideLayout } from '../../theme';
import { useIndicationName } from './useIndicationName';

const MAX_COLLAPSED_CHIP_COUNT = 6;

/** The indications of `excerpts` with their book counts. Each chip toggles a filter. */
export function IndicationSummary({ excerpts, selectedId, onSelect }) {
  const styles = useStyles();
  const { t } = useTranslation('classics');
  const isWide = useIsWideLayout();
  const isShortWindow = useIsShortWindow();
  const getIndicationName = useIndicationName();
  const [isExpanded, setIsExpanded] = useState(false);
  const summary = useMemo(() => summarizeIndications(excerpts), [excerpts]);
  if (summary.length === 0) return null;

  const visibleItems = summary.filter(
    ({ id }, index) => isExpanded || index < MAX_COLLAPSED_CHIP_COUNT || id === selectedId,
  );
  const toggleButton = summary.length > MAX_COLLAPSED_CHIP_COUNT && (
    <Button
      variant="text"
      label={isExpanded ? t('summary.showFewer') : t('summary.showAll', { count: summary.length })}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );

  const chips = visibleItems.map(({ id, bookCount }) => (
    <Chip
      key={id}
      label={`${getIndicationName(id)} · ${bookCount}`}
      aria-label={t('summary.chip', { name: getIndicationName(id), count: bookCount })}
      isSelected={id === selectedId}
      onPress={() => onSelect(id === selectedId ? null : id)}
    />
  ));

  return (
    <View>
      <SectionHeader title={t('summary.title')} trailing={toggleButton} />
      {/* One row leaves room for the first passage on a phone. */}
      {(isWide && !isShortWindow) || isExpanded ? (
        <ChipGroup>{chips}</ChipGroup>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.row}
          contentContainerStyle={styles.rowContent}
        >
          {chips}
        </ScrollView>
      )}
      <Text variant="footnote" color="textSecondary">
        {t('summary.note')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { marginHorizontal: -spacing.xl },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.xl },
}));

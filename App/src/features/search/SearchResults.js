import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { EmptyState, Icon, ListRow, MeridianSwatch, Notice } from '../../components';
import { PointListItem } from '../../components/PointListItem';
import { createStyles } from '../../theme';
import { createResultRows } from './createResultRows';

function MeridianRow({ meridian, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation('search');
  const { id, nameZh, nameEn, pinyin, color, pointCodes } = meridian;
  return (
    <ListRow
      leading={<MeridianSwatch color={color} />}
      label={t('atlas:fullName', { nameZh, nameEn })}
      description={t('meridianSummary', { nameZh, pinyin, count: pointCodes.length })}
      trailing={<Icon icon={ChevronRight} color="textSecondary" />}
      onPress={() => onPress(id)}
      style={styles.meridian}
    />
  );
}

function IndicationRow({ indication, isExpanded, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation('search');
  const { nameZh, nameEn, points } = indication;
  return (
    <ListRow
      aria-expanded={isExpanded}
      label={t('atlas:fullName', { nameZh, nameEn })}
      description={t('indicationSummary', { nameZh, count: points.length })}
      trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />}
      onPress={onPress}
      style={styles.indication}
    />
  );
}

/** With no name match, the best indication starts expanded. */
export function SearchResults({ query, matches, indications, onSelectPoint, onSelectMeridian }) {
  const styles = useStyles();
  const { t } = useTranslation('search');
  const [expandedIndicationId, setExpandedIndicationId] = useState(
    matches.length === 0 ? indications[0]?.id : undefined,
  );

  function renderRow({ item: row }) {
    switch (row.type) {
      case 'point':
        return (
          <PointListItem
            point={row.point}
            remark={row.alias && t('alias', { alias: row.alias })}
            onPress={onSelectPoint}
          />
        );
      case 'meridian':
        return <MeridianRow meridian={row.meridian} onPress={onSelectMeridian} />;
      case 'indicationNotice':
        return (
          <Notice
            title={t('historicalTitle')}
            message={t('historicalMessage')}
            style={styles.notice}
          />
        );
      case 'indication':
        return (
          <IndicationRow
            indication={row.indication}
            isExpanded={row.isExpanded}
            onPress={() => setExpandedIndicationId(row.isExpanded ? undefined : row.indication.id)}
          />
        );
      case 'indicatedPoint':
        return (
          <PointListItem
            point={row.point}
            remark={t('bookCount', { count: row.bookCount })}
            onPress={onSelectPoint}
          />
        );
    }
  }

  return (
    <FlatList
      testID="search-results"
      data={createResultRows({ matches, indications, expandedIndicationId })}
      renderItem={renderRow}
      ListEmptyComponent={
        <EmptyState icon={SearchX} title={t('noResults', { query })} message={t('help')} />
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  // Centres the swatch over the narrower dots of the point rows.
  meridian: { marginLeft: -spacing.xs, gap: spacing.sm },
  notice: { marginVertical: spacing.sm },
  indication: { borderBottomWidth: 1, borderColor: colors.border },
}));

import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Chip, ChipGroup, SectionHeader, Text } from '../../components';
import { PointListItem } from '../../components/PointListItem';
import { getPoint } from '../../domain/atlas';
import { recentPointsCleared } from '../../store/searchSlice';
import { createStyles } from '../../theme';

/** Recent points and example queries, shown while the query is empty. */
export function SearchSuggestions({ isPointsOnly, onSelectPoint, onSelectExample }) {
  const styles = useStyles();
  const { t } = useTranslation('search');
  const dispatch = useDispatch();
  const recentPointCodes = useSelector((state) => state.search.recentPointCodes);
  // Stored codes can outlive the point set of an earlier version.
  const recentPoints = recentPointCodes.map(getPoint).filter(Boolean);
  const exampleKeys = [
    'name',
    'pinyin',
    'initials',
    'code',
    ...(isPointsOnly ? [] : ['meridian', 'indication']),
  ];

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {recentPoints.length > 0 && (
        <View>
          <SectionHeader
            title={t('recent')}
            trailing={
              <Button
                label={t('clearRecent')}
                variant="text"
                onPress={() => dispatch(recentPointsCleared())}
              />
            }
          />
          {recentPoints.map((point) => (
            <PointListItem key={point.code} point={point} onPress={onSelectPoint} />
          ))}
        </View>
      )}
      <SectionHeader title={t('examples')} style={styles.examplesHeader} />
      <ChipGroup>
        {exampleKeys.map((key) => (
          <Chip
            key={key}
            label={t(`example.${key}`)}
            onPress={() => onSelectExample(t(`example.${key}`))}
          />
        ))}
      </ChipGroup>
      <Text variant="footnote" color="textSecondary">
        {t('help')}
      </Text>
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.xs, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  examplesHeader: { marginTop: spacing.md },
}));

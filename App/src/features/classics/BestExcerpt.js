import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, SectionHeader } from '../../components';
import { PointExcerpt } from './PointExcerpt';
import { useExcerpts } from './useExcerpts';

/** The most useful excerpt of `pointCode` under its own heading; nothing if the point has none. */
export function BestExcerpt({ pointCode, onSeeAll }) {
  const { t } = useTranslation('classics');
  const { excerpts } = useExcerpts(pointCode);
  if (excerpts.length === 0) return null;
  return (
    <View>
      <SectionHeader
        title={t('best.title')}
        trailing={
          <Button
            variant="text"
            label={t('best.seeAll', { count: excerpts.length })}
            onPress={onSeeAll}
          />
        }
      />
      <PointExcerpt key={excerpts[0].id} excerpt={excerpts[0]} isBookCited />
    </View>
  );
}

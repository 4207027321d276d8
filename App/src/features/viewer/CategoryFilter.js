import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Chip, ChipGroup, SectionHeader } from '../../components';
import { CATEGORY_TYPES, getPointsInCategory } from '../../domain/atlas';
import { categoryToggled } from '../../store/layersSlice';
import { PointGroup } from './PointGroup';

/** The category chips, and the points of each active category. */
export function CategoryFilter({ onEnable, onSelectPoint }) {
  const { t } = useTranslation('viewer');
  const dispatch = useDispatch();
  const activeTypes = useSelector((state) => state.layers.categories);

  function toggleCategory(type) {
    dispatch(categoryToggled(type));
    if (!activeTypes.includes(type)) onEnable();
  }

  return (
    <>
      <View>
        <SectionHeader title={t('layers.categories')} />
        <ChipGroup>
          {CATEGORY_TYPES.map((type) => (
            <Chip
              key={type}
              label={t(`atlas:category.${type}`)}
              isSelected={activeTypes.includes(type)}
              onPress={() => toggleCategory(type)}
            />
          ))}
        </ChipGroup>
      </View>
      {activeTypes.map((type) => {
        const points = getPointsInCategory(type);
        const category = t(`atlas:category.${type}`);
        return (
          <PointGroup
            key={type}
            title={t('layers.categoryPoints', { category, pointCount: points.length })}
            points={points}
            onSelectPoint={onSelectPoint}
          />
        );
      })}
    </>
  );
}

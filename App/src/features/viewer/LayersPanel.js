import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Route from 'lucide-react-native/icons/route';
import Table from 'lucide-react-native/icons/table-2';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Divider, Icon, ListRow, Menu, PanelHeader, SwitchRow } from '../../components';
import { getMeridians, getPoint } from '../../domain/atlas';
import { allPointsToggled, layersCleared, meridiansEnabled } from '../../store/layersSlice';
import { createStyles } from '../../theme';
import { CategoryFilter } from './CategoryFilter';
import { MeridianToggles } from './MeridianToggles';
import { PointGroup } from './PointGroup';

export function LayersPanel({
  onClose,
  onSelectPoint,
  onSelectMeridian,
  onEnableCategory,
  onOpenPointTable,
}) {
  const styles = useStyles();
  const { t } = useTranslation('viewer');
  const dispatch = useDispatch();
  const { areAllPointsVisible, pinnedPointCodes } = useSelector((state) => state.layers);
  const meridianIds = getMeridians().map(({ id }) => id);
  const chevron = <Icon icon={ChevronRight} size="sm" color="textSecondary" />;

  return (
    <>
      <PanelHeader title={t('layers.title')} onClose={onClose}>
        <Button
          variant="text"
          label={t('layers.showAll')}
          onPress={() => dispatch(meridiansEnabled(meridianIds))}
        />
        <Button
          variant="text"
          label={t('layers.clear')}
          onPress={() => dispatch(layersCleared())}
        />
      </PanelHeader>
      <ScrollView contentContainerStyle={styles.content}>
        <View>
          <SwitchRow
            label={t('layers.allPoints')}
            value={areAllPointsVisible}
            onChange={() => dispatch(allPointsToggled())}
          />
          <Divider />
        </View>
        <MeridianToggles kind="regular" />
        <MeridianToggles kind="extraordinary" />
        <CategoryFilter onEnable={onEnableCategory} onSelectPoint={onSelectPoint} />
        {pinnedPointCodes.length > 0 && (
          <PointGroup
            title={t('layers.pinned')}
            points={pinnedPointCodes.map(getPoint)}
            onSelectPoint={onSelectPoint}
          />
        )}
        <View>
          <Divider />
          <ListRow
            icon={Table}
            label={t('layers.pointTable')}
            trailing={chevron}
            onPress={onOpenPointTable}
          />
          <Menu
            items={meridianIds.map((id) => ({
              label: t(`atlas:meridian.${id}`),
              onPress: () => onSelectMeridian(id),
            }))}
            renderTrigger={(openMenu) => (
              <ListRow
                icon={Route}
                label={t('layers.meridianCourses')}
                trailing={chevron}
                onPress={openMenu}
              />
            )}
          />
        </View>
      </ScrollView>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
}));

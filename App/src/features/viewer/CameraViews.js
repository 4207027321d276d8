import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { useTranslation } from 'react-i18next';
import { FloatingBar, Icon, IconButton, Menu, Text, Touchable } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { createStyles, TOUCH_TARGET_SIZE } from '../../theme';

const SIDES = ['front', 'back', 'left', 'right'];
const REGIONS = ['head', 'trunk', 'hand', 'foot', 'sole'];

/** The side and region views: a bar where there is room, and one menu when `isCompact`. */
export function CameraViews({ isCompact }) {
  const styles = useStyles();
  const { t } = useTranslation('viewer');
  const { viewportController } = useServices();

  const sideItems = SIDES.map((side) => ({
    label: t(`views.${side}`),
    onPress: () => viewportController.showView(side),
  }));
  const regionItems = [
    ...REGIONS.map((region) => ({
      label: t(`views.${region}`),
      onPress: () => viewportController.showRegion(region),
    })),
    { label: t('views.wholeBody'), onPress: () => viewportController.reset() },
  ];

  if (isCompact) {
    return (
      <FloatingBar>
        <Menu
          items={[...sideItems, ...regionItems]}
          renderTrigger={(openMenu) => (
            <IconButton icon={Rotate3d} label={t('views.label')} onPress={openMenu} />
          )}
        />
      </FloatingBar>
    );
  }

  return (
    <FloatingBar style={styles.bar}>
      {sideItems.map(({ label, onPress }) => (
        <Touchable key={label} onPress={onPress} style={styles.item}>
          <Text variant="label">{label}</Text>
        </Touchable>
      ))}
      <Menu
        items={regionItems}
        renderTrigger={(openMenu) => (
          <Touchable onPress={openMenu} style={styles.item}>
            <Text variant="label">{t('views.region')}</Text>
            <Icon icon={ChevronDown} size="sm" color="textSecondary" />
          </Touchable>
        )}
      />
    </FloatingBar>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  bar: { paddingHorizontal: spacing.sm },
  item: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
}));

import Pin from 'lucide-react-native/icons/pin';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton, SegmentedControl } from '../../components';
import { DetailHeader, DetailSubtitle } from '../../components/DetailHeader';
import { getPoint } from '../../domain/atlas';
import { pointPinToggled } from '../../store/layersSlice';
import { pointViewed } from '../../store/searchSlice';
import { createStyles } from '../../theme';
import { ClassicsTab } from '../classics';
import { AdjacentPointArrows, AdjacentPointButtons } from './AdjacentPoints';
import { OverviewTab } from './OverviewTab';

const TABS = ['overview', 'classics'];

/** Below this window height a footer would leave too little room for the content. */
const MIN_FOOTER_WINDOW_HEIGHT = 600;

function PinButton({ pointCode }) {
  const { t } = useTranslation('pointDetail');
  const dispatch = useDispatch();
  const isPinned = useSelector((state) => state.layers.pinnedPointCodes.includes(pointCode));
  return (
    <IconButton
      icon={Pin}
      label={t('pin')}
      color="textSecondary"
      isSelected={isPinned}
      onPress={() => dispatch(pointPinToggled(pointCode))}
    />
  );
}

/**
 * Fills its parent. With `onShowOnBody`, for screens that have no model, it offers that action
 * instead of the measurement switch. The selected tab is kept when `pointCode` changes.
 */
export function PointDetail({
  pointCode,
  isInSheet = false,
  initialTab = 'overview',
  onClose,
  onSelectPoint,
  onTabChange,
  ...overviewProps
}) {
  const styles = useStyles();
  const { t } = useTranslation('pointDetail');
  const dispatch = useDispatch();
  const { height: windowHeight } = useWindowDimensions();
  const [tab, setTab] = useState(initialTab);
  const point = getPoint(pointCode);
  const isCompact = isInSheet || windowHeight < MIN_FOOTER_WINDOW_HEIGHT;

  function selectTab(nextTab) {
    setTab(nextTab);
    onTabChange?.(nextTab);
  }

  useEffect(() => {
    dispatch(pointViewed(pointCode));
  }, [dispatch, pointCode]);

  return (
    <View
      testID="point-detail"
      style={[
        styles.panel,
        !isInSheet && (isCompact ? styles.shortDockedPanel : styles.dockedPanel),
      ]}
    >
      <DetailHeader
        record={point}
        code={point.code}
        titleVariant="pointName"
        actions={<PinButton pointCode={pointCode} />}
        onClose={onClose}
      />
      <DetailSubtitle record={point} style={styles.subtitle} />
      <View style={[styles.tabRow, isCompact && styles.compactTabRow]}>
        <SegmentedControl
          label={t('tabs')}
          options={TABS.map((value) => ({ value, label: t(`tab.${value}`) }))}
          value={tab}
          onChange={selectTab}
          style={styles.panel}
        />
        {isCompact && <AdjacentPointArrows point={point} onSelectPoint={onSelectPoint} />}
      </View>
      {/* The key resets the scroll position for each point. */}
      <View key={pointCode} style={styles.panel}>
        {tab === 'overview' ? (
          <OverviewTab
            point={point}
            onSeeClassics={() => selectTab('classics')}
            {...overviewProps}
          />
        ) : (
          <ClassicsTab pointCode={pointCode} />
        )}
      </View>
      {!isCompact && <AdjacentPointButtons point={point} onSelectPoint={onSelectPoint} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  panel: { flex: 1 },
  dockedPanel: { paddingTop: spacing.lg },
  shortDockedPanel: { paddingTop: spacing.xs },
  subtitle: { paddingHorizontal: spacing.xl },
  tabRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  compactTabRow: { paddingTop: spacing.sm, paddingRight: spacing.sm },
}));

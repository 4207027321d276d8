import Bookmark from 'lucide-react-native/icons/bookmark';
import Clock from 'lucide-react-native/icons/clock';
import Orbit from 'lucide-react-native/icons/orbit';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppMark, Icon, Text, Touchable } from '../components';
import { createStyles, useHasRail, useIsShortWindow } from '../theme';

const RAIL_WIDTH = 76;
const INDICATOR_SIZE = { width: 52, height: 30 };
const TAB_ICONS = {
  Atlas: PersonStanding,
  Yunqi: Orbit,
  Timing: Clock,
  Saved: Bookmark,
  Settings: Settings2,
};

function Tab({ routeName, isSelected, onPress, style }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={onPress} style={[styles.tab, style]}>
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon icon={TAB_ICONS[routeName]} color={color} />
      </View>
      <Text variant="caption" color={color} numberOfLines={1}>
        {t(`tab.${routeName}`)}
      </Text>
    </Touchable>
  );
}

/** A navigation rail on wide or short windows, and bottom tabs on the others. */
export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const hasRail = useHasRail();
  const isShortWindow = useIsShortWindow();
  const tabs = state.routes.map((route, index) => (
    <Tab
      key={route.key}
      routeName={route.name}
      isSelected={index === state.index}
      onPress={() => navigation.navigate(route.name)}
      style={hasRail && !isShortWindow ? styles.railTab : styles.stretchedTab}
    />
  ));

  if (!hasRail) {
    const padding = {
      paddingBottom: insets.bottom,
      paddingLeft: insets.left,
      paddingRight: insets.right,
    };
    return (
      <View role="tablist" style={[styles.bottomBar, padding]}>
        {tabs}
      </View>
    );
  }

  const padding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <View style={[styles.rail, padding, { width: RAIL_WIDTH + insets.left }]}>
      {!isShortWindow && (
        <View style={styles.mark}>
          <AppMark />
        </View>
      )}
      <View role="tablist" style={styles.railTabs}>
        {tabs}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  rail: { borderRightWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  mark: { alignItems: 'center', paddingVertical: spacing.xl },
  bottomBar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { alignItems: 'center', gap: spacing.xxs },
  railTab: { paddingVertical: spacing.md },
  railTabs: { flex: 1 },
  stretchedTab: { flex: 1, justifyContent: 'center', paddingVertical: spacing.sm },
  indicator: {
    ...INDICATOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  selectedIndicator: { backgroundColor: colors.accentContainer },
}));

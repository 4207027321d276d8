import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, SPACING, TOUCH_TARGET_SIZE, useHasRail, useIsWideLayout } from '../theme';
import { Badge } from './Badge';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The horizontal padding of a Screen, for a child that brings its own list. */
export function useScreenGutter() {
  return useIsWideLayout() ? SPACING.xxl : SPACING.lg;
}

/**
 * A page with a serif `title`, an optional `badge`, and `actions` that wrap below the title when
 * they do not fit. `onBack` marks a stacked page. With `isScrollable={false}` the children bring
 * their own list. `scrollProps` go to the ScrollView.
 */
export function Screen({
  title,
  badge,
  actions,
  onBack,
  maxWidth,
  isScrollable = true,
  scrollProps,
  children,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasRail = useHasRail();
  const gutter = useScreenGutter();

  // The navigation rail and the bottom tabs each cover one edge of the safe area.
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingLeft: hasRail && !onBack ? 0 : insets.left,
  };
  const bottomPadding = gutter + (hasRail || onBack ? insets.bottom : 0);

  const header = (
    <View style={styles.header}>
      <View style={styles.titleGroup}>
        {onBack && (
          <IconButton icon={ArrowLeft} label={t('back')} onPress={onBack} style={styles.back} />
        )}
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        {badge && <Badge label={badge} />}
      </View>
      {actions}
    </View>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, safeAreaPadding]}>
      {isScrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" {...scrollProps}>
          <View
            style={[
              styles.content,
              { maxWidth, paddingHorizontal: gutter, paddingBottom: bottomPadding },
            ]}
          >
            {header}
            {children}
          </View>
        </ScrollView>
      ) : (
        <View style={[styles.content, styles.fill, { maxWidth }]}>
          <View style={{ paddingHorizontal: gutter }}>{header}</View>
          {children}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { width: '100%', alignSelf: 'center', gap: spacing.lg, paddingTop: spacing.xl },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  titleGroup: {
    flexWrap: 'wrap',
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
  back: { marginLeft: -spacing.md },
}));

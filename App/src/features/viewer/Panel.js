import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EntranceView } from '../../components';
import { createStyles, DETAIL_PANEL_WIDTH, SHADOWS, SPACING } from '../../theme';
import { TOOL_PANEL_WIDTH } from './getViewerLayout';

const SLIDE_DISTANCE = 2 * SPACING.xxl;

/** A card beside the model, on the 'left' or 'right' `side`, `margin` dp inside the safe area. */
export function DockedPanel({ side, margin, children }) {
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const frame = { top: safeArea.top + margin, bottom: safeArea.bottom + margin };
  const position =
    side === 'left'
      ? { left: margin, width: TOOL_PANEL_WIDTH }
      : { right: safeArea.right + margin, width: DETAIL_PANEL_WIDTH };
  return (
    <EntranceView
      testID="docked-panel"
      offsetX={side === 'left' ? -SLIDE_DISTANCE : SLIDE_DISTANCE}
      style={[styles.panel, styles.docked, frame, position]}
    >
      {children}
    </EntranceView>
  );
}

/** A panel below the model that, unlike a sheet, leaves the model interactive. */
export function BottomPanel({ height, children }) {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const frame = { height, paddingLeft: left, paddingRight: right };
  return (
    <EntranceView offsetY={SLIDE_DISTANCE} style={[styles.panel, styles.bottom, frame]}>
      {children}
    </EntranceView>
  );
}

/** A panel over the left of a narrow window. A tap beside it closes it. */
export function Drawer({ onClose, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top, left } = useSafeAreaInsets();
  const frame = { top: top + SPACING.sm, width: TOOL_PANEL_WIDTH + left, paddingLeft: left };
  return (
    <>
      <Pressable
        accessible={false}
        aria-label={t('close')}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <EntranceView offsetX={-SLIDE_DISTANCE} style={[styles.panel, styles.drawer, frame]}>
        {children}
      </EntranceView>
    </>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  panel: { position: 'absolute', overflow: 'hidden', backgroundColor: colors.surface },
  docked: { borderRadius: radii.lg, borderWidth: 1, borderColor: colors.border },
  bottom: {
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  drawer: {
    left: 0,
    bottom: spacing.sm,
    borderTopRightRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
    boxShadow: SHADOWS.floating,
  },
}));

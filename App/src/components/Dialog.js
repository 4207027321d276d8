import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, SHADOWS, SPACING } from '../theme';
import { Overlay } from './Overlay';
import { PanelHeader } from './PanelHeader';

/**
 * A centred dialog that stays clear of the keyboard. `actions` are buttons below the content.
 * Open a following dialog from `onHidden`: iOS cannot present two sibling modals.
 * With `isScrollable={false}` the children bring their own list and padding; `style` sizes the card.
 */
export function Dialog({
  isVisible,
  title,
  onClose,
  onHidden,
  actions,
  maxWidth = 480,
  isScrollable = true,
  style,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top + SPACING.lg,
    paddingBottom: insets.bottom + SPACING.lg,
    paddingLeft: insets.left + SPACING.md,
    paddingRight: insets.right + SPACING.md,
  };

  return (
    <Overlay isVisible={isVisible} onClose={onClose} onHidden={onHidden}>
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View style={[styles.layer, styles.centered, safeAreaPadding]}>
          <View aria-label={title} style={[styles.card, { maxWidth }, style]}>
            <PanelHeader title={title} onClose={onClose} />
            {isScrollable ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
            {actions && <View style={styles.actions}>{actions}</View>}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  layer: { flex: 1, pointerEvents: 'box-none' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  card: {
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
  },
}));

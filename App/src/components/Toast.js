import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, SHADOWS, SPACING, useHasRail } from '../theme';
import { EntranceView } from './EntranceView';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;
const TOAST_MAX_WIDTH = 480;
/** Clears the viewer's drawing tools, and the bottom tabs where there are any. */
const TOAST_BOTTOM_OFFSETS = { rail: 132, bottomTabs: 188 };

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomOffset = TOAST_BOTTOM_OFFSETS[useHasRail() ? 'rail' : 'bottomTabs'];
  const [toast, setToast] = useState(null);

  const showToast = useCallback((message) => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast({ message });
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.layer, { bottom: insets.bottom + bottomOffset }]}>
          <EntranceView key={toast.message} offsetY={SPACING.md} style={styles.toast}>
            <Text color="surface">{toast.message}</Text>
          </EntranceView>
        </View>
      )}
    </ToastContext>
  );
}

/** Returns `showToast(message)`. */
export function useToast() {
  return useContext(ToastContext);
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  layer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: TOAST_MAX_WIDTH,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.textPrimary,
    boxShadow: SHADOWS.floating,
  },
}));

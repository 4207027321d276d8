import { createContext, useContext, useEffect, useRef } from 'react';
import RawBottomSheet from 'react-native-raw-bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, useTransitionDuration } from '../theme';
import { EntranceView } from './EntranceView';
import { MODAL_ORIENTATIONS } from './Overlay';

const MODAL_PROPS = {
  statusBarTranslucent: true,
  navigationBarTranslucent: true,
  supportedOrientations: MODAL_ORIENTATIONS,
  animationType: 'slide',
};

/** iOS cannot present a sheet while the previous one, perhaps on another screen, slides away. */
const DISMISSAL_DURATION_MS = 450;

const DismissalEndTimeContext = createContext(null);

/** Lets the sheets below it know when the last one has left the screen. */
export function SheetProvider({ children }) {
  return <DismissalEndTimeContext value={useRef(0)}>{children}</DismissalEndTimeContext>;
}

/**
 * A modal bottom sheet for narrow windows, with no scrim, so that the model stays visible above it.
 * `onClose` reports a dismissal by the user. Nest dialogs inside `children`.
 */
export function Sheet({ isVisible, height, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const duration = useTransitionDuration();
  const sheetRef = useRef(null);
  const dismissalEndTimeRef = useContext(DismissalEndTimeContext);

  useEffect(() => {
    if (!isVisible) return undefined;
    const openSheet = () => sheetRef.current.open();
    const delayMs = dismissalEndTimeRef.current - Date.now();
    let timeoutId;
    if (delayMs > 0) timeoutId = setTimeout(openSheet, delayMs);
    else openSheet();
    return () => {
      clearTimeout(timeoutId);
      dismissalEndTimeRef.current = Date.now() + DISMISSAL_DURATION_MS;
    };
  }, [isVisible, dismissalEndTimeRef]);

  // The library keeps the callbacks of its first render, so each opening mounts a new sheet.
  if (!isVisible) return null;
  return (
    <RawBottomSheet
      ref={sheetRef}
      height={height}
      draggable
      closeOnPressBack
      openDuration={duration}
      closeDuration={0}
      onClose={onClose}
      customModalProps={MODAL_PROPS}
      customStyles={{
        wrapper: styles.wrapper,
        draggableIcon: styles.handle,
        // Without an explicit height the sheet can open with a height of zero.
        container: [
          styles.container,
          {
            height,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ],
      }}
    >
      <EntranceView style={styles.content}>{children}</EntranceView>
    </RawBottomSheet>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  wrapper: { backgroundColor: colors.transparent },
  handle: { backgroundColor: colors.border },
  container: {
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  content: { flex: 1 },
}));

import Check from 'lucide-react-native/icons/check';
import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, SHADOWS, SPACING, TOUCH_TARGET_SIZE } from '../theme';
import { getMenuFrame, MENU_WIDTH } from './getMenuFrame';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Overlay } from './Overlay';
import { useActionAfterHide } from './useActionAfterHide';

/** Its padding and border. */
const MENU_CHROME_HEIGHT = 2 * (SPACING.sm + 1);

/**
 * `renderTrigger(openMenu)` draws the control that opens the menu. `items` is
 * `[{ label, icon, onPress, isChecked, isDestructive }]`; `onPress` runs after the menu has closed.
 */
export function Menu({ items, renderTrigger }) {
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const insets = useSafeAreaInsets();
  const triggerRef = useRef(null);
  const [isVisible, setIsVisible] = useState(false);
  const [anchor, setAnchor] = useState(null);
  const closeMenu = () => setIsVisible(false);
  const { closeThen, runPendingAction } = useActionAfterHide(closeMenu);
  const height = items.length * TOUCH_TARGET_SIZE + MENU_CHROME_HEIGHT;
  const frame = anchor && getMenuFrame({ anchor, height, windowHeight, insets });

  function openMenu() {
    triggerRef.current.measure((_x, _y, width, height, x, y) => setAnchor({ x, y, width, height }));
    setIsVisible(true);
  }

  return (
    <View ref={triggerRef} collapsable={false}>
      {renderTrigger(openMenu)}
      <Overlay
        isVisible={isVisible}
        onClose={closeMenu}
        onHidden={runPendingAction}
        scrimOpacity={0.15}
      >
        <View role="menu" style={[styles.menu, frame]}>
          <ScrollView contentContainerStyle={styles.content}>
            {items.map(({ label, icon, onPress, isChecked, isDestructive }) => (
              <ListRow
                key={label}
                role={isChecked === undefined ? 'menuitem' : 'checkbox'}
                aria-checked={isChecked}
                label={label}
                icon={icon}
                color={isDestructive ? 'accent' : 'textPrimary'}
                trailing={isChecked && <Icon icon={Check} color="accent" />}
                onPress={() => closeThen(onPress)}
              />
            ))}
          </ScrollView>
        </View>
      </Overlay>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  menu: {
    position: 'absolute',
    width: MENU_WIDTH,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));

import { Platform, Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useTheme, useTransitionDuration } from '../theme';

export const MODAL_ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/** `onModalHide` precedes the native dismissal, and until then iOS cannot present another modal. */
const HIDDEN_EVENT_NAME = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

/** The modal layer under dialogs and menus. `onHidden` runs once it has left the screen. */
export function Overlay({ isVisible, onClose, onHidden, scrimOpacity = 0.55, style, ...props }) {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const duration = useTransitionDuration();
  return (
    <Modal
      isVisible={isVisible}
      onBackButtonPress={onClose}
      {...{ [HIDDEN_EVENT_NAME]: onHidden }}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      customBackdrop={
        <Pressable
          accessible={false}
          onPress={onClose}
          style={[styles.backdrop, { backgroundColor: colors.scrim }]}
        />
      }
      backdropOpacity={scrimOpacity}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={MODAL_ORIENTATIONS}
      style={[styles.modal, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ modal: { margin: 0 }, backdrop: { flex: 1 } });

import { AccessibilityInfo } from 'react-native';
import mockSafeAreaContext from 'react-native-safe-area-context/jest/mock';

jest.mock('react-native-safe-area-context', () => mockSafeAreaContext);

// iOS reports the dismissal of a modal, and the preset's mock does not.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { default: PresetModal } = jest.requireActual('@react-native/jest-preset/jest/mocks/Modal');
  class Modal extends PresetModal {
    componentDidUpdate(previousProps) {
      if (previousProps.visible && !this.props.visible) this.props.onDismiss?.();
    }
  }
  return { __esModule: true, default: Modal };
});

// The preset's promise would resolve after the test has rendered, outside act().
AccessibilityInfo.isReduceMotionEnabled = () => new Promise(() => {});

// React Native defines `self` at start-up and the preset does not. Joi's browser build needs it.
globalThis.self = globalThis;

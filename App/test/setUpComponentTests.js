import { AccessibilityInfo } from 'react-native';
import mockSafeAreaContext from 'react-native-safe-area-context/jest/mock';

jest.mock('react-native-safe-area-context', () => mockSafeAreaContext);

// The preset's promise would resolve after the test has rendered, outside act().
AccessibilityInfo.isReduceMotionEnabled = () => new Promise(() => {});

// React Native defines `self` at start-up and the preset does not. Joi's browser build needs it.
globalThis.self = globalThis;

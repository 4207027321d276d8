import { AccessibilityInfo } from 'react-native';
import mockSafeAreaContext from 'react-native-safe-area-context/jest/mock';

jest.mock('react-native-safe-area-context', () => mockSafeAreaContext);

// The preset's promise would resolve after the test has rendered, outside act().
AccessibilityInfo.isReduceMotionEnabled = () => new Promise(() => {});

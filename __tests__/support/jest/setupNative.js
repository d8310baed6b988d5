import { configure } from '@testing-library/react-native';

import { WAIT_TIMEOUT_MS } from '../waitUntil';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });

// React's development build captures a stack trace for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

// Firestore listeners update the app at any time, so their updates cannot be wrapped in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

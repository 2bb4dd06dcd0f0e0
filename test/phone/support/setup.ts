import '@testing-library/react-native/dont-cleanup-after-each';

import { timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 30_000 });

// The automatic cleanup first yields to the event loop, where the app's timers fire outside `act`.
afterEach(() => cleanupAsync());

// Unreferenced, so that a pending cache eviction does not keep the jest worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// The icon font is a build product, which a fresh clone lacks.
jest.mock('../../../assets/fonts/icons.ttf', () => 1, { virtual: true });
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

import { setSystemTime } from './test/setSystemTime.js';

// No test depends on the date on which it runs or on the speed of the machine.
beforeEach(() => setSystemTime('2031-06-01T09:00'));

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Native's ScrollView mock has no native tag, which Reanimated needs to follow its offset.
jest.mock('react-native/Libraries/Components/ScrollView/ScrollView', () => {
  const scrollViewModule = jest.requireActual('@react-native/jest-preset/jest/mocks/ScrollView');
  scrollViewModule.default.prototype.getScrollableNode = () => 1;
  return scrollViewModule;
});

// Without native layout FlashList measures 0 for every row and mounts the whole list.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 72 }),
}));

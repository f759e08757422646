import { haptics } from '../haptics.js';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

test.each([
  ['selection', 'selectionAsync', []],
  ['light', 'impactAsync', ['light']],
  ['medium', 'impactAsync', ['medium']],
  ['heavy', 'impactAsync', ['heavy']],
  ['success', 'notificationAsync', ['success']],
  ['warning', 'notificationAsync', ['warning']],
])('the kind %s calls %s', async (kind, functionName, expectedArguments) => {
  await haptics.play(kind);

  expect(jest.requireMock('expo-haptics')[functionName].mock.lastCall).toEqual(expectedArguments);
});

import { addEventListener, configure } from '@react-native-community/netinfo';

import { createNetwork } from '../network.js';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

function emitState(state) {
  const [stateListener] = addEventListener.mock.lastCall;
  stateListener(state);
}

test.each([
  [{ isConnected: false }, false],
  [{ isConnected: null }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
])('the state %j is reported as isOnline = %s', (state, expectedIsOnline) => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);

  emitState(state);

  expect(listener).toHaveBeenNthCalledWith(2, expectedIsOnline);
});

test('a new listener receives the last known state synchronously', () => {
  const network = createNetwork();
  network.subscribe(jest.fn());
  emitState({ isConnected: false });
  const listener = jest.fn();

  network.subscribe(listener);

  expect(listener.mock.calls).toEqual([[false]]);
});

test('NetInfo does not poll its reachability host', () => {
  createNetwork();

  const [{ reachabilityShouldRun }] = configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

import { addEventListener, configure } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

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

describe('on foreground', () => {
  /** Returns the last `isOnline` that was reported. */
  async function enterForeground(netInfoState) {
    const listener = jest.fn();
    createNetwork('https://api.stayline.test').subscribe(listener);
    emitState(netInfoState);
    const [, emitAppState] = AppState.addEventListener.mock.lastCall;
    emitAppState('active');
    await jest.runAllTimersAsync();
    return listener.mock.lastCall[0];
  }

  beforeEach(() => {
    globalThis.fetch = jest.fn();
  });

  test('a response from the API ends a stale offline state', async () => {
    fetch.mockResolvedValue({ status: 200 });

    expect(await enterForeground({ isConnected: false })).toBe(true);
    expect(fetch).toHaveBeenCalledWith('https://api.stayline.test/health');
  });

  test('the device stays offline when the API does not respond', async () => {
    fetch.mockRejectedValue(new TypeError('Network request failed'));

    expect(await enterForeground({ isConnected: false })).toBe(false);
  });

  test('an online device sends no request', async () => {
    await enterForeground({ isConnected: true });

    expect(fetch).not.toHaveBeenCalled();
  });
});

test('NetInfo does not poll its reachability host', () => {
  createNetwork();

  const [{ reachabilityShouldRun }] = configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createSounds } from '../sounds.js';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('../../../assets/sounds/day.wav', () => 'day.wav');
jest.mock('../../../assets/sounds/month.wav', () => 'month.wav');
jest.mock('../../../assets/sounds/year.wav', () => 'year.wav');

let playerCalls;

beforeEach(() => {
  jest.clearAllMocks();
  playerCalls = [];
  createAudioPlayer.mockImplementation((source) => ({
    seekTo: async (seconds) => playerCalls.push(`seek ${source} to ${seconds}`),
    play: () => playerCalls.push(`play ${source}`),
  }));
});

test.each([
  ['day', ['seek day.wav to 0', 'play day.wav']],
  ['month', ['seek month.wav to 0', 'play month.wav']],
  ['year', ['seek year.wav to 0', 'play year.wav']],
])('the %s sound plays from its start', async (kind, expectedCalls) => {
  await createSounds().play(kind);

  expect(playerCalls).toEqual(expectedCalls);
});

test('sounds obey the silent switch and mix with other audio', async () => {
  await createSounds().play('day');

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: false,
    interruptionMode: 'mixWithOthers',
  });
});

test('each of the three players is created once', async () => {
  const sounds = createSounds();

  await Promise.all([sounds.play('day'), sounds.play('day')]);

  expect(createAudioPlayer).toHaveBeenCalledTimes(3);
});

test('an unavailable audio session is not an error', async () => {
  createAudioPlayer.mockReturnValue({
    seekTo: jest.fn(),
    play() {
      throw new Error('Session activation failed');
    },
  });

  await expect(createSounds().play('day')).resolves.toBeUndefined();
});

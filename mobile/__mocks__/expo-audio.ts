/** The one player that `createAudioPlayer` returns, for assertions. */
export const audioPlayer = {
  loop: false,
  play: jest.fn(),
  pause: jest.fn(),
  seekTo: jest.fn(async () => undefined),
};

export const createAudioPlayer = jest.fn(() => audioPlayer);
export const setAudioModeAsync = jest.fn(async () => undefined);

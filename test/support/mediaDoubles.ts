// Doubles for the media libraries that ship none. expo-file-system has its own, in memory.
jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getPendingResultAsync: jest.fn(async () => null),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 36.19, longitude: 44.01 } })),
}));

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => ({})) }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({
  clearSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
  getSharedPayloads: jest.fn(() => []),
  shareAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));
jest.mock('react-native-compressor', () => ({
  Video: { cancelCompression: jest.fn(), compress: jest.fn() },
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  Marker: () => null,
}));

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

// As on a phone: each view has its own player, which throws once it has been released.
jest.mock('expo-video', () => {
  const { useEffect, useState } = jest.requireActual('react');
  const live = new Set();

  function create(source, setUp) {
    const listeners = [];
    const player = {
      source,
      status: 'readyToPlay',
      currentTime: 0,
      play: () => whileLive({ playing: true }),
      pause: () => whileLive({ playing: false }),
      replace: () => whileLive({ playing: false }),
      addListener: (name, listener) => listeners.push({ name, listener }) && { remove() {} },
      emit: (event, detail) =>
        listeners.forEach(({ name, listener }) => name === event && listener(detail)),
    };
    function whileLive(change) {
      if (!live.has(player)) throw new Error('The player was released');
      Object.assign(player, change);
    }
    setUp?.(player);
    live.add(player);
    return player;
  }

  return {
    live,
    clearVideoCacheAsync: jest.fn(async () => undefined),
    setVideoCacheSizeAsync: jest.fn(async () => undefined),
    VideoView: () => null,
    useVideoPlayer(source, setUp) {
      const [player] = useState(() => create(source, setUp));
      useEffect(() => () => live.delete(player), [player]);
      return player;
    },
  };
});

jest.mock('expo-audio', () => {
  const recorder = {
    uri: null,
    prepareToRecordAsync: async () => undefined,
    record: jest.fn(),
    stop: jest.fn(async () => undefined),
    getStatus: jest.fn(),
  };
  return {
    RecordingPresets: {},
    createAudioPlayer: jest.fn(() => ({
      addListener: () => ({ remove() {} }),
      seekTo: jest.fn(),
      play: jest.fn(),
      pause() {},
      remove() {},
      release: jest.fn(),
    })),
    getRecordingPermissionsAsync: async () => ({ granted: true }),
    setAudioModeAsync: jest.fn(async () => undefined),
    useAudioRecorder: () => recorder,
  };
});

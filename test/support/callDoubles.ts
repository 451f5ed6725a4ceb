// Doubles for the libraries behind calls.
jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  startRingtone: jest.fn(),
  stopRingtone: jest.fn(),
  chooseAudioRoute: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
}));

jest.mock('react-native-webrtc', () => {
  const captured = [];
  const streamOf = (tracks) => ({
    getTracks: () => tracks,
    toURL: () => 'stream',
    // As on Android, where it ends the app.
    release() {
      if (tracks.some((track) => track.release.mock.calls.length > 0))
        throw new Error('MediaStreamTrack has been disposed');
    },
  });
  return {
    captured,
    MediaStream: jest.fn(streamOf),
    RTCView: jest.fn(() => null),
    mediaDevices: {
      async getUserMedia({ video }) {
        const track = { kind: video ? 'video' : 'audio', ...video, stop() {}, release: jest.fn() };
        captured.push(track);
        return streamOf([track]);
      },
    },
    RTCPeerConnection: jest.fn(() => ({
      addTransceiver: () => ({ receiver: { track: null } }),
      getTransceivers: () => [],
      // With no offer, nothing is written to Firestore.
      createOffer: () => new Promise(() => {}),
      close: jest.fn(),
    })),
  };
});

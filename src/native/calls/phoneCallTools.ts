// Calls on a phone, through react-native-webrtc.
import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';
import type { CallTools } from '@/types/calls';
import { createCallAudio } from './callAudio';
import { PhoneTrackView } from './PhoneTrackView';
import { releaseTrack } from './trackStreams';
import type { WebRtc } from './webRtc';
import { createWebRtcMedia } from './webRtcMedia';

const phoneWebRtc: WebRtc = {
  connect: (configuration) => new RTCPeerConnection(configuration),
  async capture(constraints) {
    const stream = await mediaDevices.getUserMedia(constraints);
    const tracks = stream.getTracks();
    stream.release(false);
    return tracks;
  },
  release: releaseTrack,
};

export function createPhoneCallTools(reportError: (error: unknown) => void): CallTools {
  return {
    media: createWebRtcMedia(phoneWebRtc),
    audio: createCallAudio(reportError),
    TrackView: PhoneTrackView,
  };
}

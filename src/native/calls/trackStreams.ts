// A video view draws a stream, so each track that is shown gets one.
import { MediaStream, type MediaStreamTrack } from 'react-native-webrtc';

const streams = new WeakMap<MediaStreamTrack, MediaStream>();

export function streamUrlOf(track: MediaStreamTrack): string {
  const stream = streams.get(track) ?? new MediaStream([track]);
  streams.set(track, stream);
  return stream.toURL();
}

/** The stream goes first: Android crashes on releasing one whose track has already gone. */
export function releaseTrack(track: MediaStreamTrack): void {
  streams.get(track)?.release(false);
  // `stop` alone only disables a track here.
  track.stop();
  track.release();
}

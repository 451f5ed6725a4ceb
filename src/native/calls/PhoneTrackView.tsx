// Draws one video track.
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MediaStream, RTCView, type MediaStreamTrack } from 'react-native-webrtc';
import type { TrackViewProps } from '@/types/calls';

export function PhoneTrackView({ track, isMirrored, isInset }: TrackViewProps): ReactNode {
  const stream = useMemo(() => new MediaStream([track as MediaStreamTrack]), [track]);
  // The track belongs to the call, and outlives this view.
  useEffect(() => () => stream.release(false), [stream]);
  return (
    <RTCView
      streamURL={stream.toURL()}
      objectFit="cover"
      mirror={isMirrored}
      zOrder={isInset ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

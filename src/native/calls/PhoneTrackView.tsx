// Draws one video track.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RTCView, type MediaStreamTrack } from 'react-native-webrtc';
import type { TrackViewProps } from '@/types/calls';
import { streamUrlOf } from './trackStreams';

export function PhoneTrackView({ track, isMirrored, isInset }: TrackViewProps): ReactNode {
  return (
    <RTCView
      streamURL={streamUrlOf(track as MediaStreamTrack)}
      objectFit="cover"
      mirror={isMirrored}
      zOrder={isInset ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

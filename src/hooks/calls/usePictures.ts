// The two pictures of a video call, each only while there is something to see.
import type { ComponentType } from 'react';
import { callOnAir } from '@domain/calls/machine';
import { useAppServices } from '@/context/services';
import type { TrackViewProps } from '@/types/calls';
import { useCall } from './useCall';

interface Pictures extends Record<'mine' | 'theirs', Omit<TrackViewProps, 'isInset'> | null> {
  TrackView: ComponentType<TrackViewProps>;
}

export function usePictures(): Pictures {
  const { TrackView } = useAppServices().device.calls;
  const { phase, startedAt } = useCall('phase', 'startedAt');
  const { myVideo, facing } = useCall('myVideo', 'facing');
  const { peerVideo, isPeerCameraOn } = useCall('peerVideo', 'isPeerCameraOn');
  if (!callOnAir(phase)) return { TrackView, mine: null, theirs: null };
  const seesPeer = peerVideo && isPeerCameraOn && startedAt !== null;
  return {
    TrackView,
    mine: myVideo && { track: myVideo, isMirrored: facing === 'user' },
    theirs: seesPeer ? { track: peerVideo, isMirrored: false } : null,
  };
}

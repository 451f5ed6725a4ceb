// Calls in a browser, through its own WebRTC.
import { noop } from 'es-toolkit/function';
import { useEffect, useRef, type ReactNode } from 'react';
import { TONES } from '@/native/calls/tones';
import { createWebRtcMedia } from '@/native/calls/webRtcMedia';
import type { CallTools, TrackViewProps } from '@/types/calls';

// A computer has no earpiece, so it plays more quietly instead.
const EARPIECE_VOLUME = 0.5;
const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

function BrowserTrackView({ track, isMirrored }: TrackViewProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (video.current) video.current.srcObject = new MediaStream([track as MediaStreamTrack]);
  }, [track]);
  const transform = isMirrored ? 'scaleX(-1)' : undefined;
  return <video ref={video} autoPlay muted playsInline style={{ ...FILL, transform }} />;
}

function start(audio: HTMLAudioElement): () => void {
  // A tab that has never been clicked may not play sound.
  audio.play().catch(noop);
  return () => audio.pause();
}

export function createBrowserCallTools(): CallTools {
  const voice = new Audio();
  const setLoudspeaker = (isOn: boolean): void => void (voice.volume = isOn ? 1 : EARPIECE_VOLUME);
  return {
    media: createWebRtcMedia({
      connect: (configuration) => new RTCPeerConnection(configuration),
      capture: async (wanted) => (await navigator.mediaDevices.getUserMedia(wanted)).getTracks(),
      release: (track: MediaStreamTrack) => track.stop(),
      sound(track: MediaStreamTrack) {
        voice.srcObject = new MediaStream([track]);
        return start(voice);
      },
    }),
    audio: {
      play(tone) {
        // On the web, an imported sound is its address.
        const audio = new Audio(String(TONES[tone].source));
        audio.loop = TONES[tone].repeats;
        return start(audio);
      },
      route(media) {
        setLoudspeaker(media === 'video');
        return noop;
      },
      setLoudspeaker,
    },
    TrackView: BrowserTrackView,
  };
}

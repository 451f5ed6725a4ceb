// `CallMedia` over peer-to-peer WebRTC. The devices open while the connection is being made.
import type { CallMedia, Track } from '@/types/calls';
import { createCapture } from './capture';
import { negotiate } from './negotiation';
import type { WebRtc } from './webRtc';

// What a cheap phone can encode and a mobile network can carry.
const PICTURE = { width: 640, height: 480, frameRate: 24 };

export function createWebRtcMedia(webRtc: WebRtc): CallMedia {
  const open: CallMedia['open'] = ({ role, media }, iceServers, events) => {
    const connection = webRtc.connect({ iceServers, bundlePolicy: 'max-bundle' });
    let lastStep: Promise<unknown> | undefined;
    let isClosed = false;
    let isMuted = false;
    let peerVideo: Track | undefined;
    let stopSound: (() => void) | undefined;

    // One step at a time. The first starts at once, and works while the screen is being drawn.
    function run(task: () => Promise<void>): void {
      lastStep = (lastStep?.then(async () => isClosed || task()) ?? task()).catch(() => {
        if (!isClosed) events.onState('broken');
      });
    }

    function send(kind: string, track: Track | null): void {
      if (isClosed) return;
      connection
        .getTransceivers()
        .find(({ receiver }) => receiver.track?.kind === kind)
        ?.sender.replaceTrack(track)
        .catch(() => isClosed || events.onState('broken'));
    }

    const microphone = createCapture(webRtc, {
      change(track) {
        if (track) track.enabled = !isMuted;
        send('audio', track);
      },
      failure: () => events.onDeviceFailed('microphone'),
    });
    const camera = createCapture(webRtc, {
      change(track) {
        send('video', track);
        if (!isClosed) events.onMyVideo(track);
      },
      failure: () => events.onDeviceFailed('camera'),
    });
    const negotiation = negotiate(connection, role, {
      signal: (signal) => isClosed || events.onSignal(signal),
      firstOffer() {
        for (const transceiver of connection.getTransceivers()) transceiver.direction = 'sendrecv';
        send('audio', microphone.track());
        send('video', camera.track());
      },
    });

    connection.ontrack = ({ track }) => {
      if (isClosed) return;
      if (track.kind === 'audio') stopSound ??= webRtc.sound?.(track);
      // Someone who accepted a voice call is shown nothing, whatever is sent.
      else if (media === 'video') {
        peerVideo = track;
        events.onPeerVideo(track);
      }
    };
    connection.onconnectionstatechange = () => {
      const state = connection.connectionState;
      if (state === 'connected') events.onState('linked');
      if (state === 'disconnected' || state === 'failed') events.onState('unlinked');
    };

    if (role === 'caller') {
      const { receiver } = connection.addTransceiver('audio', { direction: 'sendrecv' });
      // The player starts while the call rings, so that the first words do not wait for it.
      if (receiver.track) stopSound = webRtc.sound?.(receiver.track);
      if (media === 'video') connection.addTransceiver('video', { direction: 'sendrecv' });
      run(negotiation.offer);
    }

    return {
      receive: (signal) => run(() => negotiation.receive(signal)),
      restartIce: () => run(negotiation.offer),
      openMicrophone: () => microphone.set({ audio: true }),
      setMuted(isNowMuted) {
        isMuted = isNowMuted;
        const track = microphone.track();
        if (track) track.enabled = !isMuted;
      },
      setCamera: (facingMode) => camera.set(facingMode && { video: { ...PICTURE, facingMode } }),
      close() {
        isClosed = true;
        stopSound?.();
        if (peerVideo) webRtc.release(peerVideo);
        connection.close();
        microphone.set(null);
        camera.set(null);
      },
    };
  };

  return { needsPermissions: () => true, open };
}

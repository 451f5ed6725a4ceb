// A `CallMedia` that needs no camera, microphone or route between the two. The signalling is real;
// there is no sound, and a card stands for each picture.
import { noop } from 'es-toolkit/function';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { CallMedia, CallTools, Track, TrackViewProps } from '@/types/calls';

const CARD: Track = { kind: 'video', enabled: true };

export const loopbackSwitch = createStore(() => ({ isOn: false }));

const openLoopback: CallMedia['open'] = ({ role, media }, _iceServers, events) => {
  let round = 0;
  const link = (): void => void setTimeout(() => events.onState('linked'));
  const signal = (): void => events.onSignal({ round, sdp: 'loopback', candidates: [] });
  function offer(): void {
    round += 1;
    signal();
  }

  if (role === 'caller') offer();
  if (media === 'video') events.onPeerVideo(CARD);
  return {
    receive(theirs) {
      round = theirs.round;
      signal();
      link();
    },
    restartIce: offer,
    openMicrophone() {
      if (role === 'callee' && round > 0) link();
    },
    setMuted: noop,
    setCamera: (facing) => events.onMyVideo(facing && CARD),
    close: noop,
  };
};

/** The device's own tools, unless the panel's switch is on. */
export function withLoopback({ media, audio, TrackView }: CallTools): CallTools {
  const isOn = (): boolean => loopbackSwitch.getState().isOn;

  function CardOrTrack(props: TrackViewProps): ReactNode {
    if (props.track !== CARD) return <TrackView {...props} />;
    return (
      <View style={[StyleSheet.absoluteFill, styles.card]}>
        <Text style={styles.words}>Loopback</Text>
      </View>
    );
  }

  return {
    audio,
    media: {
      needsPermissions: () => !isOn(),
      open: (...call) => (isOn() ? openLoopback : media.open)(...call),
    },
    TrackView: CardOrTrack,
  };
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#1D3A5F' },
  words: { color: '#FFFFFF' },
});

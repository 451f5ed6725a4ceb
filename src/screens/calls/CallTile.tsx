// The call as a small tile over the app. It can be dragged aside, and a tap returns to the call.
import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import type { LiveCall } from '@domain/calls/machine';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { Backdrop } from '@/components/ui/Backdrop';
import { Touchable } from '@/components/ui/Touchable';
import { CORNER, SPACE } from '@/config/metrics';
import { INK, SHADOWS } from '@/config/palette';
import { useCallActions } from '@/hooks/calls/useCallActions';
import { usePictures } from '@/hooks/calls/usePictures';
import { usePerson } from '@/hooks/people/usePerson';
import { useLocale } from '@/i18n/locale';
import { CallProgress } from './CallProgress';
import { useDraggable } from './useDraggable';

const SIZES = { audio: { width: 92, height: 100 }, video: { width: 100, height: 140 } };

export function CallTile({ call }: { call: LiveCall }): ReactNode {
  const { t } = useLocale();
  const { setShrunk } = useCallActions();
  const { TrackView, theirs } = usePictures();
  const peer = usePerson(call.peerId);
  const { handlers, placement, wasDragged } = useDraggable(SIZES[call.media]);

  return (
    <Animated.View {...handlers} style={[styles.tile, placement]}>
      <Touchable
        aria-label={t('calls.backToCall')}
        onPress={() => wasDragged() || setShrunk(false)}
      >
        <Backdrop style={[styles.face, SIZES[call.media]]}>
          {theirs && <TrackView {...theirs} isInset />}
          <View style={styles.middle}>
            {!theirs && <PersonAvatar userId={call.peerId} profile={peer} size={50} />}
          </View>
          <CallProgress variant="badge" align="center" numberOfLines={1} style={styles.progress} />
        </Backdrop>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    borderRadius: CORNER.row,
    boxShadow: SHADOWS.glow,
    userSelect: 'none',
  },
  face: { borderRadius: CORNER.row, overflow: 'hidden' },
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  progress: { padding: SPACE.tight, backgroundColor: INK.overPicture },
});

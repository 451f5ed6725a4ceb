// A call on the whole screen: who it is with, how it stands, and its controls.
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { callOnAir, type LiveCall } from '@domain/calls/machine';
import { RefusalNotice } from '@/components/RefusalNotice';
import { Backdrop } from '@/components/ui/Backdrop';
import { IconButton } from '@/components/ui/IconButton';
import { OverEverything } from '@/components/ui/OverEverything';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CORNER, MIN_TARGET, SPACE } from '@/config/metrics';
import { INK, SHADOWS } from '@/config/palette';
import { useCall } from '@/hooks/calls/useCall';
import { useCallActions } from '@/hooks/calls/useCallActions';
import { usePictures } from '@/hooks/calls/usePictures';
import { usePerson } from '@/hooks/people/usePerson';
import { handleOf } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import { CallControls } from './CallControls';
import { CallProgress } from './CallProgress';
import { PeerNotes } from './PeerNotes';
import { PulsingAvatar } from './PulsingAvatar';

export function CallView({ call, isOverLock }: { call: LiveCall; isOverLock: boolean }): ReactNode {
  const { t } = useLocale();
  const { top, bottom } = useSafeAreaInsets();
  const { phase, refusal } = useCall('phase', 'refusal');
  const { setShrunk } = useCallActions();
  const { TrackView, mine, theirs } = usePictures();
  const peer = usePerson(call.peerId);
  const [isSwapped, setSwapped] = useState(false);
  const [large, small] = isSwapped && mine && theirs ? [mine, theirs] : [theirs, mine];
  const mayShrink = callOnAir(phase) !== null && !isOverLock;
  const shrink = (): void => setShrunk(mayShrink);

  return (
    <OverEverything label={t(`calls.${call.media}.name`)} onBack={shrink}>
      <StatusBar style="light" />
      <Backdrop testID="call" style={styles.fill}>
        {large && <TrackView {...large} isInset={false} />}
        <View style={[styles.bar, large && styles.shaded, { paddingTop: top + SPACE.tight }]}>
          {mayShrink && (
            <IconButton icon="chevron-down" label={t('calls.shrink')} onPress={shrink} />
          )}
          {large && (
            <View style={styles.fill}>
              <Text variant="barTitle" role="heading" numberOfLines={1}>
                {peer?.displayName}
              </Text>
              <CallProgress variant="subtitle" />
            </View>
          )}
        </View>
        <ScrollView contentContainerStyle={styles.middle}>
          {small && (
            <Touchable
              aria-label={t('calls.swapPictures')}
              onPress={() => setSwapped(!isSwapped)}
              style={styles.inset}
            >
              <TrackView {...small} isInset />
            </Touchable>
          )}
          <View style={[styles.person, large && styles.atFoot]}>
            {!large && (
              <>
                <PulsingAvatar
                  userId={call.peerId}
                  profile={peer}
                  size={small ? 72 : 120}
                  isPulsing={phase.name === 'calling' || phase.name === 'ringing'}
                />
                <Text
                  variant="tabTitle"
                  role="heading"
                  align="center"
                  numberOfLines={small ? 1 : 2}
                >
                  {peer?.displayName}
                </Text>
                {peer && phase.name === 'ringing' && (
                  <Text tone="secondary">{handleOf(peer.username)}</Text>
                )}
                <CallProgress variant="body" align="center" />
              </>
            )}
            {phase.name === 'talking' && <PeerNotes media={call.media} />}
          </View>
        </ScrollView>
        <View
          style={[
            styles.foot,
            large && styles.shaded,
            { paddingBottom: bottom + SPACE.formGutter },
          ]}
        >
          <RefusalNotice refusal={refusal} />
          <CallControls call={call} />
        </View>
      </Backdrop>
    </OverEverything>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shaded: { backgroundColor: INK.overPicture },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TARGET + SPACE.snug,
    padding: SPACE.tight,
    paddingEnd: SPACE.listGutter,
  },
  middle: { flexGrow: 1, padding: SPACE.listGutter },
  inset: {
    alignSelf: 'flex-end',
    width: 100,
    height: 140,
    borderRadius: CORNER.field,
    overflow: 'hidden',
    boxShadow: SHADOWS.glow,
  },
  person: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.tight },
  atFoot: { justifyContent: 'flex-end' },
  foot: { gap: SPACE.listGutter, paddingTop: SPACE.listGutter, paddingHorizontal: SPACE.snug },
});

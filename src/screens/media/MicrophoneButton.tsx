// Hold to record and let go to send. Sliding along the line cancels, and sliding up locks.
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Disc } from '@/components/ui/Disc';
import { Icon } from '@/components/ui/Icon';
import { CORNER, MIN_TARGET, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import type { VoiceNote } from '@/hooks/media/useVoiceNote';
import { useLocale } from '@/i18n/locale';

const CANCEL_DISTANCE = 110;
const LOCK_DISTANCE = 70;
// A screen reader cannot hold and slide, so it starts a recording that is already locked.
const ACTIVATE = [{ name: 'activate' }];

export function MicrophoneButton({ voice }: { voice: VoiceNote }): ReactNode {
  const { t, direction } = useLocale();
  const origin = useRef<{ pageX: number; pageY: number } | null>(null);

  function onLongPress({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    origin.current = { pageX, pageY };
    voice.start(false);
  }

  function endLongPress(outcome: () => void): void {
    if (origin.current) outcome();
    origin.current = null;
  }

  function slide({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    if (!origin.current) return;
    const towardsStart = (origin.current.pageX - pageX) * (direction === 'rtl' ? -1 : 1);
    if (towardsStart > CANCEL_DISTANCE) endLongPress(voice.discard);
    else if (voice.recording && origin.current.pageY - pageY > LOCK_DISTANCE)
      endLongPress(voice.lock);
  }

  return (
    <View
      accessible
      role="button"
      aria-label={t('media.holdToRecord')}
      accessibilityActions={ACTIVATE}
      onAccessibilityAction={() => voice.start(true)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={onLongPress}
      onResponderMove={slide}
      onResponderRelease={() => endLongPress(voice.send)}
      onResponderTerminate={() => endLongPress(voice.stop)}
      style={styles.target}
    >
      {voice.recording && (
        <View style={styles.lock}>
          <Icon name="lock-open" size={18} tone="onBlue" label={t('media.slideToLock')} />
          <Icon name="chevron-up" size={18} tone="onBlue" />
        </View>
      )}
      <View style={voice.recording && styles.held}>
        <Disc icon="mic" size={42} isBlue />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    userSelect: 'none',
  },
  held: { transform: [{ scale: 1.25 }] },
  lock: {
    position: 'absolute',
    bottom: MIN_TARGET + SPACE.formGutter,
    gap: SPACE.tight,
    padding: SPACE.betweenRows,
    borderRadius: CORNER.round,
    backgroundColor: INK.overPicture,
  },
});

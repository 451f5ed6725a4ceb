// The row of controls at the foot of a call, by its phase.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LiveCall } from '@domain/calls/machine';
import { useCall } from '@/hooks/calls/useCall';
import { useCallActions } from '@/hooks/calls/useCallActions';
import { CALL_ICONS } from '@/i18n/describeCall';
import { useLocale } from '@/i18n/locale';
import { CallButton } from './CallButton';

export function CallControls({ call }: { call: LiveCall }): ReactNode {
  const { t } = useLocale();
  const actions = useCallActions();
  const { phase, isMuted, isOnLoudspeaker, isCameraOn } = useCall(
    'phase',
    'isMuted',
    'isOnLoudspeaker',
    'isCameraOn',
  );

  // Keyed, so that a press begun on one row never lands on the next.
  if (phase.name === 'ringing') {
    return (
      <View key="ringing" style={styles.row}>
        <CallButton
          look="hangUp"
          icon="call"
          size={70}
          label={t('calls.decline')}
          onPress={actions.hangUp}
        />
        <CallButton
          look="accept"
          icon={CALL_ICONS[call.media]}
          size={70}
          label={t('calls.accept')}
          onPress={() => actions.accept(call)}
        />
      </View>
    );
  }
  if (phase.name === 'over') {
    return (
      <View key="over" style={styles.row}>
        <CallButton icon="close" label={t('common.close')} onPress={actions.hangUp} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <CallButton
        icon={isMuted ? 'mic-off' : 'mic-outline'}
        label={t('calls.mute')}
        isOn={isMuted}
        onPress={() => actions.setMuted(!isMuted)}
      />
      <CallButton
        icon={isOnLoudspeaker ? 'volume-high' : 'volume-low-outline'}
        label={t('calls.loudspeaker')}
        isOn={isOnLoudspeaker}
        onPress={() => actions.setLoudspeaker(!isOnLoudspeaker)}
      />
      {call.media === 'video' && (
        <>
          <CallButton
            icon={isCameraOn ? 'videocam' : 'videocam-off-outline'}
            label={t('calls.camera')}
            isOn={isCameraOn}
            onPress={() => actions.setCamera(!isCameraOn)}
          />
          <CallButton
            icon="camera-reverse-outline"
            label={t('calls.switchCamera')}
            disabled={!isCameraOn}
            onPress={actions.switchCamera}
          />
        </>
      )}
      <CallButton
        look="hangUp"
        icon="call"
        size={64}
        label={t('calls.end')}
        onPress={actions.hangUp}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
});

// Says that the other person has turned off their microphone or their camera.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CallKind } from '@domain/calls/call';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { CORNER, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { useCall } from '@/hooks/calls/useCall';
import { useLocale } from '@/i18n/locale';
import type { IconName } from '@/types/icon';

function Note({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={16} tone="text" />
      <Text variant="label" aria-live="polite" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

export function PeerNotes({ media }: { media: CallKind }): ReactNode {
  const { t } = useLocale();
  const { isPeerMuted, isPeerCameraOn } = useCall('isPeerMuted', 'isPeerCameraOn');
  return (
    <>
      {isPeerMuted && <Note icon="mic-off" text={t('calls.peerMuted')} />}
      {media === 'video' && !isPeerCameraOn && (
        <Note icon="videocam-off" text={t('calls.peerCameraOff')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.snug,
    paddingHorizontal: SPACE.besideAvatar,
    paddingVertical: SPACE.tight,
    borderRadius: CORNER.field,
    backgroundColor: INK.overPicture,
  },
  text: { flexShrink: 1 },
});

// The scrim behind a sheet or a dialog. Pressing it, or Android's back button, closes them.
import { use, type PropsWithChildren, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { KeyboardAvoider } from './KeyboardAvoider';
import { CloseOverlaysContext } from './overlayContext';

interface Props extends PropsWithChildren {
  label: string;
  placement: 'flex-end' | 'center';
  onClose(): void;
}

export function Overlay({ label, placement, onClose, children }: Props): ReactNode {
  const paddingTop = useSafeAreaInsets().top + SPACE.formGutter;
  const closeBeneath = use(CloseOverlaysContext);

  function closeAll(): void {
    onClose();
    closeBeneath();
  }

  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoider>
        <View style={[styles.stage, { justifyContent: placement, paddingTop }]}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <CloseOverlaysContext value={closeAll}>{children}</CloseOverlaysContext>
        </View>
      </KeyboardAvoider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: INK.scrim },
});

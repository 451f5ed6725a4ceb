// The scrim behind a sheet or a dialog. Pressing it, or Android's back button, closes them.
import { use, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { KeyboardAvoider } from './KeyboardAvoider';
import { CloseOverlaysContext } from './overlayContext';

interface Props extends PropsWithChildren {
  label: string;
  placement: 'flex-end' | 'center';
  onClose(): void;
}

let openCount = 0;

/** Whether it opened over another overlay, or in its place. */
function useFollowsAnother(): boolean {
  const [followsAnother] = useState(() => openCount > 0);
  useEffect(() => {
    openCount += 1;
    return () => void (openCount -= 1);
  }, []);
  return followsAnother;
}

export function Overlay({ label, placement, onClose, children }: Props): ReactNode {
  const paddingTop = useSafeAreaInsets().top + SPACE.formGutter;
  const closeBeneath = use(CloseOverlaysContext);
  const followsAnother = useFollowsAnother();

  function closeAll(): void {
    onClose();
    closeBeneath();
  }

  const stage = (
    <KeyboardAvoider>
      <View style={[styles.stage, { justifyContent: placement, paddingTop }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <CloseOverlaysContext value={closeAll}>{children}</CloseOverlaysContext>
      </View>
    </KeyboardAvoider>
  );

  // On iOS, two modals that close or change places together leave a layer that takes every touch.
  if (Platform.OS === 'ios' && followsAnother)
    return <FullWindowOverlay>{stage}</FullWindowOverlay>;
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {stage}
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: INK.scrim },
});

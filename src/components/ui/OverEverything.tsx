// Covers the whole app, open sheets and the keyboard included.
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Props extends PropsWithChildren {
  label: string;
  onBack(): void;
}

export function OverEverything({ label, onBack, children }: Props): ReactNode {
  useEffect(() => {
    Keyboard.dismiss();
  }, []);
  // iOS does not present a modal while another is open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onBack}
    >
      {children}
    </Modal>
  );
}

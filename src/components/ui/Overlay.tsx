// The scrim behind a sheet or a dialog. Pressing it, or Android's back button, closes them.
import { noop } from 'es-toolkit/function';
import {
  createContext,
  use,
  useEffect,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { KeyboardAvoider } from './KeyboardAvoider';
import { CloseOverlaysContext, HasAppearedContext } from './overlayContext';

interface Props extends PropsWithChildren {
  label: string;
  placement: 'flex-end' | 'center';
  onClose(): void;
}

const CoverContext = createContext<(isCovered: boolean) => void>(noop);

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

function useCoversTheOneBeneath(): void {
  const setCovered = use(CoverContext);
  useLayoutEffect(() => {
    // A phone's screen reader leaves a covered window out by itself.
    if (Platform.OS !== 'web') return undefined;
    setCovered(true);
    return () => setCovered(false);
  }, [setCovered]);
}

export function Overlay({ label, placement, onClose, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  // A sheet reaches the screen's foot, and keeps its own contents clear of it.
  const clearance = {
    paddingTop: top + SPACE.formGutter,
    paddingBottom: placement === 'center' ? bottom : 0,
  };
  const [hasAppeared, setAppeared] = useState(Platform.OS !== 'android');
  const closeBeneath = use(CloseOverlaysContext);
  const followsAnother = useFollowsAnother();
  const [isCovered, setCovered] = useState(false);
  useCoversTheOneBeneath();

  function closeAll(): void {
    onClose();
    closeBeneath();
  }

  const stage = (
    <KeyboardAvoider>
      <View style={[styles.stage, clearance, { justifyContent: placement }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <CloseOverlaysContext value={closeAll}>
          <HasAppearedContext value={hasAppeared}>
            <CoverContext value={setCovered}>{children}</CoverContext>
          </HasAppearedContext>
        </CloseOverlaysContext>
      </View>
    </KeyboardAvoider>
  );

  // On iOS, two modals that close or change places together leave a layer that takes every touch.
  if (Platform.OS === 'ios' && followsAnother)
    return <FullWindowOverlay>{stage}</FullWindowOverlay>;
  return (
    <Modal
      aria-label={label}
      aria-hidden={isCovered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onShow={() => setAppeared(true)}
      onRequestClose={onClose}
    >
      {stage}
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: INK.scrim },
});

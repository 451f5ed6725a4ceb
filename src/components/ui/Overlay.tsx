// The scrim behind a sheet or a dialog. Pressing it, or Android's back button, closes them.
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

type Placement = 'flex-end' | 'center';

interface Props extends PropsWithChildren {
  label: string;
  placement: Placement;
  onClose(): void;
}

const CoverContext = createContext<((cover: Placement | null) => void) | null>(null);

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

/** Tells the overlay that it opened from, if there is one. */
function useCoversAnother(placement: Placement): boolean {
  const setCover = use(CoverContext);
  useLayoutEffect(() => {
    setCover?.(placement);
    return () => setCover?.(null);
  }, [setCover, placement]);
  return setCover !== null;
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
  const [cover, setCover] = useState<Placement | null>(null);
  // One sheet shows at a time, on the first one's scrim. The one beneath keeps what was typed in it.
  const sharesScrim = useCoversAnother(placement) && placement === 'flex-end';
  const opacity = cover === 'flex-end' ? 0 : 1;

  function closeAll(): void {
    onClose();
    closeBeneath();
  }

  const stage = (
    <KeyboardAvoider>
      <View style={[styles.fill, !sharesScrim && styles.scrim]}>
        <View
          testID="overlay"
          collapsable={false}
          style={[styles.fill, clearance, { justifyContent: placement, opacity }]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <CloseOverlaysContext value={closeAll}>
            <HasAppearedContext value={hasAppeared}>
              <CoverContext value={setCover}>{children}</CoverContext>
            </HasAppearedContext>
          </CloseOverlaysContext>
        </View>
      </View>
    </KeyboardAvoider>
  );

  // On iOS, two modals that close or change places together leave a layer that takes every touch.
  if (Platform.OS === 'ios' && followsAnother)
    return <FullWindowOverlay>{stage}</FullWindowOverlay>;
  return (
    <Modal
      aria-label={label}
      // A phone's screen reader leaves a covered window out by itself.
      aria-hidden={Platform.OS === 'web' && cover !== null}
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
  fill: { flex: 1 },
  scrim: { backgroundColor: INK.scrim },
});

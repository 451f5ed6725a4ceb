// A sheet at the foot of the screen. It is open for as long as it is mounted.
import { noop } from 'es-toolkit/function';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER, SPACE } from '@/config/metrics';
import { INK, SHADOWS } from '@/config/palette';
import { useLocale } from '@/i18n/locale';
import { Backdrop } from './Backdrop';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { LockSheetContext } from './overlayContext';
import { Scroller } from './Scroller';
import { Text } from './Text';
import { useDragToClose } from './useDragToClose';

interface Props extends PropsWithChildren {
  title: string;
  layout?: 'rows' | 'form';
  /** These two stay in place while the rest scrolls. */
  header?: ReactNode;
  footer?: ReactNode;
  onClose(): void;
}

export function Sheet({
  title,
  layout = 'rows',
  header,
  footer,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useLocale();
  const { bottom } = useSafeAreaInsets();
  const [isLocked, setLocked] = useState(false);
  const drag = useDragToClose(isLocked ? undefined : onClose);
  return (
    <Overlay label={title} placement="flex-end" onClose={isLocked ? noop : onClose}>
      <Animated.View style={[styles.frame, drag.shift]}>
        <Backdrop style={[styles.sheet, { paddingBottom: bottom }]}>
          <View testID="sheet-top" {...drag.handlers} style={styles.top}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <Text variant="barTitle" role="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton
                icon="close"
                label={t('common.close')}
                disabled={isLocked}
                onPress={onClose}
              />
            </View>
          </View>
          {header}
          <Scroller layout={layout}>
            <LockSheetContext value={setLocked}>{children}</LockSheetContext>
          </Scroller>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Backdrop>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: CORNER.card,
    borderTopRightRadius: CORNER.card,
    boxShadow: SHADOWS.edge,
  },
  top: { marginBottom: -SPACE.snug, zIndex: 1, userSelect: 'none' },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACE.snug,
    borderRadius: CORNER.round,
    backgroundColor: INK.accent,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACE.formGutter,
    paddingEnd: SPACE.snug,
  },
  title: { flex: 1 },
  footer: { gap: SPACE.tight, padding: SPACE.listGutter, paddingTop: SPACE.tight },
});

// A sheet at the foot of the screen. It is open for as long as it is mounted.
import { noop } from 'es-toolkit/function';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
  return (
    <Overlay label={title} placement="flex-end" onClose={isLocked ? noop : onClose}>
      <Backdrop style={[styles.sheet, { paddingBottom: bottom }]}>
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
        {header}
        <Scroller layout={layout}>
          <LockSheetContext value={setLocked}>{children}</LockSheetContext>
        </Scroller>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Backdrop>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: CORNER.card,
    borderTopRightRadius: CORNER.card,
    boxShadow: SHADOWS.edge,
  },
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
    marginBottom: -SPACE.snug,
    paddingStart: SPACE.formGutter,
    paddingEnd: SPACE.snug,
    zIndex: 1,
  },
  title: { flex: 1 },
  footer: { gap: SPACE.tight, padding: SPACE.listGutter, paddingTop: SPACE.tight },
});

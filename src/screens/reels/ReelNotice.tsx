// A notice that floats over a reel.
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Backdrop } from '@/components/ui/Backdrop';
import { Notice } from '@/components/ui/Notice';
import { CORNER, SPACE } from '@/config/metrics';

export function ReelNotice(props: ComponentProps<typeof Notice>): ReactNode {
  return (
    <Backdrop aria-live="polite" style={styles.backdrop}>
      <Notice {...props} />
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    marginHorizontal: SPACE.listGutter,
    marginBottom: SPACE.snug,
    borderRadius: CORNER.field,
  },
});

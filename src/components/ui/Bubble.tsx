// The shape of a message: blue when received, pale glass when it is the member's own.
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER, SPACE } from '@/config/metrics';
import { SHADOWS } from '@/config/palette';
import { usePalette } from '@/config/paletteContext';
import { Blue } from './Blue';
import { Glass } from './Glass';

export function Bubble({ isMine, children }: PropsWithChildren<{ isMine: boolean }>): ReactNode {
  const backgroundColor = usePalette().ownBubble;
  return isMine ? (
    <Glass style={[styles.bubble, styles.mine, { backgroundColor }]}>{children}</Glass>
  ) : (
    <Blue style={[styles.bubble, styles.received]}>{children}</Blue>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '75%',
    paddingHorizontal: SPACE.besideAvatar,
    paddingTop: SPACE.snug,
    paddingBottom: SPACE.tight,
    borderRadius: CORNER.row,
    boxShadow: SHADOWS.bubble,
  },
  mine: { alignSelf: 'flex-end', borderWidth: 1, borderBottomEndRadius: CORNER.tail },
  received: { alignSelf: 'flex-start', borderBottomStartRadius: CORNER.tail },
});

// The shape of a message: blue when received, pale glass when it is the member's own.
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER, SPACE } from '@/config/metrics';
import { SHADOWS } from '@/config/palette';
import { usePalette } from '@/config/paletteContext';
import { Blue } from './Blue';
import { Glass } from './Glass';

const PADDING = { sides: SPACE.besideAvatar, top: SPACE.snug, bottom: SPACE.tight };

/** Takes a picture out into the bubble's padding, and leaves a frame as thin as its foot. */
export const THIN_FRAME = {
  marginHorizontal: PADDING.bottom - PADDING.sides,
  marginTop: PADDING.bottom - PADDING.top,
  borderRadius: CORNER.row - PADDING.bottom,
  overflow: 'hidden',
} as const;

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
    paddingHorizontal: PADDING.sides,
    paddingTop: PADDING.top,
    paddingBottom: PADDING.bottom,
    borderRadius: CORNER.row,
    boxShadow: SHADOWS.bubble,
  },
  mine: { alignSelf: 'flex-end', borderWidth: 1, borderBottomEndRadius: CORNER.tail },
  received: { alignSelf: 'flex-start', borderBottomStartRadius: CORNER.tail },
});

// The shape of a money card. It is wider than any bubble can be, so no photo of one passes for it.
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { MoneyCard } from '@domain/wallet/cards';
import { Backdrop } from '@/components/ui/Backdrop';
import { CORNER, RIM_WIDTH, SPACE } from '@/config/metrics';
import { GOLD, MONEY_PALETTES, SHADOWS } from '@/config/palette';
import { PaletteContext } from '@/config/paletteContext';

interface Props extends PropsWithChildren {
  kind: MoneyCard['kind'];
  isMine: boolean;
}

export function MoneyBubble({ kind, isMine, children }: Props): ReactNode {
  return (
    <PaletteContext value={MONEY_PALETTES[kind]}>
      <Backdrop testID="money-card" style={[styles.bubble, isMine ? styles.mine : styles.received]}>
        {children}
      </Backdrop>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  bubble: {
    width: '86%',
    gap: SPACE.tight,
    padding: SPACE.besideAvatar,
    paddingBottom: SPACE.tight,
    borderWidth: RIM_WIDTH,
    borderColor: GOLD.bright,
    borderRadius: CORNER.row,
    boxShadow: SHADOWS.bubble,
  },
  mine: { alignSelf: 'flex-end', borderBottomEndRadius: CORNER.tail },
  received: { alignSelf: 'flex-start', borderBottomStartRadius: CORNER.tail },
});

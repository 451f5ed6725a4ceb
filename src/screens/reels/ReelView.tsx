// The dark screen that reels play on, with a bar laid over its top.
import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop } from '@/components/ui/Backdrop';
import { SPACE } from '@/config/metrics';
import { REEL_FADES, FULL_SCREEN_PALETTE } from '@/config/palette';
import { PaletteContext } from '@/config/paletteContext';

const REEL_BAR_HEIGHT = 54;

interface Props extends PropsWithChildren {
  bar: ReactNode;
  notices?: ReactNode;
}

export function ReelView({ bar, notices, children }: Props): ReactNode {
  const paddingTop = useSafeAreaInsets().top;

  return (
    <PaletteContext value={FULL_SCREEN_PALETTE}>
      {useIsFocused() && <StatusBar style="light" />}
      <Backdrop style={styles.stage}>
        {children}
        <LinearGradient
          colors={REEL_FADES.top}
          style={[styles.over, styles.fade, { height: paddingTop + 2 * REEL_BAR_HEIGHT }]}
        />
        <View style={[styles.over, { paddingTop }]}>
          <View style={styles.bar}>{bar}</View>
          {notices}
        </View>
      </Backdrop>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  over: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'box-none' },
  fade: { pointerEvents: 'none' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: REEL_BAR_HEIGHT,
    paddingHorizontal: SPACE.snug,
    pointerEvents: 'box-none',
  },
});

// A whole screen on navy, whatever the theme.
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { FULL_SCREEN_PALETTE } from '@/config/palette';
import { PaletteContext } from '@/config/paletteContext';
import { Page } from './Page';

export function DarkPage({ children }: PropsWithChildren): ReactNode {
  return (
    <PaletteContext value={FULL_SCREEN_PALETTE}>
      {useIsFocused() && <StatusBar style="light" />}
      <Page>{children}</Page>
    </PaletteContext>
  );
}

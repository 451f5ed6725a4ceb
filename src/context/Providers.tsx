// Gives everything beneath it the services, the palette and the language.
import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { paletteFor } from '@/config/palette';
import { PaletteContext } from '@/config/paletteContext';
import { createLocale, LocaleContext } from '@/i18n/locale';
import type { AppServices } from '@/services/appServices';
import { AppServicesContext, MemberServicesContext } from './services';

export function Providers({
  services,
  children,
}: PropsWithChildren<{ services: AppServices }>): ReactNode {
  const { device, preferences, session } = services;
  const { theme, backdrop, digits } = useStore(preferences.store);
  const language = useStore(preferences.store, preferences.language);
  const { member } = useStore(session.store);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const palette = useMemo(() => paletteFor(scheme, backdrop), [scheme, backdrop]);
  const locale = useMemo(() => createLocale(language, digits), [language, digits]);

  return (
    <AppServicesContext value={services}>
      <MemberServicesContext value={member}>
        <PaletteContext value={palette}>
          <LocaleContext value={locale}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            <device.Frame direction={locale.direction}>{children}</device.Frame>
          </LocaleContext>
        </PaletteContext>
      </MemberServicesContext>
    </AppServicesContext>
  );
}

// The app: providers, the navigator, and what floats above it.
import * as Splash from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '@/components/ToastHost';
import { KeyboardAvoiderContext } from '@/components/ui/KeyboardAvoider';
import { Providers } from '@/context/Providers';
import { useInviteLinks } from '@/hooks/groups/useInviteLinks';
import { useStartup } from '@/hooks/useStartup';
import { useUpdate } from '@/hooks/useUpdate';
import { RootNavigator } from '@/navigation/RootNavigator';
import { LockLayer } from '@/screens/account/LockLayer';
import { CallLayer } from '@/screens/calls/CallLayer';
import { CrashScreen } from '@/screens/CrashScreen';
import { UpdateScreen } from '@/screens/UpdateScreen';
import type { AppServices } from '@/services/appServices';

void Splash.preventAutoHideAsync();

function Shell(): ReactNode {
  const { isReady } = useStartup();
  const { isRequired } = useUpdate();
  useInviteLinks();
  useEffect(() => {
    if (isReady) Splash.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (isRequired) return <UpdateScreen />;
  return (
    <>
      <RootNavigator />
      <CallLayer />
      <ToastHost />
      <LockLayer />
    </>
  );
}

export function App({ services }: { services: AppServices }): ReactNode {
  function onError(error: unknown): void {
    services.device.reportError(error);
    Splash.hide();
  }

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Providers services={services}>
        <KeyboardAvoiderContext value={services.device.KeyboardAvoider}>
          <ErrorBoundary FallbackComponent={CrashScreen} onError={onError}>
            <Shell />
          </ErrorBoundary>
        </KeyboardAvoiderContext>
      </Providers>
    </SafeAreaProvider>
  );
}

// Loads the fonts and what the device holds, and only then turns to the network.
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useDeferredValue, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { FONT_FILES } from '@/config/typography';
import { useAppServices } from '@/context/services';

export function useStartup(): { isReady: boolean } {
  const services = useAppServices();
  const { showBoundary } = useErrorBoundary();
  const [hasFonts, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  const [isRestored, setRestored] = useState(false);
  const isReady = isRestored && (hasFonts || fontError !== null);

  useEffect(() => {
    services
      .restore()
      .then(services.appLock.protectWindow)
      .then(() => setRestored(true), showBoundary);
  }, [services, showBoundary]);

  // Deferred, so that the first screen is drawn before Firebase's code loads.
  const isDrawn = useDeferredValue(isReady);
  useEffect(() => (isDrawn ? services.session.connect() : undefined), [services, isDrawn]);

  return { isReady };
}

// Starts the app against the development stack that served it, with the panel beside it.
import { once } from 'es-toolkit/function';
import { registerRootComponent } from 'expo';
import type { Persistence } from 'firebase/auth';
import { StyleSheet, View } from 'react-native';
import { createAppServices, type AppServices } from '@/services/appServices';
import type { Device } from '@/types/device';
import { App } from '../App';
import { createEmulatorBackend } from './emulatorBackend';
import { createListenerPushChannel } from './listenerPushChannel';
import { patchWebChannels } from './listening/patchWebChannels';
import { withLoopback } from './loopbackCalls';
import { createDevServerClient } from './panel/devServerClient';
import { DevPanel } from './panel/DevPanel';
import { portsFrom } from './ports';

const SAMPLE_SUPPORT = {
  contact: 'mailto:support@istikan.example',
  terms: 'https://istikan.example/terms',
  privacy: 'https://istikan.example/privacy',
};

interface Surroundings {
  /** A browser has no push channel of its own. */
  device: Omit<Device, 'push'>;
  servedFrom: URL;
  getPersistence(): Persistence;
}

export function runApp({
  device,
  servedFrom: { hostname, port },
  getPersistence,
}: Surroundings): void {
  const ports = portsFrom(Number(port));
  const getBackend = once(() => {
    patchWebChannels();
    return createEmulatorBackend(hostname, ports, getPersistence());
  });
  const push = createListenerPushChannel(() => services);
  const services: AppServices = createAppServices(
    { push, ...device, calls: withLoopback(device.calls), support: SAMPLE_SUPPORT },
    getBackend,
  );
  const devServer = createDevServerClient(
    `http://${hostname}:${ports.devServer}`,
    services,
    getBackend,
  );

  registerRootComponent(() => (
    <View style={styles.root}>
      <App services={services} />
      <DevPanel devServer={devServer} />
    </View>
  ));
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

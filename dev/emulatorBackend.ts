// The app's backend, pointed at the emulators.
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, setLogLevel } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createBackend, type Backend } from '@/services/core/backend';
import { PROJECT_ID, type Ports } from './ports';

export function createEmulatorBackend(
  host: string,
  ports: Ports,
  persistence: Persistence,
  appName?: string,
  projectId = PROJECT_ID,
): Backend {
  const options = { apiKey: PROJECT_ID, appId: PROJECT_ID, projectId };
  const backend = createBackend(options, persistence, appName);
  connectAuthEmulator(backend.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(backend.functions, host, ports.functions);
  return {
    ...backend,
    openFirestore() {
      // The SDK logs being offline as an error, which Expo would lay over the screen.
      setLogLevel('silent');
      const firestore = backend.openFirestore();
      connectFirestoreEmulator(firestore, host, ports.firestore);
      return firestore;
    },
  };
}

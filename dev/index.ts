// Development entry for a phone: the real adapters, against the emulators on this network.
import 'expo-dev-client';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { createPhoneDevice } from '@/native/phoneDevice';
import { withLocalMedia } from './phone/localMedia';
import { runApp } from './runApp';

const device = createPhoneDevice(console.error);

runApp({
  device: process.env.EXPO_PUBLIC_MEDIA === 'local' ? withLocalMedia(device) : device,
  servedFrom: new URL(`http://${Constants.expoConfig?.hostUri}`),
  getPersistence: () => getReactNativePersistence(device.secureStore),
});

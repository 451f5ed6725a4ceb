// Asks the phone for the camera, the microphone or the position.
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import type { Permissions } from '@/types/device';

// Wrapped, so that no library loads before its first use.
export const phonePermissions: Permissions = {
  camera: {
    check: () => getCameraPermissionsAsync(),
    ask: () => requestCameraPermissionsAsync(),
  },
  location: {
    check: () => getForegroundPermissionsAsync(),
    ask: () => requestForegroundPermissionsAsync(),
  },
  microphone: {
    check: () => getRecordingPermissionsAsync(),
    ask: () => requestRecordingPermissionsAsync(),
  },
};

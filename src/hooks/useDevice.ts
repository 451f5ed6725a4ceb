// What a screen may ask of the phone directly.
import { useAppServices } from '@/context/services';
import type { Device } from '@/types/device';

export function useDevice(): Pick<
  Device,
  | 'MapView'
  | 'openInMaps'
  | 'openSettings'
  | 'push'
  | 'reportError'
  | 'shareText'
  | 'support'
  | 'vibrate'
> {
  return useAppServices().device;
}

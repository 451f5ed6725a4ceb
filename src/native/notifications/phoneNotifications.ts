// Each platform's tray and push channel.
import { Platform } from 'react-native';
import type { Device } from '@/types/device';
import { createAndroidTray } from './androidTray';
import { backgroundRefresh } from './backgroundRefresh';
import { createForegroundService } from './foregroundService';
import { createIosTray } from './iosTray';

export function createPhoneNotifications(
  reportError: Device['reportError'],
): Pick<Device, 'push' | 'tray'> {
  if (Platform.OS === 'ios') return { push: backgroundRefresh, tray: createIosTray(reportError) };
  const { push, showOngoingCall } = createForegroundService(reportError);
  return { push, tray: { ...createAndroidTray(reportError), showOngoingCall } };
}

// The browser's own permission questions.
import { phonePermissions } from '@/native/permissions';
import type { Permission, Permissions } from '@/types/device';
import { installQrDecoder } from './qrDecoder';

function captureOf(name: 'camera' | 'microphone'): Permission {
  const check: Permission['check'] = async () => {
    // No viewfinder opens before this has answered.
    if (name === 'camera') await installQrDecoder();
    return { granted: (await navigator.permissions.query({ name })).state === 'granted' };
  };
  return {
    check,
    async ask() {
      if ((await check()).granted) return { granted: true };
      const stream = await navigator.mediaDevices
        .getUserMedia(name === 'camera' ? { video: true } : { audio: true })
        .catch(() => null);
      for (const track of stream?.getTracks() ?? []) track.stop();
      return { granted: stream !== null };
    },
  };
}

export const browserPermissions: Permissions = {
  camera: captureOf('camera'),
  location: phonePermissions.location,
  microphone: captureOf('microphone'),
};

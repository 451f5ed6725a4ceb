// The one way to ask for the camera, the microphone or the position, at first use.
import { useMemo } from 'react';
import type { Point } from '@domain/point';
import { DONE, refuse, type Result } from '@domain/result';
import { useAppServices } from '@/context/services';
import type { PermissionName } from '@/types/device';

interface PermissionFlow {
  /** `RefusalNotice` explains a denial and links to Settings. */
  ask(name: PermissionName): Promise<Result>;
  /** Never shows a question. */
  isGranted(name: PermissionName): Promise<boolean>;
  /** Asks, then reads the position. */
  locate(): Promise<Result<Point>>;
}

export function usePermissions(): PermissionFlow {
  const { permissions, readPosition } = useAppServices().device;
  return useMemo(() => {
    const isGranted: PermissionFlow['isGranted'] = async (name) =>
      (await permissions[name].check()).granted;
    const ask: PermissionFlow['ask'] = async (name) =>
      (await isGranted(name)) || (await permissions[name].ask()).granted
        ? DONE
        : refuse(`${name}-denied`);
    return {
      ask,
      isGranted,
      async locate() {
        const allowed = await ask('location');
        return allowed.ok ? readPosition() : allowed;
      },
    };
  }, [permissions, readPosition]);
}

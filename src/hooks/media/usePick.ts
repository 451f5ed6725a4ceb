// Opens the camera or a picker, after asking for what it needs.
import { succeed } from '@domain/result';
import { useAppServices } from '@/context/services';
import type { PermissionName } from '@/types/device';
import type { PickedFile, PickSource } from '@/types/media';
import { useAction, type RunningAction } from '../useAction';
import { usePermissions } from '../usePermissions';

const NEEDS: Partial<Record<PickSource, PermissionName[]>> = {
  camera: ['camera'],
  'reel-camera': ['camera', 'microphone'],
  'video-camera': ['camera', 'microphone'],
};

export function usePick(
  onPicked: (picked: [PickedFile, ...PickedFile[]]) => void,
): RunningAction<[PickSource]> {
  const { mediaTools } = useAppServices().device;
  const { ask } = usePermissions();
  return useAction(
    async (source) => {
      for (const name of NEEDS[source] ?? []) {
        const allowed = await ask(name);
        if (!allowed.ok) return allowed;
      }
      return succeed(await mediaTools.pick(source));
    },
    { success: ([first, ...rest]) => first && onPicked([first, ...rest]) },
  );
}

// What a reel's menu does: export it, say "Not interested", or delete it.
import { useMember } from '@/context/services';
import { useLocale } from '@/i18n/locale';
import { useAction, type RunningAction } from '../useAction';
import { useRequest } from '../useRequest';
import { useToaster } from '../useToasts';

export function useExportReel(): RunningAction<[reelId: string]> {
  return useAction(useMember().reels.exportVideo);
}

export function useDismissReel(): (reelId: string) => void {
  const { t } = useLocale();
  const toaster = useToaster();
  const { dismiss } = useMember().reels;
  return (reelId) => {
    dismiss(reelId);
    toaster.confirm(t('reels.dismissed'));
  };
}

export function useDeleteReel(): RunningAction<[reelId: string]> {
  const { t } = useLocale();
  const toaster = useToaster();
  const remove = useRequest('reels.delete');
  return useAction((reelId: string) => remove({ reelId }), {
    success: () => toaster.confirm(t('reels.deleted')),
  });
}

// Deleting one's own reel.
import { useLocale } from '@/i18n/locale';
import { useAction, type RunningAction } from '../useAction';
import { useRequest } from '../useRequest';
import { useToaster } from '../useToasts';

export function useDeleteReel(): RunningAction<[reelId: string]> {
  const { t } = useLocale();
  const toaster = useToaster();
  const remove = useRequest('reels.delete');
  return useAction((reelId: string) => remove({ reelId }), {
    success: () => toaster.confirm(t('reels.deleted')),
  });
}

// Deleting one's own reel, and Explore's search.
import type { ActionOutput } from '@domain/api';
import type { Result } from '@domain/result';
import { useMember } from '@/context/services';
import { useLocale } from '@/i18n/locale';
import { useAction, type RunningAction } from '../useAction';
import { useAnswerAsTyped } from '../useAnswerAsTyped';
import { useToaster } from '../useToasts';

export function useDeleteReel(): RunningAction<[reelId: string]> {
  const { t } = useLocale();
  const toaster = useToaster();
  return useAction(useMember().reels.remove, {
    success: () => toaster.confirm(t('reels.deleted')),
  });
}

/** Null until the server has answered. */
export function useExploreSearch(typed: string): Result<ActionOutput<'reels.search'>> | null {
  const { search } = useMember().reels;
  return useAnswerAsTyped(typed, (query) => search({ query }));
}

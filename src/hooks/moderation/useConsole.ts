// The moderator's two lists, and lifting a suspension.
import { useEffect, useState } from 'react';
import type { ModerationCase } from '@domain/moderation/case';
import type { SuspendedMember } from '@domain/moderation/contracts';
import { useMember } from '@/context/services';
import { useLocale } from '@/i18n/locale';
import { QUEUE_LENGTH } from '@/services/moderationService';
import { useAction, type RunningAction } from '../useAction';
import { useActionPages, type Pages } from '../usePages';
import { useRequest } from '../useRequest';
import { useToaster } from '../useToasts';

/** `cases` is null until the server has answered. */
export function useQueue(): { cases: ModerationCase[] | null; hasMore: boolean } {
  const { moderation } = useMember();
  const [cases, setCases] = useState<ModerationCase[] | null>(null);
  useEffect(() => moderation.watchQueue(setCases), [moderation]);
  return { cases, hasMore: cases?.length === QUEUE_LENGTH };
}

export function useSuspendedMembers(): Pages<SuspendedMember> {
  return useActionPages('moderation.listSuspended', {}, { isForgotten: true });
}

export function useLift(userId: string, onDone: () => void): RunningAction<[]> {
  const lift = useRequest('moderation.lift');
  const { t } = useLocale();
  const toaster = useToaster();
  return useAction(() => lift({ userId }), {
    success() {
      toaster.confirm(t('cases.actions.lift'));
      onDone();
    },
  });
}

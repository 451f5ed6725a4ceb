// Hides an account, and offers for a moment to take that back.
import { useEffect, useState, type ReactNode } from 'react';
import { SECOND_MS } from '@domain/time';
import { Pill } from '@/components/ui/Pill';
import { usePerson } from '@/hooks/people/usePerson';
import { useSetHidden } from '@/hooks/reels/useHidden';
import { isolate } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import { ReelNotice } from './ReelNotice';

const OFFERED_FOR_MS = 8 * SECOND_MS;

export function useHideWithUndo(): { hide(authorId: string): void; undoNotice: ReactNode } {
  const { t } = useLocale();
  const setHidden = useSetHidden();
  const [hiddenId, setHiddenId] = useState<string | null>(null);
  const name = isolate(usePerson(hiddenId)?.displayName ?? '…');

  useEffect(() => {
    if (!hiddenId) return undefined;
    const timer = setTimeout(() => setHiddenId(null), OFFERED_FOR_MS);
    return () => clearTimeout(timer);
  }, [hiddenId]);

  function change(authorId: string, isHidden: boolean): void {
    setHidden(authorId, isHidden);
    setHiddenId(isHidden ? authorId : null);
  }

  return {
    hide: (authorId) => change(authorId, true),
    undoNotice: hiddenId && (
      <ReelNotice icon="eye-off-outline" text={t('reels.hidden', { name })}>
        <Pill isBlue label={t('reels.undo')} onPress={() => change(hiddenId, false)} />
      </ReelNotice>
    ),
  };
}

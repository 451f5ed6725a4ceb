// Adding, removing, blocking and unblocking one person.
import type { Person } from '@domain/account/profile';
import { useMember } from '@/context/services';
import { isolate } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import { useAction, type RunningAction } from '../useAction';
import { useToaster } from '../useToasts';

export function useSetContact(
  person: Person,
  isContact: boolean,
  onDone?: () => void,
): RunningAction<[]> {
  const { people } = useMember();
  const { t } = useLocale();
  const toaster = useToaster();
  return useAction(() => people.setContact(person.id, isContact), {
    success() {
      const name = isolate(person.displayName);
      toaster.confirm(t(isContact ? 'people.added' : 'people.removed', { name }));
      onDone?.();
    },
    refusal: toaster.explain,
  });
}

export function useSetBlocked(
  userId: string,
  isBlocked: boolean,
  onDone?: () => void,
): RunningAction<[]> {
  const { people } = useMember();
  return useAction(() => people.setBlocked(userId, isBlocked), { success: onDone });
}

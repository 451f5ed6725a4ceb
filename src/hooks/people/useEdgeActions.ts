// Adding, removing, blocking and unblocking one person.
import type { Person } from '@domain/account/profile';
import { isolate } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import { useAction, type RunningAction } from '../useAction';
import { useRequest } from '../useRequest';
import { useToaster } from '../useToasts';

export function useSetContact(
  person: Person,
  isContact: boolean,
  onDone?: () => void,
): RunningAction<[]> {
  const setContact = useRequest('people.setContact');
  const { t } = useLocale();
  const toaster = useToaster();
  return useAction(() => setContact({ userId: person.id, isContact }), {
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
  const setBlocked = useRequest('people.setBlocked');
  return useAction(() => setBlocked({ userId, isBlocked }), { success: onDone });
}

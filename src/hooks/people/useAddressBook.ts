// The phone's address book, read when the member asks for it.
import { useState } from 'react';
import { useStore } from 'zustand';
import { diallable } from '@domain/people/phone';
import { useAppServices, useMember } from '@/context/services';
import { useLocale } from '@/i18n/locale';
import { savedNameIn, type AddressBook } from '@/services/people/addressBook';
import { useAction, type RunningAction } from '../useAction';
import { useToaster } from '../useToasts';

export function useAddressBook(): { book: AddressBook | null; match: RunningAction<[]> } {
  const [book, setBook] = useState<AddressBook | null>(null);
  const match = useAction(useMember().people.matchAddressBook, { success: setBook });
  return { book, match };
}

/** `count` of these people are neither contacts nor blocked. */
export function useAddAll(userIds: string[]): RunningAction<[]> & { count: number } {
  const { store, addContacts } = useMember().people;
  const { t } = useLocale();
  const toaster = useToaster();
  const edges = useStore(store, (state) => state.edges);
  const newIds = userIds.filter((id) => !edges[id]?.isContact && !edges[id]?.isBlocked);
  const add = useAction(() => addContacts(newIds), {
    success: () => toaster.confirm(t('people.addedAll')),
    refusal: toaster.explain,
  });
  return { ...add, count: newIds.length };
}

/** Each number's saved name, for contact cards. Null until it has been read. */
export function useSavedNumbers(): { names: Map<string, string> | null; read: RunningAction<[]> } {
  const [names, setNames] = useState<Map<string, string> | null>(null);
  const read = useAction(useAppServices().device.readAddressBook, {
    success(entries) {
      const pairs = entries.flatMap((entry) =>
        entry.numbers
          .flatMap((typed) => diallable(typed) ?? [])
          .map((number) => [number, savedNameIn(entry) || number] as const),
      );
      setNames(new Map(pairs));
    },
  });
  return { names, read };
}

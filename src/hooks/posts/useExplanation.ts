// A refusal in words, with the name of whoever cannot be tagged or invited.
import type { Refusal } from '@domain/result';
import { isolate } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import { usePerson } from '../people/usePerson';

export function useExplanation(refusal: Refusal | null): string | null {
  const { t, explain } = useLocale();
  const person = usePerson(refusal?.userId ?? null);
  if (!refusal) return null;
  return person ? t('posts.cannotTag', { name: isolate(person.displayName) }) : explain(refusal);
}

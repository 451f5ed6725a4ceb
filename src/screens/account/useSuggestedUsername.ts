// Fills in a free username that is spelled from the name, until the member types one of their own.
import { useEffect, useEffectEvent, useRef } from 'react';
import { parseDisplayName } from '@domain/account/profile';
import { useAnswerAsTyped } from '@/hooks/useAnswer';

export function useSuggestedUsername(
  displayName: string,
  field: { get(): string; set(username: string): void },
): void {
  const name = parseDisplayName(displayName);
  const answer = useAnswerAsTyped(
    'account.suggestUsername',
    name.ok ? { displayName: name.value } : null,
  );
  const suggestion = answer?.ok ? answer.value : null;
  const filledIn = useRef('');

  const fillIn = useEffectEvent((username: string) => {
    if (field.get() !== '' && field.get() !== filledIn.current) return;
    filledIn.current = username;
    field.set(username);
  });
  useEffect(() => {
    if (suggestion) fillIn(suggestion);
  }, [suggestion]);
}

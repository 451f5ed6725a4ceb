// The member's "who can" settings.
import { useEffect, useState } from 'react';
import type { Privacy } from '@domain/people/reach';
import type { Result } from '@domain/result';
import { useMember } from '@/context/services';

interface PrivacyChoices {
  /** Null until the server has said. */
  chosen: Privacy | null;
  change(change: Partial<Privacy>): Promise<Result>;
}

export function usePrivacy(): PrivacyChoices {
  const { privacy } = useMember();
  const [chosen, setChosen] = useState<Privacy | null>(null);
  useEffect(() => privacy.watch(setChosen), [privacy]);
  return {
    chosen,
    async change(change) {
      const saved = await privacy.change(change);
      if (saved.ok) setChosen((latest) => latest && { ...latest, ...change });
      return saved;
    },
  };
}

// One of the member's "who can" settings.
import { useEffect, useState } from 'react';
import type { Audience, Privacy } from '@domain/people/reach';
import type { Result } from '@domain/result';
import { useMember } from '@/context/services';

interface AudienceSetting {
  /** Null until the server has said. */
  audience: Audience | null;
  choose(audience: Audience): Promise<Result>;
}

export function useAudience(setting: keyof Privacy): AudienceSetting {
  const { privacy } = useMember();
  const [audience, setAudience] = useState<Audience | null>(null);
  useEffect(() => privacy.watch((saved) => setAudience(saved[setting])), [privacy, setting]);
  return {
    audience,
    async choose(chosen) {
      const saved = await privacy.change({ [setting]: chosen });
      if (saved.ok) setAudience(chosen);
      return saved;
    },
  };
}

// Who may reach the member. It is read only while a screen shows it.
import { paths } from '@domain/paths';
import { privacySchema, type Privacy } from '@domain/people/reach';
import type { Result } from '@domain/result';
import { confirmWrite } from '../core/confirmWrite';
import type { MemberContext } from '../core/memberContext';
import { watchOnceOnline } from '../core/watchOnceOnline';

export interface PrivacyService {
  /** Returns a function that stops watching. */
  watch(onPrivacy: (privacy: Privacy) => void): () => void;
  change(change: Partial<Privacy>): Promise<Result>;
}

export function createPrivacyService(context: MemberContext): PrivacyService {
  const { userId, database } = context;
  const path = paths.settings(userId);
  return {
    watch: (onPrivacy) =>
      watchOnceOnline(context, () =>
        database.watchDocument(path, privacySchema, {
          onValue: (privacy) => privacy && onPrivacy(privacy),
        }),
      ),
    change: (change) => confirmWrite(context, (batch) => batch.update(database.doc(path), change)),
  };
}

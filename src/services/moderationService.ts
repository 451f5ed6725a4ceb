// The moderator's console. Nothing of a case is kept on the device.
import { limit, orderBy, query, where } from 'firebase/firestore';
import {
  caseSchema,
  keptExhibitSchema,
  type KeptExhibit,
  type ModerationCase,
} from '@domain/moderation/case';
import { collections, paths } from '@domain/paths';
import type { MemberContext } from './core/memberContext';
import { pagesOf, type FetchPage } from './core/pages';
import { watchOnceOnline } from './core/watchOnceOnline';

export const QUEUE_LENGTH = 50;

type Stop = () => void;

export interface ModerationService {
  /** The head of the queue: minors' cases, then the longest waiting. */
  watchQueue(onCases: (cases: ModerationCase[]) => void): Stop;
  watchCase(caseId: string, onCase: (latest: ModerationCase) => void): Stop;
  exhibits(caseId: string): FetchPage<KeptExhibit>;
}

export function createModerationService(context: MemberContext): ModerationService {
  const { database } = context;
  return {
    watchQueue: (onCases) =>
      watchOnceOnline(context, () =>
        database.watchQuery(
          query(
            database.collection(collections.cases),
            where('state', '==', 'open'),
            orderBy('involvesMinor', 'desc'),
            orderBy('openedAt'),
            limit(QUEUE_LENGTH),
          ),
          { mayBeDenied: true, onValue: ({ docs }) => onCases(database.decode(docs, caseSchema)) },
        ),
      ),
    watchCase: (caseId, onCase) =>
      watchOnceOnline(context, () =>
        database.watchDocument(paths.case(caseId), caseSchema, {
          mayBeDenied: true,
          onValue: (latest) => latest && onCase(latest),
        }),
      ),
    exhibits: (caseId) =>
      pagesOf(
        database,
        () =>
          query(database.collection(collections.exhibits(caseId)), orderBy('createdAt', 'desc')),
        keptExhibitSchema,
      ),
  };
}

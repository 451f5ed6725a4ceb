// The moderator's console. Nothing of a case is kept on the device.
import { limit, orderBy, query, where, type Query, type QueryConstraint } from 'firebase/firestore';
import {
  caseSchema,
  inQueueOrder,
  keptExhibitSchema,
  statementSchema,
  type KeptExhibit,
  type ModerationCase,
  type Statement,
} from '@domain/moderation/case';
import { collections, paths } from '@domain/paths';
import type { MemberContext } from './core/memberContext';
import { pagesOf, type FetchPage } from './core/pages';
import { watchOnceOnline } from './core/watchOnceOnline';

export const QUEUE_LENGTH = 50;

type Stop = () => void;

export interface ModerationService {
  /** The head of the queue: minors' and blackmail cases, then the longest waiting. */
  watchQueue(onCases: (cases: ModerationCase[]) => void): Stop;
  watchCase(caseId: string, onCase: (latest: ModerationCase) => void): Stop;
  exhibits(caseId: string): FetchPage<KeptExhibit>;
  statements(caseId: string): FetchPage<Statement>;
  casesAbout(userId: string): FetchPage<ModerationCase>;
}

export function createModerationService(context: MemberContext): ModerationService {
  const { database } = context;
  const cases = (...constraints: QueryConstraint[]): Query =>
    query(database.collection(collections.cases), ...constraints);
  const newestIn = (path: string) => (): Query =>
    query(database.collection(path), orderBy('createdAt', 'desc'));

  // A query leaves out the cases that lack a field it orders by, so each kind has its own.
  function watchQueue(onCases: (cases: ModerationCase[]) => void): Stop {
    const isOpen = where('state', '==', 'open');
    const kinds = [
      [isOpen, orderBy('involvesMinor', 'desc')],
      [isOpen, where('involvesBlackmail', '==', true)],
      [where('appeal.state', '==', 'open')],
    ];
    const found = new Map<unknown, ModerationCase[]>();
    const stops = kinds.map((kind) =>
      database.watchQuery(cases(...kind, orderBy('openedAt'), limit(QUEUE_LENGTH)), {
        mayBeDenied: true,
        onValue({ docs }) {
          found.set(kind, database.decode(docs, caseSchema));
          if (found.size === kinds.length)
            onCases(inQueueOrder([...found.values()].flat()).slice(0, QUEUE_LENGTH));
        },
      }),
    );
    return () => stops.forEach((stop) => stop());
  }

  return {
    watchQueue: (onCases) => watchOnceOnline(context, () => watchQueue(onCases)),
    watchCase: (caseId, onCase) =>
      watchOnceOnline(context, () =>
        database.watchDocument(paths.case(caseId), caseSchema, {
          mayBeDenied: true,
          onValue: (latest) => latest && onCase(latest),
        }),
      ),
    exhibits: (caseId) =>
      pagesOf(database, newestIn(collections.exhibits(caseId)), keptExhibitSchema),
    statements: (caseId) =>
      pagesOf(database, newestIn(collections.statements(caseId)), statementSchema),
    casesAbout: (userId) =>
      pagesOf(
        database,
        () => cases(where('authorId', '==', userId), orderBy('openedAt', 'desc')),
        caseSchema,
      ),
  };
}

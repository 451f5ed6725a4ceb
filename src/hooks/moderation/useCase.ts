// One case: its latest state, its copies, its author's record, and the verdict.
import { useEffect, useState } from 'react';
import type { KeptExhibit, ModerationCase, Statement, Verdict } from '@domain/moderation/case';
import { succeed } from '@domain/result';
import { useMember } from '@/context/services';
import { useLocale } from '@/i18n/locale';
import type { MessageRef } from '@/types/media';
import { useAction, type RunningAction } from '../useAction';
import { useDevice } from '../useDevice';
import { useDocumentPages, type Pages } from '../usePages';
import { useRequest } from '../useRequest';
import { useToaster } from '../useToasts';

const CASES_FOLDER = 'cases';

export function useLiveCase(opened: ModerationCase): ModerationCase {
  const { moderation } = useMember();
  const [latest, setLatest] = useState(opened);
  useEffect(() => moderation.watchCase(opened.id, setLatest), [moderation, opened.id]);
  return latest;
}

/** Their files are filed under `messageRef`, and leave the device when the case is put down. */
export function useExhibits(caseId: string): { pages: Pages<KeptExhibit>; messageRef: MessageRef } {
  const { media, moderation } = useMember();
  const { reportError } = useDevice();
  useEffect(
    () => () => void media.downloads.forget(CASES_FOLDER, caseId).catch(reportError),
    [media, caseId, reportError],
  );
  return {
    pages: useDocumentPages(['exhibits', caseId], moderation.exhibits(caseId)),
    messageRef: { conversationId: CASES_FOLDER, messageId: caseId },
  };
}

export function useStatements(caseId: string): Pages<Statement> {
  return useDocumentPages(['statements', caseId], useMember().moderation.statements(caseId));
}

export function useCasesAbout(userId: string): Pages<ModerationCase> {
  return useDocumentPages(['cases', userId], useMember().moderation.casesAbout(userId));
}

export function useDecide(caseId: string, onDone: () => void): RunningAction<[Verdict]> {
  const decide = useRequest('moderation.decide');
  const { t } = useLocale();
  const toaster = useToaster();
  return useAction(
    async (verdict: Verdict) => {
      const decided = await decide({ caseId, ...verdict });
      return decided.ok ? succeed(verdict) : decided;
    },
    {
      success({ removesContent, sentence }) {
        const lesser = removesContent ? 'remove' : 'dismiss';
        toaster.confirm(t(`cases.actions.${sentence ? 'suspend' : lesser}`));
        onDone();
      },
    },
  );
}

// One case: its latest state, its copies, its author's record, and the verdict.
import { useEffect, useState } from 'react';
import type { KeptExhibit, ModerationCase, Verdict } from '@domain/moderation/case';
import type { MemberRecord } from '@domain/moderation/record';
import { succeed } from '@domain/result';
import { useMember } from '@/context/services';
import { useLocale } from '@/i18n/locale';
import type { MessageRef } from '@/types/media';
import { useAction, type RunningAction } from '../useAction';
import { useDevice } from '../useDevice';
import { usePages, type Pages } from '../usePages';
import { useToaster } from '../useToasts';

const CASES_FOLDER = 'cases';

export function useLiveCase(opened: ModerationCase): ModerationCase {
  const { moderation } = useMember();
  const [latest, setLatest] = useState(opened);
  useEffect(() => moderation.watchCase(opened.id, setLatest), [moderation, opened.id]);
  return latest;
}

/** Their files are filed under `place`, and leave the device when the case is put down. */
export function useExhibits(caseId: string): { pages: Pages<KeptExhibit>; messageRef: MessageRef } {
  const { media, moderation } = useMember();
  const { reportError } = useDevice();
  useEffect(
    () => () => void media.downloads.forget(CASES_FOLDER, caseId).catch(reportError),
    [media, caseId, reportError],
  );
  return {
    pages: usePages(() => moderation.exhibits(caseId)(), caseId),
    messageRef: { conversationId: CASES_FOLDER, messageId: caseId },
  };
}

/** A list of one, or of none once the account has been deleted. */
export function useRecord(userId: string): Pages<MemberRecord> {
  const { moderation } = useMember();
  return usePages<MemberRecord>(async () => {
    const record = await moderation.getRecord({ userId });
    return record.ok ? succeed({ items: record.value ? [record.value] : [], next: null }) : record;
  }, userId);
}

export function useDecide(caseId: string, onDone: () => void): RunningAction<[Verdict]> {
  const { moderation } = useMember();
  const { t } = useLocale();
  const toaster = useToaster();
  return useAction(
    async (verdict: Verdict) => {
      const decided = await moderation.decide({ caseId, ...verdict });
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

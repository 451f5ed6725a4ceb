// Suspends the author of a case: for how long, why, and whether the content goes too.
import { useState, type ReactNode } from 'react';
import { reasonsByCount, type ModerationCase, type Verdict } from '@domain/moderation/case';
import { REPORT_REASONS } from '@domain/moderation/reason';
import { isRemovable } from '@domain/moderation/report';
import { termSchema, type Term } from '@domain/moderation/suspension';
import { PersonRow } from '@/components/people/PersonRow';
import { Button } from '@/components/ui/Button';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { PillChoice } from '@/components/ui/PillChoice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SettingRow } from '@/components/ui/SettingRow';
import { Sheet } from '@/components/ui/Sheet';
import { usePerson } from '@/hooks/people/usePerson';
import type { RunningAction } from '@/hooks/useAction';
import { describeRemoval } from '@/i18n/describeCase';
import { useLocale } from '@/i18n/locale';

interface Props {
  current: ModerationCase;
  decide: RunningAction<[Verdict]>;
  onClose(): void;
}

export function SuspendSheet({ current, decide, onClose }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const author = usePerson(current.authorId);
  const [term, setTerm] = useState<Term>('day');
  const [reason, setReason] = useState(reasonsByCount(current)[0] ?? 'other');
  const [removesContent, setRemovesContent] = useState(isRemovable(current.target));
  const footer = (
    <>
      <ErrorLine>{decide.error}</ErrorLine>
      <Button
        look="destructive"
        label={decide.buttonLabel(t('cases.suspend'))}
        isBusy={decide.isBusy}
        onPress={() => decide.run({ removesContent, sentence: { term, reason } })}
      />
    </>
  );

  return (
    <Sheet title={t('cases.suspend')} footer={footer} onClose={onClose}>
      {author && <PersonRow person={author} />}
      <PillChoice
        fillsRow
        label={t('cases.term')}
        options={termSchema.options}
        chosen={term}
        nameOf={(option) => t(`cases.terms.${option}`)}
        onChoose={setTerm}
      />
      {isRemovable(current.target) && (
        <SettingRow
          icon="trash-outline"
          label={t('cases.alsoRemove')}
          detail={describeRemoval(current.target, locale)}
          isOn={removesContent}
          onPress={() => setRemovesContent(!removesContent)}
        />
      )}
      <SectionLabel>{t('cases.reason')}</SectionLabel>
      <PillChoice
        fillsRow
        label={t('cases.reason')}
        options={REPORT_REASONS}
        chosen={reason}
        nameOf={(option) => t(`moderation.reasons.${option}`)}
        onChoose={setReason}
      />
    </Sheet>
  );
}

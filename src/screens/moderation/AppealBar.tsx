// Upholds or overturns a decision that its author has appealed; or why this moderator cannot.
import { useState, type ReactNode } from 'react';
import { isTransient } from '@domain/result';
import { ActionDialog } from '@/components/ActionDialog';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { useMe } from '@/hooks/account/useMe';
import { useAction } from '@/hooks/useAction';
import { useRequest } from '@/hooks/useRequest';
import { useLocale } from '@/i18n/locale';
import { ChoiceBar, type BarProps } from './ChoiceBar';

const ANSWERS = ['uphold', 'overturn'] as const;

export function AppealBar({ current, onDecided }: BarProps): ReactNode {
  const { t } = useLocale();
  const { userId } = useMe();
  const [answer, setAnswer] = useState<(typeof ANSWERS)[number] | null>(null);
  const decide = useAction(useRequest('moderation.decideAppeal'), { success: onDecided });

  if (current.authorId === userId || current.decision?.moderatorId === userId) {
    const reason = current.authorId === userId ? 'own-case' : 'own-decision';
    return <Notice isInset icon="person-outline" text={t(`refusals.${reason}`)} />;
  }
  if (current.appeal?.state !== 'open' && !decide.isBusy && !isTransient(decide.refusal?.reason))
    return null;
  return (
    <ChoiceBar>
      {ANSWERS.map((one) => (
        <Pill
          key={one}
          isStretched
          label={t(`cases.${one}.label`)}
          onPress={() => setAnswer(one)}
        />
      ))}
      {answer && (
        <ActionDialog
          title={t(`cases.${answer}.title`)}
          help={t(`cases.${answer}.help`)}
          confirmLabel={t(`cases.${answer}.label`)}
          action={decide}
          onConfirm={() => decide.run({ caseId: current.id, isGranted: answer === 'overturn' })}
          onClose={() => setAnswer(null)}
        />
      )}
    </ChoiceBar>
  );
}

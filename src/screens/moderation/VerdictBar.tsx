// Dismiss, remove or suspend; or why this moderator cannot.
import { useState, type ReactNode } from 'react';
import { reasonGivenIn } from '@domain/moderation/case';
import { isRemovable } from '@domain/moderation/report';
import { isTransient } from '@domain/result';
import { ActionDialog } from '@/components/ActionDialog';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { useMe } from '@/hooks/account/useMe';
import { useDecide } from '@/hooks/moderation/useCase';
import { usePerson } from '@/hooks/people/usePerson';
import { describeRemoval } from '@/i18n/describeCase';
import { useLocale } from '@/i18n/locale';
import { ChoiceBar, type BarProps } from './ChoiceBar';
import { ReasonChoice } from './ReasonChoice';
import { SuspendSheet } from './SuspendSheet';

export function VerdictBar({ current, onDecided }: BarProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { userId } = useMe();
  const author = usePerson(current.authorId);
  const [step, setStep] = useState<'choose' | 'dismiss' | 'remove' | 'suspend' | 'decided'>(
    'choose',
  );
  const [reason, setReason] = useState(reasonGivenIn(current));
  const decide = useDecide(current.id, () => {
    setStep('decided');
    onDecided();
  });
  const close = (): void => setStep('choose');

  if (step === 'decided') return null;
  if (current.authorId === userId) {
    return <Notice isInset icon="person-outline" text={t('refusals.own-case')} />;
  }
  // While this moderator's own verdict awaits its reply, it may be the one that closed the case.
  if (current.state !== 'open' && !decide.isBusy && !isTransient(decide.refusal?.reason)) {
    return <Notice isInset icon="checkmark-done-outline" text={t('refusals.case-closed')} />;
  }
  return (
    <ChoiceBar>
      <Pill isStretched label={t('cases.dismiss')} onPress={() => setStep('dismiss')} />
      {isRemovable(current.target) && (
        <Pill
          isStretched
          tone="danger"
          label={t('cases.remove')}
          onPress={() => setStep('remove')}
        />
      )}
      {!author?.isDeleted && (
        <Pill
          isStretched
          tone="danger"
          label={t('cases.suspend')}
          onPress={() => setStep('suspend')}
        />
      )}
      {step === 'dismiss' && (
        <ActionDialog
          title={t('cases.dismissTitle')}
          help={t('cases.dismissHelp')}
          confirmLabel={t('cases.dismiss')}
          action={decide}
          onConfirm={() => decide.run({ removesContent: false, sentence: null })}
          onClose={close}
        />
      )}
      {step === 'remove' && (
        <ActionDialog
          title={t('cases.removeTitle')}
          help={describeRemoval(current.target, locale)}
          confirmLabel={t('cases.remove')}
          action={decide}
          onConfirm={() => decide.run({ removesContent: true, sentence: null, reason })}
          onClose={close}
        >
          <ReasonChoice chosen={reason} onChoose={setReason} />
        </ActionDialog>
      )}
      {step === 'suspend' && <SuspendSheet current={current} decide={decide} onClose={close} />}
    </ChoiceBar>
  );
}

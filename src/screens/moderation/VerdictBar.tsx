// Dismiss, remove or suspend; or why this moderator cannot.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ModerationCase } from '@domain/moderation/case';
import { isRemovable } from '@domain/moderation/report';
import { isTransient } from '@domain/result';
import { ActionDialog } from '@/components/ActionDialog';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { SPACE } from '@/config/metrics';
import { useMe } from '@/hooks/account/useMe';
import { useDecide } from '@/hooks/moderation/useCase';
import { usePerson } from '@/hooks/people/usePerson';
import { describeRemoval } from '@/i18n/describeCase';
import { useLocale } from '@/i18n/locale';
import { SuspendSheet } from './SuspendSheet';

interface Props {
  current: ModerationCase;
  onDecided(): void;
}

export function VerdictBar({ current, onDecided }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { userId } = useMe();
  const author = usePerson(current.authorId);
  const [step, setStep] = useState<'choose' | 'remove' | 'suspend' | 'decided'>('choose');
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
    <View style={styles.bar}>
      <ErrorLine>{step === 'choose' ? decide.error : null}</ErrorLine>
      <View style={styles.choices}>
        <Pill
          isStretched
          label={t('cases.dismiss')}
          isBusy={decide.isBusy && step === 'choose'}
          onPress={() => decide.run({ removesContent: false, sentence: null })}
        />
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
      </View>
      {step === 'remove' && (
        <ActionDialog
          title={t('cases.removeTitle')}
          help={describeRemoval(current.target, locale)}
          confirmLabel={t('cases.remove')}
          action={decide}
          onConfirm={() => decide.run({ removesContent: true, sentence: null })}
          onClose={close}
        />
      )}
      {step === 'suspend' && <SuspendSheet current={current} decide={decide} onClose={close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.listGutter, paddingVertical: SPACE.snug },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.snug },
});

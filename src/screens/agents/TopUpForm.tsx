// Takes the amount of cash that a member has handed over.
import { useState, type ReactNode } from 'react';
import type { TopUpDetails } from '@domain/agents/contracts';
import { AmountForm } from '@/components/wallet/AmountForm';
import { ConfirmPaymentSheet } from '@/components/wallet/ConfirmPaymentSheet';
import type { FoundMember } from '@/components/wallet/MemberFinder';
import { useCounterActions, useFloatIqd } from '@/hooks/agents/useCounter';
import { usePrecheck } from '@/hooks/wallet/usePrecheck';
import { useShowOutcome } from '@/hooks/wallet/useShowOutcome';
import { useLocale } from '@/i18n/locale';

export function TopUpForm({ person }: FoundMember): ReactNode {
  const memberId = person.id;
  const { t, format } = useLocale();
  const { topUp } = useCounterActions();
  const floatIqd = useFloatIqd();
  const precheck = usePrecheck();
  const showOutcome = useShowOutcome('AgentConsole');
  const [toConfirm, setToConfirm] = useState<TopUpDetails | null>(null);
  return (
    <>
      <AmountForm
        autoFocus
        hint={
          floatIqd === null ? undefined : t('agents.floatIs', { amount: format.dinars(floatIqd) })
        }
        precheck={(amountIqd) => precheck({ kind: 'topUp', memberId, amountIqd })}
        onSubmit={({ amountIqd }) => setToConfirm({ memberId, amountIqd })}
      />
      {toConfirm && (
        <ConfirmPaymentSheet
          kind="topUp"
          person={person}
          amountIqd={toConfirm.amountIqd}
          onPin={(pin) => topUp(toConfirm, pin)}
          onSent={showOutcome}
          onClose={() => setToConfirm(null)}
        />
      )}
    </>
  );
}

// Takes the 6-digit code of a member's withdrawal.
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { CashOutDetails } from '@domain/agents/contracts';
import type { Result } from '@domain/result';
import { SecretEntry } from '@/components/account/SecretEntry';
import { Text } from '@/components/ui/Text';
import { ConfirmPaymentSheet } from '@/components/wallet/ConfirmPaymentSheet';
import type { FoundMember } from '@/components/wallet/MemberFinder';
import { useCounterActions } from '@/hooks/agents/useCounter';
import { useRequest } from '@/hooks/useRequest';
import { useShowOutcome } from '@/hooks/wallet/useShowOutcome';
import { useLocale } from '@/i18n/locale';

export function CashOutForm({ person, memberCode }: FoundMember): ReactNode {
  const { t } = useLocale();
  const { cashOut } = useCounterActions();
  const findWithdrawal = useRequest('agents.findWithdrawal');
  const showOutcome = useShowOutcome('AgentConsole');
  const [toConfirm, setToConfirm] = useState<CashOutDetails | null>(null);

  async function find(code: string): Promise<Result<unknown>> {
    const found = await findWithdrawal({ memberCode, code });
    if (found.ok) {
      Keyboard.dismiss();
      setToConfirm(found.value);
    }
    return found;
  }

  return (
    <>
      <Text tone="secondary">{t('agents.askForCode')}</Text>
      <SecretEntry
        kind="code"
        label={t('agents.withdrawalCode')}
        submitLabel={t('common.continue')}
        onSubmit={find}
      />
      {toConfirm && (
        <ConfirmPaymentSheet
          kind="cashOut"
          person={person}
          amountIqd={toConfirm.amountIqd}
          onPin={(pin) => cashOut(toConfirm, pin)}
          onSent={showOutcome}
          onClose={() => setToConfirm(null)}
        />
      )}
    </>
  );
}

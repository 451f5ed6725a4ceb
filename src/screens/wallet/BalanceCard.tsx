// The balance, and how much of it is held.
import type { ReactNode } from 'react';
import { spendableIqd } from '@domain/wallet/wallet';
import { AmountCard } from '@/components/wallet/AmountCard';
import { useWallet } from '@/hooks/wallet/useWallet';
import { useLocale } from '@/i18n/locale';

export function BalanceCard(): ReactNode {
  const { t, format } = useLocale();
  const wallet = useWallet();
  const held = wallet?.heldIqd
    ? t('wallet.held', {
        held: format.dinars(wallet.heldIqd),
        free: format.dinars(spendableIqd(wallet)),
      })
    : undefined;
  return (
    <AmountCard
      testID="balance"
      label={t('wallet.balance')}
      amountIqd={wallet?.balanceIqd ?? null}
      remark={held}
    />
  );
}

// "You can spend …", once the balance is known.
import { spendableIqd } from '@domain/wallet/wallet';
import { useLocale } from '@/i18n/locale';
import { useWallet } from './useWallet';

export function useSpendableHint(): string | undefined {
  const { t, format } = useLocale();
  const wallet = useWallet();
  return wallet
    ? t('wallet.available', { amount: format.dinars(spendableIqd(wallet)) })
    : undefined;
}

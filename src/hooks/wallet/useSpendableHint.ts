// "You can spend …", once the balance is known and unless it is hidden.
import { spendableIqd } from '@domain/wallet/wallet';
import { useLocale } from '@/i18n/locale';
import { usePreferences } from '../account/usePreferences';
import { useWallet } from './useWallet';

export function useSpendableHint(): string | undefined {
  const { t, format } = useLocale();
  const wallet = useWallet();
  const { hidesBalance } = usePreferences();
  return wallet && !hidesBalance
    ? t('wallet.available', { amount: format.dinars(spendableIqd(wallet)) })
    : undefined;
}

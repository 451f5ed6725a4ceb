// In the wallet: the way to the member's bills, and each Eidiya that still holds their money.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { eidiyaSchema } from '@domain/wallet/eidiya';
import type { EidiyaHold } from '@domain/wallet/hold';
import { SettingRow } from '@/components/ui/SettingRow';
import { useBills } from '@/hooks/wallet/useChatMoney';
import { useEidiyaHolds } from '@/hooks/wallet/useHolds';
import { useLocale } from '@/i18n/locale';

function EidiyaRow({ hold }: { hold: EidiyaHold }): ReactNode {
  const navigation = useNavigation();
  const { t, format } = useLocale();
  const { id, chatId, userId: senderId, expiresAt } = hold;
  const eidiya = { ...eidiyaSchema.parse(hold), text: '' };
  return (
    <SettingRow
      icon="moon-outline"
      label={t('eidiya.holding', { amount: format.dinars(hold.amountIqd) })}
      detail={t('eidiya.openedCount', { done: hold.openerIds.length, all: hold.shareCount })}
      onPress={() => navigation.navigate('Eidiya', { id, chatId, senderId, expiresAt, eidiya })}
    />
  );
}

export function ChatMoneyRows(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { pending } = useEidiyaHolds();
  const { bills = [], dueCount } = useBills();
  return (
    <>
      {bills.length > 0 && (
        <SettingRow
          icon="receipt-outline"
          label={t('bills.list')}
          detail={dueCount > 0 ? t('bills.dueCount', { number: dueCount }) : undefined}
          onPress={() => navigation.navigate('BillList')}
        />
      )}
      {pending.map((hold) => (
        <EidiyaRow key={hold.id} hold={hold} />
      ))}
    </>
  );
}

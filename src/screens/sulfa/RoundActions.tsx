// What a sulfa adds to one of its bills: a reminder, and the way to the whole sulfa.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { isOpen, type Bill } from '@domain/wallet/bill';
import { Pill } from '@/components/ui/Pill';
import { PillRow } from '@/components/ui/PillRow';
import { useMe } from '@/hooks/account/useMe';
import { useAction } from '@/hooks/useAction';
import { useRequest } from '@/hooks/useRequest';
import { useToaster } from '@/hooks/useToasts';
import { useLocale } from '@/i18n/locale';

export function RoundActions({ bill, sulfaId }: { bill: Bill; sulfaId: string }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const toaster = useToaster();
  const isMine = useMe().userId === bill.organiserId;
  const reminding = useAction(useRequest('sulfa.remind'), {
    success: () => toaster.confirm(t('debts.reminded')),
    refusal: toaster.explain,
  });
  return (
    <PillRow>
      <Pill
        isStretched
        label={t('sulfa.view')}
        onPress={() => navigation.navigate('Sulfa', { sulfaId }, { pop: true })}
      />
      {isMine && isOpen(bill) && (
        <Pill
          isStretched
          label={t('debts.remind')}
          isBusy={reminding.isBusy}
          onPress={() => reminding.run({ sulfaId })}
        />
      )}
    </PillRow>
  );
}

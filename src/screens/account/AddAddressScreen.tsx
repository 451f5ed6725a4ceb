// Adds the account's other identifier, with its code and the PIN if there is one.
import { useState, type ReactNode } from 'react';
import { SubPage } from '@/components/SubPage';
import { Scroller } from '@/components/ui/Scroller';
import { useRequest } from '@/hooks/useRequest';
import { useToaster } from '@/hooks/useToasts';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps, SentCode } from '@/types/routes';
import { AddressCard } from './AddressCard';
import { CodeCard } from './CodeCard';

export function AddAddressScreen({ navigation, route }: ScreenProps<'AddAddress'>): ReactNode {
  const { kind } = route.params;
  const { t } = useLocale();
  const toaster = useToaster();
  const addAddress = useRequest('account.addAddress');
  const [sent, setSent] = useState<SentCode | null>(null);

  function finish(): void {
    toaster.confirm(t(`account.${kind}.added`));
    navigation.goBack();
  }

  return (
    <SubPage title={t('account.accountSection')}>
      <Scroller layout="form">
        {sent ? (
          <CodeCard sent={sent} onProof={addAddress} onDone={finish} />
        ) : (
          <AddressCard kind={kind} title={t(`account.${kind}.add`)} onSent={setSent} />
        )}
      </Scroller>
    </SubPage>
  );
}

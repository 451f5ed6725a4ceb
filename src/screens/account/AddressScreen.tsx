// Adds, changes or removes the account's mobile number or e-mail address.
import { useState, type ReactNode } from 'react';
import type { AddressKind } from '@domain/account/address';
import { NewPinEntry } from '@/components/account/NewPinEntry';
import { PinPrompt } from '@/components/account/PinPrompt';
import { SubPage } from '@/components/SubPage';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Scroller } from '@/components/ui/Scroller';
import { SettingRow } from '@/components/ui/SettingRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/account/useMe';
import { useSessions } from '@/hooks/account/useSessions';
import { useRequest } from '@/hooks/useRequest';
import { useToaster } from '@/hooks/useToasts';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps, SentCode } from '@/types/routes';
import { AddressCard } from './AddressCard';
import { CodeCard } from './CodeCard';

function RemoveRow({ kind, onRemoved }: { kind: AddressKind; onRemoved(): void }): ReactNode {
  const { t } = useLocale();
  const removeAddress = useRequest('account.removeAddress');
  const [isAsking, setAsking] = useState(false);
  const label = t(`account.${kind}.remove`);
  return (
    <>
      <SettingRow isDanger icon="trash-outline" label={label} onPress={() => setAsking(true)} />
      {isAsking && (
        <Sheet title={label} layout="form" onClose={() => setAsking(false)}>
          <Text>{t('account.removeAddressHelp')}</Text>
          <PinPrompt onPin={(pin) => removeAddress({ kind, pin })} onDone={onRemoved} />
        </Sheet>
      )}
    </>
  );
}

export function AddressScreen({ navigation, route }: ScreenProps<'Address'>): ReactNode {
  const { kind } = route.params;
  const { t, format, explain } = useLocale();
  const toaster = useToaster();
  const createPin = useRequest('account.createPin');
  const { account } = useMe();
  const { wait } = useSessions();
  // Fixed on opening, since the account can change before the reply comes.
  const [current] = useState(account?.[kind] ?? null);
  const setAddress = useRequest(current ? 'account.changeAddress' : 'account.addAddress');
  const [sent, setSent] = useState<SentCode | null>(null);

  function finish(outcome: 'added' | 'changed' | 'removed'): void {
    toaster.confirm(t(`account.${kind}.${outcome}`));
    navigation.goBack();
  }

  function step(): ReactNode {
    if (wait) return <Notice icon="time-outline" tone="warning" text={explain(wait)} />;
    if (current && !account?.hasPin) {
      return (
        <Card title={t('account.createPin')}>
          <NewPinEntry onChosen={(pin) => createPin({ pin })} />
        </Card>
      );
    }
    if (sent) {
      return (
        <CodeCard
          sent={sent}
          onProof={setAddress}
          onDone={() => finish(current ? 'changed' : 'added')}
        />
      );
    }
    return (
      <>
        <AddressCard
          kind={kind}
          title={t(`account.${kind}.${current ? 'change' : 'add'}`)}
          current={current}
          onSent={setSent}
        />
        {account?.phone && account.email ? (
          <RemoveRow kind={kind} onRemoved={() => finish('removed')} />
        ) : null}
      </>
    );
  }

  return (
    <SubPage title={t(`account.${kind}.label`)}>
      <Scroller layout="form">
        {current !== null && !sent && (
          <Notice
            icon="information-circle-outline"
            text={t('account.changeAddressHelp', {
              address: format.address({ kind, value: current }),
            })}
          />
        )}
        {step()}
      </Scroller>
    </SubPage>
  );
}

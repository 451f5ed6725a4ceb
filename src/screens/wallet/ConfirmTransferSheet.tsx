// Shows who gets how much, then takes the PIN and pays.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { Person } from '@domain/account/profile';
import type { TransferDetails } from '@domain/wallet/contracts';
import { PinPrompt } from '@/components/account/PinPrompt';
import { PersonRow } from '@/components/people/PersonRow';
import { Portrait } from '@/components/people/Portrait';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTransfer } from '@/hooks/wallet/useTransfer';
import { useLocale } from '@/i18n/locale';

interface Props {
  payee: Person;
  details: TransferDetails;
  onClose(): void;
}

export function ConfirmTransferSheet({ payee, details, onClose }: Props): ReactNode {
  const navigation = useNavigation();
  const { t, format } = useLocale();
  const { send } = useTransfer();
  const [isConfirmed, setConfirmed] = useState(false);
  const amount = format.dinars(details.amountIqd);

  // The form goes, so that going back from the receipt cannot pay again.
  function showOutcome(): void {
    onClose();
    navigation.navigate('Home', { screen: 'Wallet' }, { pop: true });
    navigation.navigate('Payment');
  }

  return (
    <Sheet
      title={t(isConfirmed ? 'wallet.sendMoney' : 'wallet.confirmTitle')}
      layout="form"
      onClose={onClose}
    >
      {isConfirmed ? (
        <>
          <PersonRow person={payee} trailing={<Text variant="barTitle">{amount}</Text>} />
          <PinPrompt onPin={(pin) => send(details, pin)} onDone={showOutcome} />
        </>
      ) : (
        <>
          <Portrait person={payee} size={84} />
          <Text variant="amount" align="center" maxFontSizeMultiplier={1.2}>
            {amount}
          </Text>
          {details.note !== '' && <Text align="center">{details.note}</Text>}
          <Text variant="subtitle" tone="secondary" align="center">
            {t('wallet.confirmHelp')}
          </Text>
          <Button label={t('account.confirm')} onPress={() => setConfirmed(true)} />
        </>
      )}
    </Sheet>
  );
}

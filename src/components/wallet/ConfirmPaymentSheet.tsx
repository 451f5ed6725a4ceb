// Shows who and how much, then takes the PIN and pays.
import { useState, type ReactNode } from 'react';
import type { Person } from '@domain/account/profile';
import type { Result } from '@domain/result';
import { useCanStartPayment } from '@/hooks/wallet/useWallet';
import { useLocale } from '@/i18n/locale';
import { PinPrompt } from '../account/PinPrompt';
import { PersonRow } from '../people/PersonRow';
import { Portrait } from '../people/Portrait';
import { Button } from '../ui/Button';
import { ErrorLine } from '../ui/ErrorLine';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { LargeAmount } from './LargeAmount';
import { PayeeCautions } from './PayeeCautions';
import { PaymentObstacles } from './PaymentObstacles';

interface Props {
  kind: 'transfer' | 'return' | 'reversal' | 'topUp' | 'cashOut';
  person: Person;
  amountIqd: number;
  note?: string;
  /** The planner's verdict, where no form has already said what stands in the way. */
  foreseen?: Result<unknown>;
  /** The screen beneath has already shown who and how much, so it opens at the PIN. */
  isChecked?: boolean;
  onPin(pin: string): Promise<Result>;
  onSent(): void;
  onClose(): void;
}

export function ConfirmPaymentSheet(props: Props): ReactNode {
  const { kind, person, amountIqd, note, foreseen, onPin, onSent, onClose } = props;
  const { t, format, explain } = useLocale();
  const mayPay = useCanStartPayment() && foreseen?.ok !== false;
  const [isConfirmed, setConfirmed] = useState(props.isChecked && mayPay);
  const amount = format.dinars(amountIqd);
  const cautions = kind === 'transfer' && <PayeeCautions payeeId={person.id} />;

  function finish(): void {
    onClose();
    onSent();
  }

  return (
    <Sheet
      title={t(`wallet.confirm.${kind}.${isConfirmed ? 'act' : 'check'}`)}
      layout="form"
      onClose={onClose}
    >
      {isConfirmed ? (
        <>
          <PersonRow person={person} trailing={<Text variant="barTitle">{amount}</Text>} />
          {cautions}
          <PinPrompt onPin={onPin} onDone={finish} />
        </>
      ) : (
        <>
          <Portrait person={person} size={64} />
          <LargeAmount amountIqd={amountIqd} />
          {note ? <Text align="center">{note}</Text> : null}
          {cautions}
          <Text variant="subtitle" tone="secondary" align="center">
            {t(`wallet.confirm.${kind}.help`)}
          </Text>
          <PaymentObstacles onLeave={onClose} />
          {foreseen?.ok === false && <ErrorLine>{explain(foreseen)}</ErrorLine>}
          <Button
            label={t('account.confirm')}
            disabled={!mayPay}
            onPress={() => setConfirmed(true)}
          />
        </>
      )}
    </Sheet>
  );
}

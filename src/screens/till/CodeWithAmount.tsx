// The member's code, with an amount in it if they choose one, and the way to its poster.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { PillRow } from '@/components/ui/PillRow';
import { Pill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { AmountForm } from '@/components/wallet/AmountForm';
import { LargeAmount } from '@/components/wallet/LargeAmount';
import { useLocale } from '@/i18n/locale';
import { MemberCode } from '../wallet/MemberCode';

export function CodeWithAmount({ size }: { size: number }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const [amountIqd, setAmountIqd] = useState<number>();
  const [isAsking, setAsking] = useState(false);

  function choose(typed: { amountIqd: number }): void {
    setAmountIqd(typed.amountIqd);
    setAsking(false);
  }

  return (
    <>
      {amountIqd !== undefined && <LargeAmount amountIqd={amountIqd} />}
      <MemberCode size={size} amountIqd={amountIqd} />
      <PillRow>
        <Pill
          isStretched
          label={t(amountIqd ? 'till.removeAmount' : 'till.addAmount')}
          onPress={() => (amountIqd ? setAmountIqd(undefined) : setAsking(true))}
        />
        <Pill
          isStretched
          label={t('till.poster')}
          onPress={() => navigation.navigate('Poster', { amountIqd })}
        />
      </PillRow>
      {isAsking && (
        <Sheet title={t('till.addAmount')} layout="form" onClose={() => setAsking(false)}>
          <AmountForm
            autoFocus
            hint={t('till.amountHelp')}
            asking={{ label: t('common.done') }}
            onSubmit={choose}
          />
        </Sheet>
      )}
    </>
  );
}

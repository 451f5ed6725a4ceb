// The one way to give a gift, wherever it is given: pick it, see who gets it, give the PIN.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DONE, type Refusal, type Result } from '@domain/result';
import type { Gift, GiftTarget } from '@domain/wallet/gift';
import { usePerson } from '@/hooks/people/usePerson';
import { useDevice } from '@/hooks/useDevice';
import { useToaster } from '@/hooks/useToasts';
import { usePrecheck } from '@/hooks/wallet/usePrecheck';
import { useGifts } from '@/hooks/wallet/useGifts';
import { useSpendableHint } from '@/hooks/wallet/useSpendableHint';
import { useLocale } from '@/i18n/locale';
import { PinPrompt } from '../account/PinPrompt';
import { PersonRow } from '../people/PersonRow';
import { RefusalNotice } from '../RefusalNotice';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { GiftGrid } from './GiftGrid';
import { GiftIcon } from './GiftIcon';
import { PaymentObstacles } from './PaymentObstacles';

interface Props {
  recipientId: string;
  target: GiftTarget;
  onClose(): void;
}

export function GiftSheet({ recipientId, target, onClose }: Props): ReactNode {
  const navigation = useNavigation();
  const { t, format, language } = useLocale();
  const { vibrate } = useDevice();
  const toaster = useToaster();
  const { catalog, give } = useGifts();
  const precheck = usePrecheck();
  const spendableHint = useSpendableHint();
  const recipient = usePerson(recipientId);
  // A copy, so that the price shown is the price sent even if the catalog changes meanwhile.
  const [picked, setPicked] = useState<Gift | null>(null);
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  function pick(gift: Gift): void {
    const foreseen = precheck({
      kind: 'gift',
      payeeId: recipientId,
      amountIqd: gift.priceIqd,
      giftId: gift.id,
      target,
    });
    if (foreseen.ok) setPicked(gift);
    else setRefusal(foreseen);
  }

  function confirm(): void {
    vibrate('success');
    // In a chat, the gift's own bubble says so.
    if (target.kind !== 'chat') toaster.confirm(t('engagement.giftSent'));
  }

  async function pay(gift: Gift, pin: string): Promise<Result> {
    const sent = await give({ gift, recipientId, target }, pin);
    if (!sent.ok) {
      setRefusal(sent);
      if (sent.reason.startsWith('gift-')) setPicked(null);
      return sent;
    }
    if (sent.value === 'given') confirm();
    else navigation.navigate('Payment');
    return DONE;
  }

  function topUp(): void {
    onClose();
    navigation.navigate('TopUp');
  }

  const setback = refusal && (
    <>
      <RefusalNotice refusal={refusal} />
      {refusal.reason === 'insufficient-balance' && (
        <Button look="secondary" label={t('wallet.topUp')} onPress={topUp} />
      )}
    </>
  );

  return (
    <Sheet title={t('gifts.send')} layout="form" footer={!picked && setback} onClose={onClose}>
      {picked && recipient ? (
        <>
          <View style={styles.picked}>
            <GiftIcon iconKey={picked.iconKey} size={72} />
            <Text variant="cardTitle" align="center">
              {t('gifts.withPrice', {
                gift: picked.names[language],
                amount: format.dinars(picked.priceIqd),
              })}
            </Text>
          </View>
          <PersonRow person={recipient} />
          <PinPrompt onPin={(pin) => pay(picked, pin)} onDone={onClose} />
        </>
      ) : (
        <>
          <PaymentObstacles onLeave={onClose} />
          <View>
            <Text variant="label">{spendableHint}</Text>
            <Text variant="subtitle" tone="secondary">
              {t('gifts.help')}
            </Text>
          </View>
          <GiftGrid catalog={catalog} onPick={pick} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picked: { alignItems: 'center' },
});

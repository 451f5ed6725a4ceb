// How a payment ended, in words and a colour that read across a counter: who, how much and when.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Outcome } from '@domain/wallet/operation';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { CORNER, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { useCounterparty } from '@/hooks/wallet/useCounterparty';
import { amountInWords } from '@/i18n/amountInWords';
import { nameAndHandle } from '@/i18n/describePerson';
import { useLocale, type Locale } from '@/i18n/locale';
import type { PaymentIntent } from '@/stores/walletStore';

const LOOKS = {
  done: { icon: 'checkmark-circle', backgroundColor: INK.unread },
  repeated: { icon: 'alert-circle', backgroundColor: INK.caution },
  failed: { icon: 'close-circle', backgroundColor: INK.destructive },
} as const;

interface Props {
  intent: PaymentIntent;
  outcome: Outcome;
}

interface Wording {
  look: keyof typeof LOOKS;
  title: string;
  help: string;
}

function wordingOf({ intent, outcome }: Props, locale: Locale): Wording {
  const { t, format, explain } = locale;
  const { kind, amountIqd, shownAt } = intent;
  const amount = format.dinars(amountIqd);
  if (kind !== 'topUp' && kind !== 'cashOut') {
    return outcome.ok
      ? {
          look: 'done',
          title: t('wallet.paid', { amount }),
          help: amountInWords(amountIqd, locale),
        }
      : { look: 'failed', title: t('wallet.notSent'), help: explain(outcome) };
  }
  if (!outcome.ok) {
    const help = `${t(`agents.${kind}.failedHelp`)}\n${explain(outcome)}`;
    return { look: 'failed', title: t('agents.notCompleted'), help };
  }
  if (kind === 'cashOut' && shownAt) {
    const help = t('agents.shownBeforeHelp', { amount, time: format.dateAndTime(shownAt) });
    return { look: 'repeated', title: t('agents.shownBefore'), help };
  }
  return {
    look: 'done',
    title: t(`agents.${kind}.done`, { amount }),
    help: t(`agents.${kind}.doneHelp`),
  };
}

export function PaymentVerdict(props: Props): ReactNode {
  const { amountIqd, counterpartyId, startedAt } = props.intent;
  const locale = useLocale();
  const { format } = locale;
  const person = useCounterparty(props.intent);
  const { look, title, help } = wordingOf(props, locale);
  const { icon, backgroundColor } = LOOKS[look];
  const facts = [
    look === 'failed' && format.dinars(amountIqd),
    counterpartyId && nameAndHandle(person),
    startedAt && format.dateAndTime(startedAt),
  ];
  return (
    <View role="alert" style={[styles.verdict, { backgroundColor }]}>
      <Icon name={icon} size={56} tone="onBlue" />
      <Text variant="tabTitle" tone="onBlue" align="center" role="heading">
        {title}
      </Text>
      <Text variant="title" tone="onBlue" align="center">
        {help}
      </Text>
      <View>
        {facts.filter(Boolean).map((fact, position) => (
          <Text key={position} tone="onBlue" align="center">
            {fact}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: {
    alignItems: 'center',
    gap: SPACE.tight,
    padding: SPACE.listGutter,
    borderRadius: CORNER.card,
  },
});

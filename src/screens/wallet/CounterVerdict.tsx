// Tells an agent what to do with the cash, in words and a colour that cannot be mistaken.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Outcome } from '@domain/wallet/operation';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { CORNER, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { useLocale } from '@/i18n/locale';

interface Props {
  kind: 'topUp' | 'cashOut';
  amountIqd: number;
  outcome: Outcome;
}

export function CounterVerdict({ kind, amountIqd, outcome }: Props): ReactNode {
  const { t, format, explain } = useLocale();
  return (
    <View role="alert" style={[styles.verdict, outcome.ok ? styles.done : styles.failed]}>
      <Icon name={outcome.ok ? 'checkmark-circle' : 'close-circle'} size={56} tone="onBlue" />
      <Text variant="tabTitle" tone="onBlue" align="center" role="heading">
        {outcome.ok
          ? t(`agents.${kind}.done`, { amount: format.dinars(amountIqd) })
          : t('agents.notCompleted')}
      </Text>
      <Text variant="title" tone="onBlue" align="center">
        {t(`agents.${kind}.${outcome.ok ? 'doneHelp' : 'failedHelp'}`)}
      </Text>
      {!outcome.ok && (
        <Text tone="onBlue" align="center">
          {explain(outcome)}
        </Text>
      )}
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
  done: { backgroundColor: INK.unread },
  failed: { backgroundColor: INK.destructive },
});

// One withdrawal request and its state. Pressing it opens the request.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Withdrawal } from '@domain/wallet/hold';
import { Disc } from '@/components/ui/Disc';
import { RowCard } from '@/components/ui/RowCard';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { useLocale } from '@/i18n/locale';
import { HOLD_LOOKS } from './holdLooks';

export function HoldRow({ hold }: { hold: Withdrawal }): ReactNode {
  const navigation = useNavigation();
  const { t, format } = useLocale();
  const today = useToday();
  const { icon, tone } = HOLD_LOOKS[hold.state];
  return (
    <RowCard
      testID="withdrawal"
      onPress={() => navigation.navigate('Withdrawal', { hold })}
      leading={<Disc icon={icon} size={44} isBlue={hold.state === 'pending'} />}
      trailing={
        <Text variant="label" tone={tone} maxFontSizeMultiplier={1.3}>
          {t(`withdrawals.states.${hold.state}`)}
        </Text>
      }
    >
      <Text variant="title" maxFontSizeMultiplier={1.5}>
        {format.dinars(hold.amountIqd)}
      </Text>
      <Text variant="subtitle" tone="secondary">
        {t('withdrawals.madeAt', { time: format.brief(hold.createdAt, today) })}
      </Text>
    </RowCard>
  );
}

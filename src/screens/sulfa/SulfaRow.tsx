// One of the member's sulfas, whatever became of its card or its group.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { awaitsAnswerOf, type Sulfa } from '@domain/sulfa/sulfa';
import { Disc } from '@/components/ui/Disc';
import { RowCard } from '@/components/ui/RowCard';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/account/useMe';
import { useChat } from '@/hooks/chats/useChat';
import { standingOfSulfa } from '@/i18n/describeSulfa';
import { useLocale } from '@/i18n/locale';

export function SulfaRow({ sulfa }: { sulfa: Sulfa }): ReactNode {
  const navigation = useNavigation();
  const locale = useLocale();
  const { t, format } = locale;
  const { group } = useChat(sulfa.chatId);
  const isWaiting = awaitsAnswerOf(sulfa, useMe().userId);
  return (
    <RowCard
      testID="sulfa"
      onPress={() => navigation.navigate('Sulfa', { sulfaId: sulfa.id })}
      leading={<Disc icon="sync" size={44} isBlue={sulfa.state === 'started'} />}
      trailing={<Text variant="title">{format.dinars(sulfa.amountIqd)}</Text>}
    >
      <Text variant="title" numberOfLines={1}>
        {group?.title ?? t(`sulfa.titles.${sulfa.period}`)}
      </Text>
      <Text variant="label" tone={isWaiting ? 'warning' : 'secondary'}>
        {isWaiting ? t('bills.yourTurn') : standingOfSulfa(sulfa, locale).text}
      </Text>
    </RowCard>
  );
}

// What other people have done that concerns the member, newest first.
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Activity } from '@domain/activity/activity';
import { LiveRows } from '@/components/LiveRows';
import { SubPage } from '@/components/SubPage';
import { Disc } from '@/components/ui/Disc';
import { RowCard } from '@/components/ui/RowCard';
import { Text } from '@/components/ui/Text';
import { usePerson } from '@/hooks/people/usePerson';
import { useActivity } from '@/hooks/useActivity';
import { useToday } from '@/hooks/useClock';
import { describeActivity } from '@/i18n/describeActivity';
import { useLocale } from '@/i18n/locale';

function ActivityRow({ activity, isNew }: { activity: Activity; isNew: boolean }): ReactNode {
  const navigation = useNavigation();
  const locale = useLocale();
  const today = useToday();
  const { icon, place, word } = describeActivity(activity, usePerson(activity.actorId));
  const { title, body } = word(locale);
  return (
    <RowCard
      testID="activity"
      onPress={() => navigation.dispatch(CommonActions.navigate(place.name, place.params))}
      leading={<Disc icon={icon} size={44} isBlue={isNew} />}
      trailing={
        <View>
          <Text variant="caption" tone="secondary" align="end">
            {locale.format.brief(activity.createdAt, today)}
          </Text>
          {isNew && (
            <Text variant="badge" tone="link" align="end">
              {locale.t('activity.unseen')}
            </Text>
          )}
        </View>
      }
    >
      <Text variant="title">{title}</Text>
      <Text variant="subtitle" tone="secondary">
        {body}
      </Text>
    </RowCard>
  );
}

export function ActivityScreen(): ReactNode {
  const { t } = useLocale();
  const { listing, seenAt, loadOlder, markSeen } = useActivity();
  // What was new on opening stays marked until the screen is left.
  const [seenBefore] = useState(seenAt);
  const newestAt = listing?.entries[0]?.createdAt ?? 0;
  useEffect(() => {
    if (newestAt > seenBefore) markSeen(newestAt);
  }, [markSeen, newestAt, seenBefore]);

  return (
    <SubPage title={t('activity.title')}>
      <LiveRows
        items={listing?.entries}
        keyOf={({ id }) => id}
        renderItem={(item) => <ActivityRow activity={item} isNew={item.createdAt > seenBefore} />}
        empty={{
          icon: 'notifications-outline',
          title: t('activity.emptyTitle'),
          help: t('activity.emptyHelp'),
        }}
        loadOlder={listing?.hasOlder ? loadOlder : undefined}
      />
    </SubPage>
  );
}

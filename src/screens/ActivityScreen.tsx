// What other people have done that concerns the member, newest first.
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Activity } from '@domain/activity/activity';
import { LiveRows } from '@/components/LiveRows';
import { PersonAvatar } from '@/components/people/PersonAvatar';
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
  const actor = usePerson(activity.actorId);
  const { icon, route, describe } = describeActivity(activity, actor);
  const { title, body } = describe(locale);
  return (
    <RowCard
      testID="activity"
      onPress={() => navigation.dispatch(CommonActions.navigate(route.name, route.params))}
      leading={
        <View>
          <PersonAvatar userId={activity.actorId} profile={actor} size={44} />
          <View style={styles.kind}>
            <Disc icon={icon} size={24} isBlue />
          </View>
        </View>
      }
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

const styles = StyleSheet.create({
  kind: { position: 'absolute', bottom: -6, end: -6 },
});

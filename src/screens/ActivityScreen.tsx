// What other people have done that concerns the member, newest first. Money is listed apart.
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isAboutMoney, isNameOnly, type Activity } from '@domain/activity/activity';
import { LiveRows } from '@/components/LiveRows';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { SubPage } from '@/components/SubPage';
import { Disc } from '@/components/ui/Disc';
import { MoneySeal } from '@/components/ui/MoneySeal';
import { PillChoice } from '@/components/ui/PillChoice';
import { RowCard } from '@/components/ui/RowCard';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/config/metrics';
import { useCounterparty } from '@/hooks/wallet/useCounterparty';
import { useActivity } from '@/hooks/useActivity';
import { useToday } from '@/hooks/useClock';
import { describeActivity } from '@/i18n/describeActivity';
import { useLocale } from '@/i18n/locale';

const LISTS = ['money', 'social'] as const;
type List = (typeof LISTS)[number];

const listOf = (activity: Activity): List => (isAboutMoney(activity) ? 'money' : 'social');

function ActivityRow({ activity, isNew }: { activity: Activity; isNew: boolean }): ReactNode {
  const navigation = useNavigation();
  const locale = useLocale();
  const today = useToday();
  const actor = useCounterparty({
    counterpartyId: activity.actorId,
    isNameOnly: isNameOnly(activity),
  });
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
            {activity.kind === 'money' ? (
              <MoneySeal size={24} />
            ) : (
              <Disc icon={icon} size={24} isBlue />
            )}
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
  const { t, format } = useLocale();
  const { listing, seenAt, loadOlder, markSeen, watchSeen } = useActivity();
  useEffect(watchSeen, [watchSeen]);
  // What was new on opening stays marked until the screen is left.
  const [seenBefore] = useState(seenAt);
  const newestAt = listing?.entries[0]?.createdAt ?? 0;
  useEffect(() => {
    if (newestAt > seenBefore) markSeen(newestAt);
  }, [markSeen, newestAt, seenBefore]);

  const [chosen, setChosen] = useState<List | null>(null);
  const newest = listing?.entries[0];
  if (!chosen && newest) setChosen(listOf(newest));
  const shown = chosen ?? 'money';
  const itemsOf = (list: List): Activity[] =>
    listing?.entries.filter((item) => listOf(item) === list) ?? [];
  const items = itemsOf(shown);
  // The two lists share their pages, so one can be empty while its items are further back.
  const isSearching = items.length === 0 && listing?.hasOlder === true;
  useEffect(() => {
    if (isSearching) loadOlder();
  }, [isSearching, listing, loadOlder]);

  function nameOf(list: List): string {
    const unseen = itemsOf(list).filter(({ createdAt }) => createdAt > seenBefore).length;
    const name = t(`activity.lists.${list}`);
    return unseen > 0 && list !== shown ? `${name} (${format.grouped(unseen)})` : name;
  }

  return (
    <SubPage title={t('activity.title')}>
      <PillChoice
        fillsRow
        label={t('activity.title')}
        options={LISTS}
        chosen={shown}
        nameOf={nameOf}
        onChoose={setChosen}
        style={styles.lists}
      />
      <LiveRows
        items={listing && !isSearching ? items : undefined}
        keyOf={({ id }) => id}
        renderItem={(item) => <ActivityRow activity={item} isNew={item.createdAt > seenBefore} />}
        empty={{
          icon: 'notifications-outline',
          title: t('activity.emptyTitle'),
          help: t(`activity.emptyHelp.${shown}`),
        }}
        loadOlder={listing?.hasOlder ? loadOlder : undefined}
      />
    </SubPage>
  );
}

const styles = StyleSheet.create({
  lists: { paddingHorizontal: SPACE.listGutter, paddingTop: SPACE.snug },
  kind: { position: 'absolute', bottom: -6, end: -6 },
});

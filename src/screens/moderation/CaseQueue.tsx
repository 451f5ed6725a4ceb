// The open cases, live: one row for each reported thing.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { reasonsByCount, reportCountOf, type ModerationCase } from '@domain/moderation/case';
import { LiveRows } from '@/components/LiveRows';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { PersonName } from '@/components/people/PersonName';
import { Notice } from '@/components/ui/Notice';
import { RowCard } from '@/components/ui/RowCard';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useQueue } from '@/hooks/moderation/useConsole';
import { usePerson } from '@/hooks/people/usePerson';
import { useToday } from '@/hooks/useClock';
import { useIsOffline } from '@/hooks/useIsOffline';
import { leftToRight } from '@/i18n/bidi';
import { describeTarget } from '@/i18n/describeCase';
import { useLocale } from '@/i18n/locale';

function CaseRow({ opened }: { opened: ModerationCase }): ReactNode {
  const navigation = useNavigation();
  const locale = useLocale();
  const { t, format } = locale;
  const author = usePerson(opened.authorId);
  const reasons = reasonsByCount(opened).map((reason) => t(`moderation.reasons.${reason}`));
  return (
    <RowCard
      testID="case"
      onPress={() => navigation.navigate('Case', { opened })}
      leading={<PersonAvatar userId={opened.authorId} profile={author} size={44} />}
      trailing={
        <View>
          <Text variant="caption" tone="secondary" align="end">
            {format.brief(opened.openedAt, useToday())}
          </Text>
          <Text variant="badge" align="end">
            {t('cases.reports', { count: reportCountOf(opened) })}
          </Text>
          {opened.involvesMinor && (
            <Text variant="badge" tone="danger" align="end">
              {t('cases.underAge')}
            </Text>
          )}
        </View>
      }
    >
      <PersonName person={author} />
      <Text variant="label" tone="link" numberOfLines={1}>
        {[describeTarget(opened.target, locale), ...reasons].join(' · ')}
      </Text>
      {opened.excerpt !== '' && (
        <Text variant="subtitle" tone="secondary" numberOfLines={1}>
          {opened.excerpt.replace(/@\w+/g, leftToRight)}
        </Text>
      )}
    </RowCard>
  );
}

export function CaseQueue(): ReactNode {
  const { t } = useLocale();
  const { cases, hasMore } = useQueue();
  return (
    <>
      {useIsOffline() && cases && (
        <Notice isInset icon="cloud-offline-outline" tone="warning" text={t('refusals.offline')} />
      )}
      <LiveRows
        items={cases}
        keyOf={({ id }) => id}
        renderItem={(opened) => <CaseRow opened={opened} />}
        empty={{
          icon: 'checkmark-done-outline',
          title: t('cases.emptyQueue'),
          help: t('cases.emptyQueueHelp'),
        }}
        footer={hasMore ? <SectionLabel>{t('cases.moreWaiting')}</SectionLabel> : null}
      />
    </>
  );
}

// A case in a list.
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { reasonsByCount, reportCountOf, type ModerationCase } from '@domain/moderation/case';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { PersonName } from '@/components/people/PersonName';
import { RowCard } from '@/components/ui/RowCard';
import { Text } from '@/components/ui/Text';
import { usePerson } from '@/hooks/people/usePerson';
import { useToday } from '@/hooks/useClock';
import { leftToRight } from '@/i18n/bidi';
import { describeOutcome, describeTarget } from '@/i18n/describeCase';
import { useLocale } from '@/i18n/locale';

export function CaseRow({ opened }: { opened: ModerationCase }): ReactNode {
  const navigation = useNavigation();
  const locale = useLocale();
  const { t, format } = locale;
  const author = usePerson(opened.authorId);
  const reasons = reasonsByCount(opened).map((reason) => t(`moderation.reasons.${reason}`));
  return (
    <RowCard
      testID="case"
      onPress={() => navigation.dispatch(StackActions.push('Case', { opened }))}
      leading={<PersonAvatar userId={opened.authorId} profile={author} size={44} />}
      trailing={
        <View>
          <Text variant="caption" tone="secondary" align="end">
            {format.brief(opened.openedAt, useToday())}
          </Text>
          <Text variant="badge" align="end">
            {t('cases.reports', { count: reportCountOf(opened) })}
          </Text>
          {opened.involvesBlackmail && (
            <Text variant="badge" tone="danger" align="end">
              {t('moderation.reasons.blackmail')}
            </Text>
          )}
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
      {opened.decision && <Text variant="label">{describeOutcome(opened, locale)}</Text>}
    </RowCard>
  );
}

// Says how many of a group's members are chosen, and opens the sheet that chooses them.
import { useState, type ReactNode } from 'react';
import { ChoiceSheet } from '@/components/ChoiceSheet';
import { PersonRowById } from '@/components/people/PersonRowById';
import { Notice } from '@/components/ui/Notice';
import { SettingRow } from '@/components/ui/SettingRow';
import { useMatchingIds } from '@/hooks/groups/useMemberIds';
import { useLocale } from '@/i18n/locale';

interface Props {
  label: string;
  limit: { max: number; help: string };
  memberIds: string[];
  chosenIds: string[];
  onChoose(userIds: string[]): void;
}

export function PayersRow({ label, limit, memberIds, chosenIds, onChoose }: Props): ReactNode {
  const { t } = useLocale();
  const [query, setQuery] = useState<string | null>(null);
  const matchingIds = useMatchingIds(memberIds, query ?? '');

  function choose(userIds: string[]): void {
    onChoose(userIds);
    setQuery(null);
  }

  return (
    <>
      <SettingRow
        icon="people-outline"
        label={label}
        detail={t('bills.chosenCount', { done: chosenIds.length, all: memberIds.length })}
        onPress={() => setQuery('')}
      />
      {query !== null && (
        <ChoiceSheet
          title={label}
          search={{ label: t('bills.searchMembers'), value: query, onChangeText: setQuery }}
          ids={matchingIds}
          chosenAtFirst={chosenIds}
          limit={limit}
          renderRow={(userId, row) => <PersonRowById userId={userId} {...row} />}
          whenEmpty={<Notice icon="search-outline" text={t('people.nobodyFound')} />}
          confirm={{ label: t('common.done'), run: choose }}
          onClose={() => setQuery(null)}
        />
      )}
    </>
  );
}

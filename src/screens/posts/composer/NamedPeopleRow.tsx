// A row of the composer that holds people, and opens the sheet that chooses them.
import { useState, type ReactNode } from 'react';
import { PeopleSheet } from '@/components/people/PeopleSheet';
import { SettingRow } from '@/components/ui/SettingRow';
import { usePerson } from '@/hooks/people/usePerson';
import { isolate } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import type { IconName } from '@/types/icon';

interface Props {
  icon: IconName;
  label: string;
  help?: string;
  limit: { max: number; help: string };
  userIds: string[];
  onChange(userIds: string[]): void;
}

export function NamedPeopleRow({ icon, label, help, limit, userIds, onChange }: Props): ReactNode {
  const { t } = useLocale();
  const [isChoosing, setChoosing] = useState(false);
  const name = usePerson(userIds[0] ?? null)?.displayName;
  const number = userIds.length - 1;

  function confirm(chosenIds: string[]): void {
    onChange(chosenIds);
    setChoosing(false);
  }

  return (
    <>
      <SettingRow
        icon={icon}
        label={label}
        detail={
          name && number > 0 ? t('posts.andMore', { name: isolate(name), number }) : (name ?? help)
        }
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <PeopleSheet
          title={label}
          limit={limit}
          chosenAtFirst={userIds}
          confirm={{ label: t('common.done'), run: confirm }}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

// The rows of Privacy that say who sees the member's statuses.
import { useState, type ReactNode } from 'react';
import { SettingRow } from '@/components/ui/SettingRow';
import { useDefaultAudience } from '@/hooks/statuses/useStatusDraft';
import { useRequest } from '@/hooks/useRequest';
import { useLocale } from '@/i18n/locale';
import { AudienceSheet, CloseFriendsRow } from './AudienceSheet';

export function StatusPrivacyRows(): ReactNode {
  const { t } = useLocale();
  const chosen = useDefaultAudience();
  const setAudience = useRequest('statuses.setAudience');
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <SettingRow
        icon="aperture-outline"
        label={t('statuses.whoSees')}
        detail={t(`statuses.audiences.${chosen}`)}
        onPress={() => setChoosing(true)}
      />
      <CloseFriendsRow />
      {isChoosing && (
        <AudienceSheet
          title={t('statuses.whoSees')}
          chosen={chosen}
          save={(audience) => setAudience({ audience })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

// One "who can" setting.
import { useState, type ReactNode } from 'react';
import { audienceSchema, type Privacy } from '@domain/people/reach';
import type { Result } from '@domain/result';
import { OptionSheet } from '@/components/OptionSheet';
import { SettingRow } from '@/components/ui/SettingRow';
import { useLocale } from '@/i18n/locale';
import type { IconName } from '@/types/icon';

const ICONS: Record<keyof Privacy, IconName> = {
  whoCanMessage: 'chatbubble-outline',
  whoCanCall: 'call-outline',
  whoCanAddToGroups: 'people-outline',
  whoCanComment: 'chatbox-ellipses-outline',
  whoCanTag: 'pricetag-outline',
  whoCanPay: 'cash-outline',
  whoCanFindByNumber: 'search-outline',
  whoCanSeePhoto: 'person-circle-outline',
};

interface Props {
  setting: keyof Privacy;
  chosen: Privacy;
  change(change: Partial<Privacy>): Promise<Result>;
}

export function AudienceRow({ setting, chosen, change }: Props): ReactNode {
  const { t } = useLocale();
  const [isChoosing, setChoosing] = useState(false);
  const label = t(`privacy.settings.${setting}`);
  return (
    <>
      <SettingRow
        icon={ICONS[setting]}
        label={label}
        detail={t(`privacy.audiences.${chosen[setting]}`)}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <OptionSheet
          title={label}
          help={t('privacy.audienceHelp')}
          options={audienceSchema.options}
          chosen={chosen[setting]}
          nameOf={(option) => t(`privacy.audiences.${option}`)}
          save={(audience) => change({ [setting]: audience })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

// The setting for who may ring the member.
import { useState, type ReactNode } from 'react';
import { audienceSchema } from '@domain/people/reach';
import { OptionSheet } from '@/components/OptionSheet';
import { SettingRow } from '@/components/ui/SettingRow';
import { useAudience } from '@/hooks/account/useAudience';
import { useLocale } from '@/i18n/locale';

export function WhoCanCallRow(): ReactNode {
  const { t } = useLocale();
  const { audience, choose } = useAudience('whoCanCall');
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <SettingRow
        icon="call-outline"
        label={t('calls.whoCanCall')}
        detail={audience ? t(`calls.audiences.${audience}`) : undefined}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <OptionSheet
          title={t('calls.whoCanCall')}
          help={t('calls.whoCanCallHelp')}
          options={audienceSchema.options}
          chosen={audience}
          nameOf={(option) => t(`calls.audiences.${option}`)}
          save={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

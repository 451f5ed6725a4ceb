// Who can reach the member, and what others see of them.
import type { ReactNode } from 'react';
import { SubPage } from '@/components/SubPage';
import { Notice } from '@/components/ui/Notice';
import { Scroller } from '@/components/ui/Scroller';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SettingRow } from '@/components/ui/SettingRow';
import { WaitingRows } from '@/components/WaitingRows';
import { useIsUnderAge } from '@/hooks/account/useIsUnderAge';
import { usePrivacy } from '@/hooks/account/usePrivacy';
import { usePresenceSharing } from '@/hooks/chats/usePeerPresence';
import { useLocale } from '@/i18n/locale';
import { StatusPrivacyRows } from '../statuses/StatusPrivacyRows';
import { AudienceRow } from './AudienceRow';
import { PrivateAccountRow, ReadReceiptsRow } from './PrivacySwitches';

const WAYS_TO_REACH = [
  'whoCanMessage',
  'whoCanCall',
  'whoCanAddToGroups',
  'whoCanComment',
  'whoCanTag',
  'whoCanPay',
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useLocale();
  const { chosen, change } = usePrivacy();
  const presence = usePresenceSharing();
  return (
    <SubPage title={t('privacy.title')}>
      <Scroller layout="rows">
        {useIsUnderAge() && <Notice icon="shield-checkmark-outline" text={t('privacy.underAge')} />}
        <PrivateAccountRow />
        <SectionLabel>{t('privacy.reachSection')}</SectionLabel>
        {chosen ? (
          WAYS_TO_REACH.map((setting) => (
            <AudienceRow key={setting} setting={setting} chosen={chosen} change={change} />
          ))
        ) : (
          <WaitingRows />
        )}

        <SectionLabel>{t('privacy.seeSection')}</SectionLabel>
        {chosen && <AudienceRow setting="whoCanFindByNumber" chosen={chosen} change={change} />}
        {chosen && <AudienceRow setting="whoCanSeePhoto" chosen={chosen} change={change} />}
        <SettingRow
          icon="eye-outline"
          label={t('messages.sharePresence')}
          detail={t('messages.sharePresenceHelp')}
          isOn={presence.isShared}
          isBusy={presence.set.isBusy}
          onPress={() => presence.set.run(!presence.isShared)}
        />
        <ReadReceiptsRow />
        <StatusPrivacyRows />
      </Scroller>
    </SubPage>
  );
}

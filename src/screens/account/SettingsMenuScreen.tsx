// Settings.
import { useState, type ReactNode } from 'react';
import { SubPage } from '@/components/SubPage';
import { Scroller } from '@/components/ui/Scroller';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SettingRow } from '@/components/ui/SettingRow';
import { Sheet } from '@/components/ui/Sheet';
import { useMe } from '@/hooks/account/useMe';
import { LANGUAGE_NAMES, useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { ReelSettingRows } from '../reels/ReelSettingRows';
import { AddressRow } from './AddressRow';
import { DeviceSecurityRows } from './DeviceSecurityRows';
import { FreezeRow } from './FreezeRow';
import { LanguageChoice } from './LanguageChoice';
import { NotificationRows } from './NotificationRows';
import { SignOutRow } from './SignOutRow';
import { TwoFactorRow } from './TwoFactorRow';

export function SettingsMenuScreen({ navigation }: ScreenProps<'SettingsMenu'>): ReactNode {
  const { t, language } = useLocale();
  const { account } = useMe();
  const [isChoosingLanguage, setChoosingLanguage] = useState(false);

  return (
    <SubPage title={t('account.settings')}>
      <Scroller layout="rows">
        <SectionLabel>{t('account.accountSection')}</SectionLabel>
        <SettingRow
          icon="person-outline"
          label={t('account.editProfile')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <AddressRow kind="phone" />
        <AddressRow kind="email" />

        <SectionLabel>{t('privacy.section')}</SectionLabel>
        <SettingRow
          icon="lock-closed-outline"
          label={t('privacy.title')}
          detail={t('privacy.help')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <SettingRow
          icon="ban-outline"
          label={t('privacy.blocked')}
          onPress={() => navigation.navigate('BlockedList')}
        />
        <SettingRow
          icon="flag-outline"
          label={t('sanctions.title')}
          onPress={() => navigation.navigate('Sanctions')}
        />

        <SectionLabel>{t('account.securitySection')}</SectionLabel>
        <TwoFactorRow />
        <SettingRow
          icon="keypad-outline"
          label={t(account?.hasPin ? 'account.changePin' : 'account.createPin')}
          onPress={() => navigation.navigate('NewPin')}
        />
        {account?.hasPin && (
          <SettingRow
            icon="key-outline"
            label={t('pinReset.forgot')}
            onPress={() => navigation.navigate('ForgotPin')}
          />
        )}
        <DeviceSecurityRows />
        <FreezeRow />

        <ReelSettingRows />

        <SectionLabel>{t('account.appSection')}</SectionLabel>
        <SettingRow
          icon="language-outline"
          label={t('account.language')}
          detail={LANGUAGE_NAMES[language]}
          onPress={() => setChoosingLanguage(true)}
        />
        <SettingRow
          icon="color-palette-outline"
          label={t('account.appearance')}
          onPress={() => navigation.navigate('Look')}
        />
        <NotificationRows />
        <SettingRow
          icon="star-outline"
          label={t('messages.starredTitle')}
          onPress={() => navigation.navigate('Starred', {})}
        />
        <SettingRow
          icon="server-outline"
          label={t('storage.title')}
          onPress={() => navigation.navigate('Storage')}
        />
        <SettingRow
          icon="help-circle-outline"
          label={t('help.title')}
          onPress={() => navigation.navigate('Help')}
        />
        <SettingRow
          icon="trash-outline"
          label={t('deletion.request')}
          onPress={() => navigation.navigate('Deletion')}
        />
        <SignOutRow />
      </Scroller>
      {isChoosingLanguage && (
        <Sheet
          title={t('account.language')}
          layout="form"
          onClose={() => setChoosingLanguage(false)}
        >
          <LanguageChoice />
        </Sheet>
      )}
    </SubPage>
  );
}

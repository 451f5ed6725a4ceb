// Chooses who sees a status.
import { useNavigation } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import type { Result } from '@domain/result';
import { statusAudienceSchema, type StatusAudience } from '@domain/statuses/audience';
import { OptionSheet } from '@/components/OptionSheet';
import { CloseOverlaysContext } from '@/components/ui/overlayContext';
import { SettingRow } from '@/components/ui/SettingRow';
import { useAudienceSize } from '@/hooks/statuses/useAudience';
import { useLocale } from '@/i18n/locale';

export function CloseFriendsRow(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const closeOverlays = use(CloseOverlaysContext);
  const count = useAudienceSize('closeFriends');
  return (
    <SettingRow
      icon="star-outline"
      label={t('statuses.editCloseFriends')}
      detail={count === 0 ? t('profiles.nobodyYet') : t('statuses.people', { count })}
      onPress={() => {
        closeOverlays();
        navigation.navigate('CloseFriends');
      }}
    />
  );
}

interface Props {
  title: string;
  chosen: StatusAudience;
  save(audience: StatusAudience): Promise<Result>;
  onClose(): void;
}

export function AudienceSheet(props: Props): ReactNode {
  const { t } = useLocale();
  return (
    <OptionSheet
      {...props}
      help={t('statuses.audienceHelp')}
      options={statusAudienceSchema.options}
      nameOf={(audience) => t(`statuses.audiences.${audience}`)}
    >
      <CloseFriendsRow />
    </OptionSheet>
  );
}

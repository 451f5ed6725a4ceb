// The account's mobile number or e-mail address, or the way to add it.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { AddressKind } from '@domain/account/address';
import { SettingRow } from '@/components/ui/SettingRow';
import { useMe } from '@/hooks/account/useMe';
import { useLocale } from '@/i18n/locale';

export function AddressRow({ kind }: { kind: AddressKind }): ReactNode {
  const navigation = useNavigation();
  const { t, format } = useLocale();
  const value = useMe().account?.[kind];
  const icon = kind === 'phone' ? 'call-outline' : 'mail-outline';
  return value ? (
    <SettingRow
      icon={icon}
      label={t(`account.${kind}.label`)}
      detail={format.address({ kind, value })}
    />
  ) : (
    <SettingRow
      icon={icon}
      label={t(`account.${kind}.add`)}
      onPress={() => navigation.navigate('AddAddress', { kind })}
    />
  );
}

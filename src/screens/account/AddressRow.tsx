// The account's mobile number or e-mail address, and the way to add or change it.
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
  return (
    <SettingRow
      icon={kind === 'phone' ? 'call-outline' : 'mail-outline'}
      label={t(`account.${kind}.${value ? 'label' : 'add'}`)}
      detail={value ? format.address({ kind, value }) : undefined}
      onPress={() => navigation.navigate('Address', { kind })}
    />
  );
}

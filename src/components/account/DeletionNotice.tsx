// Shows on every signed-in device that the account is to be erased, so that its owner can stop it.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { DELETION_WAIT_MS } from '@domain/account/deletion';
import { useMe } from '@/hooks/account/useMe';
import { useLocale } from '@/i18n/locale';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';

export function DeletionNotice(): ReactNode {
  const navigation = useNavigation();
  const { t, format } = useLocale();
  const requestedAt = useMe().account?.deletionRequestedAt;
  if (!requestedAt) return null;
  const time = format.dateAndTime(requestedAt + DELETION_WAIT_MS);
  return (
    <Notice isInset icon="trash-outline" tone="warning" text={t('deletion.pending', { time })}>
      <Pill label={t('deletion.review')} onPress={() => navigation.navigate('Deletion')} />
    </Notice>
  );
}

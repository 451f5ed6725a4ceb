// Where an invite link leads.
import type { ReactNode } from 'react';
import { SubPage } from '@/components/SubPage';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { InvitePreview } from './InvitePreview';

export function InviteScreen({ route: { params } }: ScreenProps<'Invite'>): ReactNode {
  const { t } = useLocale();
  return (
    <SubPage title={t('groups.invitation')}>
      <InvitePreview key={params.code} code={params.code} />
    </SubPage>
  );
}

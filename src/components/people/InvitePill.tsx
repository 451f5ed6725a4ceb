// Invites someone who is not a member, through the phone's share sheet, with a link to the member's profile.
import type { ReactNode } from 'react';
import { useMe } from '@/hooks/account/useMe';
import { useProfileLink } from '@/hooks/groups/useInviteLinks';
import { useDevice } from '@/hooks/useDevice';
import { handleOf } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import { Pill } from '../ui/Pill';

export function InvitePill({ name }: { name?: string }): ReactNode {
  const { t } = useLocale();
  const { shareText, reportError } = useDevice();
  const { userId, profile } = useMe();
  const link = useProfileLink(userId);
  const invitation = `${t('people.inviteText', { handle: handleOf(profile?.username ?? '') })}\n${link}`;
  const label = t(name ? 'people.invite' : 'people.inviteToApp');
  return (
    <Pill
      label={label}
      aria-label={name ? t('people.inviteNamed', { name }) : label}
      tone="link"
      onPress={() => void shareText(invitation).catch(reportError)}
    />
  );
}

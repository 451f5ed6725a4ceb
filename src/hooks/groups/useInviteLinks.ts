// Making the links of invites and profiles, and following one that opens the app.
import { addEventListener, createURL, getInitialURL } from 'expo-linking';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { INVITE_PARAMETER, parseInvite } from '@domain/groups/invite';
import { MEMBER_PARAMETER, memberIdIn } from '@domain/people/profileLink';
import { useAppServices } from '@/context/services';
import type { AttentionStore } from '@/stores/attentionStore';

function useOwnLink(parameter: string, value: string): string {
  const { linksUrl } = useAppServices().device;
  return linksUrl
    ? `${linksUrl}/join/?${parameter}=${value}`
    : createURL('join', { queryParams: { [parameter]: value } });
}

export function useInviteLink(code: string): string {
  return useOwnLink(INVITE_PARAMETER, code);
}

export function useProfileLink(userId: string): string {
  return useOwnLink(MEMBER_PARAMETER, userId);
}

/** False when it is some other link. */
function openInviteLink(attention: AttentionStore, url: string | null): boolean {
  const [code, userId] = [parseInvite(url ?? ''), memberIdIn(url ?? '')];
  if (code.ok)
    attention.setState({ wantedRoute: { name: 'Invite', params: { code: code.value } } });
  else if (userId) attention.setState({ wantedRoute: { name: 'Person', params: { userId } } });
  return code.ok || userId !== null;
}

/** Above the navigator, so that a link outlasts signing in. */
export function useInviteLinks(): void {
  const { attention, device } = useAppServices();
  useEffect(() => {
    getInitialURL().then((url) => openInviteLink(attention, url), device.reportError);
    const subscription = addEventListener('url', ({ url }) => openInviteLink(attention, url));
    return () => subscription.remove();
  }, [attention, device]);
}

/** An invite opens in the app, and any other link outside it. */
export function useOpenLink(): (url: string) => void {
  const { attention, device } = useAppServices();
  return (url) => {
    if (!openInviteLink(attention, url)) Linking.openURL(url).catch(device.reportError);
  };
}

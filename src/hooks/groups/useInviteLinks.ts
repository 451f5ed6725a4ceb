// Making the links of invites, profiles, reels and posts, and following one that opens the app.
import { addEventListener, createURL, getInitialURL } from 'expo-linking';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { pieceIn, type Piece } from '@domain/engagement/piece';
import { INVITE_PARAMETER, parseInvite } from '@domain/groups/invite';
import { MEMBER_PARAMETER, memberIdIn } from '@domain/people/profileLink';
import { useAppServices } from '@/context/services';
import type { AttentionStore } from '@/stores/attentionStore';
import type { Route } from '@/types/notifications';
import { routeOfPiece } from '@/utils/routeOfPiece';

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

export function usePieceLink({ kind, id }: Piece): string {
  return useOwnLink(kind, id);
}

function routeOfLink(url: string): Route | null {
  const [code, userId, piece] = [parseInvite(url), memberIdIn(url), pieceIn(url)];
  if (code.ok) return { name: 'Invite', params: { code: code.value } };
  if (userId) return { name: 'Person', params: { userId } };
  return piece && routeOfPiece(piece);
}

/** False when it is some other link. */
function openInviteLink(attention: AttentionStore, url: string | null): boolean {
  const wantedRoute = routeOfLink(url ?? '');
  if (wantedRoute) attention.setState({ wantedRoute });
  return wantedRoute !== null;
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

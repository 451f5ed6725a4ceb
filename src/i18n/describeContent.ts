// A message in one line, for previews, quotes and notifications.
import type { CardKind } from '@domain/chats/card';
import type { Content } from '@domain/chats/content';
import type { IconName } from '@/types/icon';
import { describeCall } from './describeCall';
import type { Locale } from './locale';

export const CARD_ICONS: Record<CardKind, IconName> = {
  post: 'images',
  reel: 'play-circle',
  status: 'aperture',
};

export interface ContentLine {
  icon: IconName | null;
  text: string;
}

export function describeContent(content: Content, locale: Locale, isMine = false): ContentLine {
  const { t, format, language } = locale;
  switch (content.kind) {
    case 'text':
      return { icon: null, text: content.text };
    case 'deleted':
    case 'expired':
      return { icon: 'ban', text: t('messages.deleted') };
    case 'notice':
      return { icon: null, text: t('notices.generic') };
    case 'call': {
      const { icon, title } = describeCall(content, isMine, locale);
      return { icon, text: title };
    }
    case 'card': {
      const { kind } = content.subject;
      return { icon: CARD_ICONS[kind], text: content.text || t(`engagement.cards.${kind}`) };
    }
    case 'document':
      return { icon: 'document-text', text: content.name };
    case 'gift':
      return { icon: 'gift', text: t('gifts.named', { gift: content.gift.names[language] }) };
    case 'image':
      return { icon: 'image', text: content.text || t('media.photo') };
    case 'location':
      return { icon: 'location', text: t('media.location') };
    case 'video':
      return { icon: 'videocam', text: content.text || t('media.video') };
    case 'voice': {
      const length = format.minutesAndSeconds(content.durationMs);
      return { icon: 'mic', text: t('media.voiceOfLength', { length }) };
    }
  }
}

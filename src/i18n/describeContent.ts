// A message in one line, for previews, quotes and notifications.
import type { CardKind } from '@domain/chats/card';
import type { Content } from '@domain/chats/content';
import { splitMentions } from '@domain/chats/mentions';
import { askedShares, kindOfBill, sumOfShares, type Bill } from '@domain/wallet/bill';
import type { IconName } from '@/types/icon';
import { isolate, leftToRight } from './bidi';
import { describeCall } from './describeCall';
import type { Locale } from './locale';

export const CARD_ICONS: Record<CardKind, IconName> = {
  post: 'images',
  reel: 'play-circle',
  status: 'aperture',
};

export const BILL_ICONS = { request: 'receipt', collection: 'pie-chart' } as const;

export interface ContentLine {
  icon: IconName | null;
  text: string;
}

export function nameOfBill(bill: Bill, { t }: Locale): string {
  if (!bill.sulfaId) return t(`bills.${kindOfBill(bill)}.name`);
  return bill.round ? t('sulfa.round', { round: bill.round }) : t('sulfa.repayment');
}

function moneyLine(name: string, amountIqd: number, note: string, { t, format }: Locale): string {
  const line = t('bills.line', { name, amount: format.dinars(amountIqd) });
  return note ? `${line} · ${isolate(note)}` : line;
}

function withHandlesInOrder(text: string): string {
  return splitMentions(text)
    .map((part, position) => (position % 2 === 1 ? leftToRight(part) : part))
    .join('');
}

export function describeContent(content: Content, locale: Locale, isMine = false): ContentLine {
  const { t, format, language } = locale;
  switch (content.kind) {
    case 'text':
      return { icon: null, text: withHandlesInOrder(content.text) };
    case 'deleted':
    case 'expired':
      return { icon: 'ban', text: t('messages.deleted') };
    case 'unsupported':
      return { icon: 'arrow-up-circle', text: t('refusals.unsupported') };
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
    case 'contact':
      return {
        icon: 'person',
        text: 'name' in content.contact ? content.contact.name : t('people.card'),
      };
    case 'poll':
      return { icon: 'stats-chart', text: content.question };
    case 'document':
      return { icon: 'document-text', text: content.name };
    case 'gift':
      return { icon: 'gift', text: t('gifts.named', { gift: content.gift.names[language] }) };
    case 'payment': {
      const name = t(content.state === 'return' ? 'wallet.returnedPayment' : 'wallet.payment');
      return { icon: 'wallet', text: moneyLine(name, content.amountIqd, content.text, locale) };
    }
    case 'bill': {
      const { note } = content.bill;
      const shares = askedShares(content.bill);
      const kind = kindOfBill(content.bill);
      return {
        icon: BILL_ICONS[kind],
        text: moneyLine(nameOfBill(content.bill, locale), sumOfShares(shares), note, locale),
      };
    }
    case 'sulfa':
      return {
        icon: 'sync',
        text: moneyLine(t('sulfa.name'), content.sulfa.amountIqd, '', locale),
      };
    case 'eidiya': {
      const greeting = isolate(content.text || t('eidiya.usualGreeting'));
      return { icon: 'moon', text: t('eidiya.line', { greeting }) };
    }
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

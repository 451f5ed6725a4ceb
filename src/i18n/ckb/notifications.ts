// Notifications and their settings, in Sorani.
import type { notifications as source } from '../en/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof source> = {
  withoutPreview: 'دەستی لێ بدە بۆ بینینی نوێکان.',
  previews: 'پیشاندانی پێشبینین',
  previewsHelp: 'ئاگادارکردنەوەکان ناوەڕۆکی نامەکە پیشان دەدەن.',
  denied: 'ئەم مۆبایلە ڕێگە بە ئیستیکان نادات ئاگادارکردنەوە پیشان بدات.',
  somethingNew: 'شتێکی نوێت لە ئیستیکان هەیە',
  replyUnsent: 'وەڵامەکەت نەنێردرا',
  connected: 'چاوەڕێی نامە و پەیوەندییە',
  inCall: 'پەیوەندی بەردەوامە',
  stayConnected: 'مانەوە لەسەر هێڵ',
  stayConnectedOn: 'نامە و پارە و پەیوەندیت پێ دەگات کاتێک ئیستیکان داخراوە.',
  stayConnectedOff: 'هیچت پێ ناگات تا ئیستیکان نەکەیتەوە.',
  battery: 'بەکارهێنانی پاتری',
  batteryHelp: 'ئیستیکان بکە بە بێ سنوور، ئەگینا لەوانەیە مۆبایلەکە بیوەستێنێت.',
  understood: 'تێگەیشتم',
  delivery: {
    live: 'ئیستیکان بە داخراویش لەسەر هێڵ دەمێنێتەوە تا نامە و پەیوەندیت پێ بگات. بەکارهێنانی پاترییەکەی بکە بە بێ سنوور، ئەگینا لەوانەیە مۆبایلەکە بیوەستێنێت. دەتوانیت لە ڕێکخستنەکان بیکوژێنیتەوە.',
    periodic:
      'لە ئایفۆن، پەیوەندی تەنها کاتێک زەنگ لێ دەدات کە ئیستیکان کراوە بێت. کاتێک داخراوە، لەوانەیە ئاگادارکردنەوەکان چەند کاتژمێرێک دوا بکەون، یان تا نەیکەیتەوە نەگەن.',
  },
  buttons: {
    reply: 'وەڵام',
    markRead: 'وەک خوێندراوە',
    answer: 'وەڵامدانەوە',
    decline: 'ڕەتکردنەوە',
    hangUp: 'کۆتایی پەیوەندی',
  },
  channels: {
    messages: 'نامەکان',
    calls: 'پەیوەندییەکان',
    money: 'پارە',
    other: 'چالاکیی تر',
    lockScreen: 'بیرخستنەوەی شاشەی قفڵ',
    connection: 'مانەوە لەسەر هێڵ',
  },
};

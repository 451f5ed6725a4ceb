// The Activity list, in Sorani.
import type { activity as source } from '../en/activity';
import type { Translation } from '../translation';

export const activity: Translation<typeof source> = {
  title: 'چالاکی',
  unseen: 'نوێ',
  newFollower: 'فۆڵۆوەری نوێ',
  followRequest: 'داوای فۆڵۆ',
  followAccepted: 'داوای فۆڵۆکەت پەسەند کرا',
  emptyTitle: 'هێشتا هیچ نییە',
  transferIn: {
    title: 'پارەت پێ گەیشت',
    body: '{{amount}} لە {{name}}',
  },
  giftIn: {
    title: 'دیاریت پێ گەیشت',
    body: 'دیارییەک بە بڕی {{amount}} لە {{name}}',
  },
  returnIn: {
    title: 'پارەت بۆ گەڕێنرایەوە',
    body: '{{amount}} لە {{name}}',
  },
  eidiyaOut: {
    title: 'جەژنانەکەت کرایەوە',
    body: '{{amount}} بۆ {{name}}',
  },
  topup: {
    title: 'پارە خرایە سەر جزدانەکەت',
    body: '{{amount}} زیاد کرا لەلایەن {{name}}',
  },
  withdrawal: {
    title: 'ڕاکێشان تەواو بوو',
    body: '{{amount}} بە کاش لە {{name}}',
  },
  lists: {
    money: 'پارە',
    social: 'کارلێکەکان',
  },
  emptyHelp: {
    money: 'پارەدان، دیاری و دانانی پارە لێرە دەردەکەون.',
    social: 'بەدڵبوون، لێدوان و تاگەکان لێرە دەردەکەون.',
  },
  returnAsked: {
    title: 'داوای گەڕاندنەوەی پارە',
    body: '{{name}} داوای گەڕاندنەوەی {{amount}} دەکات',
  },
  returnDeclined: {
    title: 'گەڕاندنەوە ڕەت کرایەوە',
    body: '{{amount}} لای {{name}} مایەوە',
  },
  reversalIn: {
    title: 'مامەڵەیەک هەڵوەشێنرایەوە',
    body: '{{amount}} لە {{name}} گەڕایەوە',
  },
  reversalOut: {
    title: 'مامەڵەیەک هەڵوەشێنرایەوە',
    body: '{{amount}} گەڕایەوە بۆ {{name}}',
  },
  reversalAsked: {
    title: 'داوای هەڵوەشاندنەوەی دانانی پارە',
    body: '{{name}} داوای گەڕاندنەوەی {{amount}} دەکات',
  },
  reversalDeclined: {
    title: 'هەڵوەشاندنەوە ڕەت کرایەوە',
    body: '{{amount}} لای {{name}} مایەوە',
  },
  eidiyaExpired: {
    title: 'کاتی جەژنانەکەت تەواو بوو',
    body: '{{amount}} نەکرایەوە و ئێستا بەردەستە',
  },
  withdrawalExpired: {
    title: 'ڕاکێشانەکەت بەسەرچوو',
    body: '{{amount}} دووبارە بەردەستە',
  },
};

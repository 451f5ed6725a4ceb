// The Activity list, in Sorani.
import type { activity as source } from '../en/activity';
import type { Translation } from '../translation';

export const activity: Translation<typeof source> = {
  title: 'چالاکی',
  unseen: 'نوێ',
  newFollower: 'فۆڵۆوەری نوێ',
  emptyTitle: 'هێشتا هیچ نییە',
  emptyHelp: 'پارە، دیاری، بەدڵبوون، لێدوان و تاگەکان لێرە دەردەکەون.',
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
    title: 'جزدانەکەت پڕ کرایەوە',
    body: '{{amount}} زیاد کرا لەلایەن {{name}}',
  },
  withdrawal: {
    title: 'ڕاکێشان تەواو بوو',
    body: '{{amount}} بە کاش لە {{name}}',
  },
};

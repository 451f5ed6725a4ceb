// Notifications and their settings, in Sorani.
import type { notifications as source } from '../en/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof source> = {
  title: 'ئاگادارکردنەوەکان',
  withoutPreview: 'دەستی لێ بدە بۆ بینینی نوێکان.',
  previews: 'پیشاندانی پێشبینین',
  previewsHelp: 'ئاگادارکردنەوەکان ناوەڕۆکی نامەکە پیشان دەدەن.',
  denied: 'ئەم مۆبایلە ڕێگە بە ئیستیکان نادات ئاگادارکردنەوە پیشان بدات.',
};

// The emoji picker, in Arabic.
import type { emoji as source } from '../en/emoji';
import type { Translation } from '../translation';

export const emoji: Translation<typeof source> = {
  title: 'الرموز التعبيرية',
  keyboard: 'لوحة المفاتيح',
  another: 'تفاعل آخر',
  groups: {
    people: 'الوجوه والناس',
    nature: 'الحيوانات والطبيعة',
    food: 'الطعام والشراب',
    places: 'السفر والأماكن',
    activities: 'الأنشطة',
    objects: 'الأشياء',
    symbols: 'الرموز',
    flags: 'الأعلام',
  },
};

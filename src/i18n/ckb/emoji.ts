// The emoji picker, in Sorani.
import type { emoji as source } from '../en/emoji';
import type { Translation } from '../translation';

export const emoji: Translation<typeof source> = {
  title: 'ئیمۆجی',
  keyboard: 'تەختەکلیل',
  another: 'کاردانەوەیەکی تر',
  groups: {
    people: 'ڕوخسار و خەڵک',
    nature: 'ئاژەڵ و سروشت',
    food: 'خواردن و خواردنەوە',
    places: 'گەشت و شوێنەکان',
    activities: 'چالاکییەکان',
    objects: 'شتومەک',
    symbols: 'هێماکان',
    flags: 'ئاڵاکان',
  },
};

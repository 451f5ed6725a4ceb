// Freezing the wallet, and what else guards it, in Sorani.
import type { safeguards as source } from '../en/safeguards';
import type { Translation } from '../translation';

export const safeguards: Translation<typeof source> = {
  needsPin: 'پارە لە جزدانەکەتدایە. بە ژمارەی نهێنی بیپارێزە.',
  capped: 'ژمارە نهێنییەکە لە ئامێرێکی نوێوە دانراوە. تا {{time}} تەنها {{amount}} خەرج دەکرێت.',
  addMail: 'بە ئیمەیڵ دەگەیتە پارەکەت ئەگەر سیمکارتەکەت ون بوو.',
  addMailAction: 'زیادکردنی ئیمەیڵ',
  notNow: 'نا، سوپاس',
  freeze: 'بەستنی جزدانەکەم',
  freezeHelp: 'هیچ پارەیەک دەرناچێت تا ژمارە نهێنییەکەت نەنووسیت',
  frozen: 'جزدانەکەت بەسترا',
  unfreeze: 'کردنەوەی جزدان',
  gateTitle: 'سەرەتا دوو هەنگاوی چالاک بکە',
  gateHelp: 'خەڵکی تر پشت بەم پانێڵە دەبەستن، بۆیە نابێت کۆدی پشتڕاستکردنەوە بە تەنها بیکاتەوە.',
};

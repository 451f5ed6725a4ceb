// Cautions before a payment, and what can be done after one, in Sorani.
import type { recourse as source } from '../en/recourse';
import type { Translation } from '../translation';

export const recourse: Translation<typeof source> = {
  firstPayment: 'پێشتر هەرگیز پارەت بۆ ئەم کەسە نەناردووە.',
  newMember: 'ئەم هەژمارە لەم هەفتەیەدا کراوەتەوە.',
  unchecked: 'نەتوانرا بزانرێت پێشتر پارەت بۆ ئەم کەسە ناردووە یان نا.',
  ask: 'داوای گەڕاندنەوەی بکە',
  askHelp: 'وەرگر دەتوانێت بیگەڕێنێتەوە یان ڕەتی بکاتەوە',
  asked: 'داوای گەڕاندنەوەت کرد',
  declined: 'گەڕاندنەوەکەی ڕەت کرایەوە. ئەگەر فێڵت لێ کراوە، سکاڵا بکە.',
  askedOfYou: '{{name}} داوای گەڕاندنەوەی ئەم پارەیە دەکات.',
  youDeclined: 'گەڕاندنەوەی ئەمەت ڕەت کردەوە.',
  marks: {
    asked: 'داوای گەڕاندنەوەی کراوە',
    declined: 'گەڕاندنەوەی ڕەت کرایەوە',
  },
  report: 'سکاڵا لەم پارەدانە',
  reportHelp:
    'چاودێران ئەم پارەدانە و ناوت و نووسینەکەت دەبینن. دەتوانن هەژمار ڕابگرن، بەڵام ناتوانن پارە بگەڕێننەوە.',
  whatHappened: 'چی ڕووی دا؟',
  payersWords: 'قسەی پارەدەر',
};

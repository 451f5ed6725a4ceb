// Decisions as members are told them, and appeals, in Sorani.
import type { sanctions as source } from '../en/sanctions';
import type { Translation } from '../translation';

export const sanctions: Translation<typeof source> = {
  title: 'بڕیار و تانەکان',
  review: 'وردەکاری',
  none: 'هیچ بڕیارێک لەسەرت نییە',
  noneHelp: 'ئەگەر چاودێران شتێکت لاببەن یان ڕاتبگرن، هۆکارەکە لێرە دەردەکەوێت.',
  removed: 'لابراو',
  appeal: 'تانەدان',
  appealHelp: 'دەتوانیت یەک جار تانە بدەیت. چاودێرێکی تر سەیری دەکات.',
  why: 'بۆچی بڕیارەکە هەڵەیە؟',
  send: 'ناردنی تانە',
  appeals: {
    open: 'تانەکەت چاوەڕێی چاودێرێکی ترە.',
    granted: 'بە تانەکەت هەڵوەشایەوە. دەتوانیت ئەوەی لابرا دووبارە بڵاوی بکەیتەوە.',
    refused: 'چاودێرێکی تر ئەم بڕیارەی هێشتەوە.',
  },
  told: {
    contentRemoved: {
      title: 'چاودێران شتێکی تۆیان لابرد',
      body: 'هۆکار: {{reason}}. دەتوانیت یەک جار تانە بدەیت.',
    },
    suspended: {
      title: 'هەژمارەکەت ڕاگیرا',
      body: 'هۆکار: {{reason}}. دەتوانیت یەک جار تانە بدەیت.',
    },
    reportActioned: {
      title: 'پێداچوونەوە بۆ سکاڵاکەت کرا',
      body: '{{reason}}: چاودێران ڕێکاریان گرتە بەر. سوپاس.',
    },
    reportDismissed: {
      title: 'پێداچوونەوە بۆ سکاڵاکەت کرا',
      body: '{{reason}}: چاودێران سەرپێچییان نەدۆزییەوە. هێشتا دەتوانیت بلۆک بکەیت.',
    },
    appealGranted: { title: 'تانەکەت پەسەند کرا', body: 'بڕیارەکە هەڵوەشایەوە.' },
    appealRefused: { title: 'تانەکەت پەسەند نەکرا', body: 'بڕیارەکە دەمێنێتەوە.' },
  },
  refusals: {
    'already-appealed': 'پێشتر تانەت لەم بڕیارە داوە.',
    'appeal-empty': 'بنووسە بۆچی بڕیارەکە هەڵەیە.',
    'own-decision': 'ئەم بڕیارە هی تۆیە، بۆیە دەبێت چاودێرێکی تر سەیری تانەکە بکات.',
  },
};

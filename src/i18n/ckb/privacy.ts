// Privacy, the blocked list and the app lock, in Sorani.
import type { privacy as source } from '../en/privacy';
import type { Translation } from '../translation';

export const privacy: Translation<typeof source> = {
  section: 'سەلامەتی',
  title: 'تایبەتمەندی',
  help: 'کێ پێت دەگات و کێ دەتبینێت',
  reachSection: 'گەیشتن بە تۆ',
  seeSection: 'بینینی تۆ',
  settings: {
    whoCanMessage: 'کێ دەتوانێت نامە بنێرێت',
    whoCanCall: 'کێ دەتوانێت پەیوەندی بکات',
    whoCanAddToGroups: 'کێ دەتوانێت بمخاتە گرووپەوە',
    whoCanComment: 'کێ دەتوانێت لێدوان بنووسێت',
    whoCanTag: 'کێ دەتوانێت تاگم بکات',
    whoCanPay: 'کێ دەتوانێت پارە و دیاری بنێرێت',
    whoCanFindByNumber: 'کێ بە ژمارەکەم دەمدۆزێتەوە',
  },
  audienceHelp: 'ناسیاوەکانت ئەوانەن کە خۆت زیادت کردوون. ئەوەی بلۆکت کردووە هەرگیز ناگرێتەوە.',
  audiences: { everyone: 'هەمووان', contacts: 'ناسیاوەکانم', nobody: 'هیچ کەس' },
  underAge:
    'تەمەنت لە ١٨ ساڵ کەمترە، بۆیە ئەمانە سەرەتا تەنها بۆ ناسیاوەکانتن. تەنها ئەوانە زیاد بکە کە دەیانناسیت.',
  blocked: 'بلۆککراوەکان',
  blockedHelp: 'ناتوانن پێت بگەن یان ستۆری و ڕیڵ و پۆستەکانت ببینن. ئاگادار ناکرێنەوە.',
  noneBlocked: 'کەست بلۆک نەکردووە',
  noneBlockedHelp: 'دەتوانیت لە پرۆفایل، گفتوگۆ یان سکاڵاوە کەسێک بلۆک بکەیت.',
  unblockNamed: 'لابردنی بلۆکی {{name}}',
  locationTitle: 'کێ ئەم شوێنە دەبینێت',
  locationHelp:
    'شوێن دەتوانێت کەسێک بگەیەنێتە لات. تەنها بۆ ئەوانەی بنێرە کە دەیانناسیت و متمانەت پێیانە.',
  seenBy: {
    contact: '{{name}}، کە لە ناسیاوەکانتە.',
    stranger: '{{name}}، کە لە ناسیاوەکانت نییە.',
    group: 'هەموو کەسێک لە {{name}} ({{size}})، و هەرکەسێک دواتر بێت.',
    channel: 'هەموو کەسێک: {{name}} کەناڵێکی گشتییە.',
  },
  appLock: 'قفڵی ئەپ',
  appLockHelp: 'دوای خولەکێک دوورکەوتنەوە داوای پەنجەمۆر یان ڕوخسار بکە',
  locked: 'ئیستیکان قفڵ کراوە',
  lockedHelp: 'پەنجەمۆر، ڕوخسار یان قفڵی شاشەکەت بەکاربهێنە.',
  unlock: 'کردنەوە',
  unlockPrompt: 'بیسەلمێنە کە خۆتی',
};

// Reports, in Sorani.
import type { moderation as source } from '../en/moderation';
import type { Translation } from '../translation';

export const moderation: Translation<typeof source> = {
  report: 'سکاڵا',
  help: 'کۆپییەک لەوەی سکاڵای لێ دەکەیت دەگاتە چاودێران. ناوت بە کەس ناوترێت.',
  reason: 'هۆکار',
  reasons: {
    spam: 'سپام',
    abuse: 'سووکایەتی',
    nudity: 'ڕووتی',
    fraud: 'فێڵکردن',
    impersonation: 'خۆکردن بە کەسی تر',
    blackmail: 'ئیبتیزاز',
    other: 'شتێکی تر',
  },
  targets: {
    channel: 'کەناڵ',
    comment: 'لێدوان',
    group: 'گرووپ',
    message: 'نامە',
    post: 'پۆست',
    reel: 'ڕیڵ',
    status: 'ستۆری',
    user: 'پرۆفایل',
    payment: 'پارەدان',
  },
  wordsHint: 'ئارەزوومەندانەیە. ئەنجامەکە لە چالاکیدا دەردەکەوێت.',
  alsoBlock: '{{name}} بلۆکیش بکە',
  send: 'ناردنی سکاڵا',
  sent: 'سکاڵاکە نێردرا. سوپاس.',
  refusals: {
    'report-too-long': 'سکاڵا نابێت لە ١٬٠٠٠ پیت زیاتر بێت.',
  },
};

// Likes, comments, sharing and gifts on reels and posts, in Sorani.
import type { engagement as source } from '../en/engagement';
import type { Translation } from '../translation';

export const engagement: Translation<typeof source> = {
  like: 'بەدڵمە',
  unlike: 'لابردنی بەدڵبوون',
  counted: '{{label}}، {{number}}',
  thousands: '{{number}} هەزار',
  millions: '{{number}} ملیۆن',
  views: 'بینین: {{number, grouped}}',
  gifts: 'دیاری: {{amount}}',
  giftSent: 'دیارییەکە نێردرا',

  comments: 'لێدوانەکان',
  addComment: 'لێدوانێک بنووسە',
  allowComments: 'ڕێگەدان بە لێدوان',
  noComments: 'هێشتا هیچ لێدوانێک نییە',
  noCommentsHelp: 'یەکەم کەس بە کە شتێک دەڵێت.',
  reply: 'وەڵام',
  replyingTo: 'وەڵام بۆ {{name}}',
  showReplies: 'پیشاندانی وەڵامەکان ({{number, grouped}})',
  likeComment: 'بەدڵبوونی لێدوان',
  unlikeComment: 'لابردنی بەدڵبوونی لێدوان',
  pin: 'جێگیرکردن',
  unpin: 'لابردنی جێگیری',
  pinned: 'جێگیرکراو',
  save: 'هەڵگرتن لە هەڵگیراوەکان',
  saved: 'هەڵگیراوەکان',
  told: { mention: 'لە لێدوانێکدا ناوت هات', reply: 'وەڵامی نوێ بۆ لێدوانەکەت' },
  reportComment: 'سکاڵا لە لێدوان',
  deleteComment: 'سڕینەوەی لێدوان',
  deleteCommentTitle: 'ئەم لێدوانە دەسڕیتەوە؟',
  deleteCommentHelp: 'بۆ هەمووان دەسڕدرێتەوە.',

  share: 'ناردن بۆ گفتوگۆ',
  shared: 'نێردرا',
  cards: { post: 'پۆست', reel: 'ڕیڵ', status: 'ستۆری' },

  liked: { post: 'پۆستەکەت بەدڵی کەسێک بوو', reel: 'ڕیڵەکەت بەدڵی کەسێک بوو' },
  commented: { post: 'لێدوانی نوێ لەسەر پۆستەکەت', reel: 'لێدوانی نوێ لەسەر ڕیڵەکەت' },
  gifted: { post: 'دیاری بۆ پۆستەکەت', reel: 'دیاری بۆ ڕیڵەکەت' },
  from: 'لە {{name}}',
  said: '{{name}}:\n{{text}}',

  refusals: {
    'comment-empty': 'سەرەتا لێدوانێک بنووسە.',
    'comment-gone': 'ئەم لێدوانە نەماوە.',
    'comment-too-long': 'لێدوان دەتوانێت تا ٥٠٠ پیت بێت.',
    'comments-limited': 'ئەم هەژمارە دیاری دەکات کێ دەتوانێت لێدوان بنووسێت.',
    'comments-off': 'لێدوانەکان داخراون.',
    'piece-gone': 'ئەمە چیتر بەردەست نییە.',
  },
};

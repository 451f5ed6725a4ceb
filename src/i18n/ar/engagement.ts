// Likes, comments, sharing and gifts on reels and posts, in Arabic.
import type { engagement as source } from '../en/engagement';
import type { Translation } from '../translation';

export const engagement: Translation<typeof source> = {
  like: 'إعجاب',
  unlike: 'إلغاء الإعجاب',
  counted: '{{label}}، {{number}}',
  thousands: '{{number}} ألف',
  millions: '{{number}} مليون',
  views: 'المشاهدات: {{number, grouped}}',
  gifts: 'الهدايا: {{amount}}',
  giftSent: 'أُرسلت الهدية',

  comments: 'التعليقات',
  addComment: 'أضف تعليقاً',
  allowComments: 'السماح بالتعليقات',
  noComments: 'لا توجد تعليقات بعد',
  noCommentsHelp: 'كن أول من يعلّق.',
  reply: 'رد',
  replyingTo: 'رد على {{name}}',
  showReplies: 'عرض الردود ({{number, grouped}})',
  likeComment: 'الإعجاب بالتعليق',
  unlikeComment: 'إلغاء الإعجاب بالتعليق',
  pin: 'تثبيت',
  unpin: 'إلغاء التثبيت',
  pinned: 'مثبّت',
  save: 'الاحتفاظ في المحفوظات',
  saved: 'المحفوظات',
  told: { mention: 'ذُكرت في تعليق', reply: 'رد جديد على تعليقك' },
  reportComment: 'الإبلاغ عن التعليق',
  deleteComment: 'حذف التعليق',
  deleteCommentTitle: 'هل تريد حذف هذا التعليق؟',
  deleteCommentHelp: 'سيُحذف عند الجميع.',

  share: 'مشاركة في محادثة',
  shared: 'تم الإرسال',
  cards: { post: 'منشور', reel: 'مقطع', status: 'حالة' },

  liked: { post: 'إعجاب جديد بمنشورك', reel: 'إعجاب جديد بمقطعك' },
  commented: { post: 'تعليق جديد على منشورك', reel: 'تعليق جديد على مقطعك' },
  gifted: { post: 'هدية على منشورك', reel: 'هدية على مقطعك' },
  from: 'من {{name}}',
  said: '{{name}}:\n{{text}}',

  refusals: {
    'comment-empty': 'اكتب تعليقاً أولاً.',
    'comment-gone': 'لم يعد هذا التعليق موجوداً.',
    'comment-too-long': 'الحد الأقصى للتعليق ٥٠٠ حرف.',
    'comments-limited': 'هذا الحساب يحدد من يمكنه التعليق.',
    'comments-off': 'التعليقات متوقفة.',
    'piece-gone': 'لم يعد هذا متاحاً.',
  },
};

// Posts, in Arabic.
import type { posts as source } from '../en/posts';
import type { Translation } from '../translation';

export const posts: Translation<typeof source> = {
  tab: 'المنشورات',
  empty: { posts: 'لا توجد منشورات بعد', tagged: 'لا توجد إشارات بعد' },
  emptyHelp: {
    hashtag: 'تظهر هنا المنشورات التي تحمل هذا الوسم.',
    saved: 'ما تحفظه من قائمة المقطع أو المنشور يظهر هنا لك وحدك.',
    feed: 'تظهر هنا منشورات من تتابعهم.',
    posts: 'تظهر هنا الصور والألبومات التي ينشرها هذا الحساب.',
    tagged: 'تظهر هنا المنشورات التي يشير فيها الأصدقاء إلى هذا الحساب.',
  },
  ownEmptyHelp: {
    posts: 'تظهر هنا صورك وألبوماتك.',
    tagged: 'تظهر هنا المنشورات التي يشير فيها الأصدقاء إليك.',
  },
  goneTitle: 'هذا المنشور غير متاح',
  goneHelp: 'ربما حُذف.',

  new: 'منشور جديد',
  first: 'انشر أول منشور لك',
  photos: 'الصور',
  addPhotos: 'إضافة صور',
  orderHelp: 'اضغط مطولاً واسحب لتغيير الترتيب',
  moveEarlier: 'تقديم',
  moveLater: 'تأخير',
  caption: 'الوصف',
  tagFriends: 'الإشارة إلى أصدقاء',
  inviteCoAuthor: 'دعوة شريك في المنشور',
  sendInvitation: 'إرسال الدعوة',
  coAuthorHelp: 'يظهر في الحسابين بعد موافقته',
  oneCoAuthor: 'للمنشور شريك واحد فقط.',
  andMore: '{{name}} و{{number, grouped}} غيره',
  cannotTag: 'لا يمكن الإشارة إلى {{name}} أو دعوته. أزله وحاول مرة أخرى.',
  share: 'نشر',

  and: 'و',
  invitation: 'دعوة من {{name}} لتكون شريكاً في هذا المنشور. سيظهر في الحسابين.',
  waitingFor: 'بانتظار موافقة {{name}}.',
  accept: 'قبول',
  decline: 'رفض',
  options: 'خيارات المنشور',
  editCaption: 'تعديل الوصف',
  remove: {
    coAuthor: {
      label: 'مغادرة المنشور',
      title: 'هل تريد مغادرة هذا المنشور؟',
      help: 'لن يظهر باسمك ولا في ملفك الشخصي بعد الآن.',
    },
    post: {
      label: 'حذف المنشور',
      title: 'هل تريد حذف هذا المنشور؟',
      help: 'تُحذف معه صوره وإعجاباته وتعليقاته، وتبقى لك هداياه.',
    },
    tag: {
      label: 'إزالة الإشارة إليّ',
      title: 'هل تريد إزالة الإشارة إليك؟',
      help: 'لن تبقى إشارة إليك في هذا المنشور.',
    },
  },
  news: {
    coAuthorAccepted: { title: 'قُبلت دعوتك', body: 'صار منشورك مشتركاً مع {{name}}' },
    coAuthorDeclined: { title: 'منشورك بلا شريك', body: 'اعتذار من {{name}}. يمكنك دعوة شخص آخر.' },
    coAuthorInvite: { title: 'دعوة إلى منشور مشترك', body: 'من {{name}}' },
    tag: { title: 'إشارة إليك', body: 'في منشور من {{name}}' },
  },
  refusals: {
    'already-declined': 'سبق أن اعتذر هذا الشخص عن هذا المنشور.',
    'cannot-tag': 'لا يمكن الإشارة إلى أحد هؤلاء أو دعوته.',
    'post-caption-too-long': 'لا يزيد الوصف على ٢٬٠٠٠ حرف.',
    'post-photo-count': 'يضم المنشور من صورة واحدة إلى ١٠ صور.',
    'tag-needs-follower': 'حسابك خاص، لذا يمكنك الإشارة إلى متابِعيك فقط.',
    'too-many-tags': 'يمكنك الإشارة إلى ٢٠ شخصاً كحد أقصى.',
  },
};

// Contacts and blocking, in Arabic.
import type { people as source } from '../en/people';
import type { Translation } from '../translation';

export const people: Translation<typeof source> = {
  contacts: 'جهات الاتصال',
  search: 'الاسم أو اسم المستخدم أو الرقم',
  emptyTitle: 'لا توجد جهات اتصال بعد',
  emptyHelp: 'اكتب اسم المستخدم لصديقك أو رقم موبايله كاملاً لتجده.',
  nobodyFound: 'لم نجد أحداً',
  add: 'إضافة',
  addNamed: 'إضافة {{name}}',
  addContact: 'إضافة إلى جهات الاتصال',
  removeContact: 'إزالة من جهات الاتصال',
  added: 'أُضيف {{name}} إلى جهات اتصالك',
  removed: 'أُزيل {{name}} من جهات اتصالك',
  about: 'معلومات جهة الاتصال',
  moreAbout: 'المزيد عن {{name}}',
  block: 'حظر',
  blockTitle: 'هل تريد حظر {{name}}؟',
  blockHelp:
    'لن يتمكن أي منكما من مراسلة الآخر أو الاتصال به أو التحويل إليه أو رؤية حالاته ومقاطعه ومنشوراته، ولن نخبره بالحظر. سيظل يقرأ ما تكتبه في المجموعات المشتركة.',
  unblock: 'إلغاء الحظر',
  addBack: 'أزال الحظر {{name}} من جهات اتصالك. هل تريد الإضافة من جديد؟',
  agent: 'وكيل معتمد',
  addressBook: 'ابحث عن أصدقائك في هاتفك',
  addressBookTitle: 'دفتر الهاتف',
  addressBookHelp:
    'يتحقق استكان من الأرقام المحفوظة لديك ليعرف من منها مشترك. لا تُخزَّن الأرقام، ولا تغادر الأسماء هاتفك.',
  findFriends: 'ابحث عن الأصدقاء',
  addressBookEmpty: 'لا أحد من أرقامك المحفوظة على استكان بعد.',
  refusals: {
    'address-book-denied':
      'لا يُسمح لاستكان بقراءة دفتر هاتفك. اسمح بذلك من الإعدادات، أو ابحث باسم المستخدم.',
    'cannot-reach': 'لا يمكن الوصول إلى هذا الشخص حالياً.',
    'person-not-found': 'لا أحد على استكان بهذا الاسم أو الرقم.',
    'phone-empty': 'أدخل رقم موبايلك.',
    'phone-invalid': 'أدخل رقم موبايل واحداً، بالأرقام فقط.',
    'phone-not-iraqi': 'يمكن استخدام الأرقام العراقية فقط.',
    'phone-not-mobile': 'هذا ليس رقم موبايل عراقياً. تبدأ الأرقام من ٠٧٣ إلى ٠٧٩.',
    'phone-too-long': 'هذا الرقم أطول من اللازم.',
    'phone-too-short': 'هذا الرقم ناقص.',
    'you-blocked': 'لقد حظرت هذا الشخص.',
    yourself: 'هذا حسابك أنت.',
  },
};

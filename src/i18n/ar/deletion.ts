// Deleting an account, in Arabic.
import type { deletion as source } from '../en/deletion';
import type { Translation } from '../translation';

export const deletion: Translation<typeof source> = {
  request: 'طلب حذف البيانات',
  title: 'ما الذي سيحدث',
  help: 'لديك ٣٠ يوماً لتغيير رأيك، وبعدها لا يمكن التراجع.',
  facts: {
    identity: 'يُمحى ملفك ورقمك وبريدك الإلكتروني واسم المستخدم.',
    content: 'تُحذف رسائلك وملفاتك وحالاتك ومقاطعك ومنشوراتك وتعليقاتك عند الجميع.',
    groups: 'تنتقل مجموعاتك وقنواتك إلى عضو آخر.',
    kept: 'تبقى المدفوعات دون اسمك أو ملاحظاتها. وما أُبلغ عنه يبقى حتى ٩٠ يوماً بعد مراجعته.',
  },
  wallet: 'في محفظتك',
  emptyWallet: 'خلال الثلاثين يوماً لا تستقبل محفظتك أموالاً جديدة.',
  fullWallet:
    'يمكنك تحويله أو سحبه خلال الثلاثين يوماً، لكن لن تصلك أموال جديدة. ما يتبقى تستلمه من مكتب استكان برقم المطالبة.',
  confirmTitle: 'هل تريد حذف حسابك؟',
  confirmHelp: 'سيُمحى في {{time}} ما لم تلغِ الطلب قبل ذلك.',
  confirm: 'احذفه بعد ٣٠ يوماً',
  pendingTitle: 'طلبت حذف حسابك',
  pending: 'سيُمحى حسابك في {{time}}.',
  review: 'مراجعة',
  claim: 'رقم المطالبة',
  claimHelp: 'دوّنه ولا تُطلع عليه أحداً. بعد محو حسابك هو طريقك الوحيد إلى ما بقي في محفظتك.',
  cancel: 'الإبقاء على حسابي',
  cancelled: 'لن يُحذف حسابك',
  deletedAccount: 'حساب محذوف',
};

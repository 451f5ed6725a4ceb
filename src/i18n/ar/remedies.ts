// Reversals, and what the operator can stop, in Arabic.
import type { remedies as source } from '../en/remedies';
import type { Translation } from '../translation';

export const remedies: Translation<typeof source> = {
  ask: 'طلب إلغاء هذا الإيداع',
  askUntil: 'عند الخطأ، حتى {{time}}',
  askHelp:
    'يعود {{amount}} كاملاً إلى رصيدك عندما يوافق الزبون برقمه السري. بعدها أودع المبلغ الصحيح.',
  send: 'إرسال الطلب',
  asked: 'طلبت إلغاء هذا الإيداع. لا يتحرك أي مبلغ حتى يوافق الزبون من هاتفه.',
  declined: 'رفض الزبون الإلغاء. يمكن لدعم استكان النظر في الأمر بهذا الرقم المرجعي.',
  askedOfYou:
    'وصلك طلب من {{name}} لإلغاء هذا الإيداع. لا توافق إلا إن كان خطأً، على أن يودَع لك المبلغ الصحيح أو يُعاد نقدك.',
  wasReversed: 'أُلغي {{amount}} من هذه المعاملة',
  reversed: 'أُلغيت',
  partlyReversed: 'أُلغي جزء منها',
  reverses: 'إلغاء للمعاملة',
  refusals: {
    'account-disabled': 'عطّل استكان هذا الحساب. تواصل مع الدعم لإعادة فتحه.',
    'frozen-by-operator':
      'جمّد استكان هذه المحفظة، فلا يمكنك الإرسال أو الاستلام أو السحب. لا يلغي التجميد إلا الدعم.',
    'money-paused': 'أوقف استكان التحويل والإيداع والسحب مؤقتاً للجميع. رصيدك باقٍ لك. حاول لاحقاً.',
    'reversal-too-late': 'مضى أكثر من ٣٠ دقيقة. اطلب الإلغاء من دعم استكان.',
  },
};

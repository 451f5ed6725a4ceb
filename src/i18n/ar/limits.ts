// Tiers, their limits, and the identity card that raises them, in Arabic.
import type { limits as source } from '../en/limits';
import type { Translation } from '../translation';

export const limits: Translation<typeof source> = {
  title: 'حدود المحفظة',
  open: 'الحدود',
  tiers: {
    basic: 'محفظة أولية',
    standard: 'محفظة اعتيادية',
    verified: 'محفظة موثّقة',
  },
  balance: 'الحد الأعلى للرصيد',
  cashIn: 'الإيداع اليومي',
  cashOut: 'السحب اليومي',
  left: 'المتبقي {{amount}}',
  reached: 'بلغت الحد',
  sent: 'التحويل اليومي',
  help: 'الحد الأعلى للعملية الواحدة {{amount}}. يبدأ اليوم عند منتصف الليل بتوقيت بغداد. المبالغ المعادة إليك تُقبل دائماً.',
  raise: 'ارفع حدودك',
  howToRaise: {
    age: 'عند بلوغك ١٨ سنة، ومع رقم موبايل في حسابك، يصبح حد رصيدك {{amount}}.',
    number: 'أضف رقم موبايلك ليصبح حد رصيدك {{amount}}.',
    card: 'اعرض بطاقتك الوطنية ورقم محفظتك على أي وكيل ليصبح حد رصيدك {{amount}}. لا يحتفظ استكان بنسخة من البطاقة.',
  },
  addNumber: 'إضافة رقم موبايل',
  findAgent: 'ابحث عن وكيل',
  highest: 'اطّلع وكيل على بطاقتك الوطنية، فلديك أعلى الحدود.',
  limitReached: {
    title: 'تعذّر وصول مبلغ إليك',
    body: 'مبلغ من {{name}} يتجاوز حد محفظتك',
  },
  limitsRaised: {
    title: 'رُفعت حدود محفظتك',
    body: 'سُجّلت بطاقتك الوطنية لدى {{name}}',
  },
  identity: {
    service: 'الهوية',
    help: 'استلم البطاقة الوطنية بيدك، وتأكد أن الصورة للزبون وأن عمره ١٨ سنة أو أكثر.',
    number: 'رقم البطاقة الوطنية',
    hint: '١٢ رقماً على وجه البطاقة.',
    confirm: 'تسجيل هذه البطاقة',
    done: 'سُجّلت البطاقة ورُفعت حدود الزبون.',
  },
  refusals: {
    'cash-out-limit': 'هذا يتجاوز حد السحب اليومي. يمكنك سحب {{amount}} فقط اليوم.',
    'identity-card-invalid': 'يتكوّن رقم البطاقة الوطنية من ١٢ رقماً.',
    'identity-card-other': 'لهذه المحفظة بطاقة أخرى مسجّلة. لا يغيّرها إلا دعم استكان.',
    'identity-card-taken': 'هذه البطاقة مسجّلة لمحفظة أخرى.',
    'identity-not-eligible':
      'لا يمكن رفع حدود هذه المحفظة بالبطاقة بعد. السبب في «حدود المحفظة» على هاتف الزبون.',
    'wallet-limit': 'هذا يتجاوز الحد الأعلى لرصيدك. اصرف بعضه أو ارفع حدودك.',
  },
};

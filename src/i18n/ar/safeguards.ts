// Freezing the wallet, and what else guards it, in Arabic.
import type { safeguards as source } from '../en/safeguards';
import type { Translation } from '../translation';

export const safeguards: Translation<typeof source> = {
  needsPin: 'في محفظتك أموال. احمِها برقم سري.',
  capped: 'وُضع الرقم السري من جهاز جديد. حتى {{time}} لا يمكن صرف أكثر من {{amount}}.',
  addMail: 'بالبريد الإلكتروني تصل إلى أموالك إن فقدت شريحتك.',
  addMailAction: 'إضافة بريد',
  notNow: 'لا، شكراً',
  freeze: 'تجميد محفظتي',
  freezeHelp: 'لا يخرج أي مبلغ حتى تدخل رقمك السري',
  frozen: 'جُمّدت محفظتك',
  unfreeze: 'إلغاء التجميد',
  gateTitle: 'فعّل التحقق بخطوتين أولاً',
  gateHelp: 'يعتمد آخرون على هذه اللوحة، فلا يجوز أن يكفي رمز التحقق وحده لفتحها.',
};

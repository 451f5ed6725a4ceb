// The SMS and e-mail that carry a code. Each text fits one UCS-2 SMS of 70 characters, and keeps
// Latin digits so that phones offer to fill them in.
import type { Language } from '@domain/language';

const WORDING: Record<Language, { subject: string; warning: string }> = {
  ar: { subject: 'رمز استكان', warning: 'لا تعطِ هذا الرمز لأي أحد.' },
  ckb: { subject: 'کۆدی ئیستیکان', warning: 'ئەم کۆدە بە کەس مەدە.' },
  en: { subject: 'Your Istikan code', warning: 'Never share it with anyone.' },
};

export function describeCode(code: string, language: Language): { subject: string; text: string } {
  const { subject, warning } = WORDING[language];
  return { subject, text: `${subject}: ${code}\n${warning}` };
}

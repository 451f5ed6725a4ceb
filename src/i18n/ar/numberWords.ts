// The words of an amount that is spelled out, in Arabic.
import type { numberWords as source } from '../en/numberWords';
import type { Translation } from '../translation';

export const numberWords: Translation<typeof source> = {
  ones: '|واحد|اثنان|ثلاثة|أربعة|خمسة|ستة|سبعة|ثمانية|تسعة|عشرة|أحد عشر|اثنا عشر|ثلاثة عشر|أربعة عشر|خمسة عشر|ستة عشر|سبعة عشر|ثمانية عشر|تسعة عشر',
  tens: '||عشرون|ثلاثون|أربعون|خمسون|ستون|سبعون|ثمانون|تسعون',
  hundreds: '|مئة|مئتان|ثلاثمئة|أربعمئة|خمسمئة|ستمئة|سبعمئة|ثمانمئة|تسعمئة',
  thousand_zero: '{{words}} ألف',
  thousand_one: 'ألف',
  thousand_two: 'ألفان',
  thousand_few: '{{words}} آلاف',
  thousand_many: '{{words}} ألف',
  thousand_other: '{{words}} ألف',
  million_zero: '{{words}} مليون',
  million_one: 'مليون',
  million_two: 'مليونان',
  million_few: '{{words}} ملايين',
  million_many: '{{words}} مليون',
  million_other: '{{words}} مليون',
  dinars: '{{words}} دينار',
};

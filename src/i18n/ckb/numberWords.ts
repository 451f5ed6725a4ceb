// The words of an amount that is spelled out, in Sorani.
import type { numberWords as source } from '../en/numberWords';
import type { Translation } from '../translation';

export const numberWords: Translation<typeof source> = {
  ones: '|یەک|دوو|سێ|چوار|پێنج|شەش|حەوت|هەشت|نۆ|دە|یازدە|دوازدە|سێزدە|چواردە|پازدە|شازدە|حەڤدە|هەژدە|نۆزدە',
  tens: '||بیست|سی|چل|پەنجا|شەست|حەفتا|هەشتا|نەوەد',
  hundreds: '|سەد|دوو سەد|سێ سەد|چوار سەد|پێنج سەد|شەش سەد|حەوت سەد|هەشت سەد|نۆ سەد',
  thousand_one: 'هەزار',
  thousand_other: '{{words}} هەزار',
  million_one: 'یەک ملیۆن',
  million_other: '{{words}} ملیۆن',
  dinars: '{{words}} دینار',
};

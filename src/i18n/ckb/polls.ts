// Polls, in Sorani.
import type { polls as source } from '../en/polls';
import type { Translation } from '../translation';

export const polls: Translation<typeof source> = {
  poll: 'ڕاپرسی',
  new: 'ڕاپرسیی نوێ',
  question: 'پرسیار',
  option: 'بژاردەی {{number, grouped}}',
  allowSeveral: 'ڕێگە بە چەند وەڵامێک بدە',
  chooseOne: 'یەکێک هەڵبژێرە',
  chooseSeveral: 'یەکێک یان زیاتر هەڵبژێرە',
  seeVotes: 'بینینی دەنگەکان',
  votes: 'دەنگەکان',
  refusals: {
    'option-too-long': 'بژاردە تا ٦٠ پیت دەبێت.',
    'options-repeated': 'دوو بژاردە وەک یەکن.',
    'options-too-few': 'لانیکەم دوو بژاردە بنووسە.',
    'question-empty': 'پرسیارەکە بنووسە.',
    'question-too-long': 'پرسیار تا ٢٠٠ پیت دەبێت.',
  },
};

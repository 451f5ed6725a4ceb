// Polls, in Arabic.
import type { polls as source } from '../en/polls';
import type { Translation } from '../translation';

export const polls: Translation<typeof source> = {
  poll: 'استطلاع',
  new: 'استطلاع جديد',
  question: 'السؤال',
  option: 'الخيار {{number, grouped}}',
  allowSeveral: 'السماح بأكثر من إجابة',
  chooseOne: 'اختر إجابة واحدة',
  chooseSeveral: 'اختر إجابة أو أكثر',
  seeVotes: 'عرض الأصوات',
  votes: 'الأصوات',
  refusals: {
    'option-too-long': 'لا يزيد الخيار على ٦٠ حرفاً.',
    'options-repeated': 'هناك خياران متطابقان.',
    'options-too-few': 'اكتب خيارين على الأقل.',
    'question-empty': 'اكتب السؤال.',
    'question-too-long': 'لا يزيد السؤال على ٢٠٠ حرف.',
  },
};

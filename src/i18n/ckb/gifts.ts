// Gifts, in Sorani.
import type { gifts as source } from '../en/gifts';
import type { Translation } from '../translation';

export const gifts: Translation<typeof source> = {
  gift: 'دیاری',
  send: 'ناردنی دیاری',
  help: 'هەموو نرخەکە دەچێتە جزدانی وەرگر.',
  named: 'دیاری: {{gift}}',
  withPrice: '{{gift}}، {{amount}}',
  emptyTitle: 'ئێستا هیچ دیارییەک نییە',
  emptyHelp: 'هێشتا دەتوانیت لە جزدانەوە پارە بنێریت.',
};

// Monthly bills, in Sorani.
import type { monthlyBills as source } from '../en/monthlyBills';
import type { Translation } from '../translation';

export const monthlyBills: Translation<typeof source> = {
  name: 'پسووڵە مانگانەکان',
  help: 'پسووڵەی بەشداربووانی مۆلیدە بە یەک جار',
  addSubscriber: 'زیادکردنی بەشداربوو',
  quantity: 'بڕی مانگانە (ئارەزوومەندانە)',
  quantityHelp: 'وەک ژمارەی ئەمپێر. هەر کەس هەیبێت پسووڵەی مانگانەی بۆ دێت.',
  emptyTitle: 'هێشتا هیچ بەشداربوویەک نییە',
  emptyHelp: 'بڕێکی مانگانە بۆ کڕیار دابنێ، وەک ژمارەی ئەمپێر.',
  bill: 'دەرکردنی پسووڵەکان ({{number, grouped}})',
  unitPrice: 'نرخی یەک یەکە',
  unitPriceHelp: 'وەک نرخی یەک ئەمپێر بۆ ئەم مانگە.',
  preview: 'پشکنینی پسووڵەکان',
  previewHelp: 'پسووڵەکانی {{month}}: {{number, grouped}}. هەر کەس تەنها هی خۆی دەبینێت.',
  send: 'ناردنی پسووڵەکان',
  unbilled: 'بڕ {{quantity}}، هێشتا بێ پسووڵە',
  unpaid: 'ماوە: {{amount}}',
  paid: 'دراوە: {{amount}}',
  refusals: {
    'month-billed': 'پسووڵەی ئەم مانگە پێشتر بۆ هەمووان دەرکراوە.',
    'month-out-of-range': 'دەتوانیت پسووڵەی مانگی پێشوو، ئەم مانگە یان داهاتوو دەربکەیت.',
    'preview-changed': 'بەشداربووەکانت گۆڕاون و هیچ پسووڵەیەک دەرنەکرا. دووبارە بیانپشکنە.',
    'quantity-invalid': 'ژمارەیەکی کەمتر لە ١٠٬٠٠٠ بنووسە، وەک ٥ یان ٢.٥.',
  },
};

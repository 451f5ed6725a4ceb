// Finding agents, and the agent console, in Sorani.
import type { agents as source } from '../en/agents';
import type { Translation } from '../translation';

export const agents: Translation<typeof source> = {
  in: 'بریکارەکان لە {{governorate}}',
  governorate: 'پارێزگا',
  chooseGovernorate: 'پارێزگاکەت هەڵبژێرە',
  changeGovernorate: 'گۆڕینی پارێزگا',
  emptyTitle: 'هێشتا هیچ بریکارێک لێرە نییە',
  emptyHelp: 'بریکاری هەر پارێزگایەک دەتوانێت خزمەتت بکات.',
  view: 'شێوەی پیشاندان',
  views: {
    list: 'لیست',
    map: 'نەخشە',
  },
  nearestFirst: 'نزیکترین',
  metres: '{{number}} م دوورە',
  kilometres: '{{number}} کم دوورە',
  hours: 'لە {{opens}} تا {{closes}}',
  allDay: 'بە درێژایی ڕۆژ',
  hoursExcept: '{{hours}}، جگە لە {{days}}',
  openNow: 'ئێستا کراوەیە',
  closedNow: 'ئێستا داخراوە',
  console: 'پانێڵی بریکار',
  retired: 'ئەم هەژمارە چیتر بریکار نییە.',
  float: 'باڵانسی بریکار',
  floatIs: 'باڵانسی بریکاریت: {{amount}}',
  serve: 'خزمەتی کڕیار',
  service: 'خزمەتگوزاری',
  askForCode: 'کۆدی ٦ ژمارەیی ڕاکێشان لە مۆبایلەکەیەوە بنووسە.',
  withdrawalCode: 'کۆدی ڕاکێشان',
  notCompleted: 'تەواو نەبوو',
  topUp: {
    done: '{{amount}} زیاد کرا',
    doneHelp: 'کاشەکە هەڵبگرە.',
    failedHelp: 'هیچ زیاد نەکرا. کاشەکە بدەرەوە.',
  },
  cashOut: {
    done: 'ئێستا {{amount}} بدە',
    doneHelp: 'بڕەکە خرایە سەر باڵانسەکەت. بۆ ئەم مامەڵەیە تەنها یەک جار بدە.',
    failedHelp: 'هیچ کاشێک مەدە.',
  },
  dayBefore: 'ڕۆژی پێشتر',
  dayAfter: 'ڕۆژی دواتر',
  totals: {
    opening: 'سەرەتا',
    in: 'هاتوو',
    out: 'ڕۆیشتوو',
    closing: 'کۆتایی',
  },
  quietDayTitle: 'لەم ڕۆژەدا هیچ مامەڵەیەک نییە',
  quietDayHelp: 'ڕۆژ لە نیوەشەوی بەغداوە دەست پێ دەکات.',
};

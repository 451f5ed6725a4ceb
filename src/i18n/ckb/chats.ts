// The chats list and a conversation, in Sorani.
import type { chats as source } from '../en/chats';
import type { Translation } from '../translation';

export const chats: Translation<typeof source> = {
  tab: 'گفتوگۆکان',
  search: 'لە گفتوگۆکاندا بگەڕێ',
  noMatches: 'هیچ گفتوگۆیەک نەدۆزرایەوە',
  noMatchesHelp: 'ناوێکی تر تاقی بکەوە، یان لە ناسیاوەکانتدا بگەڕێ.',
  emptyTitle: 'گفتوگۆیەک دەست پێ بکە',
  new: 'نوێ',
  newChat: 'گفتوگۆی نوێ',
  offlineHelp: 'تۆ ئۆفلاینیت. نامەکانت لێرە دەمێننەوە و کە پەیوەست بوویتەوە دەنێردرێن.',
  draft: 'ڕەشنووس',
  message: 'نامە',
  send: 'ناردن',
  retry: 'هەوڵدانەوە',
  sayHello: 'هێشتا هیچ نامەیەک نییە',
  sayHelloHelp: 'یەکەم نامە لە خوارەوە بنووسە.',
  olderNeedConnection: 'نامە کۆنەکان کاتێک ئۆنلاین بیت بار دەکرێن.',
  newerNeedConnection: 'نامەکانی تر کاتێک دەردەکەون کە ئینتەرنێت هەبێت.',
  notFetched: 'هەندێک نامە نەگەیشتوونەتە ئەم مۆبایلە.',
  jumpToNewest: 'بڕۆ بۆ نوێترین',
  stranger: '{{name}} لە ناسیاوەکانتدا نییە.',
  length: '{{length, grouped}} لە {{max, grouped}} پیت',
  unreadDivider: 'نامە نەخوێندراوەکان',
  unread: '{{number}} نەخوێندراوە',
  states: {
    queued: 'لە چاوەڕوانیدایە',
    sent: 'نێردرا',
    delivered: 'گەیشت',
    read: 'خوێندرایەوە',
    failed: 'نەنێردرا',
  },
  withSelf: 'تێبینییەکانم',
  withSelfHelp: 'تێبینی و وێنە و فایلەکانت لێرە هەڵبگرە. تەنها خۆت دەیانبینیت.',
  onlyYou: 'تەنها خۆت',
  archived: 'ئەرشیفکراوەکان',
  archivedHelp:
    'گفتوگۆ ئەرشیفکراوەکان لێرە دەمێننەوە و تەنها کاتێک ئاگادارت دەکەنەوە کە ناوت بهێنرێت. بۆ گواستنەوە دەست لەسەر گفتوگۆیەک ڕابگرە.',
  noneArchived: 'هیچ گفتوگۆیەک ئەرشیف نەکراوە',
  markedUnread: 'وەک نەخوێندراوە دیاری کراوە',
  mentioned: 'ناوت هێنراوە',
  messages: 'نامەکان',
  olderNotSearched: 'لە نامە کۆنەکاندا نەگەڕاوە.',
  searchingOlder:
    'گەڕان لە نامە کۆنەکاندا. گفتوگۆی تەواوبوو: {{done, grouped}} لە {{total, grouped}}',
  stopSearching: 'ڕاگرتن',
  refusals: {
    'message-empty': 'سەرەتا نامەیەک بنووسە.',
    'message-too-long': 'نامە نابێت لە ٤٬٠٠٠ پیت زیاتر بێت. کورتی بکەوە یان بە چەند بەشێک بینێرە.',
    'message-too-old': 'ئەم نامەیە زیاتر لە ٣٠ ڕۆژ چاوەڕێی کرد.',
  },
};

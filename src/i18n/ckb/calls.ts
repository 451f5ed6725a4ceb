// Calls, in Sorani.
import type { calls as source } from '../en/calls';
import type { Translation } from '../translation';

export const calls: Translation<typeof source> = {
  title: 'پەیوەندی',
  audio: {
    name: 'پەیوەندیی دەنگی',
    incoming: 'پەیوەندیی دەنگیی هاتوو',
    missed: 'پەیوەندیی دەنگیی لەدەستچوو',
  },
  video: {
    name: 'پەیوەندیی ڤیدیۆیی',
    incoming: 'پەیوەندیی ڤیدیۆیی هاتوو',
    missed: 'پەیوەندیی ڤیدیۆیی لەدەستچوو',
  },
  phases: {
    calling: 'زەنگ لێ دەدات…',
    connecting: 'پەیوەست دەبێت…',
    reconnecting: 'دووبارە پەیوەست دەبێتەوە…',
  },
  endReasons: {
    busy: 'لە پەیوەندییەکی تردایە',
    declined: 'ڕەت کرایەوە',
    dropped: 'پەیوەندییەکە پچڕا',
    elsewhere: 'لە ئامێرێکی ترەوە وەڵام درایەوە',
    ended: 'پەیوەندییەکە کۆتایی هات',
    failed: 'پەیوەست نەبوو',
    unanswered: 'وەڵام نەدرایەوە',
  },
  accept: 'وەڵامدانەوە',
  decline: 'ڕەتکردنەوە',
  end: 'کۆتایی',
  mute: 'بێدەنگ',
  loudspeaker: 'بڵندگۆ',
  camera: 'کامێرا',
  switchCamera: 'گۆڕینی کامێرا',
  swapPictures: 'گۆڕینەوەی وێنەکان',
  shrink: 'بچووککردنەوەی پەیوەندی',
  backToCall: 'گەڕانەوە بۆ پەیوەندی',
  peerMuted: 'مایکرۆفۆنەکەی کوژاوەتەوە',
  peerCameraOff: 'کامێراکەی کوژاوەتەوە',
  incoming: 'هاتوو',
  outgoing: 'دەرچوو',
  missed: 'لەدەستچوو',
  ongoing: 'بەردەوامە',
  busy: 'سەرقاڵ بوو',
  cancelled: 'هەڵوەشێنرایەوە',
  callBack: 'پەیوەندیکردنەوە',
  emptyTitle: 'هێشتا هیچ پەیوەندییەک نییە',
  noMatches: 'هیچ پەیوەندییەک نەدۆزرایەوە',
  emptyHelp: 'گفتوگۆیەک بکەرەوە و دەست لە تەلەفۆن یان کامێراکە بدە. پەیوەندی بەخۆڕاییە.',
  cannotCall: 'پەیوەندی ناکرێت',
  refusals: {
    'call-camera-denied':
      'ئیستیکان پێویستی بە کامێرایە تا لە پەیوەندیدا ببینرێیت. لە ڕێکخستنەکان ڕێگەی پێ بدە.',
    'call-microphone-denied':
      'ئیستیکان پێویستی بە مایکرۆفۆنە تا لە پەیوەندیدا دەنگت ببیسترێت. لە ڕێکخستنەکان ڕێگەی پێ بدە.',
    'call-suspended': 'پەیوەندییەکە کۆتایی هات چونکە هەژمارەکەت ڕاگیرا.',
    'calls-unavailable': 'پەیوەندی لە ئێستادا بەردەست نییە.',
    'camera-busy': 'کامێراکە کاری نەکرد. لەوانەیە ئەپێکی تر بەکاری بهێنێت.',
    'in-call': 'چاوەڕێ بکە تا پەیوەندییەکەت تەواو دەبێت.',
  },
};

// Changes to a chat, in Sorani.
import type { notices as source } from '../en/notices';
import type { Translation } from '../translation';

export const notices: Translation<typeof source> = {
  generic: 'گفتوگۆکە نوێ کرایەوە',
  anAdmin: 'بەڕێوەبەرێک',
  someone: 'کەسێک',
  toMe: {
    added: '{{actor}} تۆی زیاد کرد',
    addedWithOthers: '{{actor}} تۆی لەگەڵ {{names}} زیاد کرد',
    demoted: '{{actor}} تۆی لە بەڕێوەبەری لابرد',
    promoted: '{{actor}} تۆی کرد بە بەڕێوەبەر',
    removed: '{{actor}} تۆی دەرکرد',
  },
  comma: '،',
  andMore: '{{names}} و {{more, grouped}} کەسی تر',
  byMe: {
    added: 'تۆ {{names}}ت زیاد کرد',
    created: 'تۆ «{{title}}»ت دروست کرد',
    demoted: 'تۆ {{names}}ت لە بەڕێوەبەری لابرد',
    joined: 'تۆ بە بەستەری بانگهێشت هاتیتە ناوەوە',
    left: 'تۆ دەرچوویت',
    linkReset: 'تۆ بەستەری بانگهێشتت گۆڕی',
    photoChanged: 'تۆ وێنەکەت گۆڕی',
    promoted: 'تۆ {{names}}ت کرد بە بەڕێوەبەر',
    removed: 'تۆ {{names}}ت دەرکرد',
    renamed: 'تۆ ناوەکەت گۆڕی بۆ «{{title}}»',
    timerOff: 'تۆ نامە کاتییەکانت کوژاندەوە',
    timerOn: 'تۆ وات کرد نامە نوێیەکان دوای {{timer}} ون ببن',
    tookOver: 'ئێستا تۆ خاوەنیت',
  },
  byOther: {
    added: '{{actor}}، {{names}}ی زیاد کرد',
    created: '{{actor}} «{{title}}»ی دروست کرد',
    demoted: '{{actor}}، {{names}}ی لە بەڕێوەبەری لابرد',
    joined: '{{actor}} بە بەستەری بانگهێشت هاتە ناوەوە',
    left: '{{actor}} دەرچوو',
    linkReset: '{{actor}} بەستەری بانگهێشتی گۆڕی',
    photoChanged: '{{actor}} وێنەکەی گۆڕی',
    promoted: '{{actor}}، {{names}}ی کرد بە بەڕێوەبەر',
    removed: '{{actor}}، {{names}}ی دەرکرد',
    renamed: '{{actor}} ناوەکەی گۆڕی بۆ «{{title}}»',
    timerOff: '{{actor}} نامە کاتییەکانی کوژاندەوە',
    timerOn: '{{actor}} وای کرد نامە نوێیەکان دوای {{timer}} ون ببن',
    tookOver: 'ئێستا {{actor}} خاوەنە',
  },
};

// The sample reels and sounds. `npm run samples` draws and plays them into ./rendered.
import path from 'node:path';
import type { Topic } from '@domain/reels/reel';
import type { SampleName } from '../people';

export const RENDERED = path.resolve('dev/samples/reels/rendered');
export const CLIP_S = 6;

export const SAMPLE_SOUNDS = {
  'sample-hijaz': 'عصرية حجاز',
  'sample-chobi': 'چوبي',
  'sample-halparke': 'هەڵپەڕکێ',
  'sample-tigris': 'Evening on the Tigris',
};
export type SampleSoundId = keyof typeof SAMPLE_SOUNDS;

type SampleReel = [author: SampleName, sound: SampleSoundId, topics: Topic[], caption: string];

export const SAMPLE_REELS = {
  tea: ['ali', 'sample-hijaz', ['food'], 'مهيّل ومخدّر على الفحم #چاي #بغداد'],
  marshes: ['zainab', 'sample-tigris', ['nature', 'places'], 'غروب الچبايش من المشحوف #الأهوار'],
  snow: ['rojan', 'sample-halparke', ['nature'], 'یەکەم بەفری ئەمساڵ #کۆڕەک #زستان'],
  sixty: [
    'sara',
    'sample-tigris',
    ['learning'],
    'Babylon counted in sixties. Your clock still does. #history',
  ],
  power: ['ali', 'sample-chobi', ['comedy'], 'كل يوم نفس المفاجأة #الوطنية #صيف'],
  football: ['agent', 'sample-chobi', ['football'], 'الليلة كلنا ورا المنتخب #أسود_الرافدين'],
  malwiya: ['zainab', 'sample-hijaz', ['places'], 'الملوية تحت النجوم #سامراء #history'],
  citadel: ['rojan', 'sample-halparke', ['places'], 'نەورۆزتان پیرۆز بێت #هەولێر #نەورۆز'],
  oud: ['ali', 'sample-hijaz', ['music'], 'تقاسيم آخر الليل #عود #بغداد'],
  stars: ['sara', 'sample-tigris', ['art'], 'Two squares, one star. #geometry #pattern'],
  masgouf: ['agent', 'sample-chobi', ['food'], 'غدا الجمعة بأبو نواس #مسگوف #بغداد'],
  lanterns: [
    'sara',
    'sample-hijaz',
    ['art', 'places'],
    'The coppersmiths’ market after dark #بغداد #lanterns',
  ],
} satisfies Record<string, SampleReel>;
export type SceneName = keyof typeof SAMPLE_REELS;

// Spells an Arabic or Kurdish name in Latin letters, as the start of a username.
import { deburr } from 'es-toolkit/string';
import { once } from 'es-toolkit/function';
import { foldForSearch } from '../people/search';
import { foldTyped } from '../text';

// It leaves room for digits.
const MAX_STEM_LENGTH = 18;

const pairsOf = (list: string): [string, string][] =>
  list
    .trim()
    .split(/\s+/)
    .map((pair) => pair.split(':') as [string, string]);

// Arabic leaves out short vowels, so rules alone misspell the commonest names.
const USUAL_SPELLINGS = `
  محمد:mohammed أحمد:ahmed محمود:mahmoud مصطفى:mustafa حسين:hussein حيدر:haider عباس:abbas
  عمر:omar عثمان:othman يوسف:yousif إبراهيم:ibrahim إسماعيل:ismail جعفر:jaafar مرتضى:murtadha
  كرار:karrar سجاد:sajjad خالد:khalid قاسم:qasim جاسم:jasim كاظم:kadhim صالح:salih زيد:zaid
  سيف:saif ليث:laith سعد:saad سعيد:saeed عمار:ammar عبد:abd الله:allah عبدالله:abdullah أم:um
  أبو:abu زينب:zainab فاطمة:fatima مريم:maryam نور:noor هدى:huda عائشة:aisha رقية:ruqaya
  ليلى:layla منى:muna بشرى:bushra إيمان:iman دعاء:duaa سعاد:suad آية:aya`;

const LETTERS = `
  ا:a آ:a أ:a إ:i ى:a ة:a ە:a ێ:e ۆ:o ع:a ب:b پ:p ت:t ث:th ج:j چ:ch ح:h خ:kh د:d ذ:dh ر:r ڕ:r
  ز:z ژ:zh س:s ش:sh ص:s ض:dh ط:t ظ:dh غ:gh ف:f ڤ:v ق:q ك:k ک:k گ:g ل:l ڵ:l م:m ن:n ه:h ھ:h
  و:u ي:i ی:i`;

const getTables = once(() => ({
  letters: new Map(pairsOf(LETTERS)),
  spellings: new Map(pairsOf(USUAL_SPELLINGS).map(([name, latin]) => [foldForSearch(name), latin])),
}));

const isVowel = (sound = ''): boolean => /^[aeiou]/.test(sound);

function soundOut(word: string): string {
  const sounds = [...word.replace(/وو/g, 'و')].flatMap((one) => getTables().letters.get(one) ?? []);
  // Waw and yeh are consonants at the start of a word, and beside a vowel.
  for (const [at, sound] of sounds.entries()) {
    const isConsonant =
      (at === 0 && !word.startsWith('ئ')) || isVowel(sounds[at - 1]) || isVowel(sounds[at + 1]);
    if (isConsonant) sounds[at] = { u: 'w', i: 'y' }[sound] ?? sound;
  }
  // Two consonants at either end of a word have an unwritten vowel between them.
  const lacksVowel = (at: number): boolean =>
    (at === 1 || (at > 1 && at === sounds.length - 1)) &&
    !isVowel(sounds[at - 1]) &&
    !isVowel(sounds[at]);
  return sounds
    .map((sound, at) => (lacksVowel(at) ? `a${sound}` : sound))
    .join('')
    .replace(/aa+/g, 'a');
}

function spell(word: string): string {
  const latin = deburr(word).replace(/[^a-z]/g, '');
  return latin || (getTables().spellings.get(foldForSearch(word)) ?? soundOut(word));
}

/** From the first two words. A name in any other script gives "user". */
export function usernameStemOf(displayName: string): string {
  const words = foldTyped(displayName).toLowerCase().split(/\s+/).map(spell).filter(Boolean);
  const both = words.slice(0, 2).join('_');
  return (both.length <= MAX_STEM_LENGTH ? both : words[0]?.slice(0, MAX_STEM_LENGTH)) || 'user';
}

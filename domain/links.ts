// Cuts text into plain spans and links: to the web, invites and profiles.
import { once } from 'es-toolkit/function';
import { find, registerCustomProtocol } from 'linkifyjs';
import { characterCount, firstCharacters, stripDirectionMarks } from './text';

export interface Span {
  text: string;
  url?: string;
}

// Building the link scanner is slow on a cheap phone, and most messages never need it.
const MAY_CONTAIN_LINK = /\S\.\p{L}{2}|:\/\//u;
// The scanner knows only spaces and ASCII punctuation as the end of a link.
const NEVER_IN_A_LINK =
  /[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}\p{Pi}\p{Pf}„…•﴾﴿]|\u200d|\ufe0f|\u20e3/gu;
// It belongs to a link only within the Arabic words of a path, as in Wikipedia's titles.
const ARABIC_PUNCTUATION = /[،؛؟](?:(?![\p{L}_-])|(?<!\/\S{0,200}\p{Script=Arabic}.))/gu;
const OPENABLE = /^(https?:|istikan:.*[?&](invite|member)=)/i;

const learnOwnScheme = once(() => registerCustomProtocol('istikan'));
const asSpaces = (found: string): string => ' '.repeat(found.length);

export function splitLinks(written: string): Span[] {
  if (!MAY_CONTAIN_LINK.test(written)) return [{ text: written }];
  // An override could make a link read as another address than the one it opens.
  const text = stripDirectionMarks(written);
  learnOwnScheme();
  const links = find(
    text.replace(NEVER_IN_A_LINK, asSpaces).replace(ARABIC_PUNCTUATION, asSpaces),
    'url',
    { defaultProtocol: 'https' },
  );

  const spans: Span[] = [];
  let position = 0;
  for (const { href, start, end } of links.filter((link) => OPENABLE.test(link.href))) {
    spans.push({ text: text.slice(position, start) }, { text: text.slice(start, end), url: href });
    position = end;
  }
  return [...spans, { text: text.slice(position) }].filter((span) => span.text !== '');
}

/** The start of a text. It stops before a link that it would cut, which would lead somewhere else. */
export function openingOf(text: string, limits: { characters: number; lines: number }): string {
  let left = firstCharacters(text, limits.characters).split('\n', limits.lines).join('\n').length;
  if (left === text.length) return text;
  let opening = '';
  for (const span of splitLinks(text)) {
    if (span.text.length > left) {
      const whole = firstCharacters(span.text, characterCount(span.text.slice(0, left)));
      return (opening + (span.url ? '' : whole)).trimEnd();
    }
    opening += span.text;
    left -= span.text.length;
  }
  return text;
}

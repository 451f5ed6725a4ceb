// Cuts text into plain spans and links: to the web, and invites.
import { once } from 'es-toolkit/function';
import { find, registerCustomProtocol } from 'linkifyjs';
import { stripDirectionMarks } from '@domain/text';

export interface Span {
  text: string;
  url?: string;
}

// Building the link scanner is slow on a cheap phone, and most messages never need it.
const MAY_CONTAIN_LINK = /\S\.\p{L}{2}|:\/\//u;
// The scanner knows only Latin punctuation as the end of a link.
const ARABIC_PUNCTUATION = /[،؛؟]/g;
const OPENABLE = /^(https?:|istikan:.*[?&]invite=)/i;

const learnOwnScheme = once(() => registerCustomProtocol('istikan'));

export function splitLinks(written: string): Span[] {
  if (!MAY_CONTAIN_LINK.test(written)) return [{ text: written }];
  // An override could make a link read as another address than the one it opens.
  const text = stripDirectionMarks(written);
  learnOwnScheme();
  const links = find(text.replace(ARABIC_PUNCTUATION, ' '), 'url', { defaultProtocol: 'https' });

  const spans: Span[] = [];
  let position = 0;
  for (const { href, start, end } of links.filter((link) => OPENABLE.test(link.href))) {
    spans.push({ text: text.slice(position, start) }, { text: text.slice(start, end), url: href });
    position = end;
  }
  return [...spans, { text: text.slice(position) }].filter((span) => span.text !== '');
}

// What an entry of the screen catalog is, and a short way to write each kind.
import { kebabCase } from 'es-toolkit';
import { startChat } from '../steps/chats';
import { BACK, CLOSE, tab, type Control, type Move } from './moves';
import { signOf, type Sign } from './signs';

export interface Entry {
  /** A passage, which only leads to other entries, has none. */
  name?: string;
  route?: string;
  /** From the entry above to just before this one. */
  before?: Move[];
  /** Only an entry that one tap opens, as often as wanted, has it. The benchmark times these. */
  tap?: Control;
  shows?: Sign;
  /** Keeps it from moving on by itself. */
  stay?: Move[];
  /** From this entry to the one above. The screen catalog begins and ends on the Chats tab. */
  back?: Move[];
  onward?: Entry[];
  /** What it shows to a newcomer, when the functions fail, and with no network. */
  empty?: Sign;
  error?: Sign;
  offline?: Sign;
  /** Also pictured in Sorani and on a large phone. */
  isMain?: boolean;
}

const within = (outer, sign) => (phone) => {
  const [selector, text] = signOf(sign, phone);
  return [`${outer(phone)} ${selector}`, text];
};

const overlay =
  (closer) =>
  (name, tap, shows, more: Entry = {}): Entry => ({
    name,
    tap,
    shows: within(() => '[aria-modal]', shows),
    back: [closer],
    ...more,
  });

export const sheet = overlay(CLOSE);
export const dialog = overlay('common.cancel');

export const screen = (route, tap, shows, more: Entry = {}): Entry => ({
  name: kebabCase(route),
  route,
  tap,
  shows,
  back: [BACK],
  ...more,
});

export const tabScreen = (route, area, shows, more: Entry = {}) =>
  screen(route, tab(area), shows, { name: 'tab', back: [tab('chats')], isMain: true, ...more });

/** `first` is the pill that is chosen until then. */
export function pill(name, [first, chosen], shows, more: Entry = {}): Entry {
  const onceChosen = ({ t }) => `body:has([aria-checked=true][aria-label="${t(chosen)}"])`;
  return { name, tap: chosen, shows: within(onceChosen, shows), back: [first], ...more };
}

/** What no single tap opens, or what cannot be repeated. */
export const state = (name, before, shows, more: Entry = {}): Entry => ({
  name,
  before,
  shows,
  ...more,
});

export const passage = (before, back, onward): Entry => ({ before, back, onward });

export const inTab = (area, onward) => passage([tab(area)], [tab('chats')], onward);

/** For the newcomer, who has to find someone first. */
export const inNewChat = (onward) =>
  passage([(phone, { ali }) => startChat(phone, ali)], [BACK], onward);

// How the screen catalog knows that an entry is drawn: a CSS selector, and text inside what it selects.

/** A string is the key of words that show anywhere. */
export type Sign = string | ((phone) => string[]);

const TEXT = '[dir=auto]';

export const signOf = (sign: Sign, phone) =>
  typeof sign === 'string' ? [TEXT, phone.t(sign)] : sign(phone);

export const css =
  (selector, text = '') =>
  () => [selector, text];

export const written = (text) => css(TEXT, text);

export const item = (testId, text = '') => css(`[data-testid=${testId}]`, text);

export const pictureIn = (testId) => css(`[data-testid=${testId}] img`);

export const heading = (key) => (phone) => ['[role=heading]', phone.t(key)];

export const labelled = (key) => (phone) => [`[aria-label="${phone.t(key)}"]`, ''];

/** For words that end in a time. */
export const beforeTime = (key) => (phone) => [TEXT, phone.t(key, { time: '\0' }).split('\0')[0]];

export const ALERT = css('[role=alert]');
export const PERSON = item('person');
export const WHOLE_PHOTO = (phone) => [`img[alt="${phone.t('media.photo')}"]`, ''];
export const PIN_FIELD = labelled('account.pin');
export const PIN_LOCKED = beforeTime('account.locked');
export const REPORT_FORM = 'moderation.help';
export const UNREACHABLE = heading('common.noConnection');
export const WHEN_ONLINE = 'common.showsWhenOnline';

/** For a list that only the functions can read. */
export const SERVED = { error: UNREACHABLE, offline: WHEN_ONLINE };

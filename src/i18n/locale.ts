// Everything that depends on the language: words, direction and formats.
// Hermes has no Intl.PluralRules, and Arabic has six plural forms.
import 'intl-pluralrules';
import { createInstance, type TFunction } from 'i18next';
import { createContext, use } from 'react';
import { directionOfLanguage, type Language } from '@domain/language';
import { refusalCodeSchema } from '@domain/refusals';
import type { Refusal } from '@domain/result';
import { foldTyped, type Direction } from '@domain/text';
import { ar } from './ar/strings';
import { anchored } from './bidi';
import { ckb } from './ckb/strings';
import { createDateFormats, type DateFormats } from './dates';
import { en } from './en/strings';
import { createFileSizeFormat } from './fileSize';
import { createNumberFormats, type DigitStyle, type NumberFormats } from './numbers';

/** Each in its own script, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  ar: 'العربية',
  ckb: 'کوردی',
  en: 'English',
};

// Functions, so that with Metro's inline requires only the language in use is loaded.
export const STRINGS = { ar: () => ar, ckb: () => ckb, en: () => en };

export interface Locale {
  language: Language;
  direction: Direction;
  t: TFunction;
  format: NumberFormats & DateFormats & { fileSize(bytes: number): string };
  explain(refusal: Omit<Refusal, 'ok'>): string;
}

/** For the figures that are written into the sentences themselves. */
function withLatinDigits(strings: object): object {
  const text = JSON.stringify(strings).replace(/[٠-٩٬]+/g, (figure) =>
    foldTyped(figure).replaceAll('٬', ','),
  );
  return JSON.parse(text) as object;
}

export function createLocale(language: Language, digits: DigitStyle = 'arabic'): Locale {
  const numbers = createNumberFormats(language, digits);
  const strings = STRINGS[language]();
  const direction = directionOfLanguage(language);
  const i18n = createInstance().use({
    type: 'postProcessor',
    name: 'anchor',
    process: (sentence: string) => anchored(sentence, direction),
  });
  void i18n.init({
    lng: language,
    resources: {
      [language]: { translation: digits === 'latin' ? withLatinDigits(strings) : strings },
    },
    initAsync: false,
    postProcess: 'anchor',
    // React Native draws text, never markup.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add('grouped', numbers.grouped);
  const t = i18n.getFixedT(language);
  const format = {
    ...numbers,
    ...createDateFormats(t, numbers.digits),
    fileSize: createFileSizeFormat(t, numbers),
  };

  return {
    language,
    direction,
    t,
    format,
    explain: ({ reason, triesLeft = 0, retryAt, amountIqd = 0, fileFormat }) =>
      t(`refusals.${refusalCodeSchema.parse(reason)}`, {
        triesLeft: t('common.triesLeft', { count: triesLeft }),
        time: retryAt && format.time(retryAt),
        date: retryAt && format.dateAndTime(retryAt),
        amount: format.dinars(amountIqd),
        fileFormat,
      }),
  };
}

export const LocaleContext = createContext<Locale | null>(null);

export function useLocale(): Locale {
  const locale = use(LocaleContext);
  if (!locale) throw new Error('useLocale needs a LocaleContext above it');
  return locale;
}

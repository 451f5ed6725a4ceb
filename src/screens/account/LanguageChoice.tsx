// Picks the app's language.
import type { ReactNode } from 'react';
import { LANGUAGES } from '@domain/language';
import { PillChoice } from '@/components/ui/PillChoice';
import { usePreferences } from '@/hooks/account/usePreferences';
import { LANGUAGE_NAMES, useLocale } from '@/i18n/locale';

export function LanguageChoice(): ReactNode {
  const { t, language } = useLocale();
  const { choose } = usePreferences();
  return (
    <PillChoice
      fillsRow
      label={t('account.language')}
      options={LANGUAGES}
      chosen={language}
      nameOf={(option) => LANGUAGE_NAMES[option]}
      onChoose={(option) => choose({ language: option })}
    />
  );
}

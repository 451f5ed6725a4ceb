// Appearance: light or dark, and the backdrop.
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SubPage } from '@/components/SubPage';
import { Bubble } from '@/components/ui/Bubble';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PillChoice } from '@/components/ui/PillChoice';
import { Scroller } from '@/components/ui/Scroller';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CORNER, SPACE } from '@/config/metrics';
import {
  BACKDROP_NAMES,
  INK,
  paletteFor,
  THEME_CHOICES,
  type BackdropName,
} from '@/config/palette';
import { usePalette } from '@/config/paletteContext';
import { usePreferences } from '@/hooks/account/usePreferences';
import { useLocale } from '@/i18n/locale';
import { createNumberFormats, DIGIT_STYLES } from '@/i18n/numbers';

function BackdropSwatch({ name }: { name: BackdropName }): ReactNode {
  const { t } = useLocale();
  const { scheme } = usePalette();
  const { backdrop, choose } = usePreferences();
  const isChosen = name === backdrop;
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      onPress={() => choose({ backdrop: name })}
      style={styles.option}
    >
      <LinearGradient
        colors={paletteFor(scheme, name).backdrop}
        style={[styles.swatch, isChosen && styles.chosen]}
      >
        {isChosen && <Icon name="checkmark-circle" size={26} />}
      </LinearGradient>
      <Text variant="label" align="center">
        {t(`account.backdrops.${name}`)}
      </Text>
    </Touchable>
  );
}

export function LookScreen(): ReactNode {
  const { t, language } = useLocale();
  const { theme, digits, choose } = usePreferences();
  return (
    <SubPage title={t('account.appearance')}>
      <Scroller layout="rows">
        <Card>
          <Bubble isMine={false}>
            <Text tone="onBlue">{t('account.previewReceived')}</Text>
          </Bubble>
          <Bubble isMine>
            <Text>{t('account.previewSent')}</Text>
          </Bubble>
        </Card>
        <SectionLabel>{t('account.theme')}</SectionLabel>
        <PillChoice
          fillsRow
          label={t('account.theme')}
          options={THEME_CHOICES}
          chosen={theme}
          nameOf={(option) => t(`account.themes.${option}`)}
          onChoose={(option) => choose({ theme: option })}
        />
        {language !== 'en' && (
          <>
            <SectionLabel>{t('account.digits')}</SectionLabel>
            <PillChoice
              fillsRow
              label={t('account.digits')}
              options={DIGIT_STYLES}
              chosen={digits}
              nameOf={(style) => createNumberFormats(language, style).digits(123)}
              onChoose={(style) => choose({ digits: style })}
            />
          </>
        )}
        <SectionLabel>{t('account.backdrop')}</SectionLabel>
        <View role="radiogroup" aria-label={t('account.backdrop')} style={styles.swatches}>
          {BACKDROP_NAMES.map((name) => (
            <BackdropSwatch key={name} name={name} />
          ))}
        </View>
      </Scroller>
    </SubPage>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', gap: SPACE.betweenRows },
  option: { flex: 1, gap: SPACE.tight },
  swatch: {
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.row,
    borderWidth: 2,
    borderColor: INK.accentLine,
  },
  chosen: { borderColor: INK.accent },
});

// The member's code under their shop's name, to be saved or printed.
import { Image } from 'expo-image';
import { useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseDisplayName } from '@domain/account/profile';
import { SubPage } from '@/components/SubPage';
import { Blue } from '@/components/ui/Blue';
import { Field } from '@/components/ui/Field';
import { Pill } from '@/components/ui/Pill';
import { PillRow } from '@/components/ui/PillRow';
import { Scroller } from '@/components/ui/Scroller';
import { Text } from '@/components/ui/Text';
import { LargeAmount } from '@/components/wallet/LargeAmount';
import { SPACE } from '@/config/metrics';
import { INK, paletteFor } from '@/config/palette';
import { PaletteContext } from '@/config/paletteContext';
import { useMe } from '@/hooks/account/useMe';
import { usePosterAction } from '@/hooks/wallet/useCodePictures';
import { nameAndHandle } from '@/i18n/describePerson';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import mark from '../../../assets/mark.png';
import { MemberCode } from '../wallet/MemberCode';

const ON_PAPER = paletteFor('light', 'sky');

interface PosterProps {
  name: string;
  amountIqd: number | undefined;
  ref: Ref<View>;
}

function Poster({ name, amountIqd, ref }: PosterProps): ReactNode {
  const { t } = useLocale();
  const { profile } = useMe();
  return (
    <PaletteContext value={ON_PAPER}>
      <View ref={ref} collapsable={false} testID="poster" style={styles.paper}>
        <Blue style={styles.band}>
          <Image source={mark} accessibilityLabel="" style={styles.mark} />
          <Text variant="cardTitle" tone="onBlue" style={styles.slogan}>
            {t('till.payHere')}
          </Text>
        </Blue>
        <View style={styles.body}>
          <Text variant="tabTitle" align="center">
            {name}
          </Text>
          {amountIqd !== undefined && <LargeAmount amountIqd={amountIqd} />}
          <MemberCode size={200} amountIqd={amountIqd} />
          {/* So that a payer notices a sticker with someone else's code. */}
          <Text variant="subtitle" tone="secondary" align="center">
            {t('till.paysTo', { name: nameAndHandle(profile ?? undefined) })}
          </Text>
        </View>
      </View>
    </PaletteContext>
  );
}

export function PosterScreen({ route }: ScreenProps<'Poster'>): ReactNode {
  const { t, explain } = useLocale();
  const ownName = useMe().profile?.displayName ?? '';
  const [typed, setTyped] = useState('');
  const name = parseDisplayName(typed.trim() || ownName);
  const poster = useRef<View>(null);
  const saving = usePosterAction(poster, 'save');
  const printing = usePosterAction(poster, 'print');
  return (
    <SubPage title={t('till.poster')}>
      <Scroller layout="rows">
        <Field
          label={t('till.shopName')}
          placeholder={ownName}
          value={typed}
          onChangeText={setTyped}
          error={name.ok ? null : explain(name)}
        />
        <PillRow>
          <Pill
            isStretched
            label={t('till.save')}
            disabled={!name.ok}
            isBusy={saving.isBusy}
            onPress={saving.run}
          />
          <Pill
            isStretched
            isBlue
            label={t('till.print')}
            disabled={!name.ok}
            isBusy={printing.isBusy}
            onPress={printing.run}
          />
        </PillRow>
        <Poster
          ref={poster}
          name={name.ok ? name.value : ownName}
          amountIqd={route.params.amountIqd}
        />
      </Scroller>
    </SubPage>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: INK.white },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.betweenRows,
    padding: SPACE.besideAvatar,
  },
  mark: { width: 40, height: 40 },
  slogan: { flexShrink: 1 },
  body: { padding: SPACE.listGutter },
});

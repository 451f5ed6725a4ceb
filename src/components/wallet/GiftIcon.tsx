// The drawing of a gift.
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import type { GiftIconKey } from '@domain/wallet/gift';
import box from '../../../assets/gifts/box.svg';
import dallah from '../../../assets/gifts/dallah.svg';
import dates from '../../../assets/gifts/dates.svg';
import kleicha from '../../../assets/gifts/kleicha.svg';
import lantern from '../../../assets/gifts/lantern.svg';
import oud from '../../../assets/gifts/oud.svg';
import palm from '../../../assets/gifts/palm.svg';
import rose from '../../../assets/gifts/rose.svg';
import tea from '../../../assets/gifts/tea.svg';

const DRAWINGS: Record<string, number> = {
  box,
  dallah,
  dates,
  kleicha,
  lantern,
  oud,
  palm,
  rose,
  tea,
} satisfies Record<GiftIconKey, number>;

export function GiftIcon({ iconKey, size }: { iconKey: string; size: number }): ReactNode {
  return (
    <Image
      source={DRAWINGS[iconKey] ?? box}
      accessibilityLabel=""
      contentFit="contain"
      style={{ width: size, height: size }}
    />
  );
}

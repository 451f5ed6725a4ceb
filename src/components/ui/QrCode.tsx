// A QR code, dark on white in dark mode too, as scanners need.
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { CORNER, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';

interface Props {
  text: string;
  label: string;
  size: number;
}

export function QrCode({ text, label, size }: Props): ReactNode {
  const { data } = useMemo(() => encode(text, { ecc: 'M', border: 0 }), [text]);
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <View role="img" aria-label={label} style={styles.quietZone}>
      <Svg width={size} height={size} viewBox={`0 0 ${data.length} ${data.length}`}>
        <Path d={squares.join('')} fill={INK.black} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: {
    alignSelf: 'center',
    padding: SPACE.formGutter,
    borderRadius: CORNER.field,
    backgroundColor: INK.white,
  },
});

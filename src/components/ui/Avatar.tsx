// A round avatar with initials, in a colour picked from the id.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER } from '@/config/metrics';
import { INK } from '@/config/palette';
import type { IconName } from '@/types/icon';
import { bucketOf } from '@/utils/bucketOf';
import { initialsOf } from '@/utils/initialsOf';
import { CentredLabel } from './CentredLabel';
import { Icon } from './Icon';

interface Props {
  id: string;
  name: string | undefined;
  size: number;
  /** Shown while there are no initials. */
  icon?: IconName;
}

export function Avatar({ id, name = '', size, icon = 'person' }: Props): ReactNode {
  const backgroundColor = INK.avatars[bucketOf(id, INK.avatars.length)];
  const initials = initialsOf(name);
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      {initials ? (
        <CentredLabel
          variant="title"
          tone="onBlue"
          allowFontScaling={false}
          fontSize={size * 0.38}
          style={{ lineHeight: size * 0.7 }}
        >
          {initials}
        </CentredLabel>
      ) : (
        <Icon name={icon} size={size / 2} tone="onBlue" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: CORNER.round, alignItems: 'center', justifyContent: 'center' },
});

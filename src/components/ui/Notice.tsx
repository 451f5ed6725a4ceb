// A standing message in the flow of a screen, with what can be done about it.
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '@/config/metrics';
import type { Tone } from '@/config/palette';
import type { IconName } from '@/types/icon';
import { Glass } from './Glass';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  icon: IconName;
  text: string;
  tone?: Tone;
  /** For a notice that stands directly on a page, outside any gutter. */
  isInset?: boolean;
}

export function Notice({ icon, text, tone = 'text', isInset, children }: Props): ReactNode {
  return (
    <Glass style={[styles.notice, isInset && styles.inset]}>
      <View style={styles.message}>
        <Icon name={icon} tone={tone} />
        <Text variant="subtitle" tone={tone} style={styles.text}>
          {text}
        </Text>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Glass>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.snug,
    borderRadius: CORNER.field,
    paddingHorizontal: SPACE.besideAvatar,
    paddingVertical: SPACE.snug,
  },
  inset: { marginHorizontal: SPACE.listGutter, marginVertical: 6 },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 170,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.snug,
  },
  text: { flex: 1 },
  actions: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACE.snug,
  },
});
